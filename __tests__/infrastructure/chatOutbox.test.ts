import { waitFor } from '@testing-library/react-native';
import { ChatOutbox } from '../../src/infrastructure/services/chatOutbox';
import { createFakeStorage } from '../support/adapters';

function createOutbox({ storage = createFakeStorage(), userId = 'user-1' } = {}) {
  const request = jest.fn(async () => {});
  const outbox = new ChatOutbox({ api: { request }, storage, userId, onDelivered: jest.fn(), onFailed: jest.fn() });
  return { outbox, request, storage, getRequests: () => request.mock.calls.map(([, , options]) => options) };
}

async function restartWithDraft(userId: string) {
  const { outbox, storage } = createOutbox();
  outbox.setDraft('Hello');
  const { store } = createOutbox({ storage, userId }).outbox;
  await waitFor(() => expect(store.persist.hasHydrated()).toBe(true));
  return store.getState();
}

test('queues a message while the previous one is in flight', () => {
  const { outbox, request } = createOutbox();
  request.mockReturnValue(new Promise(() => {}));

  outbox.enqueueMessage('First');
  outbox.enqueueMessage('Second');

  expect(request).toHaveBeenCalledTimes(1);
});

test('sends a failed message before a later one', async () => {
  const { outbox, request, getRequests } = createOutbox();
  request.mockRejectedValueOnce(new Error('network error'));

  await outbox.enqueueMessage('First');
  await outbox.enqueueMessage('Second');

  expect(getRequests().map(({ body }) => body.text)).toEqual(['First', 'First', 'Second']);
});

test('retries with the same idempotency key', async () => {
  const { outbox, request, getRequests } = createOutbox();
  request.mockRejectedValueOnce(new Error('network error'));
  await outbox.enqueueMessage('Hello');

  await outbox.flushMessages();

  expect(getRequests()[1].idempotencyKey).toBe(getRequests()[0].idempotencyKey);
});

test('restores the draft after a restart', async () => {
  expect((await restartWithDraft('user-1')).draft).toBe('Hello');
});

test('does not restore the draft of another user', async () => {
  expect((await restartWithDraft('user-2')).draft).toBe('');
});
