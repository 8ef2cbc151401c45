import type { BrowserContext, Page } from '@playwright/test';
import { API_URL } from './stack';

/** Places the phone beside the railway station of the bundled map. */
export async function allowLocation(context: BrowserContext) {
  await context.setGeolocation({ latitude: 60.1703, longitude: 24.9433 });
  await context.grantPermissions(['geolocation']);
}

/** Answers the API's `path` with `json`, for data that the sample city lacks. */
export function replaceResponse(page: Page, path: string, json: unknown, status = 200) {
  return page.route(API_URL + path, route => route.fulfill({ status, json }));
}
