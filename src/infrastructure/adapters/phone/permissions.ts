import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionAdapter, PermissionName, PermissionResult } from '../appAdapters';

function getSystemPermissions(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'microphone' ? IOS.MICROPHONE : IOS.LOCATION_WHEN_IN_USE];
  }
  // Android 12 ignores a request for precise location that does not also offer approximate location.
  return name === 'microphone'
    ? [ANDROID.RECORD_AUDIO]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

function toPermissionResult(statuses: PermissionStatus[]): PermissionResult {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

export const phonePermissions: PermissionAdapter = {
  checkPermission: async name => toPermissionResult(Object.values(await checkMultiple(getSystemPermissions(name)))),
  requestPermission: async name => toPermissionResult(Object.values(await requestMultiple(getSystemPermissions(name)))),
  openAppSettings: () => openSettings('application'),
};
