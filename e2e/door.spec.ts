import { getPanel, setFault } from './support/devServer';
import { dismissToast, expect, getButton, getText, test } from './support/fixtures';
import { API_URL } from './support/stack';

async function waitForSavedHome(page) {
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('"home"'));
}

test.beforeEach(({ signIn, flat }) => signIn(flat.holderPhone));

test('acceptance check 1: door open', async ({ page }) => {
  await getButton(page, 'Open').click();

  await dismissToast(page, 'Door open');
  await getButton(page, 'Events').click();
  await expect(getText(page, 'Opened by you')).toBeVisible();
});

test('a double tap gives one relay pulse', async ({ page }) => {
  const initialCount = (await getPanel()).relayPulseCount;

  await getButton(page, 'Open').dblclick();

  await expect(getText(page, 'Door open')).toBeVisible();
  expect((await getPanel()).relayPulseCount).toBe(initialCount + 1);
});

test('an unresponsive panel is reported', async ({ page }) => {
  await setFault('panel_timeout');

  await getButton(page, 'Open').click();

  await expect(getText(page, 'Panel not responding, try again')).toBeVisible();
});

test('Open works from cached Home before /home returns', async ({ page }) => {
  await waitForSavedHome(page);
  await page.route(`${API_URL}/home`, () => {});
  await page.reload();

  await getButton(page, 'Open').click();

  await expect(getText(page, 'Door open')).toBeVisible();
});

test('acceptance check 9: offline Home', async ({ page }) => {
  await waitForSavedHome(page);
  await page.route(`${API_URL}/**`, route => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/ws$/, socket => socket.close());

  await page.reload();

  await expect(getText(page, /Last updated at \d\d:\d\d/)).toBeVisible();
  await expect(getText(page, /\d\.\d\d\s₽/)).toBeVisible();
  await expect(getButton(page, 'Open')).toBeDisabled();
});
