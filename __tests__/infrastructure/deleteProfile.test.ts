import { deleteProfile } from '../../src/infrastructure/services/profile.service';
import { SessionService } from '../../src/infrastructure/services/session.service';
import { createFakeAdapters } from '../support/adapters';

test('signs out without ever reporting a revocation', async () => {
  const api = { request: jest.fn() };
  const push = { register: jest.fn(), unregister: jest.fn() };
  const session = new SessionService(api, createFakeAdapters('http://127.0.0.1').tokenStorage, push);
  await session.signIn('session-token');
  const states = [];
  session.store.subscribe(state => states.push(state));

  await deleteProfile(api, session);

  expect(states).toMatchObject([{ token: null, wasRevoked: false }]);
});
