import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { IntercomResponse } from '../../../domain/api';
import { listArchiveDays } from '../../../domain/archive';
import { getDay, getDayRange, MINUTE_MS } from '../../../domain/time';
import { EVENT_PREROLL_MS, type DoorVisit } from '../../../domain/visits';
import { createArchiveDayQuery, fetchPlayback } from '../../../infrastructure/services/archive.service';
import { Card } from '../../components/Card';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { DayVisitList } from '../../components/DayVisitList';
import { DoorBoundary } from '../../components/DoorBoundary';
import { IconButton } from '../../components/IconButton';
import { RetryBanner } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { showToast } from '../../components/toasts';
import { useFullScreen } from '../../components/video/useFullScreen';
import { VideoActions } from '../../components/video/VideoOverlays';
import { useDayVisitsQuery } from '../../hooks/useIntercoms';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { ArchivePlayback } from './archivePlayback';
import { ArchivePlayer } from './ArchivePlayer';
import { ClipSheet } from './ClipSheet';
import { DayStrip } from './DayStrip';
import { PlaybackControls, TransportButtons, type TransportState } from './PlaybackControls';
import { PlayingIndicator } from './PlayingIndicator';
import { Timeline } from './Timeline';

const DEFAULT_LOOKBACK_MS = 10 * MINUTE_MS;

export function ArchiveScreen({ route }: ScreenProps<'Archive'>) {
  const { t } = useTranslation();
  const { intercomId, startMs } = route.params;
  return (
    <DoorBoundary intercomId={intercomId} title={t('intercom.archive')}>
      {intercom => <Archive key={`${intercomId} ${startMs}`} intercom={intercom} startMs={startMs} />}
    </DoorBoundary>
  );
}

function Archive({ intercom, startMs }: { intercom: IntercomResponse; startMs?: number }) {
  const { t } = useTranslation();
  const { api, clock } = useRuntime();
  const isOnline = useIsOnline();
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const [openSheet, setOpenSheet] = useState<'date' | 'clip' | null>(null);
  const [transport, setTransport] = useState<TransportState>({ isPaused: false, rate: 1 });
  const [playback] = useState(
    () =>
      new ArchivePlayback(
        startMs ?? clock.now() - DEFAULT_LOOKBACK_MS,
        timeMs => fetchPlayback(api, intercom.id, timeMs),
        () => clock.now(),
        () =>
          showToast({
            title: t('archive.gapSkippedTitle'),
            message: t('archive.gapSkippedMessage'),
            icon: 'skip-next',
            tone: 'neutral',
          }),
      ),
  );
  useEffect(() => {
    if (isOnline) {
      playback.loadPlaylist();
    }
  }, [isOnline, playback]);

  const { timeZone } = intercom.address;
  const archiveWindow = { startMs: Date.parse(intercom.archiveStartsAt), endMs: clock.now() };
  const days = listArchiveDays(archiveWindow, timeZone);
  const day = useStore(playback.store, ({ timeMs }) => getDay(Math.max(timeMs, archiveWindow.startMs), timeZone));
  const dayRange = getDayRange(day, timeZone);
  const dayQuery = useQuery({ ...createArchiveDayQuery(api, intercom.id, day), placeholderData: keepPreviousData });
  const visitsQuery = useDayVisitsQuery(intercom, day);
  const refetchDay = () => Promise.all([dayQuery.refetch(), visitsQuery.refetch()]);
  const selectDay = (selectedDay: string) =>
    playback.seekBy(getDayRange(selectedDay, timeZone).startMs - dayRange.startMs);
  const transportProps = { transport, isDisabled: !isOnline, onTransportChange: setTransport, onSkip: playback.seekBy };

  function playVisit(visit: DoorVisit) {
    playback.seekTo(visit.startMs - EVENT_PREROLL_MS);
    setTransport({ ...transport, isPaused: false });
  }

  return (
    <ScreenLayout
      title={t('intercom.archive')}
      subtitle={intercom.panelName}
      appearance={isFullScreen ? 'fullScreen' : 'standard'}
      headerRight={
        <IconButton
          icon="calendar-month-outline"
          color="primary"
          label={t('archive.chooseDay')}
          onPress={() => setOpenSheet('date')}
        />
      }
    >
      <ArchivePlayer
        playback={playback}
        transport={transport}
        archiveDay={dayQuery.data}
        intercom={intercom}
        isFullScreen={isFullScreen}
        onFullScreenChange={setIsFullScreen}
      >
        {isFullScreen && (
          <VideoActions>
            <TransportButtons {...transportProps} isOverVideo />
          </VideoActions>
        )}
      </ArchivePlayer>
      {!isFullScreen && (
        <ScreenScroll onRefresh={refetchDay}>
          <DayStrip days={days} selectedDay={day} onSelect={selectDay} />
          <Card hasPadding={false}>
            <Timeline
              playback={playback}
              timeZone={timeZone}
              bounds={{
                startMs: Math.max(dayRange.startMs, archiveWindow.startMs),
                endMs: Math.min(dayRange.endMs - 1, archiveWindow.endMs),
              }}
              ranges={dayQuery.data?.ranges ?? []}
              visits={visitsQuery.data ?? []}
            />
            <PlaybackControls
              {...transportProps}
              canShare={dayQuery.data !== undefined}
              onShare={() => setOpenSheet('clip')}
            />
          </Card>
          {dayQuery.isLoadingError ? (
            <RetryBanner error={dayQuery.error} onRetry={refetchDay} />
          ) : (
            <DayVisitList
              query={visitsQuery}
              renderTrailing={visit => <PlayingIndicator playback={playback} visit={visit} />}
              onVisitPress={playVisit}
            />
          )}
        </ScreenScroll>
      )}
      <DateTimeSheet
        mode="date"
        title={t('archive.chooseDay')}
        subtitle={t('archive.window', { count: intercom.archiveDays })}
        isOpen={openSheet === 'date'}
        onClose={() => setOpenSheet(null)}
        value={day}
        minimumValue={days[0]}
        maximumValue={days.at(-1)}
        onChange={selectDay}
      />
      {dayQuery.data && (
        <ClipSheet
          isOpen={openSheet === 'clip'}
          onClose={() => setOpenSheet(null)}
          playback={playback}
          archiveDay={dayQuery.data}
        />
      )}
    </ScreenLayout>
  );
}
