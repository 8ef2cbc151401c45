import type { Ref } from 'react';

export interface VideoSurfaceHandle {
  seekTo(positionSeconds: number): void;
}

/** Plays one HLS stream, scaled to fit its parent. Mount it again to change `uri`. */
export interface VideoSurfaceProps {
  ref?: Ref<VideoSurfaceHandle>;
  uri: string;
  /** Read once, at mount. Omit it to start a live stream at its live edge. */
  startPositionSeconds?: number;
  isPaused: boolean;
  isMuted: boolean;
  rate: number;
  onFirstFrame(): void;
  onBufferingChange(isBuffering: boolean): void;
  onProgress(positionSeconds: number): void;
  onEnd(): void;
  onError(): void;
}
