import { RequestError } from '../../src/data/requestError';
import { openDoor } from '../../src/infrastructure/services/intercom.service';

const SERVER_CLOCK = { now: () => Date.parse('2027-01-09T12:00:00Z') };

test('times out after 5 s', async () => {
  const request = jest.fn();

  await openDoor({ request }, SERVER_CLOCK, 'intercom-1');

  expect(request.mock.lastCall[2].timeoutMs).toBe(5000);
});

test('expires on the server when the phone stops waiting', async () => {
  const request = jest.fn();

  await openDoor({ request }, SERVER_CLOCK, 'intercom-1');

  expect(request.mock.lastCall[2].body).toEqual({ expiresAt: '2027-01-09T12:00:05.000Z' });
});

test('reports a request timeout as a panel timeout', async () => {
  const request = jest.fn().mockRejectedValue(new RequestError('request_timeout', 'timeout'));

  await expect(openDoor({ request }, SERVER_CLOCK, 'intercom-1')).rejects.toMatchObject({ code: 'panel_timeout' });
});
