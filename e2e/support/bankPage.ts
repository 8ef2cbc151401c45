import type { Page } from '@playwright/test';

export function getBankPage(page: Page) {
  return page.frameLocator('iframe');
}

export async function fillCard(page: Page, number: string) {
  const bankPage = getBankPage(page);
  await bankPage.getByLabel(/Card number|Номер карты/).fill(number);
  await bankPage.getByLabel(/Valid until|Действует до/).fill('0839');
  await bankPage.getByLabel('CVC').fill('123');
}

export function submitBankPage(page: Page) {
  return getBankPage(page).getByRole('button').click();
}

export async function payByCard(page: Page, number: string) {
  await fillCard(page, number);
  await submitBankPage(page);
}
