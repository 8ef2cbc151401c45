import { fireEvent, screen } from '@testing-library/react-native';
import { buildCityCamera } from '../../dev/fixtures/city';
import { pressControl, renderSignedInApp, server } from '../support/renderApp';

async function renderCameraList(isCameraOnline = true) {
  const preview = { online: isCameraOnline, thumbnailUrl: null, refreshing: false };
  server.setResponse('get', '/cameras', [
    buildCityCamera('Market Square'),
    buildCityCamera('Зелёный мост', 'Riverside'),
  ]);
  server.setResponse('get', '/cameras/{camera_id}/preview', preview);
  await renderSignedInApp();
  await pressControl('Cameras');
  await screen.findByText('Market Square');
}

test.each(['river', 'ЗЕЛЕНЫЙ', ' мост  river '])('a search for "%s" keeps only the matching district', async text => {
  await renderCameraList();

  fireEvent.changeText(screen.getByLabelText('Search by street or district'), text);

  expect(await screen.findByRole('heading', { name: /Central|Riverside/ })).toHaveTextContent('Riverside');
});

test('opens an offline camera with a message instead of a stream', async () => {
  await renderCameraList(false);

  await pressControl(/Market Square/);

  expect(await screen.findByText('Camera is offline')).toBeVisible();
});

test('offers other districts under the only camera of a district', async () => {
  await renderCameraList();

  await pressControl(/Market Square/);

  await screen.findByTestId('video-surface');
  expect(screen.getByRole('button', { name: /Зелёный мост/ })).toBeVisible();
});

test('leads back to the list when the operator has removed the playing camera', async () => {
  await renderCameraList();
  await pressControl(/Market Square/);
  server.setResponse('get', '/cameras', []);
  fireEvent(await screen.findByTestId('video-surface'), 'error');

  await pressControl('Show all cameras');

  expect(await screen.findByText('No cameras yet')).toBeVisible();
});
