import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import agentLogin from '../../dev/agent-login.json';
import { addDays, getDay } from '../../src/domain/time';
import type { TestFlat } from './devServer';
import { getButton, getTab } from './fixtures';
import { API_URL } from './stack';

const PHOTO_PATHS = ['server/dev/artwork/courtyard.jpg', 'server/dev/artwork/street-1.jpg'];

/** Opens the staff sign-in page in a desktop window of its own. */
export async function openStaffPages(browser: Browser, options?: BrowserContextOptions): Promise<Page> {
  const context = await browser.newContext({ viewport: { width: 1280, height: 800 }, ...options });
  const page = await context.newPage();
  await page.goto(`${API_URL}/staff`);
  return page;
}

export async function signInAsAgent(page: Page) {
  await page.locator('[name=login]').fill(agentLogin.login);
  await page.locator('[name=password]').fill(agentLogin.password);
  await page.getByRole('button').click();
  await page.waitForURL('**/staff/chats');
}

export async function sendChatText(page: Page, t: TFunction, text: string) {
  await page.getByRole('textbox', { name: t('chat.message') }).fill(text);
  await getButton(page, t('chat.send')).click();
}

export async function openOrderForm(page: Page, t: TFunction) {
  await getTab(page, t('tabs.Support')).click();
  await getTab(page, t('support.orders')).click();
  await getButton(page, t('newOrder.title')).click();
}

export async function chooseVisitDate(page: Page, t: TFunction, flat: TestFlat) {
  await page.getByRole('button', { name: t('orders.preferredDate') }).click();
  await page.locator('input[type=date]').fill(addDays(getDay(Date.now(), flat.timeZone), 3));
  await getButton(page, t('common.done')).click();
}

export async function attachPhotos(page: Page, t: TFunction) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('newOrder.addPhoto')).click();
  await (await fileChooser).setFiles(PHOTO_PATHS);
}
