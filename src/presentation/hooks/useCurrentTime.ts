import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '../../domain/time';
import { useRuntime } from '../providers/RuntimeContext';

/** Returns the phone's time, and re-renders the caller every `intervalMs`. Call it in a leaf component. */
export function usePhoneTime(intervalMs: number): number {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
}

export function useServerTime(intervalMs: number): number {
  usePhoneTime(intervalMs);
  return useRuntime().clock.now();
}

/** `deadlineMs` is on the phone's clock. */
export function useSecondsLeft(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - usePhoneTime(SECOND_MS)) / SECOND_MS));
}
