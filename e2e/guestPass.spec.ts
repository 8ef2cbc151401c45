import { expect, getButton, getTab, getText, test } from './support/fixtures';
import { createPassUrl, openGuestPasses } from './support/profile';

test('a guest without JavaScript opens the door and appears in Events', async ({ page, browser, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openGuestPasses(page, t);
  await getButton(page, 'New pass').click();
  await page.getByLabel('Who is it for?').fill('Courier');
  await getButton(page, 'Create link').click();
  const guestPage = await browser.newPage({ javaScriptEnabled: false });

  await guestPage.goto(await getText(page, /\/guest\//).innerText());
  await getButton(guestPage, 'Open').click();

  await expect(guestPage.getByRole('heading', { name: 'Door open' })).toBeVisible();
  await guestPage.close();
  await page.reload();
  await getTab(page, 'Intercom').click();
  await getTab(page, 'Events').click();
  await expect(getText(page, 'Guest: Courier')).toBeVisible();
});

test('a revoked pass fails on a page that is already loaded', async ({ page, browser, t, flat, signIn }) => {
  const guestPage = await browser.newPage();
  await guestPage.goto(await createPassUrl(flat, false));
  await signIn(flat.holderPhone);
  await openGuestPasses(page, t);

  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke pass').click();
  await getText(page, 'Pass revoked').waitFor();
  await getButton(guestPage, 'Open').click();

  await expect(guestPage.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible();
  await guestPage.close();
});
