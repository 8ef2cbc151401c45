import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { buildHome } from '../../dev/fixtures/home';
import { buildCall, buildIntercom } from '../../dev/fixtures/intercom';
import { buildUser } from '../../dev/fixtures/user';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import * as appTextModule from '../../src/presentation/components/AppText';
import { getAppRuntime } from '../../src/presentation/providers/appRuntime';
import { Timeline } from '../../src/presentation/screens/archive/Timeline';
import { adapters, pressControl, renderSignedInApp, sendServerEvent, server } from '../support/renderApp';

const FOOTAGE_DAY = new Date(Date.now() - 3 * DAY_MS).toISOString().slice(0, 10);
/** 15:00:00 in the building's time zone. */
const FOOTAGE_START = `${FOOTAGE_DAY}T12:00:00Z`;

afterEach(() => jest.restoreAllMocks());

/** Returns a function that lists the texts that have rendered since this call. */
function recordRenderedTexts() {
  const appText = jest.spyOn(appTextModule, 'AppText');
  return () => appText.mock.calls.map(([props]) => props.children);
}

async function renderArchive() {
  server.setResponse('get', '/intercoms/{intercom_id}/archive', {
    date: FOOTAGE_DAY,
    timeZone: 'Europe/Moscow',
    ranges: [{ start: FOOTAGE_START, end: `${FOOTAGE_DAY}T13:00:00Z` }],
    playlistUrl: null,
    thumbnailUrl: 'http://127.0.0.1/media/token/thumbnail.jpg',
    clipUrl: 'http://127.0.0.1/media/token/clip.mp4',
  });
  server.setResponse('get', '/intercoms/{intercom_id}/archive/playback', {
    playlistUrl: 'http://127.0.0.1/media/token/archive.m3u8',
    startsAt: FOOTAGE_START,
    spans: [{ positionSeconds: 0, startedAt: FOOTAGE_START, durationSeconds: 3600 }],
  });
  await renderSignedInApp();
  await pressControl(/^Intercom/);
  await pressControl('Archive');
  fireEvent(await screen.findByTestId('video-surface'), 'firstFrame');
  await waitFor(() => expect(getAppRuntime(adapters).queryClient.isFetching()).toBe(0));
}

test('archive playback renders only its two clocks', async () => {
  await renderArchive();
  const listRenderedTexts = recordRenderedTexts();

  fireEvent(screen.getByTestId('video-surface'), 'progress', 5);

  expect(listRenderedTexts()).toEqual([expect.stringContaining('15:00:05'), '15:00:05']);
});

test('a timeline drag renders only the two clocks', async () => {
  await renderArchive();
  const { scrubTo } = screen.UNSAFE_getByType(Timeline).props.playback;
  act(() => scrubTo(Date.parse(FOOTAGE_START) + MINUTE_MS));
  const listRenderedTexts = recordRenderedTexts();

  act(() => scrubTo(Date.parse(FOOTAGE_START) + MINUTE_MS + 1000));

  expect(listRenderedTexts()).toEqual([expect.stringContaining('15:01:01'), '15:01:01']);
});

test('a tick of the call timer renders no other text', async () => {
  const call = buildCall();
  server.setResponse('post', '/rooms/join', { sdp: 'answer' });
  server.setResponse('post', '/calls/{call_id}/answer', { ...call, state: 'active', answeredHere: true });
  await renderSignedInApp();
  await sendServerEvent({ type: 'call', call });
  await pressControl('Answer');
  await screen.findByText(/0:\d\d/);
  const listRenderedTexts = recordRenderedTexts();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * MINUTE_MS);
  await screen.findByText(/10:\d\d/);

  expect(listRenderedTexts()).toEqual([]);
});

test('Home renders from the cache after a restart, while its requests are pending', async () => {
  await renderSignedInApp();
  await waitFor(() => expect(adapters.storage.items.get('query-cache')).toContain('"home"'));
  screen.unmount();
  server.setResponse('get', '/me', buildUser(), HOUR_MS);
  server.setResponse('get', '/home', buildHome(), HOUR_MS);
  server.setResponse('get', '/intercoms', [buildIntercom()], HOUR_MS);
  const restartedAdapters = { ...adapters };

  render(<App adapters={restartedAdapters} />);

  await screen.findByText('−890.00 ₽');
  expect(getAppRuntime(restartedAdapters).queryClient.getQueryState(['home'])?.fetchStatus).toBe('fetching');
  screen.unmount();
  getAppRuntime(restartedAdapters).stop();
});
