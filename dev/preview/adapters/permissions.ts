import type { PermissionAdapter, PermissionName } from '../../../src/infrastructure/adapters/appAdapters';

const RESULT_BY_BROWSER_STATE = { granted: 'granted', prompt: 'denied', denied: 'blocked' } as const;

/** A browser asks for a permission when its API is first used. */
async function triggerPermissionPrompt(name: PermissionName): Promise<void> {
  if (name === 'location') {
    await new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject));
    return;
  }
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  stream.getTracks().forEach(track => track.stop());
}

export const previewPermissions: PermissionAdapter = {
  checkPermission: async name =>
    RESULT_BY_BROWSER_STATE[
      (await navigator.permissions.query({ name: name === 'location' ? 'geolocation' : name })).state
    ],
  requestPermission: name =>
    triggerPermissionPrompt(name).then(
      () => 'granted',
      () => 'blocked',
    ),
  openAppSettings: async () => console.info('A phone opens the system settings here; use the site settings instead.'),
};
