import { useTranslation } from 'react-i18next';
import type { SentInvitationResponse } from '../../../domain/api';
import { formatPhone } from '../../../domain/phone';
import { cancelInvitation, createHouseholdQuery } from '../../../infrastructure/services/household.service';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconDisc } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';

export function SentInvitationRow({ invitation }: { invitation: SentInvitationResponse }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const expiryDay = useFormatters().formatInstant(invitation.expiresAt, useTimeZone(), 'D MMMM');
  const phone = formatPhone(invitation.phone);
  const cancellation = useConfirmedAction({
    runAction: () => cancelInvitation(api, invitation.id),
    refreshData: () => queryClient.invalidateQueries(createHouseholdQuery(api)),
    successMessage: t('household.sent.cancelled'),
  });

  return (
    <>
      <ListRow
        title={phone}
        subtitle={t('household.sent.validUntil', { day: expiryDay })}
        leading={<IconDisc name="clock-outline" tone="warning" />}
        trailing={
          <IconButton
            icon="close"
            color="secondary"
            label={t('household.sent.cancel')}
            accessibilityHint={phone}
            isDisabled={!useIsOnline()}
            onPress={cancellation.openSheet}
          />
        }
      />
      <ConfirmSheet
        {...cancellation.sheetProps}
        title={t('household.sent.cancelTitle')}
        message={t('household.sent.cancelMessage', { phone })}
        confirmLabel={t('household.sent.cancel')}
        cancelLabel={t('household.sent.keep')}
      />
    </>
  );
}
