import { notifeeModule, shownNotifications } from './nativeModules';
import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { buildCall } from '../../../dev/fixtures/intercom';
import { FixtureServer } from '../../../dev/fixtureServer';
import { createPhoneAdapters } from '../../../src/infrastructure/adapters/phone';
import { getAppRuntime, type AppRuntime } from '../../../src/presentation/providers/appRuntime';
import { setAppState } from '../appState';
import { FakeWebSocketServer } from '../fakeWebSocketServer';
import '../queryTimers';

export let server: FixtureServer;
export let runtime: AppRuntime;
export let webSocketServer: FakeWebSocketServer;

jest.spyOn(notifee, 'onBackgroundEvent');
jest.spyOn(notifee, 'registerForegroundService');

beforeEach(async () => {
  server = new FixtureServer();
  await server.start();
  server.setResponse('get', '/calls/current', null);
  server.setResponse('post', '/rooms/join', { sdp: 'answer' });
  webSocketServer = new FakeWebSocketServer();
  setAppState('background');
});

afterEach(async () => {
  runtime.stop();
  server.stop();
  await flushPromises();
});

export function flushPromises() {
  return new Promise(setImmediate);
}

/** Runs the app on the phone adapters with no UI mounted, as after a reboot. */
export async function startHeadlessApp() {
  runtime = getAppRuntime({ ...createPhoneAdapters(server.url), createWebSocket: webSocketServer.createWebSocket });
  await waitFor(() => expect(runtime.session.store.getState().isRestored).toBe(true));
  await flushPromises();
}

export async function pushEvent(event) {
  webSocketServer.sendEvent(event);
  await flushPromises();
}

export function pushCall(overrides?) {
  return pushEvent({ type: 'call', call: buildCall(overrides) });
}

export async function pressNotification(notification, actionId = 'default') {
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const type = actionId === 'default' ? EventType.PRESS : EventType.ACTION_PRESS;
  await handleBackgroundEvent({ type, detail: { notification, pressAction: { id: actionId } } });
  await flushPromises();
}

export function findNotification(title: string) {
  return [...shownNotifications.values()].find(notification => notification.title === title);
}

export function countDisplayRequests() {
  return notifeeModule.displayNotification.mock.calls.length;
}
