import { useTranslation } from 'react-i18next';
import { leaveHousehold } from '../../../infrastructure/services/household.service';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowTab } from '../../navigation/useShowTab';
import { useRuntime } from '../../providers/RuntimeContext';

export function LeaveHouseholdButton({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const showTab = useShowTab();
  const leaving = useConfirmedAction({
    async runAction() {
      await leaveHousehold(api, accountId);
      showTab('Home');
    },
    refreshData: () => queryClient.resetQueries(),
    successMessage: t('household.leave.done'),
  });

  return (
    <>
      <Button
        label={t('household.leave.action')}
        appearance="dangerTinted"
        isDisabled={!useIsOnline()}
        onPress={leaving.openSheet}
      />
      <ConfirmSheet
        {...leaving.sheetProps}
        title={t('household.leave.title')}
        message={t('household.leave.message')}
        confirmLabel={t('household.leave.confirm')}
      />
    </>
  );
}
