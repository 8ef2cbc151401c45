import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuestPassResponse, IntercomResponse } from '../../../domain/api';
import { getGuestPassStatus } from '../../../domain/guestPasses';
import { MINUTE_MS } from '../../../domain/time';
import { createGuestPassesQuery } from '../../../infrastructure/services/guestPass.service';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DoorBoundary } from '../../components/DoorBoundary';
import { MessageState } from '../../components/MessageState';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton } from '../../components/Skeleton';
import { useServerTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { ActivePassCard, InactivePassRow } from './GuestPassRows';

export function GuestPassesScreen({ route }: ScreenProps<'GuestPasses'>) {
  const { t } = useTranslation();
  return (
    <DoorBoundary intercomId={route.params.intercomId} title={t('guestPasses.title')}>
      {intercom => <DoorPasses intercom={intercom} />}
    </DoorBoundary>
  );
}

function DoorPasses({ intercom }: { intercom: IntercomResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const passesQuery = useQuery(createGuestPassesQuery(useRuntime().api, intercom.id));

  return (
    <ScreenLayout
      title={t('guestPasses.title')}
      subtitle={intercom.panelName}
      footer={
        <>
          <Button
            label={t('guestPasses.new')}
            icon="plus"
            isDisabled={!useIsOnline()}
            onPress={() => navigation.navigate('NewGuestPass', { intercomId: intercom.id })}
          />
          <OfflineNote />
        </>
      }
    >
      <QueryBoundary query={passesQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {passes => (
          <ScreenScroll onRefresh={passesQuery.refetch}>
            <PassList passes={passes} intercom={intercom} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function PassList({ passes, intercom }: { passes: GuestPassResponse[]; intercom: IntercomResponse }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const activePasses = passes.filter(guestPass => getGuestPassStatus(guestPass, nowMs) === 'active');
  const inactivePasses = passes.filter(guestPass => !activePasses.includes(guestPass));

  return (
    <>
      {activePasses.length === 0 && (
        <MessageState
          icon="account-key-outline"
          title={t('guestPasses.emptyTitle')}
          message={t('guestPasses.emptyMessage')}
        />
      )}
      {activePasses.map(guestPass => (
        <ActivePassCard key={guestPass.id} guestPass={guestPass} intercom={intercom} />
      ))}
      {inactivePasses.length > 0 && (
        <View>
          <SectionHeading title={t('guestPasses.earlier')} />
          <ListCard>
            {inactivePasses.map(guestPass => (
              <InactivePassRow key={guestPass.id} guestPass={guestPass} intercom={intercom} />
            ))}
          </ListCard>
        </View>
      )}
    </>
  );
}
