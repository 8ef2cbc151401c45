import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import type { UpdateNotificationSettingsRequest, UpdateProfileRequest } from '../../domain/api';
import type { SessionService } from './session.service';

export function updateProfile(api: ApiClient, changes: UpdateProfileRequest) {
  return api.request('patch', '/me', { body: changes });
}

export async function deleteProfile(api: ApiClient, session: SessionService): Promise<void> {
  await api.request('delete', '/me');
  await session.endSession({ wasRevoked: false });
}

export function createNotificationSettingsQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['notification-settings'], queryFn: () => api.request('get', '/me/notifications') });
}

export function updateNotificationSettings(api: ApiClient, changes: UpdateNotificationSettingsRequest) {
  return api.request('patch', '/me/notifications', { body: changes });
}

export function createDevicesQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['signed-in-devices'], queryFn: () => api.request('get', '/me/devices') });
}

export function signOutDevice(api: ApiClient, deviceId: string) {
  return api.request('delete', '/me/devices/{device_id}', { path: { device_id: deviceId } });
}
