import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildParkingZone, PHONE_POSITION } from '../../dev/fixtures/city';
import { buildHome } from '../../dev/fixtures/home';
import { MINUTE_MS } from '../../src/domain/time';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import { adapters, pressControl, renderSignedInApp, server } from '../support/renderApp';

beforeEach(() => {
  const zones = [buildParkingZone('Central Avenue'), buildParkingZone('Harbour', PHONE_POSITION)];
  server.setResponse('get', '/parking/zones', zones);
  server.setResponse('get', '/parking/counts', []);
});

async function renderParkingMap(layout = { width: 360, height: 400 }) {
  await renderSignedInApp();
  await pressControl('Parking');
  fireEvent(await screen.findByTestId('parking-map'), 'layout', { nativeEvent: { layout } });
}

function findMarker(text: string) {
  return screen.findByLabelText(new RegExp(`^On the map: ${text}`));
}

test('Home has no Parking link in a disabled city', async () => {
  server.setResponse('get', '/home', buildHome({ parkingEnabled: false }));

  await renderSignedInApp();

  await screen.findByRole('button', { name: 'TV' });
  expect(screen.queryByRole('button', { name: 'Parking' })).not.toBeOnTheScreen();
});

test.each([
  ['parking_disabled', 'Not in your city yet'],
  ['service_required', 'Find a free space'],
])('replaces the map when the server answers %s', async (code, expectedTitle) => {
  server.setRefusal('get', '/parking/counts', 403, code);
  await renderSignedInApp();

  await pressControl('Parking');

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('is labelled Test', async () => {
  await renderParkingMap();

  expect(screen.getByText('Test')).toBeVisible();
});

test('with location granted, moves to the phone', async () => {
  await renderParkingMap();

  expect(await findMarker('Harbour')).toBeVisible();
});

test.each(['denied', 'blocked'])('with location %s, shows only the centre of the city', async permission => {
  adapters.permissions.checkPermission.mockResolvedValue(permission);

  await renderParkingMap();

  expect(await findMarker('')).toHaveAccessibleName(/Central Avenue/);
});

test('with location denied, the locate button asks for it', async () => {
  adapters.permissions.checkPermission.mockResolvedValue('denied');
  await renderParkingMap();
  await waitFor(() => expect(getAppRuntime(adapters).queryClient.isFetching()).toBe(0));

  await pressControl('Show where I am');

  await waitFor(() => expect(adapters.permissions.requestPermission).toHaveBeenCalledWith('location'));
});

test('the first tap on the locate button explains a block that only the request reveals', async () => {
  adapters.permissions.checkPermission.mockResolvedValue('denied');
  adapters.permissions.requestPermission.mockResolvedValue('blocked');
  await renderParkingMap();
  await waitFor(() => expect(getAppRuntime(adapters).queryClient.isFetching()).toBe(0));

  await pressControl('Show where I am');

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
});

test.each([
  { width: 360, isDisabled: false },
  { width: 1000, isDisabled: true },
])('Zoom out has isDisabled=$isDisabled on a map of width=$width', async ({ width, isDisabled }) => {
  adapters.permissions.checkPermission.mockResolvedValue('denied');

  await renderParkingMap({ width, height: 400 });

  expect(screen.getByRole('button', { name: 'Zoom out', disabled: isDisabled })).toBeOnTheScreen();
});

test('with the phone outside the map, shows only the centre of the city', async () => {
  adapters.city.getCurrentPosition.mockResolvedValue({ lat: 55.75, lon: 20 });
  await renderParkingMap();
  await screen.findByText('Nearest to you');

  await pressControl('Show where I am');

  await screen.findByText('You’re outside the parking map');
  expect(await findMarker('')).toHaveAccessibleName(/Central Avenue/);
});

test('a count turns stale by server time while the screen stays open', async () => {
  await renderParkingMap();
  await findMarker('Harbour. Spaces free');

  server.clockOffsetMs = 10 * MINUTE_MS;

  expect(await findMarker('Harbour. Stale')).toBeVisible();
});

test('a tap on a marker shows its zone', async () => {
  await renderParkingMap();

  fireEvent.press(await findMarker('Harbour'));

  expect(screen.getByRole('heading', { name: 'Harbour' })).toBeVisible();
});
