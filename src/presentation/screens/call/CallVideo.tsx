import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CALL_DURATION_MS } from '../../../domain/call';
import { SECOND_MS } from '../../../domain/time';
import type { CurrentCall } from '../../../infrastructure/services/callEngine';
import { IconButton } from '../../components/IconButton';
import { Snapshot } from '../../components/Snapshot';
import { LiveLabel, VideoMessage, VideoSpinner } from '../../components/video/VideoOverlays';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import { DARK_PALETTE, FIXED_COLORS } from '../../constants/colors';
import { RADII, SPACE, VIDEO_ASPECT_RATIO } from '../../constants/layout';
import { usePhoneTime } from '../../hooks/useCurrentTime';

const COUNTDOWN_INTERVAL_MS = 200;
const MAX_FRAME_HEIGHT = 374;

export function CallVideo({ call }: { call: CurrentCall }) {
  const { t } = useTranslation();
  const [isCropped, setIsCropped] = useState(true);
  const { details, room } = call;
  const isFinished = call.phase === 'finished';
  const isPlaying = room.video === 'playing';
  const isCameraOffline = !details.cameraOnline && !isPlaying;
  const isFallbackShown = !isCameraOffline && room.video === 'missing';
  const frameWidth = useWindowDimensions().width - 2 * SPACE.sm;
  // The HLS player does not crop, so the frame takes the picture's shape.
  const maxHeight = isFallbackShown ? frameWidth / VIDEO_ASPECT_RATIO : MAX_FRAME_HEIGHT;

  return (
    <Snapshot
      url={details.cameraOnline ? details.snapshotUrl : null}
      isDimmed={isFinished}
      style={[styles.frame, { maxHeight }, isCameraOffline && styles.emptyFrame]}
    >
      {/* Stays mounted without frames too, since it may also be what plays the call's audio. */}
      <View style={[StyleSheet.absoluteFill, (isPlaying || isCameraOffline) && styles.opaque]}>
        {room.VideoView && <room.VideoView fit={isCropped ? 'cover' : 'contain'} />}
      </View>
      {isCameraOffline && (
        <VideoMessage icon="cctv-off" title={t('player.offlineTitle')} message={t('call.cameraOffline')} />
      )}
      {!isCameraOffline && !isFinished && room.video === 'waiting' && <VideoSpinner />}
      {isFallbackShown && (
        <View style={StyleSheet.absoluteFill}>
          <VideoPlayer uri={details.liveUrl} posterUrl={details.snapshotUrl} isMuted isFullScreen />
        </View>
      )}
      {isPlaying && <LiveLabel />}
      {isPlaying && (
        <IconButton
          appearance="overlay"
          icon={isCropped ? 'arrow-collapse' : 'arrow-expand'}
          label={t(isCropped ? 'call.showWholePicture' : 'call.fillFrame')}
          onPress={() => setIsCropped(!isCropped)}
          style={styles.fitButton}
        />
      )}
      {!isFinished && <CountdownBar deadlineMs={call.deadlineMs} />}
    </Snapshot>
  );
}

function CountdownBar({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  const remainingMs = Math.max(0, deadlineMs - usePhoneTime(COUNTDOWN_INTERVAL_MS));
  return (
    <View
      accessible
      role="timer"
      aria-label={t('call.timeLeft')}
      aria-valuetext={t('events.seconds', { seconds: Math.ceil(remainingMs / SECOND_MS) })}
      style={styles.countdownTrack}
    >
      <View style={[styles.countdownFill, { width: `${(100 * remainingMs) / CALL_DURATION_MS}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -SPACE.sm, borderRadius: RADII.sheet },
  emptyFrame: { borderWidth: 1, borderColor: DARK_PALETTE.border },
  opaque: { backgroundColor: DARK_PALETTE.surface },
  fitButton: { position: 'absolute', right: SPACE.md, bottom: SPACE.lg },
  countdownTrack: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: FIXED_COLORS.videoScrim },
  countdownFill: { height: 5, backgroundColor: DARK_PALETTE.tones.primary.text },
});
