import '../../support/phone/androidPlatform';
import { notifeeModule, ringingModule, shownNotifications } from '../../support/phone/nativeModules';
import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { getGenericPassword } from 'react-native-keychain';
import { checkMultiple } from 'react-native-permissions';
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
  webSocketServer,
} from '../../support/phone/headlessApp';

const { FOREGROUND_SERVICE_TYPE_SPECIAL_USE: SPECIAL_USE, FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE } =
  AndroidForegroundServiceType;
const ANSWERED_CALL = { state: 'active', answeredHere: true };

const getServiceTypes = () => shownNotifications.get('connection')?.android.foregroundServiceTypes;

describe('the connection service', () => {
  test('starts for a stored session', async () => {
    await startHeadlessApp();

    expect(getServiceTypes()).toEqual([SPECIAL_USE]);
    expect(ringingModule.setWakeLockHeld).toHaveBeenLastCalledWith(true);
  });

  test('does not start without a session', async () => {
    getGenericPassword.mockResolvedValueOnce(false);

    await startHeadlessApp();

    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('starts when the app opens if Android refused it in the background', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notifeeModule.displayNotification.mockRejectedValueOnce(new Error('ForegroundServiceStartNotAllowedException'));
    await startHeadlessApp();

    setAppState('active');
    await flushPromises();

    expect(getServiceTypes()).toEqual([SPECIAL_USE]);
  });

  test('keeps the microphone after the user leaves a conversation', async () => {
    setAppState('active');
    await startHeadlessApp();
    await pushCall(ANSWERED_CALL);

    setAppState('background');
    await flushPromises();

    expect(getServiceTypes()).toEqual([SPECIAL_USE, MICROPHONE]);
  });

  test('does not add the microphone from the background', async () => {
    await startHeadlessApp();

    await pushCall(ANSWERED_CALL);

    expect(getServiceTypes()).toEqual([SPECIAL_USE]);
  });

  test('does not add the microphone without its permission', async () => {
    setAppState('active');
    await startHeadlessApp();
    await pushCall();
    checkMultiple.mockResolvedValueOnce({ 'android.permission.RECORD_AUDIO': 'denied' });

    await pushCall(ANSWERED_CALL);

    expect(getServiceTypes()).toEqual([SPECIAL_USE]);
  });

  test('releases the microphone when the call ends', async () => {
    setAppState('active');
    await startHeadlessApp();
    await pushCall(ANSWERED_CALL);

    await pushCall({ state: 'ended' });

    expect(getServiceTypes()).toEqual([SPECIAL_USE]);
  });

  test('follows the language of the app', async () => {
    await startHeadlessApp();

    runtime.preferences.setState({ language: 'ru' });
    await flushPromises();

    expect(shownNotifications.get('connection').title).toBe('Ждём звонков в домофон');
  });
});

describe('a message', () => {
  test('is shown once for a duplicate push', async () => {
    await startHeadlessApp();

    await pushEvent(buildPushMessage());
    await pushEvent(buildPushMessage());

    expect([...shownNotifications.values()].filter(({ title }) => title === 'Missed intercom call')).toHaveLength(1);
  });

  test('is not interpreted as HTML', async () => {
    await startHeadlessApp();

    await pushEvent(buildPushMessage({ kind: 'agent_reply', text: 'Press <b> & wait' }));

    expect(findNotification('Support replied').body).toBe('Press &lt;b> &amp; wait');
  });

  test('is passed to the navigator when pressed', async () => {
    await startHeadlessApp();
    await pushEvent(buildPushMessage());

    await pressNotification(findNotification('Missed intercom call'));

    expect(runtime.messageNotifier.store.getState().pressedMessage).toEqual(buildPushMessage());
  });
});

describe('sign-out', () => {
  test('removes every notification', async () => {
    await startHeadlessApp();
    await pushEvent(buildPushMessage());
    await pushCall();

    await runtime.session.signOut();
    await flushPromises();

    expect(shownNotifications.size).toBe(0);
  });

  test('stops the service, its task and its wake lock', async () => {
    await startHeadlessApp();
    const [runServiceTask] = notifee.registerForegroundService.mock.lastCall;
    const serviceTask = runServiceTask();

    await runtime.session.signOut();
    await serviceTask;

    expect(notifeeModule.stopForegroundService).toHaveBeenCalledTimes(1);
    expect(ringingModule.setWakeLockHeld).toHaveBeenLastCalledWith(false);
  });

  test('from another phone stops the service too', async () => {
    await startHeadlessApp();

    webSocketServer.closeConnection(4401);
    await flushPromises();

    expect(notifeeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });
});
