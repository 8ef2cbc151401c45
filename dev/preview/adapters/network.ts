import axios, { AxiosError } from 'axios';
import { createStore } from 'zustand';
import type { NetworkMonitor } from '../../../src/infrastructure/adapters/appAdapters';

/** The control panel's airplane mode. It affects the app only, so the control panel keeps working. */
export const offlineSwitch = createStore(() => ({ isOffline: false }));

const sendRequest = axios.getAdapter('xhr');
axios.defaults.adapter = config =>
  offlineSwitch.getState().isOffline
    ? Promise.reject(new AxiosError('offline switch is on', AxiosError.ERR_NETWORK))
    : sendRequest(config);

export function createPreviewWebSocket(url: string): WebSocket {
  const socket = new WebSocket(url);
  const closeIfOffline = () => offlineSwitch.getState().isOffline && socket.close();
  socket.addEventListener('close', offlineSwitch.subscribe(closeIfOffline));
  closeIfOffline();
  return socket;
}

export const previewNetwork: NetworkMonitor = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine && !offlineSwitch.getState().isOffline);
    const unsubscribeFromSwitch = offlineSwitch.subscribe(reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribeFromSwitch();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
