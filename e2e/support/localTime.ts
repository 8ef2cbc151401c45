import type { Page } from '@playwright/test';
import { moment, SECOND_MS } from '../../src/domain/time';
import { callApi, type TestFlat } from './devServer';

/** Moves `flat` to a time zone in which it is now `localDateTime`. Returns that zone's UTC offset in milliseconds. */
export async function setLocalTime(page: Page, flat: TestFlat, localDateTime: string): Promise<number> {
  const utcOffsetSeconds = moment.utc(localDateTime).diff(Date.now(), 'seconds');
  const { timeZone } = await callApi('POST', '/dev/time-zones', { utcOffsetSeconds });
  // The app must know the zone before a response names it.
  await page.evaluate(zone => window.addTimeZone(zone), { timeZone, utcOffsetSeconds });
  await callApi('PUT', `/dev/accounts/${flat.contractNo}/time-zone`, { timeZone });
  return utcOffsetSeconds * SECOND_MS;
}
