import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { buildCall } from '../../dev/fixtures/intercom';
import { buildPushMessage } from '../../dev/fixtures/push';
import { FakePushService } from '../../dev/phone/fakePushService';
import { createWebSocketPushService } from '../../src/infrastructure/services/push.service';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import {
  adapters,
  getNavigation,
  pressControl,
  renderSignedInApp,
  sendServerEvent,
  server,
} from '../support/renderApp';

const getRouteName = () => getNavigation().getCurrentRoute().name;

async function pressMessage(overrides?) {
  await act(async () => adapters.push.notifications.presses.emit(buildPushMessage(overrides)));
}

async function startRuntimeWithoutUi() {
  await adapters.tokenStorage.saveToken('session-token');
  const { realtime } = getAppRuntime(adapters);
  await waitFor(() => expect(realtime.store.getState().isConnected).toBe(true));
}

async function renderAppOpenedByCall() {
  await startRuntimeWithoutUi();
  await sendServerEvent({ type: 'call', call: buildCall() });
  render(<App adapters={adapters} />);
}

describe('a call', () => {
  test('that opens the app is shown without loading Home', async () => {
    await renderAppOpenedByCall();

    await screen.findByRole('button', { name: 'Answer' });
    expect(server.getRequests('get', '/home')).toEqual([]);
  });

  test('that opened the app is replaced by Home when it ends', async () => {
    await renderAppOpenedByCall();

    await pressControl('Decline');

    expect(await screen.findByRole('button', { name: 'Open' })).toBeEnabled();
  });

  test('keeps its screen until the app has left the lock screen', async () => {
    adapters.push.lockScreen.hideApp.mockReturnValue(new Promise(() => {}));
    await renderAppOpenedByCall();

    await pressControl('Decline');

    await waitFor(() => expect(server.getRequests('post', '/calls/{call_id}/decline')).toHaveLength(1));
    expect(getRouteName()).toBe('Call');
  });

  test('stays on top when a screen under it navigates', async () => {
    await renderSignedInApp();
    await sendServerEvent({ type: 'call', call: buildCall() });

    await act(async () => getNavigation().navigate('AddContract'));

    expect(
      getNavigation()
        .getRootState()
        .routes.map(route => route.name),
    ).toEqual(['Tabs', 'AddContract', 'Call']);
  });

  test('from the fake push service rings', async () => {
    adapters.push.createPushService = dependencies => new FakePushService(createWebSocketPushService(dependencies));
    await renderSignedInApp();

    act(() => getAppRuntime(adapters).push.emitScriptedCall());

    expect(await screen.findByRole('button', { name: 'Answer' })).toBeEnabled();
  });
});

describe('a pressed notification', () => {
  test.each([
    ['missed_call', 'Archive', { intercomId: 'subject-1', startMs: Date.parse('2027-01-09T11:59:55Z') }],
    ['agent_reply', 'Support', { section: 'chat' }],
    ['order_updated', 'Order', { orderId: 'subject-1' }],
    ['payment_succeeded', 'Receipt', { paymentId: 'subject-1' }],
    ['payment_failed', 'Receipt', { paymentId: 'subject-1' }],
    ['payment_refunded', 'Receipt', { paymentId: 'subject-1' }],
  ])('of kind %s opens %s', async (kind, name, params) => {
    await renderSignedInApp();

    await pressMessage({ kind, subjectId: 'subject-1', at: '2027-01-09T12:00:00Z' });

    expect(getNavigation().getCurrentRoute()).toMatchObject({ name, params });
  });

  test('opens its screen after a cold start', async () => {
    await startRuntimeWithoutUi();
    await pressMessage();

    render(<App adapters={adapters} />);

    await waitFor(() => expect(getRouteName()).toBe('Archive'));
  });

  test('waits for the call to end', async () => {
    await renderAppOpenedByCall();
    await pressMessage();
    expect(getRouteName()).toBe('Call');

    await pressControl('Decline');

    await waitFor(() => expect(getRouteName()).toBe('Archive'));
  });
});

test('an agent reply shows no notification while the chat is on screen', async () => {
  await renderSignedInApp();
  await pressMessage({ kind: 'agent_reply' });

  await sendServerEvent(buildPushMessage({ kind: 'agent_reply' }));

  expect(adapters.push.notifications.showMessage).not.toHaveBeenCalled();
});
