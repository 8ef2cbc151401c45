import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { Image, Platform } from 'react-native';
import { ListenerSet, type Unsubscribe } from '../../../domain/listeners';
import { isAppInBackground } from '../../services/appState.service';
import {
  CALL_ACTIONS,
  type CallNotification,
  type ChannelName,
  type ConnectionNotification,
  type MessageNotification,
  type NotificationAdapter,
  type NotificationPress,
} from '../pushAdapters';
import { phoneCallAudio } from './callAudio';
import {
  buildCallNotification,
  buildChannels,
  buildConnectionNotification,
  buildMessageNotification,
  CALL_NOTIFICATION_ID,
} from './notificationContent';
import { phonePermissions } from './permissions';
import { ringingModule } from './ringingModule';

/** Create it while the bundle loads: Notifee needs its handlers before it runs a task with no activity. */
export class NotifeeNotifications implements NotificationAdapter {
  private readonly presses = new ListenerSet<NotificationPress>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private shownCall: CallNotification | null = null;
  private service: { usesMicrophone: boolean } | null = null;
  private finishServiceTask?: () => void;

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
    notifee.registerForegroundService(() => this.runServiceTask());
  }

  createChannels(labels: Record<ChannelName, string>): void {
    this.enqueueOperation(() => notifee.createChannels(buildChannels(labels)));
  }

  showCall(call: CallNotification): void {
    this.shownCall = call;
    // The notification rings from here on.
    phoneCallAudio.stopRingtone();
    // Notifee would delay the notification until its picture has downloaded.
    this.enqueueOperation(() => notifee.displayNotification(buildCallNotification({ ...call, snapshotUrl: null })));
    this.addSnapshot(call);
  }

  hideCall(): void {
    this.shownCall = null;
    this.enqueueOperation(() => notifee.cancelDisplayedNotification(CALL_NOTIFICATION_ID));
  }

  showMessage(notification: MessageNotification): void {
    this.enqueueOperation(() => notifee.displayNotification(buildMessageNotification(notification)));
  }

  startConnectionService(notification: ConnectionNotification): void {
    if (Platform.OS !== 'android') {
      return;
    }
    this.enqueueOperation(async () => {
      this.service = { usesMicrophone: notification.usesMicrophone && (await this.canServiceUseMicrophone()) };
      await notifee.displayNotification(buildConnectionNotification({ ...notification, ...this.service }));
      // Timers stop while the CPU sleeps, and the server closes a connection that sends no pings.
      ringingModule.setWakeLockHeld(true);
    });
  }

  clearAll(): void {
    this.shownCall = null;
    this.enqueueOperation(() => this.stopConnectionService());
    this.enqueueOperation(() => notifee.cancelDisplayedNotifications());
  }

  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe {
    // Android can lose the event of the press that started the process. iOS delivers it late instead.
    if (Platform.OS === 'android') {
      this.enqueueOperation(async () => this.emitPress((await notifee.getInitialNotification()) ?? {}));
    }
    return this.presses.subscribe(listener);
  }

  /** Notifee runs operations on a thread pool, where a cancel could run before the display that preceded it. */
  private enqueueOperation(operation: () => Promise<unknown>): void {
    this.lastOperation = this.lastOperation
      .then(operation)
      .catch(error => console.warn('Notification operation failed', error));
  }

  private async addSnapshot(call: CallNotification): Promise<void> {
    // iOS would alert again for the update.
    if (Platform.OS !== 'android' || !call.snapshotUrl) {
      return;
    }
    // Notifee reads React Native's image cache.
    const isCached = await Image.prefetch(call.snapshotUrl).catch(() => false);
    if (isCached && this.shownCall === call) {
      this.enqueueOperation(() => notifee.displayNotification(buildCallNotification(call)));
    }
  }

  /** Android ends the process if the service adds the microphone from the background or without the permission. */
  private async canServiceUseMicrophone(): Promise<boolean> {
    if (this.service?.usesMicrophone) {
      return true;
    }
    return (await phonePermissions.checkPermission('microphone')) === 'granted' && !isAppInBackground();
  }

  /** React Native runs timers in the background only while a headless task, such as this one, is pending. */
  private async runServiceTask(): Promise<void> {
    if (this.service) {
      await new Promise<void>(resolve => {
        this.finishServiceTask = resolve;
      });
    }
  }

  private async stopConnectionService(): Promise<void> {
    if (this.service) {
      this.service = null;
      this.finishServiceTask?.();
      ringingModule.setWakeLockHeld(false);
      await notifee.stopForegroundService();
    }
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      this.emitPress(detail);
    }
  }

  private emitPress({ notification, pressAction }: EventDetail): void {
    const { callId, message } = notification?.data ?? {};
    const action = CALL_ACTIONS.find(id => id === pressAction?.id);
    if (action && typeof callId === 'string') {
      this.presses.emit({ type: 'call', callId, action });
    } else if (pressAction && typeof message === 'string') {
      // An initial notification without `pressAction` is an old intent, replayed from Android's recent apps.
      this.presses.emit(JSON.parse(message));
    }
  }
}
