import { buildSocket } from '../../dev/fixtures/homeNetwork';
import { createQueryClient } from '../../src/data/queryCache';
import { waitForConfirmation } from '../../src/infrastructure/services/sockets.service';

jest.useFakeTimers();

let onResult: jest.Mock;

beforeEach(() => {
  const api = { request: async () => [buildSocket({ powered: true, pendingPowered: false })] };
  onResult = jest.fn();
  waitForConfirmation(api, createQueryClient(jest.fn()), { socketIds: ['socket-1'], powered: false }).then(onResult);
});

test('an unconfirmed command stays pending for 10 s', async () => {
  await jest.advanceTimersByTimeAsync(9999);

  expect(onResult).not.toHaveBeenCalled();
});

test('an unconfirmed command reverts after 10 s', async () => {
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onResult).toHaveBeenCalledWith([expect.objectContaining({ powered: true, pendingPowered: null })]);
});
