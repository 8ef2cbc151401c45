import { createFlat } from './support/devServer';
import { dismissToast, expect, getButton, getTab, getText, openSignedInApp, test } from './support/fixtures';
import { getInviteePhone, invitePhone, openProfileItem } from './support/profile';

test('an invited person joins and opens the door', async ({ page, browser, t, flat, signIn }) => {
  const inviteePage = await browser.newPage();
  await openSignedInApp(inviteePage, getInviteePhone(flat));
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Household members');

  await getButton(page, 'Invite a member').click();
  await page.getByLabel('Their phone number').fill(getInviteePhone(flat));
  await getButton(page, 'Send invitation').click();
  await getButton(inviteePage, 'Join').click();
  await getButton(inviteePage, 'Open').click();

  await expect(getText(inviteePage, 'Door open')).toBeVisible();
  await inviteePage.close();
});

test('removal closes the live view on the phone of the member', async ({ page, browser, t, flat, signIn }) => {
  const memberPage = await browser.newPage();
  await openSignedInApp(memberPage, flat.memberPhone);
  await getButton(memberPage, 'Live view').click();
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Household members');

  await getText(page, 'Ilya Sokolov').click();
  await getButton(page, 'Remove from household').click();
  await getButton(page, 'Remove').click();

  await expect(getText(memberPage, t('intercom.missingDoorTitle'))).toBeVisible();
  await memberPage.close();
});

test('the holder lifts a restriction', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, 'Household members');

  await getText(page, 'Masha Sokolova').click();
  await page.getByRole('switch', { name: 'Payments and services' }).click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /Masha Sokolova/ })).toContainText('Full access');
});

test('a member leaves the household', async ({ page, t, flat, signIn }) => {
  await signIn(flat.memberPhone);
  await openProfileItem(page, t, 'Household members');

  await getButton(page, 'Leave household').click();
  await getButton(page, 'Leave').click();

  await getText(page, 'You’ve left the household').waitFor();
  await expect(getText(page, 'Add your contract')).toBeVisible();
});

test('Home follows the address that is selected in Profile', async ({ page, t, flat, signIn }) => {
  await invitePhone(await createFlat(), flat.holderPhone);
  await signIn(flat.holderPhone);
  await getButton(page, 'Join').click();
  await dismissToast(page, 'You’ve joined the household');
  await openProfileItem(page, t, 'Addresses');

  await page.getByRole('radio', { name: `flat ${flat.flatNumber}`, checked: false }).click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Home').click();

  await expect(getText(page, `12 Linden St, flat ${flat.flatNumber}`)).toBeVisible();
});
