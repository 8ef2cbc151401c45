import '../../support/phone/androidPlatform';
import { notifeeModule, ringingModule } from '../../support/phone/nativeModules';
import { AndroidImportance } from '@notifee/react-native';
import {
  canUseFullScreenIntent,
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import { phoneLockScreen } from '../../../src/infrastructure/adapters/phone/lockScreen';
import { createRingSettings } from '../../../src/infrastructure/adapters/phone/ringSettings';
import { setAppState } from '../../support/appState';

const ringSettings = createRingSettings();

test.each([
  ['notifications', 'they are denied', checkNotifications, { status: 'denied' }],
  ['notifications', 'the call channel is silent', notifeeModule.getChannel, { importance: AndroidImportance.HIGH }],
  [
    'notifications',
    'the call channel is demoted',
    notifeeModule.getChannel,
    { importance: AndroidImportance.DEFAULT, soundURI: 'ringtone' },
  ],
  ['fullScreen', 'the permission is revoked', canUseFullScreenIntent, false],
  ['battery', 'optimization is on', notifeeModule.isBatteryOptimizationEnabled, true],
])('reports %s as disabled when %s', async (name, _, nativeCheck, nativeResult) => {
  nativeCheck.mockResolvedValueOnce(nativeResult);

  const settings = await ringSettings.checkSettings();

  expect(settings.filter(setting => !setting.isEnabled)).toEqual([{ name, isEnabled: false }]);
});

test('opens the notification settings when Android no longer shows the dialog', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'denied' });
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

  await ringSettings.requestSetting('notifications');

  expect(openSettings).toHaveBeenCalledWith('notifications');
});

test('opens the call channel when notifications are allowed', async () => {
  await ringSettings.requestSetting('notifications');

  expect(notifeeModule.openNotificationSettings).toHaveBeenCalledWith('calls-v1');
});

test('opens the full-screen setting', async () => {
  await ringSettings.requestSetting('fullScreen');

  expect(openSettings).toHaveBeenCalledWith('fullscreen');
});

test('opens the app settings on a phone without the battery dialog', async () => {
  ringingModule.requestBatteryExemption.mockRejectedValueOnce(new Error('ActivityNotFoundException'));

  await ringSettings.requestSetting('battery');

  expect(openSettings).toHaveBeenCalledWith('application');
});

test('stays in the app when the first notification dialog is refused', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

  await ringSettings.requestInitialSettings();

  expect(openSettings).not.toHaveBeenCalled();
});

test('hideApp on a locked phone resolves only once the app is in the background', async () => {
  ringingModule.hideFromLockScreen.mockResolvedValueOnce(true);
  const onHidden = jest.fn();
  const hiding = phoneLockScreen.hideApp().then(onHidden);
  await new Promise(setImmediate);
  expect(onHidden).not.toHaveBeenCalled();

  setAppState('background');
  await hiding;

  expect(onHidden).toHaveBeenCalled();
});
