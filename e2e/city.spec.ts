import type { Page } from '@playwright/test';
import { buildChannel, buildCityCamera, buildHotspot, buildParkingZone } from '../dev/fixtures/city';
import { allowLocation, replaceResponse } from './support/city';
import { ringFlat } from './support/devServer';
import { expect, expectVideoToAdvance, getButton, getText, test } from './support/fixtures';

const getMarker = (page: Page, name: string) => page.getByRole('button', { name: `On the map: ${name}` });

function buildItems<Item>(itemCount: number, buildItem: (index: number) => Item): Item[] {
  return Array.from({ length: itemCount }, (_, index) => buildItem(index));
}

test.beforeEach(({ flat, signIn }) => signIn(flat.holderPhone));

test.describe('TV', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'TV').click();
    await page.getByRole('button', { name: 'City One' }).click();
  });

  test('plays a channel', async ({ page }) => {
    await expectVideoToAdvance(page);
  });

  test('resumes after a call', async ({ page, flat }) => {
    await ringFlat(flat.flatNumber);

    await getButton(page, 'Decline').click();

    await getText(page, 'City One').waitFor();
    await expectVideoToAdvance(page);
  });

  test('says when a stream is unavailable', async ({ page }) => {
    await replaceResponse(page, '/simulators/streams/cinema/live.m3u8', {}, 404);

    await getButton(page, 'Next channel').click();

    await expect(getText(page, 'This channel isn’t available right now')).toBeVisible();
  });
});

for (const [source, title] of Object.entries({ HLS: 'Market Square', RTSP: 'Central Ave / Mill St' })) {
  test(`an ${source} city camera plays`, async ({ page }) => {
    await getButton(page, 'Cameras').click();

    await page.getByRole('button', { name: title }).click();

    await expectVideoToAdvance(page);
  });
}

test('the camera list marks an offline camera', async ({ page }) => {
  await getButton(page, 'Cameras').click();

  await expect(page.getByRole('button', { name: 'Ferry Lane' })).toContainText('Camera offline');
});

test('hotspots show their distance from the phone', async ({ page, context }) => {
  await allowLocation(context);

  await getButton(page, 'City Wi-Fi').click();

  await expect(getText(page, '110 m')).toBeVisible();
});

test.describe('parking map', () => {
  test.use({ hasTouch: true });
  test.beforeEach(({ page }) => getButton(page, 'Parking').click());

  const getMarkerY = async (page: Page, name: string) => (await getMarker(page, name).boundingBox())!.y;
  const getMarkerGap = async (page: Page) =>
    (await getMarkerY(page, 'Asema-aukio')) - (await getMarkerY(page, 'Mikonkatu 22'));

  test('counts change while it is open', async ({ page }) => {
    const getCounts = () => getMarker(page, '').allInnerTexts();
    await getMarker(page, 'Mikonkatu 22').waitFor();

    await expect.poll(getCounts).not.toEqual(await getCounts());
  });

  test('with location blocked, the locate button offers the settings', async ({ page }) => {
    await getMarker(page, 'Mikonkatu 22').waitFor();

    await getButton(page, 'Show where I am').click();

    await expect(getButton(page, 'Open settings')).toBeVisible();
  });

  test('a drag pans it', async ({ page }) => {
    const initialY = await getMarkerY(page, 'Mikonkatu 22');

    await page.mouse.move(250, 400);
    await page.mouse.down();
    await page.mouse.move(250, 520, { steps: 12 });

    await expect.poll(() => getMarkerY(page, 'Mikonkatu 22')).toBeGreaterThan(initialY + 80);
  });

  test('a double tap doubles its scale', async ({ page }) => {
    const initialGap = await getMarkerGap(page);

    await page.mouse.dblclick(230, 340);

    await expect.poll(async () => (await getMarkerGap(page)) / initialGap).toBeCloseTo(2, 1);
  });

  test('doubling the span of a pinch doubles its scale', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    async function sendPinch(type: 'touchStart' | 'touchMove', spans: number[]) {
      for (const span of spans) {
        const touchPoints = [-span / 2, span / 2].map((offset, id) => ({ id, x: 195 + offset, y: 340 }));
        await session.send('Input.dispatchTouchEvent', { type, touchPoints });
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    }
    await getMarker(page, 'Mikonkatu 22').waitFor();
    // The gesture is recognized only after the fingers have moved apart.
    await sendPinch('touchStart', [100]);
    await sendPinch('touchMove', [110, 120, 130, 140, 150, 160]);
    const initialGap = await getMarkerGap(page);

    await sendPinch('touchMove', [240, 320]);

    await expect.poll(async () => (await getMarkerGap(page)) / initialGap).toBeCloseTo(2, 1);
  });
});

test.describe('a large city renders only what is near the screen', () => {
  const MAX_RENDERED_COUNT = 100;
  // Appears at a zoom at which no marker is hidden by another.
  const CLOSE_ZOOM_LABEL = 'Helsingin päärautatieasema';
  const zones = buildItems(500, index =>
    buildParkingZone(`Item ${index}`, { lat: 60.165 + (index % 25) * 0.00055, lon: 24.936 + index * 0.000033 }),
  );

  async function expectFewElements(elements: ReturnType<Page['locator']>) {
    await elements.nth(10).waitFor({ state: 'attached' });
    expect(await elements.count()).toBeLessThan(MAX_RENDERED_COUNT);
  }

  for (const [link, path, items] of [
    ['TV', '/channels', buildItems(500, index => ({ ...buildChannel(index), name: `Item ${index}`, logoUrl: null }))],
    ['Cameras', '/cameras', buildItems(2000, index => buildCityCamera(`Item ${index}`))],
    ['City Wi-Fi', '/wifi/hotspots', buildItems(5000, index => buildHotspot(`Item ${index}`))],
  ] as const) {
    test(`${items.length} items of ${path}`, async ({ page }) => {
      await replaceResponse(page, path, items);

      await getButton(page, link).click();

      await expectFewElements(page.getByText(/^Item \d+$/));
    });
  }

  test('500 zones in the sheet', async ({ page }) => {
    await replaceResponse(page, '/parking/zones', zones);
    await getButton(page, 'Parking').click();

    await getButton(page, 'See all').click();

    await expectFewElements(page.getByText(/^Item \d+$/));
  });

  test('500 zones on the map', async ({ page, context }) => {
    await replaceResponse(page, '/parking/zones', zones);
    await allowLocation(context);
    await getButton(page, 'Parking').click();
    await getText(page, 'Nearest to you').waitFor();

    await getText(page, /^Item \d+$/).click();

    await page.getByText(CLOSE_ZOOM_LABEL).first().waitFor();
    await expectFewElements(getMarker(page, ''));
  });
});
