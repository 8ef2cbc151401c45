import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import { adapters, pressControl, renderSignedInApp, renderSignedOutApp, server } from '../support/renderApp';

const RESPONSE_DELAY_MS = 1000;

async function submitCode() {
  server.setResponse('post', '/auth/code');
  await renderSignedOutApp();
  fireEvent.changeText(screen.getByLabelText('Phone number'), '89125550148');
  await pressControl('Get code');
  fireEvent.changeText(await screen.findByLabelText('Code from SMS'), '123456');
}

test('saves the token in the keychain after a correct code', async () => {
  server.setResponse('post', '/auth/verify', { token: 'new-token' });

  await submitCode();

  await screen.findByRole('button', { name: 'Open' });
  expect(await adapters.tokenStorage.loadToken()).toBe('new-token');
});

test('shows the tries left after a wrong code', async () => {
  server.setRefusal('post', '/auth/verify', 400, 'wrong_code', { attemptsLeft: 3 });

  await submitCode();

  expect(await screen.findByText('Wrong code. 3 tries left.')).toBeVisible();
});

test('shows a countdown when sign-in is locked', async () => {
  server.setRefusal('post', '/auth/verify', 423, 'verification_locked', { retryAfterSeconds: 900 });

  await submitCode();

  expect(await screen.findByRole('button', { name: /Try again in 1[45]:/ })).toBeDisabled();
});

test('asks for the whole number when it is incomplete', async () => {
  await renderSignedOutApp();
  fireEvent.changeText(screen.getByLabelText('Phone number'), '912');

  await pressControl('Get code');

  expect(screen.getByText('Enter the whole phone number')).toBeVisible();
});

test('the keyboard follows the theme of the app', async () => {
  await renderSignedOutApp();

  await act(async () => getAppRuntime(adapters).preferences.setState({ theme: 'dark' }));

  expect(screen.getByLabelText('Phone number')).toHaveProp('keyboardAppearance', 'dark');
});

test('switches to Russian', async () => {
  await renderSignedOutApp();

  await pressControl('Русский');

  expect(await screen.findByRole('button', { name: 'Получить код' })).toBeVisible();
});

test('explains a session that the server ended', async () => {
  await renderSignedInApp();

  await act(async () => adapters.webSocketServer.closeConnection(4401));

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
});

test('clears the cache when the session ends', async () => {
  await renderSignedInApp();

  await act(async () => adapters.webSocketServer.closeConnection(4401));

  expect(getAppRuntime(adapters).queryClient.getQueryData(['home'])).toBeUndefined();
});

test('Retry sends a code again that the server did not check', async () => {
  server.setRefusal('post', '/auth/verify', 500, 'internal_error');
  await submitCode();
  await screen.findByRole('button', { name: 'Retry' });
  server.setResponse('post', '/auth/verify', { token: 'new-token' });

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('offers no Retry for a wrong code', async () => {
  server.setRefusal('post', '/auth/verify', 400, 'wrong_code', { attemptsLeft: 3 });

  await submitCode();

  await screen.findByText(/Wrong code/);
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('the caret stays at the end of the code', async () => {
  server.setRefusal('post', '/auth/verify', 400, 'wrong_code', { attemptsLeft: 3 });

  await submitCode();

  await screen.findByText(/Wrong code/);
  expect(screen.getByLabelText('Code from SMS')).toHaveProp('selection', { start: 6, end: 6 });
});

describe('while a code is being requested', () => {
  beforeEach(async () => {
    server.setResponse('post', '/auth/code', undefined, RESPONSE_DELAY_MS);
    await renderSignedOutApp();
    fireEvent.changeText(screen.getByLabelText('Phone number'), '89125550148');
    await pressControl('Get code');
  });

  test('the keyboard’s submit key sends no second SMS', async () => {
    fireEvent(screen.getByLabelText('Phone number'), 'submitEditing');

    await screen.findByLabelText('Code from SMS');
    expect(server.getRequests('post', '/auth/code')).toHaveLength(1);
  });

  test('a switch to the contract tab does not change the type of the login', async () => {
    await pressControl('Contract number');

    expect(await screen.findByText(/We sent it to/)).toBeOnTheScreen();
  });
});
