import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { buildCall } from '../../dev/fixtures/intercom';
import {
  adapters,
  changeAppState,
  pressControl,
  renderSignedInApp,
  sendServerEvent,
  server,
} from '../support/renderApp';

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

test('a call dismisses the keyboard', async () => {
  await renderSignedInApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await sendServerEvent({ type: 'call', call: buildCall() });

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a microphone allowed in the system settings starts on return to the call', async () => {
  adapters.permissions.checkPermission.mockResolvedValue('blocked');
  adapters.permissions.requestPermission.mockResolvedValue('blocked');
  await renderRingingApp();
  server.setResponse('get', '/calls/current', buildCall({ state: 'active', answeredHere: true }));
  await pressControl('Answer');
  await waitFor(() => expect(adapters.permissions.requestPermission).toHaveBeenCalled());
  await changeAppState('background');
  adapters.permissions.checkPermission.mockResolvedValue('granted');

  await changeAppState('active');

  expect(adapters.call.connection.startMicrophone).toHaveBeenCalled();
  expect(screen.queryByText(/microphone access is off/)).not.toBeOnTheScreen();
});

describe('on Android', () => {
  afterEach(() => {
    Platform.OS = 'ios';
  });

  test('Back declines a ringing call', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    Platform.OS = 'android';
    await renderRingingApp();
    // Android calls the newest listener first.
    const [, handleBackPress] = addBackListener.mock.lastCall;

    await act(async () => handleBackPress());

    await waitFor(() => expect(server.getRequests('post', '/calls/{call_id}/decline')).toHaveLength(1));
  });
});
