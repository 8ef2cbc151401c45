import { ringFlat, setFault } from '../support/devServer';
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
