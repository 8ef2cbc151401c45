import type { PushDependencies, PushService } from '../adapters/pushAdapters';

/** Push without a vendor: messages arrive over the app's own `/ws` connection. */
export function createWebSocketPushService({ realtime }: PushDependencies): PushService {
  return {
    register: async sessionToken => realtime.connect(sessionToken),
    unregister: async () => realtime.disconnect(),
    onMessage: listener =>
      realtime.events.subscribe(event => {
        if (event.type === 'call' || event.type === 'push') {
          listener(event);
        }
      }),
  };
}
