import type { Page } from '@playwright/test';
import { MICROPHONE_TONE_HZ } from './support/chromium';
import { callApi, cancelCall, createSessionToken, getPanel, ringFlat } from './support/devServer';
import { expect, expectVideoToAdvance, getButton, getText, test } from './support/fixtures';

const VISITOR_TONE_HZ = 440;
// `toBeCloseTo` then accepts a difference of up to 50 Hz.
const TONE_PRECISION = -2;

async function measurePlayedToneHz(page: Page): Promise<number> {
  return page.locator('audio').evaluate(async (audio: HTMLAudioElement) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 8192 });
    context.createMediaStreamSource(audio.srcObject as MediaStream).connect(analyser);
    while (context.currentTime < 0.5) {
      await new Promise(requestAnimationFrame);
    }
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    await context.close();
    return (levels.indexOf(Math.max(...levels)) * context.sampleRate) / analyser.fftSize;
  });
}

function getLockScreen(page: Page) {
  return page.getByRole('region', { name: 'Lock screen' });
}

/** Restarts the app in the background of a locked phone, and waits until it has registered for push. */
async function lockPhone(page: Page, parameters: Record<string, string> = {}) {
  const registration = new Promise(resolve => page.on('websocket', socket => socket.on('framereceived', resolve)));
  await page.goto(`/?${new URLSearchParams({ locked: '', ...parameters })}`);
  await expect(getLockScreen(page)).toBeVisible();
  await registration;
}

test.beforeEach(({ signIn, flat }) => signIn(flat.holderPhone));

test('acceptance check 2: incoming call', async ({ page, flat }) => {
  const initialCount = (await getPanel()).relayPulseCount;
  await lockPhone(page);
  await ringFlat(flat.flatNumber);
  await expect(getButton(page, 'Show the whole picture')).toBeVisible();
  await expectVideoToAdvance(page);

  await getButton(page, 'Open door').click();

  await expect.poll(getPanel).toMatchObject({ relayPulseCount: initialCount + 1, callState: 'idle' });
  await expect(getLockScreen(page)).toBeVisible();
  await expect(getButton(page, 'Decline')).toBeHidden();
});

test('without full-screen calls, the notification on a locked phone opens the door', async ({ page, flat }) => {
  const initialCount = (await getPanel()).relayPulseCount;
  await lockPhone(page, { disabled: 'fullScreen' });
  await ringFlat(flat.flatNumber);

  await getLockScreen(page).getByRole('button', { name: 'Open door' }).click();

  await expect.poll(getPanel).toMatchObject({ relayPulseCount: initialCount + 1, callState: 'idle' });
});

test('the resident hears the visitor after Answer', async ({ page, flat }) => {
  await ringFlat(flat.flatNumber);

  await getButton(page, 'Answer').click();

  await expect.poll(() => measurePlayedToneHz(page)).toBeCloseTo(VISITOR_TONE_HZ, TONE_PRECISION);
});

test('the visitor hears the resident after Answer', async ({ page, flat }) => {
  await ringFlat(flat.flatNumber);

  await getButton(page, 'Answer').click();

  await expect.poll(async () => (await getPanel()).receivedToneHz).toBeCloseTo(MICROPHONE_TONE_HZ, TONE_PRECISION);
});

test('with the microphone denied, video goes on under a banner', async ({ page, context, flat }) => {
  await context.clearPermissions();
  await ringFlat(flat.flatNumber);

  await getButton(page, 'Answer').click();

  await expect(getText(page, /microphone access is off/)).toBeVisible();
  await expectVideoToAdvance(page);
});

test('without WebRTC the call falls back to live HLS', async ({ page, flat }) => {
  await page.route('**/rooms/join', route => route.abort());

  await ringFlat(flat.flatNumber);

  await expect(getText(page, /Sound is unavailable/)).toBeVisible();
  await expectVideoToAdvance(page);
});

test('the screen names the member who answered first', async ({ page, flat }) => {
  const memberToken = await createSessionToken(flat.memberPhone);
  await ringFlat(flat.flatNumber);
  await expect(getButton(page, 'Answer')).toBeVisible();
  const call = await callApi('GET', '/calls/current', undefined, memberToken);

  await callApi('POST', `/calls/${call.id}/answer`, undefined, memberToken);

  await expect(getText(page, 'Answered by Ilya')).toBeVisible();
});

test('ringing stops when the visitor cancels', async ({ page, flat }) => {
  await ringFlat(flat.flatNumber);
  await expect(getButton(page, 'Answer')).toBeVisible();

  await cancelCall();

  await expect(getButton(page, 'Answer')).toBeHidden();
});

test('acceptance check 3: missed call', async ({ page, flat }) => {
  await ringFlat(flat.flatNumber);
  await expect(getButton(page, 'Answer')).toBeVisible();

  await expect(getButton(page, 'Answer')).toBeHidden({ timeout: 80_000 });

  await getButton(page, 'Events').click();
  await expect(getText(page, 'Missed call')).toBeVisible();
});
