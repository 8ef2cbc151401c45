import { useStore } from 'zustand';
import { SECOND_MS } from '../../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import type { ArchivePlayback } from './archivePlayback';

/** Formats the playing or scrubbed time. The caller re-renders only when its second changes. */
export function usePlayheadLabel(playback: ArchivePlayback, timeZone: string, pattern: string): string {
  const seconds = useStore(playback.store, ({ timeMs, scrubTimeMs }) =>
    Math.floor((scrubTimeMs ?? timeMs) / SECOND_MS),
  );
  return useFormatters().formatInstant(seconds * SECOND_MS, timeZone, pattern);
}
