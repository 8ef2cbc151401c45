import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { phoneCityAdapters } from '../../../src/infrastructure/adapters/phone/city';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-wifi-reborn', () => ({}));

const NETWORK = { ssid: 'City_Free', password: 'linden-4810' };
const { connectToWifi, getCurrentPosition } = phoneCityAdapters;

function setPlatform(os: 'android' | 'ios', version: number | string) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  setPlatform('android', 29);
  Object.assign(WifiManager, {
    suggestWifiNetwork: jest.fn().mockResolvedValue('suggestions_added'),
    connectToProtectedWifiSSID: jest.fn().mockResolvedValue(undefined),
    isEnabled: jest.fn().mockResolvedValue(true),
    getCurrentWifiSSID: jest.fn().mockRejectedValue({ code: 'couldNotDetectSSID' }),
  });
});

test('Android 10 reports a suggested network as saved, not connected', async () => {
  expect(await connectToWifi(NETWORK)).toBe('saved');
});

test('Android 10 reports connected when the phone is on the network', async () => {
  WifiManager.getCurrentWifiSSID.mockResolvedValue(NETWORK.ssid);

  expect(await connectToWifi(NETWORK)).toBe('connected');
});

test('Android 10 reports that Wi-Fi is off', async () => {
  WifiManager.isEnabled.mockResolvedValue(false);

  expect(await connectToWifi(NETWORK)).toBe('wifiOff');
});

test('Android 10 gets an empty password for an open network, since the library fails on null', async () => {
  await connectToWifi({ ssid: 'Open', password: null });

  expect(WifiManager.suggestWifiNetwork).toHaveBeenCalledWith([{ ssid: 'Open', password: '' }]);
});

test.each([
  ['android', 28],
  ['ios', '18.0'],
])('%s %s connects directly', async (os, version) => {
  setPlatform(os, version);

  await connectToWifi(NETWORK);

  expect(WifiManager.connectToProtectedWifiSSID).toHaveBeenCalledWith(NETWORK);
});

test.each([
  ['ios', '18.0', 'userDenied', 'cancelled'],
  ['ios', '18.0', 'unableToConnect', 'failed'],
  ['android', 28, 'didNotFindNetwork', 'notInRange'],
  ['android', 29, 'locationPermissionMissing', 'locationRequired'],
  ['android', 29, 'locationServicesOff', 'locationOff'],
])('%s %s reports code=%s as %s', async (os, version, code, expectedOutcome) => {
  setPlatform(os, version);
  WifiManager.suggestWifiNetwork.mockRejectedValue({ code });
  WifiManager.connectToProtectedWifiSSID.mockRejectedValue({ code });

  expect(await connectToWifi(NETWORK)).toBe(expectedOutcome);
});

test('returns the position as lat and lon', async () => {
  Geolocation.getCurrentPosition.mockImplementation(resolve => resolve({ coords: { latitude: 60, longitude: 24 } }));

  expect(await getCurrentPosition()).toEqual({ lat: 60, lon: 24 });
});
