import { buildSocket } from '../../dev/fixtures/homeNetwork';
import { createQueryClient } from '../../src/data/queryCache';
import { waitForConfirmation } from '../../src/infrastructure/services/sockets.service';

jest.useFakeTimers();

let api: { request: jest.Mock };
let onResult: jest.Mock;

beforeEach(() => {
  api = { request: jest.fn().mockResolvedValue([buildSocket({ powered: true, pendingPowered: false })]) };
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

test('a command that was confirmed while the app was suspended does not revert', async () => {
  await jest.advanceTimersByTimeAsync(100);
  api.request.mockResolvedValue([buildSocket({ powered: false })]);

  jest.setSystemTime(Date.now() + 60_000);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onResult).toHaveBeenCalledWith([]);
});
