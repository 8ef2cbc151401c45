import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildGuestPass } from '../../dev/fixtures/household';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { adapters, pressControl, renderSignedInApp, server } from '../support/renderApp';

const PASSES_ROUTE = '/intercoms/{intercom_id}/guest-passes';
const PASS_URL = 'http://127.0.0.1/guest/token';

async function openPasses(passes = []) {
  server.setResponse('get', PASSES_ROUTE, passes);
  server.setResponse('post', PASSES_ROUTE, { guestPass: buildGuestPass(), url: PASS_URL });
  await renderSignedInApp();
  await pressControl('Live view');
  await pressControl(/Guest pass/);
}

test('sends the chosen type and duration', async () => {
  await openPasses();
  await pressControl('New pass');

  await pressControl(/Many entries/, 'radio');
  await pressControl('24 hours');
  await pressControl('Create link');

  await screen.findByText(PASS_URL);
  expect(server.getRequests('post', PASSES_ROUTE)[0].body).toMatchObject({ isSingleUse: false, durationMinutes: 1440 });
});

test('shares the link with the building and the door', async () => {
  await openPasses();
  await pressControl('New pass');
  await pressControl('Create link');

  await pressControl('Share link');

  await waitFor(() =>
    expect(adapters.share.shareText).toHaveBeenCalledWith(
      `Your pass for 12 Linden St, Entrance 2. Follow the link when you’re at the door: ${PASS_URL}`,
    ),
  );
});

test('copies the link of a new pass', async () => {
  await openPasses();
  await pressControl('New pass');
  await pressControl('Create link');

  await pressControl('Copy link');

  expect(adapters.share.copyText).toHaveBeenCalledWith(PASS_URL);
});

test('shows a pass as expired by the server clock', async () => {
  server.clockOffsetMs = 2 * HOUR_MS;

  await openPasses([buildGuestPass()]);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('names the day of an opening before midnight', async () => {
  const lastUsedAt = new Date(Date.now() - DAY_MS).toISOString();

  await openPasses([buildGuestPass({ isSingleUse: false, lastUsedAt })]);

  expect(await screen.findByText(/Last opened yesterday at/)).toBeOnTheScreen();
});

test('asks before a typed name is discarded', async () => {
  await openPasses();
  await pressControl('New pass');
  fireEvent.changeText(screen.getByLabelText(/Who is it for/), 'Courier');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('does not ask once the named pass is created', async () => {
  await openPasses();
  await pressControl('New pass');
  fireEvent.changeText(screen.getByLabelText(/Who is it for/), 'Courier');
  await pressControl('Create link');
  await screen.findByText(PASS_URL);

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'New pass' })).toBeOnTheScreen();
});
