import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IntercomResponse } from '../../../domain/api';
import { getDay } from '../../../domain/time';
import { Card } from '../../components/Card';
import { DayVisitList } from '../../components/DayVisitList';
import { DoorBoundary } from '../../components/DoorBoundary';
import { OpenDoorButton } from '../../components/OpenDoorButton';
import { OfflineNote } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ShortcutButton } from '../../components/ShortcutButton';
import { useFullScreen } from '../../components/video/useFullScreen';
import { VideoActions } from '../../components/video/VideoOverlays';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import { useFormatters } from '../../hooks/useFormatters';
import { useDayVisitsQuery } from '../../hooks/useIntercoms';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlayVisit } from '../../hooks/usePlayVisit';
import type { ScreenProps } from '../../navigation/routes';
import { useShowTab } from '../../navigation/useShowTab';
import { useRuntime } from '../../providers/RuntimeContext';

export function LiveViewScreen({ route }: ScreenProps<'LiveView'>) {
  const { t } = useTranslation();
  return (
    <DoorBoundary intercomId={route.params.intercomId} title={t('intercom.liveView')}>
      {(intercom, refetchIntercom) => <LiveView intercom={intercom} refetchIntercom={refetchIntercom} />}
    </DoorBoundary>
  );
}

function LiveView({ intercom, refetchIntercom }: { intercom: IntercomResponse; refetchIntercom(): void }) {
  const { t } = useTranslation();
  const { adapters, clock } = useRuntime();
  const { formatBuilding, formatInstant } = useFormatters();
  const navigation = useNavigation();
  const playVisit = usePlayVisit();
  const isOnline = useIsOnline();
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [isMuted, setIsMuted] = useState(true);
  const { timeZone } = intercom.address;
  const visitsQuery = useDayVisitsQuery(intercom, getDay(clock.now(), timeZone));
  const shareMutation = useMutation({
    mutationFn: () =>
      adapters.share.shareFile({
        // The extra parameter bypasses the phone's cached copy of the poster.
        url: `${intercom.snapshotUrl}&shared=${clock.now()}`,
        fileName: `kalitka-${formatInstant(clock.now(), timeZone, 'YYYY-MM-DD-HHmmss')}.jpg`,
        mimeType: 'image/jpeg',
      }),
  });
  const showTab = useShowTab();
  const showEvents = () => showTab('Intercom', { section: 'events' });

  return (
    <ScreenLayout
      title={intercom.panelName}
      subtitle={formatBuilding(intercom.address)}
      appearance={isFullScreen ? 'fullScreen' : 'standard'}
      footer={
        <>
          <OpenDoorButton door={intercom} hasErrorBanner />
          <OfflineNote message={t('door.offlineNote')} />
        </>
      }
    >
      <VideoPlayer
        uri={intercom.liveUrl}
        posterUrl={intercom.snapshotUrl}
        isCameraOffline={!intercom.cameraOnline}
        isMuted={isMuted}
        isFullScreen={isFullScreen}
        onFullScreenChange={setIsFullScreen}
        onMutedChange={isFullScreen ? setIsMuted : undefined}
        onReconnect={refetchIntercom}
      >
        {isFullScreen && (
          <VideoActions>
            <OpenDoorButton door={intercom} size="compact" />
          </VideoActions>
        )}
      </VideoPlayer>
      {!isFullScreen && (
        <ScreenScroll onRefresh={visitsQuery.refetch}>
          <Card hasPadding={false} style={styles.shortcuts}>
            <ShortcutButton
              icon="history"
              label={t('intercom.archive')}
              isDisabled={!isOnline}
              onPress={() => navigation.navigate('Archive', { intercomId: intercom.id })}
            />
            <ShortcutButton
              icon={isMuted ? 'volume-off' : 'volume-high'}
              label={t('intercom.sound')}
              isChecked={!isMuted}
              onPress={() => setIsMuted(!isMuted)}
            />
            <ShortcutButton
              icon="camera-outline"
              label={t('intercom.snapshot')}
              isDisabled={!isOnline || !intercom.cameraOnline || shareMutation.isPending}
              onPress={shareMutation.mutate}
            />
            <ShortcutButton
              icon="account-key-outline"
              label={t('intercom.guestPass')}
              onPress={() => navigation.navigate('GuestPasses', { intercomId: intercom.id })}
            />
          </Card>
          <View>
            <SectionHeading title={t('common.today')} action={{ label: t('common.seeAll'), onPress: showEvents }} />
            <DayVisitList query={visitsQuery} onVisitPress={playVisit} />
          </View>
        </ScreenScroll>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ shortcuts: { flexDirection: 'row' } });
