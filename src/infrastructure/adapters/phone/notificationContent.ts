import {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  CALL_ACTIONS,
  type CallNotification,
  type ChannelName,
  type ConnectionNotification,
  type MessageNotification,
} from '../pushAdapters';

// Android never changes an existing channel's sound or importance, so such a change needs a new id.
export const CHANNEL_IDS: Record<ChannelName, string> = {
  calls: 'calls-v1',
  messages: 'messages-v1',
  connection: 'connection-v1',
};
export const CALL_NOTIFICATION_ID = 'call';
const CONNECTION_NOTIFICATION_ID = 'connection';

// Android 7 has no channels and reads these from each notification. Notifee rejects a 0 in the pattern.
const CALL_ALERT = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
  sound: 'incallmanager_ringtone',
  vibrationPattern: [1200, 800],
};
const COMMON_ANDROID_OPTIONS = { smallIcon: 'ic_notification', color: '#1E40AF', pressAction: { id: 'default' } };

/** On Android, Notifee parses titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>') : text;
}

export function buildChannels(labels: Record<ChannelName, string>): AndroidChannel[] {
  return [
    { id: CHANNEL_IDS.calls, name: labels.calls, ...CALL_ALERT },
    { id: CHANNEL_IDS.messages, name: labels.messages, importance: AndroidImportance.HIGH, sound: 'default' },
    {
      id: CHANNEL_IDS.connection,
      name: labels.connection,
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false,
    },
  ];
}

export function buildCallNotification(call: CallNotification): Notification {
  const { snapshotUrl } = call;
  return {
    id: CALL_NOTIFICATION_ID,
    title: escapeText(call.title),
    body: escapeText(call.body),
    data: { callId: call.callId },
    ios: { sound: 'default' },
    android: {
      ...COMMON_ANDROID_OPTIONS,
      ...CALL_ALERT,
      channelId: CHANNEL_IDS.calls,
      category: AndroidCategory.CALL,
      fullScreenAction: { id: 'default' },
      loopSound: true,
      onlyAlertOnce: true,
      ongoing: true,
      autoCancel: false,
      timeoutAfter: Math.max(1, call.deadlineMs - Date.now()),
      actions: CALL_ACTIONS.map(action => ({
        title: call.actionLabels[action],
        pressAction: { id: action, launchActivity: action === 'answer' ? 'default' : undefined },
      })),
      ...(snapshotUrl && { largeIcon: snapshotUrl, style: { type: AndroidStyle.BIGPICTURE, picture: snapshotUrl } }),
    },
  };
}

export function buildMessageNotification({ id, title, body, message }: MessageNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: message ? { message: JSON.stringify(message) } : {},
    ios: { sound: 'default' },
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId: CHANNEL_IDS.messages,
      importance: AndroidImportance.HIGH,
      onlyAlertOnce: true,
      showTimestamp: true,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    },
  };
}

export function buildConnectionNotification({ title, body, usesMicrophone }: ConnectionNotification): Notification {
  const { FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_SPECIAL_USE } = AndroidForegroundServiceType;
  return {
    id: CONNECTION_NOTIFICATION_ID,
    title,
    body,
    android: {
      ...COMMON_ANDROID_OPTIONS,
      channelId: CHANNEL_IDS.connection,
      importance: AndroidImportance.LOW,
      visibility: AndroidVisibility.SECRET,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      asForegroundService: true,
      foregroundServiceTypes: usesMicrophone
        ? [FOREGROUND_SERVICE_TYPE_SPECIAL_USE, FOREGROUND_SERVICE_TYPE_MICROPHONE]
        : [FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
    },
  };
}
