import logins from '../../dev/logins.json';
import { getButton, getText } from '../support/fixtures';
import { failRequests, stallRequests, test } from '../support/screenshots';

test('Home', async ({ page, context, t, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await getButton(page, t('door.open')).waitFor();
  await captureScreen('home');
  await page.getByRole('button', { name: /Linden St/ }).click();
  await captureScreen('home-addresses');
  await getButton(page, t('common.close')).click();
  await getText(page, t('events.answeredByYou')).scrollIntoViewIfNeeded();
  await captureScreen('home-scrolled');
  await getButton(page, t('intercom.liveView')).scrollIntoViewIfNeeded();
  await context.setOffline(true);
  await captureScreen('home-offline');
  await context.setOffline(false);
  await getButton(page, t('door.open')).click();
  await getButton(page, t('door.opened')).waitFor();
  await captureScreen('home-door-opened');
});

test('Home before its data', async ({ page, t, signIn, captureScreen }) => {
  await stallRequests(page, '/home');
  await signIn(logins.holderPhone);
  await captureScreen('home-loading');
  await failRequests(page, '/home');
  await page.reload();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('home-error');
});
