import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { buildHome } from '../../dev/fixtures/home';
import { buildIntercom } from '../../dev/fixtures/intercom';
import { buildUser } from '../../dev/fixtures/user';
import { FixtureServer } from '../../dev/fixtureServer';
import type { RealtimeEvent } from '../../src/domain/api';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import { createFakeAdapters } from './adapters';

/** Both are replaced before each test. Arrange them, then render. */
export let server: FixtureServer;
export let adapters: ReturnType<typeof createFakeAdapters>;

beforeEach(async () => {
  server = new FixtureServer();
  await server.start();
  server.setResponse('get', '/me', buildUser());
  server.setResponse('get', '/home', buildHome());
  server.setResponse('get', '/intercoms', [buildIntercom()]);
  server.setResponse('get', '/events', { items: [], nextCursor: null });
  server.setResponse('get', '/calls/current', null);
  adapters = createFakeAdapters(server.url);
});

afterEach(async () => {
  const runtime = getAppRuntime(adapters);
  await waitFor(() => expect(runtime.session.store.getState().isRestored).toBe(true));
  cleanup();
  runtime.stop();
  server.stop();
});

export async function renderSignedOutApp() {
  render(<App adapters={adapters} />);
  await screen.findAllByRole('heading');
}

/** Renders the app and waits for Home's first requests. */
export async function renderSignedInApp() {
  await adapters.tokenStorage.saveToken('session-token');
  render(<App adapters={adapters} />);
  const { queryClient } = getAppRuntime(adapters);
  await waitFor(() => expect(queryClient.getQueryState(['home'])).toBeDefined());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function sendServerEvent(event: RealtimeEvent) {
  await act(async () => adapters.webSocketServer.sendEvent(event));
}
