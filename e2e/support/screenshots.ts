import type { Page, ViewportSize } from '@playwright/test';
import { test as base } from './fixtures';
import { API_URL, PREVIEW_URL } from './stack';

// Enough for a 200 ms transition to finish.
const SETTLE_FRAME_COUNT = 24;

/** The tall phone has a notch and a home bar; the small one has only a status bar. */
function getSafeAreaInsets(portraitSize: ViewportSize, currentSize: ViewportSize) {
  const isLandscape = currentSize.width > portraitSize.width;
  if (portraitSize.height < 700) {
    return { top: isLandscape ? 0 : 24 };
  }
  return isLandscape ? { left: 47, right: 47, bottom: 21 } : { top: 47, bottom: 34 };
}

interface ScreenshotFixtures {
  captureScreen(name: string): Promise<void>;
  /** Disconnects for the capture only. */
  captureOfflineScreen(name: string): Promise<void>;
  /** Captures the toast with `title`, and waits until it no longer covers the header. */
  captureToast(name: string, title: string): Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  captureScreen: async ({ page, viewport }, use, testInfo) => {
    const devTools = await page.context().newCDPSession(page);
    const applyInsets = () =>
      devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: getSafeAreaInsets(viewport!, page.viewportSize()!),
      });
    await applyInsets();

    await use(async name => {
      await applyInsets();
      await page.evaluate(async frameCount => {
        await document.fonts.ready;
        await Promise.allSettled([...document.images].map(image => image.decode()));
        for (let index = 0; index < frameCount; index++) {
          await new Promise(requestAnimationFrame);
        }
      }, SETTLE_FRAME_COUNT);
      await page.screenshot({
        path: `screenshots/${testInfo.project.name}/${name}.png`,
        // The Content Security Policy of the server's own pages refuses an injected style.
        style: page.url().startsWith(PREVIEW_URL) ? '.sms-banner { display: none }' : undefined,
      });
    });
  },
  captureOfflineScreen: ({ context, captureScreen }, use) =>
    use(async name => {
      await context.setOffline(true);
      await captureScreen(name);
      await context.setOffline(false);
    }),
  captureToast: ({ page, captureScreen }, use) =>
    use(async (name, title) => {
      const toast = page.getByRole('alert').filter({ hasText: title }).last();
      await toast.waitFor();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await captureScreen(name);
      await toast.waitFor({ state: 'hidden' });
    }),
});

/** Holds requests to `path` until `resumeRequests` is called, for a loading state. */
export async function stallRequests(page: Page, path: string) {
  let resumeRequests!: () => void;
  const resumption = new Promise<void>(resolve => (resumeRequests = resolve));
  await page.route(`${API_URL}${path}*`, route => resumption.then(() => route.fallback()));
  return { resumeRequests };
}

/** Answers requests to `path` with a server error, for an error state. */
export function failRequests(page: Page, path: string) {
  return page.route(`${API_URL}${path}*`, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'injected failure', details: {} } }),
  );
}
