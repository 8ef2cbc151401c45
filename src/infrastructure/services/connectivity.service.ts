import { createStore } from 'zustand';
import type { ApiClient } from '../../data/apiClient';
import type { Unsubscribe } from '../../domain/listeners';
import type { NetworkMonitor } from '../adapters/appAdapters';

const HEALTH_PROBE_INTERVAL_MS = 3000;

/** The app is offline when the phone has no network or our server does not answer. */
export class ConnectivityService {
  readonly store = createStore(() => ({ isOnline: true }));
  private probeTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly api: ApiClient,
    private readonly network: NetworkMonitor,
  ) {}

  startMonitoring(): Unsubscribe {
    const subscriptions = [
      this.network.subscribe(this.setOnline),
      this.api.reachabilityChanges.subscribe(this.setOnline),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearInterval(this.probeTimer);
    };
  }

  private setOnline = (isOnline: boolean): void => {
    if (isOnline === this.store.getState().isOnline) {
      return;
    }
    clearInterval(this.probeTimer);
    if (!isOnline) {
      this.probeTimer = setInterval(this.probeServer, HEALTH_PROBE_INTERVAL_MS);
    }
    this.store.setState({ isOnline });
  };

  private probeServer = (): void => {
    // The API client reports either result through `reachabilityChanges`.
    this.api.request('get', '/health', { timeoutMs: HEALTH_PROBE_INTERVAL_MS }).catch(() => {});
  };
}
