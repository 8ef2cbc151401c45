import { screen } from '@testing-library/react-native';
import { buildHome } from '../../dev/fixtures/home';
import { buildCall } from '../../dev/fixtures/intercom';
import { adapters, changeAppState, renderSignedInApp, sendServerEvent, server } from '../support/renderApp';

beforeEach(async () => {
  await renderSignedInApp();
  await changeAppState('background');
});

async function reconnectDuringCall() {
  server.setResponse('get', '/calls/current', buildCall());
  await sendServerEvent({ type: 'ready' });
  await screen.findByRole('button', { name: 'Answer' });
}

test('a reconnect in the background rings for a call that began meanwhile', async () => {
  await reconnectDuringCall();

  expect(adapters.push.notifications.showCall).toHaveBeenCalledTimes(1);
});

test('a reconnect in the background does not refetch the screens', async () => {
  const requestCount = server.getRequests('get', '/home').length;

  await reconnectDuringCall();

  expect(server.getRequests('get', '/home')).toHaveLength(requestCount);
});

test('a resume refetches the screens', async () => {
  server.setResponse('get', '/home', buildHome({ account: { ...buildHome().account, balance: '150.00' } }));

  await changeAppState('active');

  expect(await screen.findByText('150.00 ₽')).toBeVisible();
});
