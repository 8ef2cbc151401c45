import { ServerClock } from '../../src/data/serverClock';
import { createFakeStorage } from '../support/adapters';

jest.useFakeTimers();

test('restores the offset after a restart', async () => {
  const storage = createFakeStorage();
  new ServerClock(storage).synchronize(Date.now() + 90_000);
  const restartedClock = new ServerClock(storage);

  await restartedClock.restoreOffset();

  expect(restartedClock.now()).toBe(Date.now() + 90_000);
});
