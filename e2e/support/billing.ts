import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton, getTab } from './fixtures';

export async function openStatement(page: Page, t: TFunction) {
  await getTab(page, t('tabs.Payments')).click();
  await getTab(page, t('payments.sections.statement')).click();
}

export async function openServices(page: Page, t: TFunction) {
  await getTab(page, t('tabs.Profile')).click();
  await getButton(page, t('services.title')).click();
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}
