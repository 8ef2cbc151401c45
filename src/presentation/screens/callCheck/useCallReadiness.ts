import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createCallSettingsQuery, hasDisabledRingSetting } from '../../../infrastructure/services/callCheck.service';
import { createNotificationSettingsQuery } from '../../../infrastructure/services/profile.service';
import type { Tone } from '../../constants/colors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';

/** `incomplete` rings, but lacks a permission. `foregroundOnly` is the best that an iPhone can do. */
export type CallReadiness = 'muted' | 'blocked' | 'disconnected' | 'incomplete' | 'foregroundOnly' | 'ready';

export const READINESS_TONES: Record<CallReadiness, Tone> = {
  muted: 'neutral',
  blocked: 'error',
  disconnected: 'warning',
  incomplete: 'warning',
  foregroundOnly: 'primary',
  ready: 'success',
};

export function useCallSettingsQuery() {
  return useQuery(createCallSettingsQuery(useRuntime().adapters));
}

export function useIsPushConnected(): boolean {
  const isConnected = useStore(useRuntime().realtime.store, state => state.isConnected);
  return useIsOnline() && isConnected;
}

/** Returns the most serious finding, or null until the settings have been read. */
export function useCallReadiness(): CallReadiness | null {
  const { api, adapters } = useRuntime();
  const { canRingInBackground } = adapters.push.ringSettings;
  const isMuted = useQuery(createNotificationSettingsQuery(api)).data?.notifyCalls === false;
  const settings = useCallSettingsQuery().data;
  const isConnected = useIsPushConnected();

  if (!settings) {
    return null;
  }
  if (isMuted) {
    return 'muted';
  }
  if (canRingInBackground && hasDisabledRingSetting(settings)) {
    return 'blocked';
  }
  if (!isConnected) {
    return 'disconnected';
  }
  if (settings.some(setting => !setting.isEnabled)) {
    return 'incomplete';
  }
  return canRingInBackground ? 'ready' : 'foregroundOnly';
}
