import type { RealtimeClient } from '../../data/realtimeClient';
import type { PushMessage, RealtimeEventOf } from '../../domain/api';
import type { Unsubscribe } from '../../domain/listeners';

/** A call's payload carries `intercomId` and `roomToken`. */
export type PushPayload = RealtimeEventOf<'call' | 'push'>;

export const CALL_ACTIONS = ['answer', 'openDoor', 'decline'] as const;
type CallAction = (typeof CALL_ACTIONS)[number];

export interface CallActionPress {
  type: 'call';
  callId: string;
  action: CallAction;
}

/** A button of the call notification, or the message whose notification was pressed. */
export type NotificationPress = CallActionPress | PushMessage;

export interface PushService {
  register(sessionToken: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: (payload: PushPayload) => void): Unsubscribe;
  onOpen(listener: (press: NotificationPress) => void): Unsubscribe;
}

export type ChannelName = 'calls' | 'messages' | 'connection';

interface NotificationText {
  title: string;
  body: string;
}

export interface CallNotification extends NotificationText {
  callId: string;
  snapshotUrl: string | null;
  /** On the phone's clock. The system removes the notification then, even if the app has died. */
  deadlineMs: number;
  actionLabels: Record<CallAction, string>;
}

export interface MessageNotification extends NotificationText {
  /** A notification with the same id is replaced. */
  id: string;
  /** Reported when the notification is pressed. Without it, a press only opens the app. */
  message?: PushMessage;
}

export interface ConnectionNotification extends NotificationText {
  /** Keeps the microphone working after the user leaves the app during a conversation. */
  usesMicrophone: boolean;
}

/** Operations apply in the order of their calls and never reject. */
export interface NotificationAdapter {
  createChannels(labels: Record<ChannelName, string>): void;
  showCall(notification: CallNotification): void;
  hideCall(): void;
  showMessage(notification: MessageNotification): void;
  /** Keeps the app running in the background, where the platform allows it. Call it again to update it. */
  startConnectionService(notification: ConnectionNotification): void;
  /** Stops the connection service and removes every notification. */
  clearAll(): void;
  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe;
}

export interface LockScreenAdapter {
  /** Lets the app turn the screen on and appear over the lock screen. */
  showApp(): void;
  /** Resolves when a locked phone no longer shows the app. */
  hideApp(): Promise<void>;
}

export type RingSettingName = 'notifications' | 'fullScreen' | 'battery';

interface RingSetting {
  name: RingSettingName;
  isEnabled: boolean;
}

export interface RingSettingsAdapter {
  canRingInBackground: boolean;
  /** Returns only the settings that this platform has. */
  checkSettings(): Promise<RingSetting[]>;
  /** Shows the system's dialog for the setting, or else its page in the system settings. */
  requestSetting(name: RingSettingName): Promise<void>;
  /** Shows the system's dialogs, and never leaves the app for the system settings. */
  requestInitialSettings(): Promise<void>;
}

export interface PushDependencies {
  realtime: RealtimeClient;
  notifications: NotificationAdapter;
}

export interface PushAdapters {
  notifications: NotificationAdapter;
  lockScreen: LockScreenAdapter;
  ringSettings: RingSettingsAdapter;
  createPushService(dependencies: PushDependencies): PushService;
}
