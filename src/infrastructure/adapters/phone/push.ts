import { createWebSocketPushService } from '../../services/push.service';
import type { PushAdapters } from '../pushAdapters';
import { phoneLockScreen } from './lockScreen';
import { NotifeeNotifications } from './notifications';
import { createRingSettings } from './ringSettings';

export function createPhonePushAdapters(): PushAdapters {
  return {
    notifications: new NotifeeNotifications(),
    lockScreen: phoneLockScreen,
    ringSettings: createRingSettings(),
    createPushService: createWebSocketPushService,
  };
}
