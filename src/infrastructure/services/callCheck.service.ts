import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { AppAdapters } from '../adapters/appAdapters';
import type { RingSettingName } from '../adapters/pushAdapters';

export type CallSettingName = RingSettingName | 'microphone';

interface CallSetting {
  name: CallSettingName;
  isEnabled: boolean;
}

/** Always stale, so that it is read again when the user returns from the system settings. */
export function createCallSettingsQuery({ push, permissions }: AppAdapters) {
  return queryOptions({
    queryKey: ['call-settings'],
    queryFn: async (): Promise<CallSetting[]> => [
      ...(await push.ringSettings.checkSettings()),
      { name: 'microphone', isEnabled: (await permissions.checkPermission('microphone')) === 'granted' },
    ],
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });
}

export function hasDisabledRingSetting(settings: CallSetting[]): boolean {
  return settings.some(({ name, isEnabled }) => name !== 'microphone' && !isEnabled);
}

export async function requestCallSetting({ push, permissions }: AppAdapters, name: CallSettingName): Promise<void> {
  if (name !== 'microphone') {
    await push.ringSettings.requestSetting(name);
  } else if ((await permissions.requestPermission('microphone')) === 'blocked') {
    await permissions.openAppSettings();
  }
}

export async function requestInitialCallSettings({ push, permissions }: AppAdapters): Promise<void> {
  await permissions.requestPermission('microphone');
  await push.ringSettings.requestInitialSettings();
}

export function requestTestCall(api: ApiClient, intercomId: string) {
  return api.request('post', '/intercoms/{intercom_id}/test-call', { path: { intercom_id: intercomId } });
}
