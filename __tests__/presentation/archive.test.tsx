import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../dev/fixtures/intercom';
import { MINUTE_MS } from '../../src/domain/time';
import { pressControl, renderSignedInApp, server } from '../support/renderApp';

async function openArchive() {
  await renderSignedInApp();
  await pressControl(/^Intercom/);
  await pressControl('Archive');
}

/** The archive opens 10 minutes before the present. */
async function playArchive(footageAgeMs = 20 * MINUTE_MS) {
  const startsAt = new Date(Date.now() - footageAgeMs).toISOString();
  server.setResponse('get', '/intercoms/{intercom_id}/archive', {
    date: startsAt.slice(0, 10),
    timeZone: 'Europe/Moscow',
    ranges: [{ start: startsAt, end: new Date().toISOString() }],
    playlistUrl: null,
    thumbnailUrl: 'http://127.0.0.1/media/token/thumbnail.jpg',
    clipUrl: 'http://127.0.0.1/media/token/clip.mp4',
  });
  server.setResponse('get', '/intercoms/{intercom_id}/archive/playback', {
    playlistUrl: 'http://127.0.0.1/media/token/archive.m3u8',
    startsAt,
    spans: [{ positionSeconds: 0, startedAt: startsAt, durationSeconds: footageAgeMs / 1000 }],
  });
  await openArchive();
  fireEvent(await screen.findByTestId('video-surface'), 'firstFrame');
}

test('disables Share clip for a day that failed to load', async () => {
  server.setRefusal('get', '/intercoms/{intercom_id}/archive', 500, 'internal_error');

  await openArchive();

  await screen.findAllByText('Retry');
  expect(screen.getByRole('button', { name: 'Share clip' })).toBeDisabled();
});

test('says so when the requested time has no footage', async () => {
  await playArchive(5 * MINUTE_MS);

  expect(screen.getByText('No video at that time')).toBeOnTheScreen();
});

test('a visit plays even if the video was paused', async () => {
  const event = buildEvent({ at: new Date(Date.now() - 15 * MINUTE_MS).toISOString() });
  server.setResponse('get', '/events', { items: [event], nextCursor: null });
  await playArchive();
  await pressControl('Pause');

  await pressControl(/Opened by you/);

  expect(screen.getByTestId('video-surface')).toHaveProp('isPaused', false);
});

test('the video pauses from full screen', async () => {
  await playArchive();
  await pressControl('Full screen');

  await pressControl('Pause');

  expect(screen.getByTestId('video-surface')).toHaveProp('isPaused', true);
});

test('the timeline has the role that VoiceOver can adjust', async () => {
  await playArchive();

  expect(screen.getByLabelText('Timeline')).toHaveProp('accessibilityRole', 'adjustable');
});
