import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { buildHome } from '../../dev/fixtures/home';
import { buildIntercom } from '../../dev/fixtures/intercom';
import { buildUser } from '../../dev/fixtures/user';
import { FixtureServer } from '../../dev/fixtureServer';
import type { RealtimeEvent } from '../../src/domain/api';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import { createFakeAdapters } from './adapters';
import { setAppState } from './appState';
import './queryTimers';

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
  const controls = await screen.findAllByRole(role, { name });
  // The block discards the handler's promise, which may wait for a response.
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export async function sendServerEvent(event: RealtimeEvent) {
  await act(async () => adapters.webSocketServer.sendEvent(event));
}

export async function changeAppState(state: 'active' | 'background') {
  await act(async () => setAppState(state));
}

export function getNavigation() {
  return screen.UNSAFE_getByType(NavigationContainer).props.ref.current;
}
