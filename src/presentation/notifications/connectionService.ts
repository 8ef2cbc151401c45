import type { Unsubscribe } from '../../domain/listeners';
import { subscribeToAppState } from '../../infrastructure/services/appState.service';
import { i18n } from '../i18n';
import type { AppRuntime } from '../providers/appRuntime';

/** Runs the background connection service for as long as the user is signed in. */
export function maintainConnectionService({ adapters, session, callEngine, preferences }: AppRuntime): Unsubscribe[] {
  const { notifications } = adapters.push;

  function createChannels() {
    notifications.createChannels(i18n.t('push.channels', { returnObjects: true }));
  }

  function updateService() {
    if (session.store.getState().token) {
      const usesMicrophone = callEngine.store.getState().call?.phase === 'talking';
      const text = i18n.t(usesMicrophone ? 'push.talking' : 'push.waiting', { returnObjects: true });
      notifications.startConnectionService({ ...text, usesMicrophone });
    }
  }

  createChannels();
  return [
    session.store.subscribe(({ token }) => (token ? updateService() : notifications.clearAll())),
    callEngine.store.subscribe(({ call }, previous) => {
      if ((call?.phase === 'talking') !== (previous.call?.phase === 'talking')) {
        updateService();
      }
    }),
    // The language may have changed.
    preferences.subscribe(createChannels),
    preferences.subscribe(updateService),
    // Android may have refused to start the service, or to give it the microphone, in the background.
    subscribeToAppState(updateService),
  ];
}
