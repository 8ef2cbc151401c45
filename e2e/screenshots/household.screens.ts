import { getSheetButton } from '../support/billing';
import { replaceResponse } from '../support/city';
import { getButton, getText } from '../support/fixtures';
import { getInviteePhone, invitePhone, openProfileItem } from '../support/profile';
import { test } from '../support/screenshots';

test('the household as its holder sees it', async ({
  page,
  t,
  flat,
  signIn,
  captureScreen,
  captureOfflineScreen,
  captureToast,
}) => {
  await invitePhone(flat, getInviteePhone(flat));
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, t('profile.menu.Household'));
  await getText(page, t('household.sent.heading')).waitFor();
  await captureScreen('household');
  await getButton(page, t('household.invite.action')).click();
  await page.getByLabel(t('household.invite.phone')).fill(flat.memberPhone);
  await getButton(page, t('household.invite.send')).click();
  await getText(page, t('errors.already_member')).waitFor();
  await captureScreen('household-invite');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('household.sent.cancel')).click();
  await captureScreen('household-cancel-invitation');
  await getSheetButton(page, t('household.sent.cancel')).click();
  await captureToast('household-invitation-cancelled', t('household.sent.cancelled'));
  await getButton(page, t('household.invite.action')).click();
  await page.getByLabel(t('household.invite.phone')).fill(flat.holderPhone.replace('+7912', '+7914'));
  await getButton(page, t('household.invite.send')).click();
  await captureToast('household-invitation-sent', t('household.invite.sent'));
  await getText(page, 'Ilya Sokolov').click();
  await captureScreen('household-member');
  await captureOfflineScreen('household-member-offline');
  await getButton(page, t('household.member.remove')).click();
  await captureScreen('household-member-removal');
  await getSheetButton(page, t('household.member.removeConfirm')).click();
  await captureToast('household-member-removed', t('household.member.removed'));
});

test('the household as a member sees it', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(flat.restrictedMemberPhone);
  await openProfileItem(page, t, t('profile.menu.Household'));
  await getText(page, 'Ilya Sokolov').waitFor();
  await captureScreen('household-restricted');
  await getButton(page, t('household.leave.action')).click();
  await captureScreen('household-leave');
  await getSheetButton(page, t('household.leave.confirm')).click();
  await captureToast('household-left', t('household.leave.done'));
});

test('an invitation whose SMS fails', async ({ page, t, flat, signIn, captureToast }) => {
  await replaceResponse(page, '/household/invitations', { isSmsSent: false }, 201);
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, t('profile.menu.Household'));
  await getButton(page, t('household.invite.action')).click();
  await page.getByLabel(t('household.invite.phone')).fill(getInviteePhone(flat));
  await getButton(page, t('household.invite.send')).click();
  await captureToast('household-invitation-sms-failed', t('household.invite.smsFailed'));
});

test('an invitation to a user without a contract', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await invitePhone(flat, getInviteePhone(flat));
  await signIn(getInviteePhone(flat));
  await getButton(page, t('household.received.accept')).waitFor();
  await captureScreen('household-invitation-no-contract');
  await getButton(page, t('household.received.decline')).click();
  await captureScreen('household-decline-invitation');
  await getSheetButton(page, t('household.received.declineConfirm')).click();
  await captureToast('household-invitation-declined', t('household.received.declined'));
});
