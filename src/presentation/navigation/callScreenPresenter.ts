import { createStore } from 'zustand';
import type { Unsubscribe } from '../../domain/listeners';
import type { LockScreenAdapter } from '../../infrastructure/adapters/pushAdapters';
import type { CallEngine } from '../../infrastructure/services/callEngine';

/** Lets the app show over the lock screen during a call, and keeps the call screen on top for all of that time. */
export class CallScreenPresenter {
  readonly store = createStore(() => ({ isShown: false }));

  constructor(
    private readonly callEngine: CallEngine,
    private readonly lockScreen: LockScreenAdapter,
  ) {}

  subscribe(): Unsubscribe {
    return this.callEngine.store.subscribe(({ call }, previous) => {
      if (call && !previous.call) {
        this.store.setState({ isShown: true });
        this.lockScreen.showApp();
      } else if (!call && previous.call) {
        this.hideCallScreen();
      }
    });
  }

  private async hideCallScreen(): Promise<void> {
    // In the other order, a locked phone would show the screen under the call.
    await this.lockScreen.hideApp();
    this.store.setState({ isShown: this.callEngine.store.getState().call !== null });
  }
}
