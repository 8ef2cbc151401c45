import { cancelCall, ringFlat, setFault } from '../support/devServer';
import { expectVideoToAdvance, getButton, getText } from '../support/fixtures';
import { test } from '../support/screenshots';

test('call', async ({ page, context, t, flat, signIn, captureScreen }) => {
  await signIn(flat.holderPhone);
  await ringFlat(flat.flatNumber);
  await expectVideoToAdvance(page);
  await captureScreen('call-ringing');
  await context.clearPermissions();
  await getButton(page, t('call.answer')).click();
  await getText(page, t('call.microphoneDenied')).waitFor();
  await captureScreen('call-microphone-denied');
  await getButton(page, t('call.openDoor')).click();
  await captureScreen('call-door-opened');
});

test('answered call', async ({ page, t, flat, signIn, captureScreen }) => {
  await signIn(flat.holderPhone);
  await ringFlat(flat.flatNumber);
  await getButton(page, t('call.answer')).click();
  await getButton(page, t('call.end')).waitFor();
  await expectVideoToAdvance(page);
  await captureScreen('call-answered');
});

test('call with the camera offline', async ({ page, t, flat, signIn, captureScreen }) => {
  await signIn(flat.holderPhone);
  await setFault('camera_offline');
  await getText(page, t('intercom.cameraOffline')).waitFor();
  await ringFlat(flat.flatNumber);
  await getButton(page, t('call.answer')).click();
  await getButton(page, t('call.end')).waitFor();
  await captureScreen('call-camera-offline');
  await getButton(page, t('call.end')).click();
  await setFault('camera_offline', false);
  await getText(page, t('common.justNow')).waitFor();
});

test('missed call without WebRTC', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await page.route('**/rooms/join', route => route.abort());
  await signIn(flat.holderPhone);
  await ringFlat(flat.flatNumber);
  await getText(page, t('call.soundUnavailable')).waitFor();
  await expectVideoToAdvance(page);
  await captureScreen('call-without-sound');
  await setFault('panel_timeout');
  await getButton(page, t('call.openDoor')).click();
  await captureToast('call-panel-error', t('errors.panel_timeout'));
  await cancelCall();
  await getText(page, t('call.outcomes.missed')).waitFor();
  await captureScreen('call-missed');
});
