import { getLastSmsCode } from '../support/devServer';
import { getButton, getTab, getText } from '../support/fixtures';
import { getInviteePhone } from '../support/profile';
import { failRequests, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

test('sign-in', async ({ page, t, flat, captureScreen }) => {
  await page.goto('/');
  await page.getByLabel(t('signIn.phone')).fill(flat.holderPhone);
  await captureScreen('sign-in');
  await getTab(page, t('signIn.contract')).click();
  await getButton(page, t('signIn.getCode')).click();
  await captureScreen('sign-in-invalid');
  await getTab(page, t('signIn.phoneTab')).click();
  await getButton(page, t('signIn.getCode')).click();
  await page.getByLabel(t('code.field')).waitFor();
  await captureScreen('sign-in-code');
  for (const count of [4, 3, 2, 1]) {
    await page.getByLabel(t('code.field')).fill(`48291${count}`);
    await getText(page, t('code.wrong', { count })).waitFor();
  }
  await captureScreen('sign-in-wrong-code');
  await page.getByLabel(t('code.field')).fill('482910');
  await getText(page, t('code.lockedTitle')).waitFor();
  await captureScreen('sign-in-locked');
});

test('no contract', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(getInviteePhone(flat));
  await getButton(page, t('addContract.action')).waitFor();
  await captureScreen('home-no-contract');
  await getButton(page, t('addContract.action')).click();
  await captureScreen('sign-in-add-contract');
  await page.getByLabel(t('signIn.contract')).fill(flat.contractNo);
  await getButton(page, t('signIn.getCode')).click();
  await page.getByLabel(t('code.field')).waitFor();
  await captureScreen('sign-in-contract-code');
  await page.getByLabel(t('code.field')).fill(await getLastSmsCode(flat.holderPhone));
  await captureToast('sign-in-contract-added', t('addContract.added'));
});

test('a revoked session and a second code', async ({ page, t, flat, captureScreen, captureToast }) => {
  await page.addInitScript(() => localStorage.setItem('session-token', 'revoked'));
  // The server's delay between codes does not follow the page's clock.
  await page.route(`${API_URL}/auth/code`, route => route.fulfill({ status: 204 }));
  await page.clock.install();
  await page.goto('/');
  await getText(page, t('signIn.revoked')).waitFor();
  await captureScreen('sign-in-revoked');
  await page.getByLabel(t('signIn.phone')).fill(flat.holderPhone);
  await getButton(page, t('signIn.getCode')).click();
  await page.getByLabel(t('code.field')).waitFor();
  await page.clock.fastForward('01:00');
  await getButton(page, t('code.resend')).click();
  await captureToast('sign-in-code-resent', t('code.resent'));
  await failRequests(page, '/auth/verify');
  await page.getByLabel(t('code.field')).fill('482913');
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('sign-in-code-error');
});
