import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { SECOND_MS } from '../../../domain/time';
import type { VideoSurfaceProps } from '../videoSurface';

// ExoPlayer's defaults wait for more video than a low-latency playlist holds back.
const BUFFER_CONFIG = { bufferForPlaybackMs: 500, bufferForPlaybackAfterRebufferMs: 1000 };
// Android would draw its own red LIVE badge beside the app's label.
const CONTROLS_STYLES = { hideLiveBadge: true };

export function PhoneVideoSurface({ ref, uri, startPositionSeconds, ...props }: VideoSurfaceProps) {
  const videoRef = useRef<VideoRef>(null);
  const [source] = useState({
    uri,
    type: 'm3u8',
    bufferConfig: BUFFER_CONFIG,
    startPosition: startPositionSeconds === undefined ? undefined : Math.round(startPositionSeconds * SECOND_MS),
  });
  useImperativeHandle(ref, () => ({ seekTo: positionSeconds => videoRef.current?.seek(positionSeconds) }));

  return (
    <Video
      ref={videoRef}
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      controlsStyles={CONTROLS_STYLES}
      shutterColor="transparent"
      paused={props.isPaused}
      muted={props.isMuted}
      rate={props.rate}
      disableFocus={props.isMuted}
      mixWithOthers={props.isMuted ? 'mix' : 'inherit'}
      // On iOS, a muted player would otherwise take the audio session, and so the microphone, from a call.
      disableAudioSessionManagement={props.isMuted}
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback
      onReadyForDisplay={props.onFirstFrame}
      onBuffer={event => props.onBufferingChange(event.isBuffering)}
      onProgress={event => props.onProgress(event.currentTime)}
      onEnd={props.onEnd}
      onError={props.onError}
    />
  );
}
