import type { Page } from '@playwright/test';
import { test as base } from './fixtures';
import { API_URL } from './stack';

// Enough for a 200 ms transition to finish.
const SETTLE_FRAME_COUNT = 24;

export const test = base.extend<{ captureScreen(name: string): Promise<void> }>({
  captureScreen: async ({ page, viewport }, use, testInfo) => {
    const insets = viewport!.height > 700 ? { top: 47, bottom: 34 } : { top: 24, bottom: 0 };
    await (await page.context().newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });

    await use(async name => {
      await page.evaluate(async frameCount => {
        document.querySelector('.sms-banner')?.setAttribute('hidden', '');
        await document.fonts.ready;
        await Promise.allSettled([...document.images].map(image => image.decode()));
        for (let index = 0; index < frameCount; index++) {
          await new Promise(requestAnimationFrame);
        }
      }, SETTLE_FRAME_COUNT);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
      });
    });
  },
});

/** Leaves requests to `path` unanswered, for a loading state. */
export function stallRequests(page: Page, path: string) {
  return page.route(`${API_URL}${path}*`, () => {});
}

/** Answers requests to `path` with a server error, for an error state. */
export function failRequests(page: Page, path: string) {
  return page.route(`${API_URL}${path}*`, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'injected failure', details: {} } }),
  );
}
