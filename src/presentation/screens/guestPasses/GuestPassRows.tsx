import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GuestPassResponse, IntercomResponse } from '../../../domain/api';
import { getGivenName } from '../../../domain/names';
import { formatPhone } from '../../../domain/phone';
import { getDay } from '../../../domain/time';
import { createGuestPassesQuery, revokeGuestPass } from '../../../infrastructure/services/guestPass.service';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SPACE } from '../../constants/layout';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserQuery } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';
import { usePassDescription } from './usePassDescription';

interface GuestPassProps {
  guestPass: GuestPassResponse;
  intercom: IntercomResponse;
}

export function ActivePassCard({ guestPass, intercom }: GuestPassProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { timeZone } = intercom.address;
  const { name, kind, validity, usage } = usePassDescription(guestPass, timeZone);
  const isOwnPass = useUserQuery().data?.id === guestPass.creatorId;
  const creatorName = getGivenName(guestPass.creatorName) || formatPhone(guestPass.creatorPhone);
  const revocation = useConfirmedAction({
    runAction: () => revokeGuestPass(api, guestPass.id),
    refreshData: () => queryClient.invalidateQueries(createGuestPassesQuery(api, intercom.id)),
    successMessage: t('guestPasses.revoked'),
  });

  return (
    <Card hasPadding={false}>
      <ListRow
        title={name}
        subtitle={validity}
        leading={<IconDisc name="account-key-outline" tone="success" />}
        trailing={<Badge label={kind} tone={guestPass.isSingleUse ? 'primary' : 'accent'} />}
      />
      <Divider />
      <View style={styles.footer}>
        <AppText variant="caption" color="secondary" style={styles.usage}>
          {usage}
          {!isOwnPass && `\n${t('guestPasses.createdBy', { name: creatorName })}`}
        </AppText>
        <Button
          label={t('guestPasses.revoke')}
          accessibilityHint={name}
          appearance="dangerTinted"
          size="compact"
          isDisabled={!useIsOnline()}
          onPress={revocation.openSheet}
        />
      </View>
      <ConfirmSheet
        {...revocation.sheetProps}
        title={t('guestPasses.revokeTitle')}
        message={t('guestPasses.revokeMessage', { name })}
        confirmLabel={t('guestPasses.revokeConfirm')}
      />
    </Card>
  );
}

export function InactivePassRow({ guestPass, intercom }: GuestPassProps) {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDay } = useFormatters();
  const { timeZone } = intercom.address;
  const isUsed = guestPass.status === 'used';
  const endedAt = (isUsed && guestPass.lastUsedAt) || guestPass.expiresAt;
  return (
    <ListRow
      title={usePassDescription(guestPass, timeZone).name}
      subtitle={`${formatRelativeDay(getDay(endedAt, timeZone), timeZone)}\u00A0· ${formatInstant(endedAt, timeZone)}`}
      leading={<IconDisc name={isUsed ? 'check' : 'clock-outline'} tone="neutral" />}
      trailing={<Badge label={t(isUsed ? 'guestPasses.used' : 'guestPasses.expired')} tone="neutral" />}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  usage: { flex: 1 },
});
