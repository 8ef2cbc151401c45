import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildHotspot, PHONE_POSITION } from '../../dev/fixtures/city';
import { adapters, pressControl, renderSignedInApp, server } from '../support/renderApp';

const NETWORK = { ssid: 'City_Free', password: 'linden-4810' };

beforeEach(() => {
  server.setResponse('get', '/wifi/network', NETWORK);
  server.setResponse('get', '/wifi/hotspots', [
    buildHotspot('Far hotspot', { lat: 60.1818, lon: 24.9376 }),
    buildHotspot('Near hotspot', { lat: 60.1666, lon: 24.9376 }),
  ]);
});

async function renderCityWifi() {
  await renderSignedInApp();
  await pressControl('City Wi-Fi');
}

function denyLocationUntilRequested() {
  adapters.permissions.checkPermission.mockResolvedValue('denied');
  adapters.permissions.requestPermission.mockImplementation(async () => {
    adapters.permissions.checkPermission.mockResolvedValue('granted');
    return 'granted';
  });
}

test('with location granted, lists the nearest hotspot first', async () => {
  await renderCityWifi();

  const distances = await screen.findAllByText(/^[\d.]+\sk?m$/);

  expect(distances.map(distance => distance.props.children)).toEqual(['120\u00A0m', '1.8\u00A0km']);
});

test('with location denied, still lists the hotspots', async () => {
  denyLocationUntilRequested();

  await renderCityWifi();

  expect(await screen.findAllByText(/ hotspot$/)).toHaveLength(2);
});

test('Allow location adds the distances', async () => {
  denyLocationUntilRequested();
  await renderCityWifi();

  await pressControl(/Allow location/);

  expect(await screen.findByText('120 m')).toBeVisible();
});

test('with location blocked, offers the system settings', async () => {
  adapters.permissions.checkPermission.mockResolvedValue('blocked');
  await renderCityWifi();

  await pressControl(/Open settings/);

  expect(adapters.permissions.openAppSettings).toHaveBeenCalled();
});

test('learns of a block from the request, as on Android', async () => {
  adapters.permissions.checkPermission.mockResolvedValue('denied');
  adapters.permissions.requestPermission.mockResolvedValue('blocked');
  await renderCityWifi();

  await pressControl(/Allow location/);

  expect(await screen.findByText('Open settings')).toBeVisible();
});

test('says so when the phone gives no position', async () => {
  adapters.city.getCurrentPosition.mockRejectedValue({ code: 2 });

  await renderCityWifi();

  expect(await screen.findByText(/Couldn’t find where you are/)).toBeVisible();
});

test('masks the password', async () => {
  await renderCityWifi();

  await screen.findByText('Password');

  expect(screen.queryByText(NETWORK.password, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('Show password reveals it', async () => {
  await renderCityWifi();

  await pressControl('Show password');

  expect(screen.getByText(NETWORK.password)).toBeVisible();
});

test('Copy password copies it while masked', async () => {
  await renderCityWifi();

  await pressControl('Copy password');

  expect(adapters.share.copyText).toHaveBeenCalledWith(NETWORK.password);
});

test.each([
  ['password', NETWORK.password],
  ['position', String(PHONE_POSITION.lat)],
])('keeps the %s off the disk', async (_, secret) => {
  server.setResponse('get', '/wifi/hotspots', [buildHotspot('Last response')], 100);
  const readStorage = () => [...adapters.storage.items.values()].join();

  await renderCityWifi();

  await waitFor(() => expect(readStorage()).toContain('Last response'));
  expect(readStorage()).not.toContain(secret);
});

test.each([
  ['connected', 'Connected to City_Free'],
  ['saved', /City_Free is saved/],
  ['failed', /Couldn’t connect/],
])('Connect reports the outcome %s', async (outcome, expectedText) => {
  adapters.city.connectToWifi.mockResolvedValue(outcome);
  await renderCityWifi();

  await pressControl('Connect');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('announces the outcome of Connect to the screen reader', async () => {
  await renderCityWifi();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressControl('Connect');

  await screen.findByText('Connected to City_Free');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Connected to City_Free');
});

test('offers Connect when the hotspots fail to load', async () => {
  server.setRefusal('get', '/wifi/hotspots', 500, 'internal_error');

  await renderCityWifi();

  await screen.findByText(/Something went wrong on our side/);
  expect(await screen.findByRole('button', { name: 'Connect' })).toBeEnabled();
});

test('one Retry loads both the network and the hotspots', async () => {
  server.setRefusal('get', '/wifi/network', 500, 'internal_error');
  server.setRefusal('get', '/wifi/hotspots', 500, 'internal_error');
  await renderCityWifi();
  await screen.findByText('Couldn’t load this');
  server.setResponse('get', '/wifi/network', NETWORK);
  server.setResponse('get', '/wifi/hotspots', [buildHotspot('Library')]);

  await pressControl('Retry');

  await screen.findByText('Library');
  expect(await screen.findByRole('button', { name: 'Connect' })).toBeEnabled();
});

test('shows one empty state in a city with no network and no hotspots', async () => {
  server.setResponse('get', '/wifi/network', null);
  server.setResponse('get', '/wifi/hotspots', []);

  await renderCityWifi();

  expect(await screen.findByText('No city Wi-Fi yet')).toBeVisible();
});

test('Connect asks for location and continues when the system requires it', async () => {
  denyLocationUntilRequested();
  adapters.city.connectToWifi.mockResolvedValueOnce('locationRequired');
  await renderCityWifi();

  await pressControl('Connect');

  expect(await screen.findByText('Connected to City_Free')).toBeVisible();
});

test('without the internet service, offers to connect it', async () => {
  server.setRefusal('get', '/wifi/network', 403, 'service_required');

  await renderCityWifi();

  expect(await screen.findByText('Included with home internet')).toBeVisible();
});
