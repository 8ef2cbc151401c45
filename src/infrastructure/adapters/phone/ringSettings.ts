import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import type { RingSettingName, RingSettingsAdapter } from '../pushAdapters';
import { CHANNEL_IDS } from './notificationContent';
import { ringingModule } from './ringingModule';

async function areNotificationsAllowed(): Promise<boolean> {
  return (await checkNotifications()).status === 'granted';
}

function showNotificationDialog() {
  return requestNotifications(['alert', 'sound']);
}

async function requestNotificationPermission(): Promise<void> {
  if ((await showNotificationDialog()).status === 'blocked') {
    await openSettings('notifications');
  }
}

/** The user can silence or demote one channel, which stops the full-screen call too. Android 7 has no channels. */
async function canCallChannelRing(): Promise<boolean> {
  const channel = await notifee.getChannel(CHANNEL_IDS.calls);
  return !channel || (channel.importance === AndroidImportance.HIGH && Boolean(channel.soundURI));
}

const ANDROID_REQUESTS: Record<RingSettingName, () => Promise<void>> = {
  notifications: async () =>
    (await areNotificationsAllowed())
      ? notifee.openNotificationSettings(CHANNEL_IDS.calls)
      : requestNotificationPermission(),
  fullScreen: () => openSettings('fullscreen'),
  // Some makers remove the dialog.
  battery: () => ringingModule.requestBatteryExemption().catch(() => openSettings('application')),
};

const androidRingSettings: RingSettingsAdapter = {
  canRingInBackground: true,
  checkSettings: async () => [
    { name: 'notifications', isEnabled: (await areNotificationsAllowed()) && (await canCallChannelRing()) },
    { name: 'fullScreen', isEnabled: await canUseFullScreenIntent() },
    { name: 'battery', isEnabled: !(await notifee.isBatteryOptimizationEnabled()) },
  ],
  requestSetting: name => ANDROID_REQUESTS[name](),
  async requestInitialSettings() {
    await showNotificationDialog();
    if (await notifee.isBatteryOptimizationEnabled()) {
      // Without the dialog, Call check leads to the system settings instead.
      await ringingModule.requestBatteryExemption().catch(() => {});
    }
  },
};

const iosRingSettings: RingSettingsAdapter = {
  canRingInBackground: false,
  checkSettings: async () => [{ name: 'notifications', isEnabled: await areNotificationsAllowed() }],
  requestSetting: requestNotificationPermission,
  async requestInitialSettings() {
    await showNotificationDialog();
  },
};

export function createRingSettings(): RingSettingsAdapter {
  return Platform.OS === 'android' ? androidRingSettings : iosRingSettings;
}
