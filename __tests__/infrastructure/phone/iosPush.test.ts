import { audioModule, ringingModule, shownNotifications } from '../../support/phone/nativeModules';
import { buildPushMessage } from '../../../dev/fixtures/push';
import { setAppState } from '../../support/appState';
import {
  findNotification,
  flushPromises,
  pressNotification,
  pushCall,
  pushEvent,
  runtime,
  startHeadlessApp,
} from '../../support/phone/headlessApp';

beforeEach(startHeadlessApp);

test('starts no connection service', () => {
  expect(shownNotifications.size).toBe(0);
});

test('plays the bundled ringtone while the app is open', async () => {
  setAppState('active');

  await pushCall();

  expect(audioModule.startRingtone.mock.calls).toEqual([['_BUNDLE_', 'default']]);
});

test('shows one notification for a call that arrives before the app is suspended', async () => {
  await pushCall();
  await pushCall();

  expect([...shownNotifications.values()]).toMatchObject([{ title: 'Intercom is calling', ios: { sound: 'default' } }]);
});

test.each([
  ['has ended', [{}, { state: 'ended' }]],
  ['was cancelled before it rang', [{ state: 'ended' }, {}]],
  ['has expired', [{ remainingMs: 0 }]],
])('shows nothing for a call that %s', async (_, calls) => {
  for (const call of calls) {
    await pushCall(call);
  }

  expect(shownNotifications.size).toBe(0);
});

test('never calls the Android module', async () => {
  await pushCall();

  await runtime.session.signOut();
  await flushPromises();

  Object.values(ringingModule).forEach(method => expect(method).not.toHaveBeenCalled());
});

test('shows the text of a message unchanged', async () => {
  await pushEvent(buildPushMessage({ kind: 'agent_reply', text: 'Press <b> & wait' }));

  expect(findNotification('Support replied').body).toBe('Press <b> & wait');
});

test('passes a pressed message to the navigator', async () => {
  await pushEvent(buildPushMessage({ kind: 'order_updated', subjectId: 'order-1' }));

  await pressNotification(findNotification('Your order was updated'));

  expect(runtime.messageNotifier.store.getState().pressedMessage.subjectId).toBe('order-1');
});

test('removes every notification at sign-out', async () => {
  await pushEvent(buildPushMessage());

  await runtime.session.signOut();
  await flushPromises();

  expect(shownNotifications.size).toBe(0);
});

test('has only the notification setting to check', async () => {
  expect(await runtime.adapters.push.ringSettings.checkSettings()).toEqual([
    { name: 'notifications', isEnabled: true },
  ]);
});
