import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { callApi, createSessionToken, type TestFlat } from './devServer';
import { getButton, getTab } from './fixtures';

/** A phone number without a contract, unique to `flat`. */
export function getInviteePhone(flat: TestFlat): string {
  return flat.holderPhone.replace('+7912', '+7913');
}

export async function invitePhone(flat: TestFlat, phone: string) {
  await callApi('POST', '/household/invitations', { phone }, await createSessionToken(flat.holderPhone));
}

/** Returns the link of a new pass for the flat's first door. */
export async function createPassUrl(flat: TestFlat, isSingleUse: boolean, durationMinutes = 180): Promise<string> {
  const token = await createSessionToken(flat.holderPhone);
  const [intercom] = await callApi('GET', '/intercoms', undefined, token);
  return (await callApi('POST', `/intercoms/${intercom.id}/guest-passes`, { isSingleUse, durationMinutes }, token)).url;
}

export async function openProfileItem(page: Page, t: TFunction, label: string) {
  await getTab(page, t('tabs.Profile')).click();
  await getButton(page, label).click();
}

export async function openGuestPasses(page: Page, t: TFunction) {
  await getButton(page, t('intercom.liveView')).click();
  await getButton(page, t('intercom.guestPass')).click();
}
