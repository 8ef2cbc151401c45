import {
  FALLBACK_POLL_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  PING_INTERVAL_MS,
  RealtimeClient,
  RESPONSE_TIMEOUT_MS,
} from '../../src/data/realtimeClient';
import { FakeWebSocketServer } from '../support/fakeWebSocketServer';

jest.useFakeTimers();

let server: FakeWebSocketServer;
let client: RealtimeClient;
let onResync: jest.Mock;

beforeEach(async () => {
  server = new FakeWebSocketServer();
  client = new RealtimeClient('https://127.0.0.1', server.createWebSocket);
  client.connect('session-token');
  await jest.advanceTimersByTimeAsync(0);
  onResync = jest.fn();
  client.resyncRequests.subscribe(onResync);
});

afterEach(() => client.disconnect());

test('keeps the token out of the URL', () => {
  expect(server.sockets[0].url).toBe('wss://127.0.0.1/ws');
});

test('requests a re-read after a reconnect', async () => {
  server.closeConnection();

  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(onResync).toHaveBeenCalledTimes(1);
});

test('treats a missing pong as a lost connection', async () => {
  server.isResponding = false;

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(client.store.getState().isConnected).toBe(false);
});

test('polls while it cannot connect', async () => {
  server.isResponding = false;
  server.closeConnection();

  await jest.advanceTimersByTimeAsync(3 * FALLBACK_POLL_INTERVAL_MS);

  expect(onResync).toHaveBeenCalledTimes(3);
});

test('reconnects after an hour of failures', async () => {
  server.isResponding = false;
  await jest.advanceTimersByTimeAsync(3_600_000);

  server.isResponding = true;
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + MAX_RECONNECT_DELAY_MS);

  expect(client.store.getState().isConnected).toBe(true);
});
