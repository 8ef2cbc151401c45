import { allowLocation, replaceResponse } from '../support/city';
import { expect, expectVideoToAdvance, getButton, getText } from '../support/fixtures';
import { failRequests, stallRequests, test } from '../support/screenshots';

const PATHS_BY_SCREEN = {
  Tv: ['/channels'],
  CityWifi: ['/wifi/network', '/wifi/hotspots'],
  Parking: ['/parking/zones', '/parking/counts'],
  CityCameras: ['/cameras'],
};
const STATES = {
  loading: stallRequests,
  error: failRequests,
  empty: (page, path) => replaceResponse(page, path, path === '/wifi/network' ? null : []),
};

test.beforeEach(({ flat, signIn }) => signIn(flat.holderPhone));

test('TV', async ({ page, context, t, viewport, captureScreen }) => {
  await getButton(page, t('cityLinks.Tv')).scrollIntoViewIfNeeded();
  await captureScreen('city-links');
  await failRequests(page, '/simulators/streams/kitchen/');
  await getButton(page, t('cityLinks.Tv')).click();
  await getText(page, 'City One').waitFor();
  await captureScreen('tv');
  await context.setOffline(true);
  await captureScreen('tv-offline');
  await context.setOffline(false);
  await page.getByRole('button', { name: 'City One' }).click();
  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  await expectVideoToAdvance(page);
  await captureScreen('tv-player');
  await getButton(page, t('tv.previous')).click();
  await getText(page, t('tv.deadStream')).waitFor({ timeout: 60_000 });
  await captureScreen('tv-player-dead-stream');
});

test('city cameras', async ({ page, t, captureScreen }) => {
  await getButton(page, t('cityLinks.CityCameras')).click();
  await expect(page.locator('img[src*="thumbnail.jpg?token"]')).toHaveCount(6, { timeout: 60_000 });
  await captureScreen('cameras');
  await page.getByRole('button', { name: 'Market Square' }).click();
  await expectVideoToAdvance(page);
  await captureScreen('cameras-live');
  await getButton(page, t('common.back')).click();
  await page.getByRole('searchbox').fill('Harbour');
  await captureScreen('cameras-no-match');
  await page.getByRole('searchbox').fill('river');
  await captureScreen('cameras-search');
  await page.getByRole('button', { name: 'Ferry Lane' }).click();
  await captureScreen('cameras-offline-camera');
});

test('city Wi-Fi', async ({ page, context, t, captureScreen }) => {
  await getButton(page, t('cityLinks.CityWifi')).click();
  await getText(page, t('location.blocked.message')).waitFor();
  await captureScreen('wifi-no-location');
  await allowLocation(context);
  await page.reload();
  await getButton(page, t('cityLinks.CityWifi')).click();
  await getText(page, t('cityWifi.nearbyHotspots')).waitFor();
  await captureScreen('wifi');
  await getButton(page, t('cityWifi.showPassword')).click();
  await getButton(page, t('cityWifi.connect')).click();
  await captureScreen('wifi-saved');
});

test('parking', async ({ page, context, t, captureScreen }) => {
  await getButton(page, t('cityLinks.Parking')).click();
  await getText(page, t('parking.mapCredit')).waitFor();
  await captureScreen('parking');
  await getButton(page, t('parking.zoomOut')).click();
  await captureScreen('parking-zoomed-out');
  await getButton(page, t('parking.locate')).click();
  await captureScreen('parking-location-blocked');
  await allowLocation(context);
  await page.reload();
  await getButton(page, t('cityLinks.Parking')).click();
  await getText(page, t('parking.nearest')).waitFor();
  await captureScreen('parking-located');
  await getButton(page, t('common.seeAll')).click();
  await captureScreen('parking-list');
  await page.getByRole('dialog').getByText('Mikonkatu 22').click();
  await captureScreen('parking-stale-zone');
  await getButton(page, t('common.close')).click();
  await getText(page, 'Asema-aukio').click();
  await captureScreen('parking-zone');
  await context.setOffline(true);
  await captureScreen('parking-offline');
});

for (const [state, arrangeResponse] of Object.entries(STATES)) {
  test(`city screens: ${state}`, async ({ page, t, captureScreen }) => {
    for (const [screen, paths] of Object.entries(PATHS_BY_SCREEN)) {
      await Promise.all(paths.map(path => arrangeResponse(page, path)));
      await getButton(page, t(`cityLinks.${screen}`)).click();
      await captureScreen(`city-${state}-${paths[0].split('/')[1]}`);
      await getButton(page, t('common.back')).click();
    }
  });
}

test('city screens: refused', async ({ page, t, captureScreen }) => {
  for (const [name, screen, code] of [
    ['wifi-no-service', 'CityWifi', 'service_required'],
    ['parking-no-service', 'Parking', 'service_required'],
    ['parking-disabled', 'Parking', 'parking_disabled'],
  ]) {
    await replaceResponse(page, PATHS_BY_SCREEN[screen][0], { code, message: code, details: {} }, 403);
    await getButton(page, t(`cityLinks.${screen}`)).click();
    await captureScreen(name);
    await getButton(page, t('common.back')).click();
  }
});
