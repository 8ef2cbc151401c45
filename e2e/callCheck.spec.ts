import { expect, expectVideoToAdvance, getButton, getText, test } from './support/fixtures';

test('a delayed test call rings through the server with live video', async ({ page, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await page.goto('/?disabled=fullScreen');
  await getText(page, 'Fix it').click();

  await getButton(page, 'Test on the lock screen').click();

  await expect(getText(page, 'This is a test')).toBeVisible();
  await expectVideoToAdvance(page);
});
