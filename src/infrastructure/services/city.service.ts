import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../data/apiClient';
import { MINUTE_MS } from '../../domain/time';

export function createChannelsQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['channels'], queryFn: () => api.request('get', '/channels') });
}

export function createCityCamerasQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['city-cameras'],
    queryFn: () => api.request('get', '/cameras'),
    // Opening a camera must not download the whole list again.
    staleTime: 5 * MINUTE_MS,
    // Thousands of signed addresses would add a megabyte to every save of the cache, and they expire within hours.
    meta: { isMemoryOnly: true },
  });
}

export function createCameraPreviewQuery(api: ApiClient, cameraId: string) {
  return queryOptions({
    queryKey: ['camera-preview', cameraId],
    queryFn: () => api.request('get', '/cameras/{camera_id}/preview', { path: { camera_id: cameraId } }),
    gcTime: MINUTE_MS,
    meta: { isMemoryOnly: true },
  });
}

export function createWifiNetworkQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['wifi-network'],
    queryFn: () => api.request('get', '/wifi/network'),
    meta: { isMemoryOnly: true },
  });
}

export function createHotspotsQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['hotspots'], queryFn: () => api.request('get', '/wifi/hotspots') });
}

export function createParkingZonesQuery(api: ApiClient) {
  return queryOptions({ queryKey: ['parking-zones'], queryFn: () => api.request('get', '/parking/zones') });
}

export function createParkingCountsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['parking-counts'],
    queryFn: () => api.request('get', '/parking/counts'),
    meta: { isMemoryOnly: true },
  });
}
