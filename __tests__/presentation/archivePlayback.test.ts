import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { ArchivePlayback } from '../../src/presentation/screens/archive/archivePlayback';

const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

function buildPlaylist(timeMs: number, token = 'token') {
  const startsAt = new Date(timeMs).toISOString();
  return {
    playlistUrl: `/media/${token}/archive.m3u8?start=${timeMs}`,
    startsAt,
    spans: [{ positionSeconds: 0, startedAt: startsAt, durationSeconds: 3600 }],
  };
}

async function startPlayback(startMs: number) {
  const fetchPlaylist = jest.fn(async timeMs => buildPlaylist(timeMs));
  const onGapSkipped = jest.fn();
  const playback = new ArchivePlayback(startMs, fetchPlaylist, () => NOW_MS, onGapSkipped);
  playback.surfaceRef.current = { seekTo: jest.fn() };
  await playback.loadPlaylist();
  return { playback, fetchPlaylist, onGapSkipped };
}

test('seeks inside the loaded playlist', async () => {
  const { playback } = await startPlayback(NOW_MS - 5 * HOUR_MS);

  playback.seekBy(MINUTE_MS);

  expect(playback.surfaceRef.current.seekTo).toHaveBeenCalledWith(60);
});

test('loads the next playlist at the end of one', async () => {
  const { playback, fetchPlaylist } = await startPlayback(NOW_MS - 5 * HOUR_MS);

  playback.handleEnd();

  expect(fetchPlaylist).toHaveBeenLastCalledWith(NOW_MS - 4 * HOUR_MS + 100);
});

test('stops at the present', async () => {
  const { playback } = await startPlayback(NOW_MS - HOUR_MS);

  playback.handleEnd();

  expect(playback.store.getState().error).toMatchObject({ code: 'no_footage' });
});

test('resumes from the same time with a renewed token', async () => {
  const { playback, fetchPlaylist } = await startPlayback(NOW_MS - 5 * HOUR_MS);
  playback.handleProgress(60);
  fetchPlaylist.mockImplementation(async timeMs => buildPlaylist(timeMs, 'new-token'));

  await playback.renewPlaylistToken();

  expect(playback.store.getState().playlist).toEqual(buildPlaylist(NOW_MS - 5 * HOUR_MS + MINUTE_MS, 'new-token'));
});

test.each([
  [MINUTE_MS, 1],
  [MINUTE_MS - 1, 0],
])('a playlist that starts %d ms after the requested time reports %d gaps', async (gapMs, expectedCount) => {
  const { playback, fetchPlaylist, onGapSkipped } = await startPlayback(NOW_MS - 5 * HOUR_MS);
  fetchPlaylist.mockImplementation(async timeMs => buildPlaylist(timeMs + gapMs));

  await playback.loadPlaylist();

  expect(onGapSkipped).toHaveBeenCalledTimes(expectedCount);
});
