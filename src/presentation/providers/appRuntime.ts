import { focusManager } from '@tanstack/react-query';
import type { AppStateStatus } from 'react-native';
import { ApiClient } from '../../data/apiClient';
import { createQueryClient, persistQueries, refetchAfterEvent } from '../../data/queryCache';
import { RealtimeClient } from '../../data/realtimeClient';
import { ServerClock } from '../../data/serverClock';
import type { Unsubscribe } from '../../domain/listeners';
import type { AppAdapters } from '../../infrastructure/adapters/appAdapters';
import type { NotificationPress, PushPayload, PushService } from '../../infrastructure/adapters/pushAdapters';
import { resetQueriesOnAccountChange } from '../../infrastructure/services/accountChange.service';
import { isAppInBackground, subscribeToAppState } from '../../infrastructure/services/appState.service';
import { CallEngine } from '../../infrastructure/services/callEngine';
import { receiveChatMessage } from '../../infrastructure/services/chat.service';
import { OUTBOX_STORAGE_KEY } from '../../infrastructure/services/chatOutbox';
import { ConnectivityService } from '../../infrastructure/services/connectivity.service';
import { SessionService } from '../../infrastructure/services/session.service';
import { showErrorToast } from '../components/toasts';
import { i18n } from '../i18n';
import { CallScreenPresenter } from '../navigation/callScreenPresenter';
import { CallNotifier } from '../notifications/callNotifier';
import { maintainConnectionService } from '../notifications/connectionService';
import { MessageNotifier } from '../notifications/messageNotifier';
import { createPreferencesStore } from '../store/preferences.store';

/** The app's long-lived objects. They exist outside React, so a call can ring with no screen mounted. */
export class AppRuntime {
  readonly queryClient = createQueryClient(showErrorToast);
  readonly preferences: ReturnType<typeof createPreferencesStore>;
  readonly clock: ServerClock;
  readonly api: ApiClient;
  readonly realtime: RealtimeClient;
  readonly push: PushService;
  readonly session: SessionService;
  readonly connectivity: ConnectivityService;
  readonly callEngine: CallEngine;
  readonly callScreen: CallScreenPresenter;
  readonly messageNotifier: MessageNotifier;
  private readonly callNotifier = new CallNotifier(this);
  private readonly subscriptions: Unsubscribe[] = [];

  constructor(readonly adapters: AppAdapters) {
    const { notifications, lockScreen } = adapters.push;
    this.preferences = createPreferencesStore(adapters.storage);
    this.clock = new ServerClock(adapters.storage);
    this.api = new ApiClient({
      baseUrl: adapters.apiUrl,
      clock: this.clock,
      getToken: () => this.session.store.getState().token,
      getLanguage: () => i18n.language,
    });
    this.realtime = new RealtimeClient(adapters.apiUrl, adapters.createWebSocket);
    this.push = adapters.push.createPushService({ realtime: this.realtime, notifications });
    this.session = new SessionService(this.api, adapters.tokenStorage, this.push);
    this.connectivity = new ConnectivityService(this.api, adapters.network);
    this.callEngine = new CallEngine(this.api, adapters.call, adapters.permissions);
    this.callScreen = new CallScreenPresenter(this.callEngine, lockScreen);
    this.messageNotifier = new MessageNotifier(notifications);
  }

  start(): void {
    const restoration = this.restoreState();
    // The press that started the app arrives before the session has been read.
    this.subscriptions.push(this.push.onOpen(press => restoration.then(() => this.handlePress(press))));
  }

  stop(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.realtime.disconnect();
    this.clearUserData();
  }

  /** Reads only local storage, so the cached screens appear without waiting for a request. */
  private async restoreState(): Promise<void> {
    this.applyLanguage();
    this.subscriptions.push(this.preferences.subscribe(this.applyLanguage));
    await Promise.allSettled([
      this.preferences.persist.rehydrate(),
      this.clock.restoreOffset(),
      persistQueries(this.queryClient, this.adapters.storage).then(stop => this.subscriptions.push(stop)),
    ]);
    this.subscriptions.push(
      ...this.subscribeToSession(),
      ...this.subscribeToServer(),
      ...this.subscribeToPhone(),
      this.callScreen.subscribe(),
      ...this.callNotifier.subscribe(),
      ...maintainConnectionService(this),
    );
    await this.session.restoreSession();
  }

  private subscribeToSession(): Unsubscribe[] {
    return [
      this.api.sessionRejections.subscribe(this.session.handleRevocation),
      this.realtime.sessionRejections.subscribe(this.session.handleRevocation),
      this.session.store.subscribe(({ token }) => token || this.clearUserData()),
    ];
  }

  private subscribeToServer(): Unsubscribe[] {
    return [
      this.push.onMessage(payload => this.handlePush(payload)),
      this.realtime.events.subscribe(event => refetchAfterEvent(this.queryClient, event.type)),
      this.realtime.events.subscribe(
        event => event.type === 'chat_message' && receiveChatMessage(this.api, this.queryClient, event.message),
      ),
      // A removed household member gets no more events about a call that is ringing.
      this.realtime.events.subscribe(event => event.type === 'access_changed' && this.callEngine.syncCurrentCall()),
      resetQueriesOnAccountChange(this.queryClient, this.api),
      this.realtime.resyncRequests.subscribe(this.rereadServerState),
    ];
  }

  private subscribeToPhone(): Unsubscribe[] {
    return [
      subscribeToAppState(state => this.handleAppStateChange(state)),
      this.connectivity.startMonitoring(),
      this.connectivity.store.subscribe(({ isOnline }) => isOnline && this.resumeConnection()),
      // Moving between Wi-Fi and mobile data breaks the socket without ever going offline.
      this.adapters.network.subscribe(isConnected => isConnected && this.realtime.checkConnection()),
    ];
  }

  private handleAppStateChange(state: AppStateStatus): void {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      this.resumeConnection();
      this.callEngine.recheckMicrophone();
    }
  }

  private handlePush(payload: PushPayload): void {
    if (payload.type === 'call') {
      this.callEngine.receiveCall(payload.call);
    } else {
      this.messageNotifier.showMessage(payload);
    }
  }

  private handlePress(press: NotificationPress): void {
    if (!this.session.store.getState().token) {
      return;
    }
    if (press.type === 'call') {
      this.callNotifier.performAction(press);
    } else {
      this.messageNotifier.setPressedMessage(press);
    }
  }

  private resumeConnection(): void {
    this.realtime.checkConnection();
    this.rereadServerState();
  }

  private rereadServerState = (): void => {
    if (this.session.store.getState().token && this.connectivity.store.getState().isOnline) {
      this.callEngine.syncCurrentCall();
      // Every phone reconnects after a server restart. One in the background refetches when it resumes.
      const refetchType = isAppInBackground() ? 'none' : 'active';
      this.queryClient.invalidateQueries({ refetchType }, { cancelRefetch: false });
    }
  };

  private clearUserData(): void {
    this.callEngine.dismissCall();
    this.messageNotifier.setPressedMessage(null);
    this.queryClient.clear();
    this.adapters.storage.removeItem(OUTBOX_STORAGE_KEY);
  }

  private applyLanguage = (): void => {
    const { language } = this.preferences.getState();
    i18n.changeLanguage(language === 'system' ? this.adapters.deviceLanguage : language);
  };
}

const runtimes = new WeakMap<AppAdapters, AppRuntime>();

/** Returns the one runtime of `adapters`, starting it on first use. */
export function getAppRuntime(adapters: AppAdapters): AppRuntime {
  let runtime = runtimes.get(adapters);
  if (!runtime) {
    runtime = new AppRuntime(adapters);
    runtimes.set(adapters, runtime);
    runtime.start();
  }
  return runtime;
}
