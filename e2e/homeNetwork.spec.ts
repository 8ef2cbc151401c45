import { DAY_FORMAT, moment } from '../src/domain/time';
import { callApi, setFault } from './support/devServer';
import { expect, getButton, getText, test } from './support/fixtures';
import {
  buildCurrentRule,
  callApiAsMember,
  chooseOnlyWeekday,
  chooseTime,
  getLabelledButton,
} from './support/homeNetwork';
import { setLocalTime } from './support/localTime';

test.beforeEach(({ signIn, flat }) => signIn(flat.holderPhone));

test('acceptance check 7: scheduled blackout', async ({ page, flat }) => {
  const today = moment.utc().format(DAY_FORMAT);
  await setLocalTime(page, flat, `${today} 20:00`);
  await getLabelledButton(page, 'Schedule').click();
  await getButton(page, 'Add rule').click();
  await chooseTime(page, 'Start', '21:00');
  await chooseTime(page, 'End', '23:00');
  await chooseOnlyWeekday(page, moment.utc(today).isoWeekday());
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Turns off at 21:00')).toBeVisible();

  const utcOffsetMs = await setLocalTime(page, flat, `${today} 20:59:57`);
  await expect(getText(page, 'Back on at 23:00')).toBeVisible();
  expect(await callApiAsMember(flat, 'GET', '/internet')).toMatchObject({ blocked: true, reason: 'schedule' });
  await getButton(page, 'Turn on now').click();

  await expect(getText(page, 'Schedule paused until 23:00')).toBeVisible();
  const state = await callApiAsMember(flat, 'GET', '/internet');
  expect(state.blocked).toBe(false);
  expect(Date.parse(state.overrideUntil) + utcOffsetMs).toBe(Date.parse(`${today}T23:00Z`));
});

test('acceptance check 8: socket timeout', async ({ page }) => {
  await setFault('smart_socket_timeout');
  await getLabelledButton(page, 'Sockets').click();
  const iron = page.getByRole('group', { name: 'Iron' });

  await iron.getByRole('button', { name: 'Turn off' }).click();

  await expect(iron.getByRole('button', { name: 'Turning off' })).toBeDisabled();
  await expect(getText(page, 'Iron didn’t respond')).toBeVisible();
  await expect(iron).toContainText('On since');
  await expect(iron.getByRole('button', { name: 'Turn off' })).toBeEnabled();
});

test('a block from another phone appears on Home and ends with one tap', async ({ page, flat }) => {
  await expect(getButton(page, 'Schedule: Always on')).toBeVisible();
  await callApiAsMember(flat, 'PUT', '/schedule', { rules: [buildCurrentRule(flat)] });

  await getButton(page, 'Turn on now').click();

  await expect(getButton(page, 'Turn on now')).toBeHidden();
  await expect(getButton(page, 'Network: Online')).toBeVisible();
});

test('an overlapping rule is merged', async ({ page, flat }) => {
  await callApiAsMember(flat, 'PUT', '/schedule', {
    rules: [{ days: [1, 2, 3, 4, 5, 6, 7], start: '21:00', end: '23:00' }],
  });
  await getLabelledButton(page, 'Schedule').click();
  await getButton(page, 'Add rule').click();

  await getButton(page, 'Save').click();

  await expect(getText(page, 'Rules merged')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveAccessibleName('21:00 – 07:00');
});

test('an outage appears on Home with its repair time', async ({ page }) => {
  await expect(getButton(page, 'Network: Online')).toBeVisible();

  await setFault('line_down');

  await getButton(page, 'Network: Outage').click();
  await expect(getText(page, /Expected back by/)).toBeVisible();
});

test('Turn everything off updates Home', async ({ page }) => {
  await getButton(page, 'Sockets: 2 of 3 on').click();

  await getButton(page, 'Turn everything off').click();

  await expect(getButton(page, 'Everything is off')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Sockets: 0 of 3 on')).toBeVisible();
});

test('a press on the device itself updates Home', async ({ page, flat }) => {
  await expect(getButton(page, 'Sockets: 2 of 3 on')).toBeVisible();
  const kettle = (await callApiAsMember(flat, 'GET', '/sockets')).at(-1);

  await callApi('POST', `/dev/sockets/${kettle.id}/press`);

  await expect(getButton(page, 'Sockets: 3 of 3 on')).toBeVisible();
});
