import { createWebSocketPushService } from '../../services/push.service';
import type { PushAdapters } from '../pushAdapters';

export const phonePushAdapters: PushAdapters = { createPushService: createWebSocketPushService };
