import { useTranslation } from 'react-i18next';
import type { UserResponse } from '../../../domain/api';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { AddContractButton, NoContractState } from '../../components/NoContractState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSelectAccount, useUserQuery } from '../../hooks/useUser';

export function AddressesScreen() {
  const { t } = useTranslation();
  const userQuery = useUserQuery();

  return (
    <ScreenLayout title={t('profile.menu.Addresses')} footer={userQuery.data?.accountId && <AddContractButton />}>
      <QueryBoundary query={userQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {user => (
          <ScreenScroll onRefresh={userQuery.refetch}>
            {user.accountId ? <ContractList user={user} /> : <NoContractState />}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function ContractList({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { formatFlat } = useFormatters();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useSelectAccount();
  const selectedAccountId = isPending ? variables : user.accountId;

  return (
    <>
      <ListCard>
        {user.contracts.map(({ accountId, contractNo, role, addresses }) => (
          <ListRow
            key={accountId}
            title={addresses.map(formatFlat).join('\n')}
            subtitle={`${t('home.contract', { contractNo })}\u00A0· ${t(`household.roles.${role}`)}`}
            leading={<IconDisc name="home-outline" />}
            isSelected={accountId === selectedAccountId}
            isDisabled={!isOnline || isPending}
            onPress={() => accountId !== selectedAccountId && mutate(accountId)}
          />
        ))}
      </ListCard>
      <Banner icon="information-outline" tone="neutral" message={t('profile.addressesNote')} />
    </>
  );
}
