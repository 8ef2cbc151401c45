import { ListenerSet, type Unsubscribe } from '../../src/domain/listeners';
import type { NotificationPress, PushPayload, PushService } from '../../src/infrastructure/adapters/pushAdapters';
import { buildCall } from '../fixtures/intercom';

/** Emits a scripted incoming call on demand, and otherwise behaves as `delegate`. */
export class FakePushService implements PushService {
  private readonly scriptedPayloads = new ListenerSet<PushPayload>();
  private callCount = 0;

  constructor(private readonly delegate: PushService) {}

  /** The server does not know this call, so it has no video and ends when the app next asks for the current call. */
  emitScriptedCall(): void {
    this.callCount += 1;
    const call = buildCall({ id: `scripted-call-${this.callCount}`, cameraOnline: false, isTest: true });
    this.scriptedPayloads.emit({ type: 'call', call });
  }

  register(sessionToken: string): Promise<void> {
    return this.delegate.register(sessionToken);
  }

  unregister(): Promise<void> {
    return this.delegate.unregister();
  }

  onMessage(listener: (payload: PushPayload) => void): Unsubscribe {
    const subscriptions = [this.scriptedPayloads.subscribe(listener), this.delegate.onMessage(listener)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  onOpen(listener: (press: NotificationPress) => void): Unsubscribe {
    return this.delegate.onOpen(listener);
  }
}
