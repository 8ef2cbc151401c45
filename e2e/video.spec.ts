import logins from '../dev/logins.json';
import { moment } from '../src/domain/time';
import { setFault } from './support/devServer';
import { expect, expectVideoToAdvance, getButton, getTab, getText, test } from './support/fixtures';

const getPastDay = (dayCount: number) => moment.tz('Europe/Moscow').subtract(dayCount, 'days');
const getPlayheadText = page => page.getByRole('slider', { name: 'Timeline' }).innerText();

test.beforeEach(async ({ page, signIn }) => {
  await signIn(logins.holderPhone);
  await getTab(page, 'Intercom').click();
});

test('live view plays', async ({ page }) => {
  await getButton(page, 'Live view').click();

  await expectVideoToAdvance(page);
});

test('live view resumes after the camera comes back', async ({ page }) => {
  await getButton(page, 'Live view').click();
  await setFault('camera_offline');
  await expect(getText(page, 'Camera is offline')).toBeVisible();

  await setFault('camera_offline', false);

  await expectVideoToAdvance(page);
});

test('acceptance check 4: archive limit', async ({ page }) => {
  await getButton(page, 'Archive').click();
  await getButton(page, 'Choose a day').click();
  const picker = page.locator('input[type=date]');

  await picker.fill(getPastDay(8).format('YYYY-MM-DD'));
  await expect(picker).toHaveValue(getPastDay(7).format('YYYY-MM-DD'));

  await picker.fill(getPastDay(3).format('YYYY-MM-DD'));
  await getButton(page, 'Done').click();
  await expect(getText(page, getPastDay(3).locale('en').format('ddd D MMM,'))).toBeVisible();
  await expectVideoToAdvance(page);
});

test('a missed call opens its footage', async ({ page }) => {
  await getTab(page, 'Events').click();
  const row = page.getByRole('button', { name: /Missed call/ }).first();
  const [callTime] = (await row.innerText()).match(/\d\d:\d\d/)!;

  await row.click();

  await expectVideoToAdvance(page);
  expect(await getPlayheadText(page)).toContain(`${callTime}:`);
});

test('dragging the timeline plays from the new time', async ({ page }) => {
  await getButton(page, 'Archive').click();
  await page.getByRole('radio').nth(3).click();
  const initialTime = await getPlayheadText(page);
  const box = (await page.getByRole('slider', { name: 'Timeline' }).boundingBox())!;

  // Towards noon, because a drag stops at the day's ends.
  await page.mouse.move(box.x + box.width / 2, box.y + 60);
  await page.mouse.down();
  await page.mouse.move(initialTime < '12' ? box.x : box.x + box.width, box.y + 60, { steps: 10 });
  await page.mouse.up();

  await expectVideoToAdvance(page);
  expect((await getPlayheadText(page)).slice(0, 2)).not.toBe(initialTime.slice(0, 2));
});

test('Share clip exports an MP4 file', async ({ page }) => {
  await getButton(page, 'Archive').click();
  await page.getByRole('radio').nth(3).click();
  await expectVideoToAdvance(page);
  await getButton(page, 'Share clip').click();
  const download = page.waitForEvent('download');

  await getButton(page, 'Share').click();

  expect((await download).suggestedFilename()).toMatch(/^kalitka-.+\.mp4$/);
});
