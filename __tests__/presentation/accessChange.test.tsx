import { screen, waitFor } from '@testing-library/react-native';
import { buildCall } from '../../dev/fixtures/intercom';
import { buildUser } from '../../dev/fixtures/user';
import { renderSignedInApp, sendServerEvent, server } from '../support/renderApp';

test('a ringing call ends when the user loses access to its door', async () => {
  await renderSignedInApp();
  await sendServerEvent({ type: 'call', call: buildCall() });

  await sendServerEvent({ type: 'access_changed' });

  expect(await screen.findByText('Call ended')).toBeVisible();
});

test('cached data of a lost account is dropped even if its refetch is refused', async () => {
  await renderSignedInApp();
  await screen.findByRole('button', { name: 'Open' });
  server.setResponse('get', '/me', buildUser({ accountId: null, contracts: [] }));
  server.setRefusal('get', '/home', 403, 'forbidden');

  await sendServerEvent({ type: 'access_changed' });

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen());
});
