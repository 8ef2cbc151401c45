import { getButton, getTab, getText } from '../support/fixtures';
import { openProfileItem } from '../support/profile';
import { failRequests, test } from '../support/screenshots';

test('Call check on Android', async ({ page, context, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(flat.holderPhone);
  await page.goto('/?disabled=notifications,fullScreen,battery');
  await getButton(page, t('callCheck.permissionDismiss')).waitFor();
  await captureScreen('call-check-permissions');
  await getButton(page, t('callCheck.permissionDismiss')).click();
  await captureScreen('call-check-home-warning');
  await getText(page, t('callCheck.homeAction')).click();
  await captureScreen('call-check-blocked');
  for (const name of ['notifications', 'fullScreen', 'battery'] as const) {
    await getButton(page, t(`callCheck.checks.${name}.fix`)).click();
  }
  await getText(page, t('callCheck.readiness.ready.title')).scrollIntoViewIfNeeded();
  await captureScreen('call-check-ready');
  await getButton(page, t('callCheck.ringLocked')).click();
  await captureScreen('call-check-countdown');
  await getButton(page, t('call.decline')).waitFor();
  await captureScreen('call-check-test-call');
  await getButton(page, t('call.decline')).click();
  await context.setOffline(true);
  await getText(page, t('callCheck.readiness.disconnected.message')).scrollIntoViewIfNeeded();
  await captureScreen('call-check-offline');
  await getButton(page, t('callCheck.checks.connection.fix')).click();
  await captureToast('call-check-reconnect-failed', t('errors.network_error'));
});

test('Call check on iOS', async ({ page, t, flat, signIn, captureScreen }) => {
  async function openCallCheck() {
    await page.goto('/?platform=ios');
    await getTab(page, t('tabs.Profile')).click();
    await getText(page, t('callCheck.readiness.foregroundOnly.badge')).click();
  }

  await failRequests(page, '/intercoms');
  await signIn(flat.holderPhone);
  await openCallCheck();
  await getText(page, t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreen('call-check-error');
  await page.unrouteAll();
  await openCallCheck();
  await captureScreen('call-check-ios');
});

test('Call check with calls turned off', async ({ page, t, flat, signIn, captureScreen }) => {
  await page.route('**/me/notifications', route => route.fulfill({ json: { notifyCalls: false } }));
  await signIn(flat.holderPhone);
  await getText(page, t('callCheck.homeAction')).waitFor();
  await captureScreen('call-check-muted-home');
  await getText(page, t('callCheck.homeAction')).click();
  await captureScreen('call-check-muted');
});

test('Call check while loading', async ({ page, t, flat, signIn, captureScreen }) => {
  await page.addInitScript(() => (navigator.permissions.query = () => new Promise(() => {})));
  await signIn(flat.holderPhone);
  await openProfileItem(page, t, t('callCheck.title'));
  await page.getByRole('progressbar').waitFor();
  await captureScreen('call-check-loading');
});
