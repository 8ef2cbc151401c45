import type { PushDependencies, PushService } from '../adapters/pushAdapters';

/** Push without a vendor: a session token names one device, so authenticating on `/ws` registers that device. */
export function createWebSocketPushService({ realtime, notifications }: PushDependencies): PushService {
  return {
    register: async sessionToken => realtime.connect(sessionToken),
    unregister: async () => realtime.disconnect(),
    onMessage: listener =>
      realtime.events.subscribe(event => {
        if (event.type === 'call' || event.type === 'push') {
          listener(event);
        }
      }),
    onOpen: listener => notifications.subscribeToPresses(listener),
  };
}
