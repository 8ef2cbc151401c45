import Hls from 'hls.js';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { VideoSurfaceProps } from '../../../src/infrastructure/adapters/videoSurface';

export function PreviewVideoSurface({ ref, uri, isPaused, rate, ...props }: VideoSurfaceProps) {
  const videoRef = useRef<HTMLVideoElement>(null!);
  const [startPosition] = useState(props.startPositionSeconds ?? -1);
  const reportError = useEffectEvent(props.onError);

  useImperativeHandle(ref, () => ({
    seekTo(positionSeconds) {
      videoRef.current.currentTime = positionSeconds;
    },
  }));

  useEffect(() => {
    const hls = new Hls({ startPosition });
    hls.on(Hls.Events.ERROR, (_, error) => error.fatal && reportError());
    hls.loadSource(uri);
    hls.attachMedia(videoRef.current);
    return () => hls.destroy();
  }, [startPosition, uri]);

  useEffect(() => {
    const video = videoRef.current;
    video.defaultPlaybackRate = video.playbackRate = rate;
    if (isPaused) {
      video.pause();
    } else {
      // The promise rejects when a pause or an unmount comes before playback starts.
      video.play().catch(() => {});
    }
  }, [isPaused, rate]);

  return (
    <video
      ref={videoRef}
      className="video"
      playsInline
      muted={props.isMuted}
      onLoadedData={props.onFirstFrame}
      onWaiting={() => props.onBufferingChange(true)}
      onCanPlay={() => props.onBufferingChange(false)}
      onTimeUpdate={({ currentTarget }) => currentTarget.readyState > 0 && props.onProgress(currentTarget.currentTime)}
      onEnded={props.onEnd}
    />
  );
}
