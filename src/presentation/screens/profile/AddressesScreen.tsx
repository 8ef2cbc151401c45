import { useTranslation } from 'react-i18next';
import type { UserResponse } from '../../../domain/api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { NoContractState } from '../../components/NoContractState';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSelectAccount, useUserQuery } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const { t } = useTranslation();
  const userQuery = useUserQuery();
  const footer = (
    <>
      <Button
        label={t('addContract.action')}
        icon="plus"
        isDisabled={!useIsOnline()}
        onPress={() => navigation.navigate('AddContract')}
      />
      <OfflineNote />
    </>
  );

  return (
    <ScreenLayout title={t('profile.menu.Addresses')} footer={userQuery.data?.accountId && footer}>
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
