import { createWebSocketPushService } from '../../../src/infrastructure/services/push.service';

export function createFakePushAdapters() {
  return { createPushService: createWebSocketPushService };
}
