import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '../../src/presentation/i18n';
import { createFlat, createSessionToken, resetSimulators, type TestFlat } from './devServer';

interface Fixtures {
  expectsPageErrors: boolean;
  /** A new flat with no history. */
  flat: TestFlat;
  /** Opens the app with a session for `phone`. */
  signIn(phone: string): Promise<void>;
  /** The app's texts in the project's language. */
  t: TFunction;
}

// Chromium logs each failed request, and many tests make requests fail on purpose.
const NETWORK_FAILURE_PATTERN = /^Failed to load resource|^WebSocket connection to .* failed/;

// Sessions are reused because the server limits codes per phone.
const tokensByPhone = new Map<string, string>();

export async function openSignedInApp(page: Page, phone: string): Promise<void> {
  const token = tokensByPhone.get(phone) ?? (await createSessionToken(phone));
  tokensByPhone.set(phone, token);
  await page.addInitScript(value => localStorage.setItem('session-token', value), token);
  await page.goto('/');
}

/** Returns a list that grows by each uncaught error, console error and console warning of `page`. */
function collectPageErrors(page: Page): string[] {
  const pageErrors: string[] = [];
  page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !NETWORK_FAILURE_PATTERN.test(message.text())) {
      pageErrors.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  return pageErrors;
}

export const test = base.extend<Fixtures>({
  expectsPageErrors: [false, { option: true }],
  page: async ({ page, expectsPageErrors }, use) => {
    const pageErrors = expectsPageErrors ? [] : collectPageErrors(page);
    await use(page);
    await resetSimulators();
    expect(pageErrors).toEqual([]);
  },
  flat: async ({}, use) => use(await createFlat()),
  signIn: ({ page }, use) => use(phone => openSignedInApp(page, phone)),
  t: ({ locale }, use) => use(i18n.getFixedT(locale?.startsWith('ru') ? 'ru' : 'en')),
});

export { expect };

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first();
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).first();
}

/** Ignores the screens that are mounted under the visible one. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true }).first();
}

/** Waits for the toast with `title` and taps it. Until then it may slide over the header during a click. */
export async function dismissToast(page: Page, title: string) {
  const toast = page.getByRole('alert').filter({ hasText: title }).last();
  await toast.click();
  await toast.waitFor({ state: 'hidden' });
}

export async function expectVideoToAdvance(page: Page) {
  const countFrames = () =>
    page
      .locator('video')
      .last()
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + 15);
}
