import { createStore } from 'zustand';
import type { RealtimeEvent } from '../domain/api';
import { ListenerSet } from '../domain/listeners';

export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
export const FALLBACK_POLL_INTERVAL_MS = 4000;
export const MAX_RECONNECT_DELAY_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

type Timer = ReturnType<typeof setTimeout>;

/** The app's one `/ws` connection. */
export class RealtimeClient {
  readonly store = createStore(() => ({ isConnected: false }));
  readonly events = new ListenerSet<RealtimeEvent>();
  /** Emits whenever events may have been missed: after each connect, and periodically while disconnected. */
  readonly resyncRequests = new ListenerSet();
  readonly sessionRejections = new ListenerSet();

  private token: string | null = null;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  /** The connection's one pending step: a ping, a response timeout or a reconnect. */
  private stepTimer?: Timer;
  private pollTimer?: Timer;

  constructor(
    private readonly apiUrl: string,
    private readonly createWebSocket: (url: string) => WebSocket,
  ) {}

  connect(token: string): void {
    this.token = token;
    this.startPolling();
    this.openSocket();
  }

  disconnect(): void {
    this.token = null;
    this.closeSocket();
    this.stopPolling();
  }

  /** Call after a network change or a resume, when the socket may be dead and backoff is pointless. */
  checkConnection(): void {
    if (this.store.getState().isConnected) {
      this.sendPing();
    } else if (this.token && !this.socket) {
      this.openSocket();
    }
  }

  private openSocket(): void {
    this.closeSocket();
    const socket = this.createWebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token: this.token }));
    socket.onmessage = message => this.handleEvent(JSON.parse(message.data));
    socket.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === UNAUTHENTICATED_CLOSE_CODE) {
        this.sessionRejections.emit();
      }
    };
    this.socket = socket;
    this.scheduleStep(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.stepTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.store.setState({ isConnected: false });
  }

  private handleEvent(event: RealtimeEvent): void {
    if (event.type === 'ready' || event.type === 'pong') {
      this.scheduleStep(() => this.sendPing(), PING_INTERVAL_MS);
    }
    if (event.type === 'ready') {
      this.failureCount = 0;
      this.stopPolling();
      this.store.setState({ isConnected: true });
      this.resyncRequests.emit();
    }
    this.events.emit(event);
  }

  private sendPing(): void {
    // React Native's WebSocket has no read timeout, so only a missing pong reveals a dead link.
    this.scheduleStep(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.socket?.send(JSON.stringify({ type: 'ping' }));
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.startPolling();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads out the phones that lost the same server.
    this.scheduleStep(() => this.openSocket(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.stepTimer);
    this.stepTimer = setTimeout(step, delayMs);
  }

  private startPolling(): void {
    this.pollTimer ??= setInterval(() => this.resyncRequests.emit(), FALLBACK_POLL_INTERVAL_MS);
  }

  private stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }
}
