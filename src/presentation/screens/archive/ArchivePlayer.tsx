import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { hasErrorCode } from '../../../data/requestError';
import type { ArchiveDayResponse, IntercomResponse } from '../../../domain/api';
import { getThumbnailUrl } from '../../../infrastructure/services/archive.service';
import { Button } from '../../components/Button';
import { Snapshot } from '../../components/Snapshot';
import { VideoLabel, VideoMessage, VideoSpinner } from '../../components/video/VideoOverlays';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../i18n';
import type { ArchivePlayback } from './archivePlayback';
import type { TransportState } from './PlaybackControls';
import { usePlayheadLabel } from './usePlayheadLabel';

const THUMBNAIL_INTERVAL_MS = 250;

interface ArchivePlayerProps {
  playback: ArchivePlayback;
  transport: TransportState;
  archiveDay: ArchiveDayResponse | undefined;
  intercom: IntercomResponse;
  isFullScreen: boolean;
  onFullScreenChange(isFullScreen: boolean): void;
}

/** The children are drawn over the video. */
export function ArchivePlayer({
  playback,
  transport,
  archiveDay,
  intercom,
  children,
  ...fullScreenProps
}: PropsWithChildren<ArchivePlayerProps>) {
  const isOnline = useIsOnline();
  const [isMuted, setIsMuted] = useState(true);
  const playlistUrl = useStore(playback.store, state => state.playlist?.playlistUrl ?? null);
  const posterTimeMs = useStore(playback.store, state => state.posterTimeMs);
  const error = useStore(playback.store, state => state.error);
  const isScrubbing = useStore(playback.store, state => state.scrubTimeMs !== null);

  return (
    <VideoPlayer
      {...fullScreenProps}
      uri={playlistUrl}
      posterUrl={archiveDay ? getThumbnailUrl(archiveDay, posterTimeMs) : intercom.snapshotUrl}
      isMuted={isMuted}
      onMutedChange={setIsMuted}
      onReconnect={playback.renewPlaylistToken}
      recording={{
        surfaceRef: playback.surfaceRef,
        isPaused: transport.isPaused || isScrubbing,
        rate: transport.rate,
        getStartPosition: playback.getStartPosition,
        onProgress: playback.handleProgress,
        onEnd: playback.handleEnd,
      }}
    >
      {isOnline &&
        !playlistUrl &&
        (error ? <PlaylistError error={error} playback={playback} intercomId={intercom.id} /> : <VideoSpinner />)}
      {isScrubbing && archiveDay && <ScrubThumbnail playback={playback} archiveDay={archiveDay} />}
      <ClockLabel playback={playback} timeZone={intercom.address.timeZone} />
      {children}
    </VideoPlayer>
  );
}

function ClockLabel({ playback, timeZone }: { playback: ArchivePlayback; timeZone: string }) {
  return <VideoLabel text={usePlayheadLabel(playback, timeZone, 'ddd D MMM, HH:mm:ss')} />;
}

function PlaylistError({
  error,
  playback,
  intercomId,
}: {
  error: unknown;
  playback: ArchivePlayback;
  intercomId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return hasErrorCode(error, 'no_footage') ? (
    <VideoMessage icon="history" title={t('archive.noLaterFootage')}>
      <Button
        label={t('intercom.liveView')}
        size="compact"
        appearance="surface"
        onPress={() => navigation.navigate('LiveView', { intercomId }, { pop: true })}
      />
    </VideoMessage>
  ) : (
    <VideoMessage icon="video-off-outline" title={describeError(error)}>
      <Button label={t('common.retry')} size="compact" appearance="surface" onPress={playback.loadPlaylist} />
    </VideoMessage>
  );
}

/** Samples the scrubbed time at an interval, since a drag changes it on every frame. */
function ScrubThumbnail({ playback, archiveDay }: { playback: ArchivePlayback; archiveDay: ArchiveDayResponse }) {
  const { t } = useTranslation();
  const [timeMs, setTimeMs] = useState(playback.store.getState().timeMs);
  useEffect(() => {
    const timer = setInterval(
      () => setTimeMs(previous => playback.store.getState().scrubTimeMs ?? previous),
      THUMBNAIL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [playback]);

  const isRecorded = archiveDay.ranges.some(
    ({ start, end }) => Date.parse(start) <= timeMs && timeMs < Date.parse(end),
  );
  return isRecorded ? (
    <Snapshot url={getThumbnailUrl(archiveDay, timeMs)} fit="contain" style={styles.thumbnail} />
  ) : (
    <VideoMessage icon="video-off-outline" title={t('archive.gap')} />
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
});
