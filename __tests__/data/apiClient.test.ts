import axios, { AxiosError } from 'axios';
import { ApiClient } from '../../src/data/apiClient';
import { ServerClock } from '../../src/data/serverClock';
import { createFakeStorage } from '../support/adapters';

let sendRequest: jest.Mock;
let token: string;
let api: ApiClient;

beforeEach(() => {
  sendRequest = jest.fn(async () => ({ status: 200, headers: {} }));
  axios.defaults.adapter = sendRequest;
  token = 'session-token';
  api = new ApiClient({
    baseUrl: 'http://127.0.0.1',
    clock: new ServerClock(createFakeStorage()),
    getToken: () => token,
    getLanguage: () => 'en',
  });
});

test('times out after 10 s by default', async () => {
  await api.request('get', '/me');

  expect(sendRequest.mock.lastCall[0].timeout).toBe(10_000);
});

test('does not send the session token to a media node', async () => {
  await api.request('post', '/rooms/join', { absoluteUrl: 'http://127.0.0.1:8001/rooms/join' });

  expect(sendRequest.mock.lastCall[0].headers.toJSON()).not.toHaveProperty('Authorization');
});

test.each([
  ['get', '/me', [[false]]],
  ['post', '/network/check', []],
])('a timeout of %s %s reports reachability %j', async (method, route, expectedCalls) => {
  const onReachabilityChange = jest.fn();
  api.reachabilityChanges.subscribe(onReachabilityChange);
  sendRequest.mockRejectedValue(new AxiosError('timeout', 'ETIMEDOUT'));

  await expect(api.request(method, route)).rejects.toMatchObject({ code: 'request_timeout' });

  expect(onReachabilityChange.mock.calls).toEqual(expectedCalls);
});

test('a late 401 for the previous token does not end the new session', async () => {
  const onSessionRejection = jest.fn();
  api.sessionRejections.subscribe(onSessionRejection);
  const response = { status: 401, headers: {}, data: { code: 'unauthenticated' } };
  sendRequest.mockRejectedValue(AxiosError.from(new Error('refused'), undefined, undefined, undefined, response));

  const request = api.request('get', '/me');
  token = 'new-session-token';
  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(onSessionRejection).not.toHaveBeenCalled();
});
