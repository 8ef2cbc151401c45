import { buildEvent } from '../../dev/fixtures/intercom';
import logins from '../../dev/logins.json';
import { HOUR_MS } from '../../src/domain/time';
import { replaceResponse } from '../support/city';
import { setFault } from '../support/devServer';
import { expectVideoToAdvance, getButton, getTab, getText } from '../support/fixtures';
import { test } from '../support/screenshots';
import { API_URL } from '../support/stack';

test('doors, events and the archive', async ({ page, t, viewport, signIn, captureScreen, captureOfflineScreen }) => {
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Intercom')).click();
  await getButton(page, t('intercom.archive')).waitFor();
  await captureScreen('intercom-doors');
  await getTab(page, t('intercom.events')).click();
  const missedCall = page.getByRole('button', { name: t('events.outcomes.missed') }).first();
  await missedCall.waitFor();
  await captureScreen('intercom-events');
  await missedCall.click();
  await expectVideoToAdvance(page);
  await captureScreen('archive');
  await getButton(page, t('archive.shareClip')).click();
  await captureScreen('archive-clip');
  await captureOfflineScreen('archive-clip-offline');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('archive.chooseDay')).click();
  await captureScreen('archive-date');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('player.enterFullScreen')).click();
  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  await captureScreen('archive-full-screen');
});

test('the archive without footage', async ({ page, t, signIn, captureScreen, captureToast }) => {
  const playbackPath = '/intercoms/*/archive/playback*';
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Intercom')).click();
  await getButton(page, t('intercom.archive')).click();
  await expectVideoToAdvance(page);
  await page.route(API_URL + playbackPath, route => {
    const url = new URL(route.request().url());
    url.searchParams.set('at', new Date(Date.parse(url.searchParams.get('at')!) + HOUR_MS).toISOString());
    return route.continue({ url: url.href });
  });
  await page.getByRole('radio').nth(3).click();
  await captureToast('archive-gap-skipped', t('archive.gapSkippedTitle'));
  await replaceResponse(page, playbackPath, { code: 'no_footage' }, 404);
  await page.getByRole('radio').last().click();
  await getText(page, t('archive.noLaterFootage')).waitFor();
  await captureScreen('archive-no-later-video');
  await page.route('**/clip.mp4*', route => route.fulfill({ status: 404, json: { code: 'no_footage' } }));
  await getButton(page, t('archive.shareClip')).click();
  await getButton(page, t('archive.share')).click();
  await getText(page, t('errors.no_footage')).waitFor();
  await captureScreen('archive-clip-error');
});

test('an unconfirmed opening', async ({ page, t, signIn, captureScreen }) => {
  const event = buildEvent({ type: 'unconfirmed', snapshotUrl: null });
  await replaceResponse(page, '/events*', { items: [event], nextCursor: null });
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Intercom')).click();
  await getTab(page, t('intercom.events')).click();
  await getText(page, t('events.outcomes.unconfirmed')).waitFor();
  await captureScreen('intercom-events-unconfirmed');
});

test('Intercom without data', async ({ page, t, flat, signIn, captureScreen }) => {
  await replaceResponse(page, '/intercoms', []);
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Intercom')).click();
  await getText(page, t('intercom.noDoorsTitle')).waitFor();
  await captureScreen('intercom-empty');
  await getTab(page, t('intercom.events')).click();
  await getText(page, t('events.emptyTitle')).waitFor();
  await captureScreen('intercom-events-empty');
  await page.getByRole('radio', { name: t('events.filters.missed') }).click();
  await getText(page, t('events.emptyFilterTitle')).waitFor();
  await captureScreen('intercom-events-no-match');
  await getTab(page, t('tabs.Home')).click();
  await getButton(page, t('intercom.liveView')).click();
  await getText(page, t('intercom.missingDoorTitle')).waitFor();
  await captureScreen('live-door-unavailable');
});

test('live view', async ({ page, t, viewport, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await getButton(page, t('intercom.liveView')).click();
  await expectVideoToAdvance(page);
  await captureScreen('live');
  await Promise.all([setFault('camera_offline'), setFault('panel_timeout')]);
  await getButton(page, t('door.open')).click();
  await getText(page, t('errors.panel_timeout')).waitFor();
  await captureScreen('live-panel-offline');
  await setFault('camera_offline', false);
  await getButton(page, t('player.enterFullScreen')).click();
  await page.setViewportSize({ width: viewport!.height, height: viewport!.width });
  await expectVideoToAdvance(page);
  await captureScreen('live-full-screen');
});
