import { screen, waitFor } from '@testing-library/react-native';
import { buildCall } from '../../dev/fixtures/intercom';
import { adapters, pressControl, renderSignedInApp, sendServerEvent, server } from '../support/renderApp';

async function renderRingingApp(call = buildCall()) {
  server.setResponse('post', '/rooms/join', { sdp: 'answer' });
  server.setResponse('post', '/calls/{call_id}/answer', { ...call, state: 'active', answeredHere: true });
  await renderSignedInApp();
  await sendServerEvent({ type: 'call', call });
}

test('keeps the call going when the door fails to open', async () => {
  server.setRefusal('post', '/intercoms/{intercom_id}/open', 504, 'panel_timeout');
  await renderRingingApp();

  await pressControl('Open door');

  await screen.findByText('Panel not responding, try again');
  expect(screen.getByRole('button', { name: 'Answer' })).toBeEnabled();
});

test('Mute disables the microphone', async () => {
  await renderRingingApp();
  await pressControl('Answer');

  await pressControl('Mute', 'switch');

  expect(adapters.call.connection.setMicrophoneEnabled).toHaveBeenLastCalledWith(false);
});

test('Open door in a test call sends no opening request', async () => {
  await renderRingingApp(buildCall({ isTest: true }));

  await pressControl('Open door');

  await screen.findByRole('button', { name: 'Open' });
  expect(server.getRequests('post', '/intercoms/{intercom_id}/open')).toEqual([]);
});

test('the media node never receives the session token', async () => {
  await renderRingingApp();

  await waitFor(() => expect(server.getRequests('post', '/rooms/join')).not.toHaveLength(0));
  expect(server.getRequests('post', '/rooms/join')[0].headers.authorization).toBeUndefined();
});
