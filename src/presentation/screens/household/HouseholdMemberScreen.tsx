import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MemberResponse } from '../../../domain/api';
import { formatPhone } from '../../../domain/phone';
import {
  createHouseholdQuery,
  removeMember,
  setMemberRestriction,
} from '../../../infrastructure/services/household.service';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { PersonCard } from '../../components/PersonCard';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { SavedToggle } from '../../components/SavedToggle';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton } from '../../components/Skeleton';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { useRuntime } from '../../providers/RuntimeContext';

export function HouseholdMemberScreen({ route }: ScreenProps<'HouseholdMember'>) {
  const { t } = useTranslation();
  const memberQuery = useQuery({
    ...createHouseholdQuery(useRuntime().api),
    select: ({ members }) => members.find(member => member.userId === route.params.userId) ?? null,
  });

  return (
    <ScreenLayout title={t('household.roles.member')}>
      <QueryBoundary query={memberQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {member => (
          <ScreenScroll onRefresh={memberQuery.refetch}>
            {member ? (
              <MemberSettings member={member} />
            ) : (
              <MessageState icon="account-off-outline" tone="neutral" title={t('household.member.missing')} />
            )}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function MemberSettings({ member }: { member: MemberResponse }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const closeScreen = useCloseScreen();
  const refreshHousehold = () => queryClient.invalidateQueries(createHouseholdQuery(api));
  const removal = useConfirmedAction({
    async runAction() {
      await removeMember(api, member.userId);
      closeScreen();
    },
    refreshData: refreshHousehold,
    successMessage: t('household.member.removed'),
  });

  async function saveBillingAccess(isAllowed: boolean) {
    await setMemberRestriction(api, member.userId, !isAllowed);
    await refreshHousehold();
  }

  return (
    <>
      <PersonCard person={member} />
      <View>
        <SectionHeading title={t('household.member.access')} />
        <ListCard>
          <ListRow
            title={t('household.member.door')}
            subtitle={t('household.member.doorNote')}
            leading={<IconDisc name="door-open" />}
          />
          <ListRow
            title={t('household.member.billing')}
            subtitle={t('household.member.billingNote')}
            leading={<IconDisc name="wallet-outline" tone="success" />}
            trailing={
              <SavedToggle
                label={t('household.member.billing')}
                isChecked={!member.restrictedBilling}
                saveValue={saveBillingAccess}
              />
            }
          />
        </ListCard>
      </View>
      <Button
        label={t('household.member.remove')}
        appearance="dangerTinted"
        size="compact"
        isDisabled={!useIsOnline()}
        onPress={removal.openSheet}
      />
      <OfflineNote />
      <ConfirmSheet
        {...removal.sheetProps}
        title={t('household.member.removeTitle')}
        message={t('household.member.removeMessage', { name: member.name || formatPhone(member.phone) })}
        confirmLabel={t('household.member.removeConfirm')}
      />
    </>
  );
}
