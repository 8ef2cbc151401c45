import { getButton, getTab, getText } from '../support/fixtures';
import { test } from '../support/screenshots';

test('sign-in', async ({ page, t, flat, captureScreen }) => {
  await page.goto('/');
  await page.getByLabel(t('signIn.phone')).fill(flat.holderPhone);
  await captureScreen('sign-in');
  await getTab(page, t('signIn.contract')).click();
  await getButton(page, t('signIn.getCode')).click();
  await captureScreen('sign-in-invalid');
  await getTab(page, t('signIn.phoneTab')).click();
  await getButton(page, t('signIn.getCode')).click();
  for (const count of [4, 3, 2, 1]) {
    await page.getByLabel(t('code.field')).fill(`48291${count}`);
    await getText(page, t('code.wrong', { count })).waitFor();
  }
  await captureScreen('sign-in-wrong-code');
  await page.getByLabel(t('code.field')).fill('482910');
  await getText(page, t('code.lockedTitle')).waitFor();
  await captureScreen('sign-in-locked');
});

test('no contract', async ({ page, t, signIn, captureScreen }) => {
  await signIn('+79129000003');
  await getButton(page, t('addContract.action')).waitFor();
  await captureScreen('home-no-contract');
  await getButton(page, t('addContract.action')).click();
  await captureScreen('sign-in-add-contract');
});
