import type { Page } from '@playwright/test';
import { WEEKDAYS } from '../../src/domain/schedule';
import { moment } from '../../src/domain/time';
import { callApi, createSessionToken, type TestFlat } from './devServer';
import { getButton } from './fixtures';

const memberTokens = new WeakMap<TestFlat, string>();

/** Finds a tile or a select field, whose accessible name is "label: value". */
export function getLabelledButton(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}: `) });
}

export async function chooseTime(page: Page, label: string, time: string, doneLabel = 'Done') {
  await getLabelledButton(page, label).click();
  const input = page.locator('input[type=time]');
  await input.fill(time);
  await getButton(page, doneLabel).click();
  await input.waitFor({ state: 'detached' });
}

export async function chooseOnlyWeekday(page: Page, isoWeekday: number) {
  for (const weekday of WEEKDAYS) {
    const chip = page.getByRole('checkbox').nth(weekday - 1);
    await chip.setChecked(weekday === isoWeekday);
  }
}

/** A three-hour rule that began at the start of the previous hour. */
export function buildCurrentRule(flat: TestFlat) {
  const start = moment.tz(flat.timeZone).startOf('hour').subtract(1, 'hour');
  return {
    days: [start.isoWeekday()],
    start: start.format('HH:mm'),
    end: start.clone().add(3, 'hours').format('HH:mm'),
  };
}

/** Calls the API from another phone of the household. */
export async function callApiAsMember(flat: TestFlat, method: string, path: string, body?: object) {
  if (!memberTokens.has(flat)) {
    memberTokens.set(flat, await createSessionToken(flat.memberPhone));
  }
  return callApi(method, path, body, memberTokens.get(flat));
}
