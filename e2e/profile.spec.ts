import { callApi, createSessionToken } from './support/devServer';
import { expect, getButton, getText, test } from './support/fixtures';
import { openProfileItem } from './support/profile';

test('a changed name appears in Profile', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Personal details');

  await page.getByLabel('Name').fill('Anna Petrova');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Anna Petrova/ })).toBeVisible();
});

test('muted calls stay muted after a restart', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Notifications');
  await page.getByRole('switch', { name: 'Intercom calls' }).click();
  await getText(page, 'This phone won’t ring').waitFor();

  await page.reload();
  await openProfileItem(page, t, 'Notifications');

  await expect(page.getByRole('switch', { name: 'Intercom calls' })).not.toBeChecked();
});

test('choosing Russian translates the app at once', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Language and theme');

  await page.getByRole('radio', { name: 'Русский' }).click();

  await expect(page.getByRole('heading', { name: 'Язык и тема' })).toBeVisible();
});

test('another device is signed out remotely', async ({ page, t, flat, signIn }) => {
  const otherToken = await createSessionToken(flat.holderPhone);
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Signed-in devices');
  await getText(page, 'Other devices').waitFor();

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out device').click();

  await getText(page, 'You aren’t signed in anywhere else.').waitFor();
  await expect(callApi('GET', '/me', undefined, otherToken)).rejects.toThrow('status=401');
});

test('signing out returns to sign-in', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Sign out');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getButton(page, 'Get code')).toBeVisible();
});

test('deleting the profile returns to sign-in without a warning', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Personal details');

  await getText(page, 'Delete profile').click();
  await getButton(page, 'Delete profile').click();

  await getText(page, 'Profile deleted').waitFor();
  await expect(getButton(page, 'Get code')).toBeVisible();
  await expect(getText(page, t('signIn.revoked'))).toBeHidden();
});
