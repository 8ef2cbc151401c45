import { getSheetButton } from '../support/billing';
import { createFlat, createSessionToken } from '../support/devServer';
import { getButton, getTab, getText } from '../support/fixtures';
import { getInviteePhone, invitePhone, openProfileItem } from '../support/profile';
import { test } from '../support/screenshots';

test('Profile and personal details', async ({
  page,
  t,
  flat,
  signIn,
  captureScreen,
  captureOfflineScreen,
  captureToast,
}) => {
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Profile')).click();
  await getButton(page, t('profile.menu.Household')).waitFor();
  await captureScreen('profile');
  await getButton(page, t('profile.signOut')).click();
  await captureScreen('profile-sign-out');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('profile.details.title')).click();
  await captureScreen('profile-details');
  await captureOfflineScreen('profile-details-offline');
  await getText(page, t('profile.deletion.action')).click();
  await captureScreen('profile-deletion');
  await getButton(page, t('common.cancel')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByLabel(t('profile.details.email')).fill('anna@example');
  await getButton(page, t('common.save')).click();
  await getText(page, t('profile.details.emailInvalid')).waitFor();
  await captureScreen('profile-details-invalid');
  await getButton(page, t('common.back')).click();
  await captureScreen('profile-details-unsaved');
  await getButton(page, t('unsavedChanges.keep')).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByLabel(t('profile.details.email')).fill('anna@example.com');
  await getButton(page, t('common.save')).click();
  await captureToast('profile-details-saved', t('profile.details.saved'));
  await getButton(page, t('profile.details.title')).click();
  await getText(page, t('profile.deletion.action')).click();
  await getSheetButton(page, t('profile.deletion.action')).click();
  await captureToast('profile-deleted', t('profile.deletion.done'));
});

test('settings and devices', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await createSessionToken(flat.holderPhone);
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, t('profile.menu.NotificationSettings'));
  await page.getByRole('switch', { name: t('profile.notifications.notifyCalls') }).click();
  await getText(page, t('profile.notifications.callsMuted')).waitFor();
  await captureScreen('profile-notifications');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('profile.menu.Appearance')).click();
  await captureScreen('profile-appearance');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('profile.menu.Devices')).click();
  await getText(page, t('profile.devices.others')).waitFor();
  await captureScreen('profile-devices');
  await getButton(page, t('profile.signOut')).click();
  await captureScreen('profile-devices-sign-out');
  await getButton(page, t('profile.devices.signOutAction')).click();
  await captureToast('profile-device-signed-out', t('profile.devices.signedOut'));
  await captureScreen('profile-devices-empty');
});

test('two addresses', async ({ page, t, flat, signIn, captureScreen, captureOfflineScreen, captureToast }) => {
  await invitePhone(await createFlat(), flat.holderPhone);
  await signIn(flat.holderPhone);
  await getButton(page, t('household.received.accept')).scrollIntoViewIfNeeded();
  await captureScreen('household-invitation');
  await getButton(page, t('household.received.accept')).click();
  await captureToast('household-joined', t('household.received.accepted'));
  await openProfileItem(page, t, t('profile.menu.Addresses'));
  await page.getByRole('radio', { checked: false }).waitFor();
  await captureScreen('profile-addresses');
  await captureOfflineScreen('profile-addresses-offline');
});

test('Profile without a contract', async ({ page, t, flat, signIn, captureScreen }) => {
  await signIn(getInviteePhone(flat));
  await getTab(page, t('tabs.Profile')).click();
  await getText(page, t('profile.addName')).waitFor();
  await captureScreen('profile-no-contract');
  await getButton(page, t('profile.menu.Addresses')).click();
  await captureScreen('profile-addresses-empty');
});
