import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { VideoSurfaceHandle } from '../../../infrastructure/adapters/videoSurface';
import { useRuntime } from '../../providers/RuntimeContext';
import { Button } from '../Button';
import { usePlaybackStatus } from './usePlaybackStatus';
import { LiveLabel, VideoMessage, VideoSpinner } from './VideoOverlays';
import { ZoomableView } from './ZoomableView';

interface RecordingControls {
  surfaceRef: Ref<VideoSurfaceHandle>;
  isPaused: boolean;
  rate: number;
  /** Asked each time the surface mounts, so that playback resumes where it stopped. */
  getStartPosition(): number;
  onProgress(positionSeconds: number): void;
  onEnd(): void;
}

export interface StreamViewProps {
  uri: string;
  isMuted: boolean;
  /** Omitted for a live stream. */
  recording?: RecordingControls;
  failureTitle?: string;
  hasLiveLabel?: boolean;
  /** Called after each playback error. Fetch `uri` again here, since its token may have expired. */
  onReconnect?(): void;
}

/** Plays one address, with its buffering, reconnecting and failed states. */
export function StreamView({
  uri,
  isMuted,
  recording,
  failureTitle,
  hasLiveLabel = !recording,
  onReconnect,
}: StreamViewProps) {
  const { t } = useTranslation();
  const { VideoSurface } = useRuntime().adapters;
  const playback = usePlaybackStatus(onReconnect);
  const { status } = playback;

  if (status === 'failed') {
    return (
      <VideoMessage icon="video-off-outline" title={failureTitle ?? t('player.failedTitle')}>
        <Button label={t('common.retry')} size="compact" appearance="surface" onPress={playback.retryPlayback} />
      </VideoMessage>
    );
  }
  return (
    <>
      <ZoomableView>
        {status !== 'reconnecting' && (
          <VideoSurface
            ref={recording?.surfaceRef}
            uri={uri}
            startPositionSeconds={recording?.getStartPosition()}
            isPaused={recording?.isPaused ?? false}
            isMuted={isMuted}
            rate={recording?.rate ?? 1}
            onFirstFrame={playback.reportFirstFrame}
            onBufferingChange={playback.reportBuffering}
            onProgress={positionSeconds => recording?.onProgress(positionSeconds)}
            onEnd={recording?.onEnd ?? playback.reportError}
            onError={playback.reportError}
          />
        )}
      </ZoomableView>
      {status !== 'playing' && <VideoSpinner text={playback.isRecovering ? t('player.reconnecting') : undefined} />}
      {status === 'playing' && hasLiveLabel && <LiveLabel />}
    </>
  );
}
