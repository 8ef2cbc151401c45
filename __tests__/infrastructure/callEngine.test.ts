import { buildCall } from '../../dev/fixtures/intercom';
import { RequestError } from '../../src/data/requestError';
import { CallEngine, OUTCOME_DISPLAY_MS } from '../../src/infrastructure/services/callEngine';
import { REJOIN_TIMEOUT_MS } from '../../src/infrastructure/services/roomSession';
import { createFakeAdapters } from '../support/adapters';

jest.useFakeTimers();

let adapters: ReturnType<typeof createFakeAdapters>;
let routes: Record<string, jest.Mock>;
let engine: CallEngine;

const getCall = () => engine.store.getState().call;

async function answerRingingCall() {
  engine.receiveCall(buildCall());
  await engine.answerCall();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  adapters = createFakeAdapters('http://127.0.0.1');
  routes = {
    '/rooms/join': jest.fn(async () => ({ sdp: 'answer' })),
    '/calls/current': jest.fn(async () => null),
    '/calls/{call_id}/answer': jest.fn(async () => buildCall({ state: 'active', answeredHere: true })),
    '/calls/{call_id}/decline': jest.fn(async () => {}),
  };
  engine = new CallEngine({ request: (_, route) => routes[route]() }, adapters.call, adapters.permissions);
});

afterEach(() => engine.dismissCall());

test('rings once for a duplicate message', () => {
  engine.receiveCall(buildCall());
  engine.receiveCall(buildCall());

  expect(adapters.call.audio.startRingtone).toHaveBeenCalledTimes(1);
});

test('does not ring when the end arrives before the ring', () => {
  engine.receiveCall(buildCall({ state: 'missed' }));
  engine.receiveCall(buildCall());

  expect(getCall()).toBeNull();
});

test('does not ring for an expired call', () => {
  engine.receiveCall(buildCall({ remainingMs: 0 }));

  expect(getCall()).toBeNull();
});

test('does not ring again after Decline', async () => {
  engine.receiveCall(buildCall());
  await engine.leaveCall();

  engine.receiveCall(buildCall());

  expect(getCall()).toBeNull();
});

test('ends at its own deadline without a message from the server', async () => {
  engine.receiveCall(buildCall({ remainingMs: 5000 }));

  await jest.advanceTimersByTimeAsync(5000);

  expect(getCall().outcome).toBe('missed');
});

test('keeps the first door while a second one rings', () => {
  engine.receiveCall(buildCall());
  engine.receiveCall(buildCall({ id: 'call-2', intercomId: 'intercom-2' }));

  expect(getCall().details.intercomId).toBe('intercom-1');
});

test('rings for the second door after the first call is dismissed', async () => {
  routes['/calls/current'].mockResolvedValue(buildCall({ id: 'call-2' }));
  engine.receiveCall(buildCall());

  engine.receiveCall(buildCall({ state: 'ended' }));
  await jest.advanceTimersByTimeAsync(OUTCOME_DISPLAY_MS);

  expect(getCall().details.id).toBe('call-2');
});

test('keeps a call that began while a poll was in progress', async () => {
  const poll = engine.syncCurrentCall();
  engine.receiveCall(buildCall());

  await poll;

  expect(getCall().phase).toBe('ringing');
});

test('keeps the microphone off when another phone answers first', async () => {
  routes['/calls/{call_id}/answer'].mockRejectedValue(new RequestError('call_already_answered', ''));

  await answerRingingCall();

  expect(adapters.call.connection.startMicrophone).not.toHaveBeenCalled();
});

test('can be answered again after a network error', async () => {
  routes['/calls/{call_id}/answer'].mockRejectedValueOnce(new RequestError('network_error', ''));
  await answerRingingCall().catch(() => {});

  await engine.answerCall();

  expect(getCall().phase).toBe('talking');
});

test('stays muted after rejoining the room', async () => {
  await answerRingingCall();
  engine.setMuted(true);
  adapters.call.connection.setMicrophoneEnabled.mockClear();

  adapters.call.connection.getConnectionState.mockReturnValue('failed');
  await jest.advanceTimersByTimeAsync(REJOIN_TIMEOUT_MS);

  expect(adapters.call.connection.setMicrophoneEnabled.mock.calls).toEqual([[false]]);
});
