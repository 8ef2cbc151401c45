import { useEffect, useEffectEvent } from 'react';
import type { RealtimeEventOf, RealtimeEventType } from '../../domain/api';
import { useRuntime } from '../providers/RuntimeContext';

/** For reacting to an event's contents. To re-read data, list the event in the query's `meta.refetchOn`. */
export function useRealtimeEvent<Type extends RealtimeEventType>(
  type: Type,
  listener: (event: RealtimeEventOf<Type>) => void,
): void {
  const { realtime } = useRuntime();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => realtime.events.subscribe(event => event.type === type && handleEvent(event as RealtimeEventOf<Type>)),
    [realtime, type],
  );
}
