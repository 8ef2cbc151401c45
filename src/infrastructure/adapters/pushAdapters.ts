import type { ApiClient } from '../../data/apiClient';
import type { RealtimeClient } from '../../data/realtimeClient';
import type { RealtimeEventOf } from '../../domain/api';
import type { Unsubscribe } from '../../domain/listeners';

/** A call's payload carries `intercomId` and `roomToken`. */
export type PushPayload = RealtimeEventOf<'call' | 'push'>;

export interface PushService {
  register(sessionToken: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: (payload: PushPayload) => void): Unsubscribe;
}

export interface PushDependencies {
  api: ApiClient;
  realtime: RealtimeClient;
}

export interface PushAdapters {
  createPushService(dependencies: PushDependencies): PushService;
}
