import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createHomeQuery } from '../../../infrastructure/services/home.service';
import { createReceivedInvitationsQuery } from '../../../infrastructure/services/household.service';
import { IconButton } from '../../components/IconButton';
import { NoContractState } from '../../components/NoContractState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useSnapshotRefetchInterval } from '../../hooks/useIntercoms';
import type { TabScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { CallReadinessBanner } from '../callCheck/CallReadinessBanner';
import { CityQuickLinks } from '../city/CityQuickLinks';
import { HomeNetworkCards } from '../homeNetwork/HomeNetworkCards';
import { ReceivedInvitationCard } from '../household/ReceivedInvitationCard';
import { AddressSwitcher } from './AddressSwitcher';
import { BalanceCard } from './BalanceCard';
import { EntranceCard } from './EntranceCard';
import { HomeSkeleton } from './HomeSkeleton';
import { RecentVisitors } from './RecentVisitors';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const homeQuery = useQuery({ ...createHomeQuery(api), refetchInterval: useSnapshotRefetchInterval() });
  const invitationsQuery = useQuery(createReceivedInvitationsQuery(api));
  const invitationCards = invitationsQuery.data?.map(invitation => (
    <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
  ));
  const address = homeQuery.data?.addresses[0];
  const showEvents = () => navigation.navigate('Intercom', { section: 'events' });

  return (
    <ScreenLayout
      title={address ? <AddressSwitcher address={address} /> : t('tabs.Home')}
      headerRight={
        address && <IconButton icon="history" appearance="tinted" label={t('intercom.events')} onPress={showEvents} />
      }
    >
      <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
        {home => (
          <ScreenScroll onRefresh={() => Promise.all([homeQuery.refetch(), invitationsQuery.refetch()])}>
            {home.account && address ? (
              <>
                {home.intercoms.length > 0 && <CallReadinessBanner />}
                <EntranceCard intercoms={home.intercoms} updatedAtMs={homeQuery.dataUpdatedAt} />
                {invitationCards}
                <BalanceCard account={home.account} isPaymentEnabled={home.paymentsEnabled} />
                <HomeNetworkCards home={home} />
                <CityQuickLinks isParkingEnabled={home.parkingEnabled} />
                {home.intercoms.length > 0 && <RecentVisitors events={home.recentEvents} onSeeAll={showEvents} />}
              </>
            ) : (
              <>
                {invitationCards}
                <NoContractState />
              </>
            )}
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
