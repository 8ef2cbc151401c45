import { createRef } from 'react';
import { createStore } from 'zustand';
import { RequestError } from '../../../data/requestError';
import type { PlaybackResponse } from '../../../domain/api';
import { getPlaylistRange, getPositionAtTime, getTimeAtPosition } from '../../../domain/archive';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import type { VideoSurfaceHandle } from '../../../infrastructure/adapters/videoSurface';

/** Closer to the present than this, there is too little recorded video to continue with. */
const LIVE_EDGE_MARGIN_MS = 15 * SECOND_MS;
const MIN_REPORTED_GAP_MS = MINUTE_MS;

interface PlaybackSnapshot {
  /** The wall-clock time of the picture. It changes several times a second, so select it only in leaves. */
  timeMs: number;
  /** The time under the playhead while the timeline is dragged. */
  scrubTimeMs: number | null;
  /** The time of the poster, which changes only when a playlist loads. */
  posterTimeMs: number;
  playlist: PlaybackResponse | null;
  error: unknown;
}

/** Plays the archive by wall-clock time, across gaps and one-hour playlists. */
export class ArchivePlayback {
  readonly surfaceRef = createRef<VideoSurfaceHandle>();
  readonly store;
  private latestRequestId = 0;

  constructor(
    startMs: number,
    private readonly fetchPlaylist: (timeMs: number) => Promise<PlaybackResponse>,
    private readonly getServerTime: () => number,
    private readonly onGapSkipped: () => void,
  ) {
    this.store = createStore<PlaybackSnapshot>(() => ({
      timeMs: startMs,
      scrubTimeMs: null,
      posterTimeMs: startMs,
      playlist: null,
      error: null,
    }));
  }

  seekTo = (requestedMs: number): void => {
    const timeMs = Math.min(requestedMs, this.getServerTime() - LIVE_EDGE_MARGIN_MS);
    const { playlist } = this.store.getState();
    const range = playlist && getPlaylistRange(playlist.spans);
    this.store.setState({ timeMs, scrubTimeMs: null });
    if (range && range.startMs <= timeMs && timeMs < range.endMs) {
      this.surfaceRef.current?.seekTo(this.getStartPosition());
    } else {
      this.loadPlaylist();
    }
  };

  seekBy = (offsetMs: number): void => this.seekTo(this.store.getState().timeMs + offsetMs);

  scrubTo = (scrubTimeMs: number): void => this.store.setState({ scrubTimeMs });

  /** Loads the playlist around the current time. */
  loadPlaylist = async (): Promise<void> => {
    const requestId = ++this.latestRequestId;
    const { timeMs } = this.store.getState();
    this.store.setState({ playlist: null, error: null, posterTimeMs: timeMs });
    const result = await this.fetchPlaylist(timeMs).then(
      playlist => ({ playlist, timeMs: Date.parse(playlist.startsAt) }),
      (error: unknown) => ({ error }),
    );
    if (requestId !== this.latestRequestId) {
      return;
    }
    this.store.setState(result);
    if ('timeMs' in result && result.timeMs - timeMs >= MIN_REPORTED_GAP_MS) {
      this.onGapSkipped();
    }
  };

  /** Replaces the playlist only if its token has changed, so that the player's retry limit still applies. */
  renewPlaylistToken = async (): Promise<void> => {
    const { playlist, timeMs } = this.store.getState();
    const renewed = await this.fetchPlaylist(timeMs).catch(() => null);
    if (playlist && renewed && removeQuery(renewed.playlistUrl) !== removeQuery(playlist.playlistUrl)) {
      await this.loadPlaylist();
    }
  };

  getStartPosition = (): number => {
    const { playlist, timeMs } = this.store.getState();
    return playlist ? getPositionAtTime(playlist.spans, timeMs) : 0;
  };

  handleProgress = (positionSeconds: number): void => {
    const { playlist } = this.store.getState();
    if (playlist) {
      this.store.setState({ timeMs: getTimeAtPosition(playlist.spans, positionSeconds) });
    }
  };

  handleEnd = (): void => {
    const { playlist } = this.store.getState();
    if (!playlist) {
      return;
    }
    // Starting just past the end keeps rounding from selecting the last segment again.
    const timeMs = getPlaylistRange(playlist.spans).endMs + SECOND_MS / 10;
    this.store.setState({ timeMs });
    if (timeMs < this.getServerTime() - LIVE_EDGE_MARGIN_MS) {
      this.loadPlaylist();
    } else {
      this.store.setState({ playlist: null, error: new RequestError('no_footage', 'playback reached the live edge') });
    }
  };
}

function removeQuery(url: string): string {
  return url.split('?')[0];
}
