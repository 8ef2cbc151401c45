import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReceivedInvitationResponse } from '../../../domain/api';
import { formatPhone } from '../../../domain/phone';
import {
  acceptInvitation,
  createReceivedInvitationsQuery,
  declineInvitation,
} from '../../../infrastructure/services/household.service';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { OfflineNote } from '../../components/QueryBoundary';
import { showToast } from '../../components/toasts';
import { SPACE } from '../../constants/layout';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';

export function ReceivedInvitationCard({ invitation }: { invitation: ReceivedInvitationResponse }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { formatFlat } = useFormatters();
  const isOnline = useIsOnline();
  const { inviterName } = invitation;
  const inviterPhone = formatPhone(invitation.inviterPhone);
  const acceptMutation = useMutation({
    mutationFn: () => acceptInvitation(api, invitation.id),
    async onSuccess() {
      showToast({ title: t('household.received.accepted') });
      // The server has selected the new contract, so the cached data belongs to another account.
      await queryClient.resetQueries();
    },
  });
  const declining = useConfirmedAction({
    runAction: () => declineInvitation(api, invitation.id),
    refreshData: () => queryClient.invalidateQueries(createReceivedInvitationsQuery(api)),
    successMessage: t('household.received.declined'),
  });

  return (
    <Card hasPadding={false}>
      <ListRow
        title={t('household.received.title', { name: inviterName || inviterPhone })}
        subtitle={inviterName && inviterPhone}
        leading={<Avatar name={inviterName} />}
      />
      <Divider />
      <View style={styles.body}>
        <View>
          <AppText variant="heading">{invitation.addresses.map(formatFlat).join('\n')}</AppText>
          <AppText color="secondary">{t('household.received.message')}</AppText>
        </View>
        <View style={styles.actions}>
          <Button
            label={t('household.received.decline')}
            appearance="tinted"
            size="compact"
            isDisabled={!isOnline || acceptMutation.isPending}
            onPress={declining.openSheet}
            style={styles.action}
          />
          <Button
            label={t('household.received.accept')}
            size="compact"
            isDisabled={!isOnline || declining.sheetProps.isPending}
            isPending={acceptMutation.isPending}
            onPress={acceptMutation.mutate}
            style={styles.action}
          />
        </View>
        <OfflineNote />
      </View>
      <ConfirmSheet
        {...declining.sheetProps}
        title={t('household.received.declineTitle')}
        message={t('household.received.declineMessage')}
        confirmLabel={t('household.received.declineConfirm')}
        cancelLabel={t('household.received.keep')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md, padding: SPACE.lg },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
});
