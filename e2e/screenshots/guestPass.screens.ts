import logins from '../../dev/logins.json';
import { getSheetButton } from '../support/billing';
import { setFault } from '../support/devServer';
import { expect, getButton, getText } from '../support/fixtures';
import { createPassUrl, openGuestPasses } from '../support/profile';
import { test } from '../support/screenshots';

const OPEN_LIMIT_PER_MINUTE = 6;
const EXPIRY_TIMEOUT_MS = 90_000;

test('a new pass', async ({ page, context, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(flat.holderPhone);
  await openGuestPasses(page, t);
  await getText(page, t('guestPasses.emptyTitle')).waitFor();
  await captureScreen('guest-passes-empty');
  await getButton(page, t('guestPasses.new')).click();
  await captureScreen('guest-passes-new');
  await page.getByLabel(t('guestPasses.guestName')).fill('Olga');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('unsavedChanges.keep')).waitFor();
  await captureScreen('guest-passes-discard');
  await getButton(page, t('unsavedChanges.keep')).click();
  await getButton(page, t('guestPasses.create')).click();
  await getButton(page, t('guestPasses.share')).waitFor();
  await captureScreen('guest-passes-created');
  await context.grantPermissions(['clipboard-write']);
  await getButton(page, t('guestPasses.copyLink')).click();
  await captureToast('guest-passes-link-copied', t('guestPasses.linkCopied'));
  await getButton(page, t('common.back')).click();
  await getButton(page, t('guestPasses.revoke')).click();
  await getSheetButton(page, t('guestPasses.revokeConfirm')).click();
  await captureToast('guest-passes-revoked', t('guestPasses.revoked'));
});

test('the list of passes', async ({ page, t, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await openGuestPasses(page, t);
  await getText(page, t('guestPasses.earlier')).waitFor();
  await captureScreen('guest-passes');
  await getButton(page, t('guestPasses.revoke')).click();
  await captureScreen('guest-passes-revoke');
});

test('the page of a single-use pass', async ({ page, flat, captureScreen }) => {
  const passUrl = await createPassUrl(flat, true);
  await page.goto(passUrl);
  await captureScreen('guest-page');
  await setFault('panel_timeout');
  await page.getByRole('button').click();
  await page.locator('.tone-error').waitFor();
  await captureScreen('guest-page-panel-error');
  await setFault('panel_timeout', false);
  await page.getByRole('button').click();
  await page.waitForURL(/result=opened/);
  await captureScreen('guest-page-opened');
  await page.goto(passUrl);
  await captureScreen('guest-page-used');
  await page.goto(passUrl.slice(0, -1));
  await captureScreen('guest-page-invalid');
});

test('the page of a reusable pass', async ({ page, flat, captureScreen }) => {
  const passUrl = await createPassUrl(flat, false, 1);
  await page.goto(passUrl);
  for (let index = 0; index < OPEN_LIMIT_PER_MINUTE; index++) {
    await page.request.post(passUrl);
  }
  await page.getByRole('button').click();
  await page.getByRole('link').waitFor();
  await captureScreen('guest-page-rate-limited');
  const getStatus = async () => (await page.goto(passUrl))!.status();
  await expect.poll(getStatus, { intervals: [5000], timeout: EXPIRY_TIMEOUT_MS }).toBe(410);
  await captureScreen('guest-page-expired');
});
