import { useStore } from 'zustand';
import { CALL_DURATION_MS } from '../../../domain/call';
import { EVENT_PREROLL_MS, type DoorVisit } from '../../../domain/visits';
import { Icon } from '../../components/Icon';
import type { ArchivePlayback } from './archivePlayback';

export function PlayingIndicator({ playback, visit }: { playback: ArchivePlayback; visit: DoorVisit }) {
  const isPlaying = useStore(
    playback.store,
    ({ timeMs }) => timeMs >= visit.startMs - EVENT_PREROLL_MS && timeMs < visit.startMs + CALL_DURATION_MS,
  );
  return isPlaying ? <Icon name="equalizer" color="primary" /> : <Icon name="play-outline" color="secondary" />;
}
