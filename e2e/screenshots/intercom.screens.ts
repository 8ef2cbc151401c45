import logins from '../../dev/logins.json';
import { setFault } from '../support/devServer';
import { expectVideoToAdvance, getButton, getTab, getText } from '../support/fixtures';
import { stallRequests, test } from '../support/screenshots';

test('doors, events and the archive', async ({ page, context, t, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Intercom')).click();
  await getButton(page, t('intercom.archive')).waitFor();
  await captureScreen('intercom-doors');
  await context.setOffline(true);
  await captureScreen('intercom-offline');
  await context.setOffline(false);
  await getTab(page, t('intercom.events')).click();
  const missedCall = page.getByRole('button', { name: t('events.outcomes.missed') }).first();
  await missedCall.waitFor();
  await captureScreen('intercom-events');
  await missedCall.click();
  await expectVideoToAdvance(page);
  await captureScreen('archive');
  await getButton(page, t('archive.shareClip')).click();
  await captureScreen('archive-clip');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('archive.chooseDay')).click();
  await captureScreen('archive-date');
});

test('Intercom without data', async ({ page, t, flat, signIn, captureScreen }) => {
  await stallRequests(page, '/intercoms');
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Intercom')).click();
  await captureScreen('intercom-loading');
  await getTab(page, t('intercom.events')).click();
  await getText(page, t('events.emptyTitle')).waitFor();
  await captureScreen('intercom-events-empty');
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
