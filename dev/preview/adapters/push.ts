import type { PushAdapters } from '../../../src/infrastructure/adapters/pushAdapters';
import { createWebSocketPushService } from '../../../src/infrastructure/services/push.service';

export const previewPushAdapters: PushAdapters = { createPushService: createWebSocketPushService };
