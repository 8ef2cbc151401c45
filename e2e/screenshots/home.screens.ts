import logins from '../../dev/logins.json';
import { setFault } from '../support/devServer';
import { getButton, getText } from '../support/fixtures';
import { test } from '../support/screenshots';

test('Home', async ({ page, t, signIn, captureScreen, captureOfflineScreen }) => {
  await signIn(logins.holderPhone);
  await getButton(page, t('door.open')).waitFor();
  await captureScreen('home');
  await page.getByRole('button', { name: /Linden St/ }).click();
  await captureScreen('home-addresses');
  await captureOfflineScreen('home-addresses-offline');
  await getButton(page, t('common.close')).click();
  await getText(page, t('events.answeredByYou')).scrollIntoViewIfNeeded();
  await captureScreen('home-scrolled');
  await getButton(page, t('intercom.liveView')).scrollIntoViewIfNeeded();
  await getButton(page, t('door.open')).click();
  await getButton(page, t('door.opened')).waitFor();
  await captureScreen('home-door-opened');
});

test('Home of a restricted member without visitors', async ({ page, t, flat, signIn, captureScreen }) => {
  await signIn(flat.restrictedMemberPhone);
  await getText(page, t('home.noVisitors')).scrollIntoViewIfNeeded();
  await captureScreen('home-restricted');
});

test('Home with a panel that does not respond', async ({ page, t, flat, signIn, captureToast }) => {
  await signIn(flat.holderPhone);
  await setFault('panel_timeout');
  await getButton(page, t('door.open')).click();
  await captureToast('home-panel-error', t('errors.panel_timeout'));
});
