import { allowLocation, replaceResponse } from '../support/city';
import { expect, expectVideoToAdvance, getButton, getText } from '../support/fixtures';
import { failRequests, test } from '../support/screenshots';

test.beforeEach(({ flat, signIn }) => signIn(flat.holderPhone));

test('TV', async ({ page, t, viewport, captureScreen }) => {
  await getButton(page, t('cityLinks.Tv')).scrollIntoViewIfNeeded();
  await captureScreen('city-links');
  await failRequests(page, '/simulators/streams/kitchen/live.m3u8');
  await getButton(page, t('cityLinks.Tv')).click();
  await getText(page, 'City One').waitFor();
  await captureScreen('tv');
  await page.getByRole('button', { name: 'City One' }).click();
  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  await expectVideoToAdvance(page);
  await captureScreen('tv-player');
  await getButton(page, t('tv.previous')).click();
  await getText(page, t('tv.deadStream')).waitFor({ timeout: 60_000 });
  await captureScreen('tv-player-dead-stream');
  await replaceResponse(page, '/channels', []);
  await getButton(page, t('common.retry')).click();
  await getText(page, t('tv.removedChannel')).waitFor({ timeout: 60_000 });
  await captureScreen('tv-player-removed-channel');
});

test('TV without logos', async ({ page, t, captureScreen }) => {
  await failRequests(page, '/simulators/streams/*/logo.png');
  await getButton(page, t('cityLinks.Tv')).click();
  await getText(page, 'City One').waitFor();
  await captureScreen('tv-no-logos');
});

test('city cameras', async ({ page, t, viewport, captureScreen }) => {
  await getButton(page, t('cityLinks.CityCameras')).click();
  await expect(page.locator('img[src*="thumbnail.jpg?token"]')).toHaveCount(6, { timeout: 60_000 });
  await captureScreen('cameras');
  await page.getByRole('button', { name: 'Market Square' }).click();
  await expectVideoToAdvance(page);
  await captureScreen('cameras-live');
  await getButton(page, t('player.enterFullScreen')).click();
  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  await captureScreen('cameras-full-screen');
  await getButton(page, t('player.exitFullScreen')).click();
  await page.setViewportSize(viewport!);
  await getButton(page, t('common.back')).click();
  await page.getByRole('searchbox').fill('Harbour');
  await captureScreen('cameras-no-match');
  await page.getByRole('searchbox').fill('river');
  await captureScreen('cameras-search');
  await page.getByRole('button', { name: 'Ferry Lane' }).click();
  await captureScreen('cameras-offline-camera');
});

test('a removed city camera', async ({ page, t, captureScreen }) => {
  await failRequests(page, '/simulators/streams/*/live.m3u8');
  await getButton(page, t('cityLinks.CityCameras')).click();
  await getText(page, 'Market Square').waitFor();
  await replaceResponse(page, '/cameras', []);
  await page.getByRole('button', { name: 'Market Square' }).click();
  await getText(page, t('cityCameras.removedTitle')).waitFor({ timeout: 60_000 });
  await captureScreen('cameras-removed-camera');
});

test('city Wi-Fi without its hotspots', async ({ page, t, captureScreen }) => {
  await failRequests(page, '/wifi/hotspots');
  await getButton(page, t('cityLinks.CityWifi')).click();
  await getButton(page, t('cityWifi.connect')).waitFor();
  await getText(page, t('common.retry')).waitFor();
  await captureScreen('wifi-hotspots-error');
});

test('city Wi-Fi', async ({ page, context, t, captureScreen, captureToast }) => {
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
  await context.grantPermissions(['clipboard-write']);
  await getButton(page, t('cityWifi.copyPassword')).click();
  await captureToast('wifi-password-copied', t('cityWifi.passwordCopied'));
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
});

test('parking from another city', async ({ page, context, t, captureToast }) => {
  await allowLocation(context);
  await context.setGeolocation({ latitude: 56.84, longitude: 60.61 });
  await getButton(page, t('cityLinks.Parking')).click();
  await getText(page, t('parking.mapCredit')).waitFor();
  await getButton(page, t('parking.locate')).click();
  await captureToast('parking-outside-map', t('parking.outsideMap'));
});

test('parking without a position', async ({ page, context, t, captureToast }) => {
  await allowLocation(context);
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (_, onError) => onError!({ code: 2 } as GeolocationPositionError);
  });
  await getButton(page, t('cityLinks.Parking')).click();
  await getText(page, t('parking.mapCredit')).waitFor();
  await getButton(page, t('parking.locate')).click();
  await captureToast('parking-no-position', t('location.unavailable.message'));
});

test('city screens: empty', async ({ page, t, captureScreen }) => {
  await replaceResponse(page, '/wifi/network', null);
  for (const [name, screen, path] of [
    ['tv-empty', 'Tv', '/channels'],
    ['wifi-empty', 'CityWifi', '/wifi/hotspots'],
    ['parking-empty', 'Parking', '/parking/*'],
    ['cameras-empty', 'CityCameras', '/cameras'],
  ]) {
    await replaceResponse(page, path, []);
    await getButton(page, t(`cityLinks.${screen}`)).click();
    await captureScreen(name);
    await getButton(page, t('common.back')).click();
  }
});

test('city screens: refused', async ({ page, t, captureScreen }) => {
  for (const [name, screen, path, code] of [
    ['wifi-no-service', 'CityWifi', '/wifi/network', 'service_required'],
    ['parking-no-service', 'Parking', '/parking/zones', 'service_required'],
    ['parking-disabled', 'Parking', '/parking/zones', 'parking_disabled'],
  ]) {
    await replaceResponse(page, path, { code, message: code, details: {} }, 403);
    await getButton(page, t(`cityLinks.${screen}`)).click();
    await captureScreen(name);
    await getButton(page, t('common.back')).click();
  }
});
