import '../../support/phone/androidPlatform';
import { audioModule, notifeeModule, ringingModule } from '../../support/phone/nativeModules';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildCall } from '../../../dev/fixtures/intercom';
import { setAppState } from '../../support/appState';
import {
  countDisplayRequests,
  findNotification,
  flushPromises,
  pressNotification,
  pushCall,
  runtime,
  server,
  startHeadlessApp,
} from '../../support/phone/headlessApp';

const OPEN_ROUTE = '/intercoms/{intercom_id}/open';

const getCallNotification = () => findNotification('Intercom is calling');
const getCall = () => runtime.callEngine.store.getState().call;

async function startRingingApp(overrides?) {
  await startHeadlessApp();
  await pushCall(overrides);
}

describe('a call with no UI mounted', () => {
  test('shows a full-screen notification that rings in a loop', async () => {
    await startRingingApp();

    expect(getCallNotification()).toMatchObject({
      body: 'Entrance 2 · 12 Linden St',
      android: { channelId: 'calls-v1', fullScreenAction: { launchActivity: 'default' }, loopSound: true },
    });
  });

  test('offers Answer, Open door and Decline', async () => {
    await startRingingApp();

    expect(getCallNotification().android.actions.map(action => action.title)).toEqual([
      'Answer',
      'Open door',
      'Decline',
    ]);
  });

  test('shows the snapshot of the visitor', async () => {
    await startRingingApp();

    expect(getCallNotification().android.style.picture).toBe(buildCall().snapshotUrl);
  });

  test('rings without waiting for the snapshot', async () => {
    Image.prefetch.mockReturnValueOnce(new Promise(() => {}));

    await startRingingApp();

    expect(getCallNotification()).toBeDefined();
  });

  test('has a system timeout within the remaining time', async () => {
    await startRingingApp({ remainingMs: 30_000 });

    expect(getCallNotification().android.timeoutAfter).toBeLessThanOrEqual(30_000);
  });

  test('lets the app show over the lock screen', async () => {
    await startRingingApp();

    expect(ringingModule.showOverLockScreen).toHaveBeenCalledTimes(1);
  });

  test('ignores a duplicate push', async () => {
    await startRingingApp();
    const requestCount = countDisplayRequests();

    await pushCall();

    expect(countDisplayRequests()).toBe(requestCount);
  });

  test('does not ring when its cancel came first', async () => {
    await startRingingApp({ state: 'ended' });

    await pushCall();

    expect(getCallNotification()).toBeUndefined();
  });

  test('does not ring once expired', async () => {
    await startRingingApp({ remainingMs: 0 });

    expect(getCallNotification()).toBeUndefined();
  });
});

describe('the end of a call', () => {
  test.each(['missed', 'ended', 'active'])(
    'clears the notification when the call becomes %s elsewhere',
    async state => {
      await startRingingApp();

      await pushCall({ state });

      expect(getCallNotification()).toBeUndefined();
    },
  );

  test('is not undone by a late snapshot', async () => {
    let finishDownload;
    Image.prefetch.mockReturnValueOnce(new Promise(resolve => (finishDownload = resolve)));
    await startRingingApp();
    await pushCall({ state: 'ended' });

    finishDownload(true);
    await flushPromises();

    expect(getCallNotification()).toBeUndefined();
  });

  test('hides the app from the lock screen', async () => {
    await startRingingApp();

    await runtime.callEngine.leaveCall();

    expect(ringingModule.hideFromLockScreen).toHaveBeenCalledTimes(1);
  });
});

describe('the ringtone', () => {
  test('comes only from the notification in the background', async () => {
    await startRingingApp();

    expect(audioModule.startRingtone).not.toHaveBeenCalled();
  });

  test('comes only from the app in the foreground', async () => {
    setAppState('active');

    await startRingingApp();

    expect(audioModule.startRingtone).toHaveBeenCalledTimes(1);
    expect(getCallNotification()).toBeUndefined();
  });

  test('moves to the notification when the user leaves the app', async () => {
    setAppState('active');
    await startRingingApp();

    setAppState('background');
    await flushPromises();

    expect(audioModule.stopRingtone).toHaveBeenCalledTimes(1);
    expect(getCallNotification()).toBeDefined();
  });
});

describe('a notification action', () => {
  test('Answer starts the conversation once the app is visible', async () => {
    server.setResponse('post', '/calls/{call_id}/answer', buildCall({ state: 'active', answeredHere: true }));
    server.setResponse('get', '/calls/current', buildCall());
    await startRingingApp();

    await pressNotification(getCallNotification(), 'answer');
    expect(getCall().phase).toBe('ringing');
    setAppState('active');

    await waitFor(() => expect(audioModule.start).toHaveBeenCalledTimes(1));
  });

  test('Open door opens the door and ends the call', async () => {
    server.setResponse('post', OPEN_ROUTE);
    await startRingingApp();

    await pressNotification(getCallNotification(), 'openDoor');

    await waitFor(() => expect(findNotification('Door open')).toBeDefined());
    expect(getCallNotification()).toBeUndefined();
  });

  test('Open door pressed twice sends one request', async () => {
    server.setResponse('post', OPEN_ROUTE);
    await startRingingApp();
    const notification = getCallNotification();

    await Promise.all([pressNotification(notification, 'openDoor'), pressNotification(notification, 'openDoor')]);

    await waitFor(() => expect(findNotification('Door open')).toBeDefined());
    expect(server.getRequests('post', OPEN_ROUTE)).toHaveLength(1);
  });

  test('Open door reports a failure and keeps ringing', async () => {
    server.setRefusal('post', OPEN_ROUTE, 504, 'panel_timeout');
    await startRingingApp();

    await pressNotification(getCallNotification(), 'openDoor');

    await waitFor(() =>
      expect(findNotification('Couldn’t open the door').body).toBe('Panel not responding, try again'),
    );
    expect(getCallNotification()).toBeDefined();
  });

  test('Open door in a test call only declines', async () => {
    await startRingingApp({ isTest: true });

    await pressNotification(findNotification('Test call'), 'openDoor');

    await waitFor(() => expect(server.getRequests('post', '/calls/{call_id}/decline')).toHaveLength(1));
    expect(server.getRequests('post', OPEN_ROUTE)).toEqual([]);
  });

  test('Decline tells the server and stops ringing', async () => {
    await startRingingApp();

    await pressNotification(getCallNotification(), 'decline');

    await waitFor(() => expect(server.getRequests('post', '/calls/{call_id}/decline')).toHaveLength(1));
    expect(getCallNotification()).toBeUndefined();
  });

  test('of an earlier call does not affect the current call', async () => {
    await startRingingApp();

    await pressNotification({ data: { callId: 'earlier-call' } }, 'decline');

    expect(getCall().phase).toBe('ringing');
  });

  test('that started the process is applied to the call from the server', async () => {
    server.setResponse('get', '/calls/current', buildCall());
    server.setResponse('post', OPEN_ROUTE);
    notifeeModule.getInitialNotification.mockResolvedValueOnce({
      notification: { data: { callId: 'call-1' } },
      pressAction: { id: 'openDoor' },
    });

    await startHeadlessApp();

    await waitFor(() => expect(findNotification('Door open')).toBeDefined());
  });
});
