import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import WifiManager, { type CONNECT_ERRORS } from 'react-native-wifi-reborn';
import type { WifiNetworkResponse } from '../../../domain/api';
import type { GeoPoint } from '../../../domain/geo';
import { SECOND_MS } from '../../../domain/time';
import type { CityAdapters, WifiOutcome } from '../cityAdapters';

const MIN_SUGGESTION_API_LEVEL = 29;
// Network positioning also answers indoors, where GPS would time out.
const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15 * SECOND_MS, maximumAge: 15 * SECOND_MS };

const OUTCOME_BY_ERROR_CODE: Partial<Record<`${CONNECT_ERRORS}`, WifiOutcome>> = {
  userDenied: 'cancelled',
  didNotFindNetwork: 'notInRange',
  timeoutOccurred: 'notInRange',
  couldNotEnableWifi: 'wifiOff',
  locationPermissionMissing: 'locationRequired',
  locationServicesOff: 'locationOff',
};

/** From Android 10 a direct connection serves only this app, so the network is suggested to the system instead. */
async function suggestNetwork({ ssid, password }: WifiNetworkResponse): Promise<WifiOutcome> {
  await WifiManager.suggestWifiNetwork([{ ssid, password: password ?? '' }]);
  if (!(await WifiManager.isEnabled())) {
    return 'wifiOff';
  }
  // Rejects while the phone is on no Wi-Fi network.
  const currentSsid = await WifiManager.getCurrentWifiSSID().catch(() => null);
  return currentSsid === ssid ? 'connected' : 'saved';
}

async function connectToWifi(network: WifiNetworkResponse): Promise<WifiOutcome> {
  try {
    if (Platform.OS === 'android' && Platform.Version >= MIN_SUGGESTION_API_LEVEL) {
      return await suggestNetwork(network);
    }
    await WifiManager.connectToProtectedWifiSSID(network);
    return 'connected';
  } catch (error) {
    return OUTCOME_BY_ERROR_CODE[(error as { code: CONNECT_ERRORS }).code] ?? 'failed';
  }
}

function getCurrentPosition(): Promise<GeoPoint> {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      POSITION_OPTIONS,
    ),
  );
}

export const phoneCityAdapters: CityAdapters = {
  connectToWifi,
  getCurrentPosition,
};
