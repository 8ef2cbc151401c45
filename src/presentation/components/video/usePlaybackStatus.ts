import { useEffect, useEffectEvent, useState } from 'react';

const STALL_TIMEOUT_MS = 12_000;
const RECONNECT_DELAY_MS = 1500;
const MAX_RECONNECT_COUNT = 3;

type PlaybackStatus = 'loading' | 'playing' | 'buffering' | 'reconnecting' | 'failed';

/** Tracks one stream's status, and reconnects after an error or a stall until `MAX_RECONNECT_COUNT` in a row. */
export function usePlaybackStatus(onReconnect?: () => void) {
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  const [failureCount, setFailureCount] = useState(0);

  function reportError() {
    setStatus(failureCount < MAX_RECONNECT_COUNT ? 'reconnecting' : 'failed');
    setFailureCount(failureCount + 1);
    onReconnect?.();
  }
  const reportStall = useEffectEvent(reportError);

  useEffect(() => {
    if (status === 'reconnecting') {
      const timer = setTimeout(() => setStatus('loading'), RECONNECT_DELAY_MS);
      return () => clearTimeout(timer);
    }
    if (status === 'loading' || status === 'buffering') {
      const timer = setTimeout(() => reportStall(), STALL_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [status]);

  return {
    status,
    isRecovering: failureCount > 0,
    reportError,
    reportFirstFrame() {
      setStatus('playing');
      setFailureCount(0);
    },
    reportBuffering(isBuffering: boolean) {
      const nextStatus = isBuffering ? 'buffering' : 'playing';
      setStatus(current => (current === 'playing' || current === 'buffering' ? nextStatus : current));
    },
    retryPlayback() {
      setStatus('loading');
      setFailureCount(0);
    },
  };
}
