import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import logins from '../../dev/logins.json';
import { openServices, openStatement } from '../support/billing';
import { replaceResponse } from '../support/city';
import { expect, getButton, getTab, getText } from '../support/fixtures';
import { openOrderForm } from '../support/helpdesk';
import { getLabelledButton } from '../support/homeNetwork';
import { openGuestPasses, openProfileItem } from '../support/profile';
import { failRequests, stallRequests, test } from '../support/screenshots';

interface ScreenCase {
  /** The API paths that the screen reads. */
  paths: string[];
  openScreen?(page: Page, t: TFunction): Promise<void>;
}

async function openTabs(page: Page, ...names: string[]) {
  for (const name of names) {
    await getTab(page, name).click();
  }
}

async function openArchive(page: Page, t: TFunction) {
  await openTabs(page, t('tabs.Intercom'));
  await getButton(page, t('intercom.archive')).click();
}

const SCREENS: Record<string, ScreenCase> = {
  home: { paths: ['/home'] },
  intercom: { paths: ['/intercoms'], openScreen: (page, t) => openTabs(page, t('tabs.Intercom')) },
  'intercom-events': {
    paths: ['/events'],
    openScreen: (page, t) => openTabs(page, t('tabs.Intercom'), t('intercom.events')),
  },
  live: { paths: ['/intercoms'], openScreen: (page, t) => getButton(page, t('intercom.liveView')).click() },
  archive: { paths: ['/intercoms/*/archive', '/intercoms/*/archive/playback', '/events'], openScreen: openArchive },
  'guest-passes': { paths: ['/intercoms/*/guest-passes'], openScreen: openGuestPasses },
  'payments-bills': { paths: ['/invoices'], openScreen: (page, t) => openTabs(page, t('tabs.Payments')) },
  'payments-history': {
    paths: ['/payments'],
    openScreen: (page, t) => openTabs(page, t('tabs.Payments'), t('payments.sections.history')),
  },
  'payments-saved-cards': { paths: ['/cards'], openScreen: (page, t) => openProfileItem(page, t, t('cards.title')) },
  statement: { paths: ['/statement'], openScreen: openStatement },
  services: { paths: ['/services'], openScreen: openServices },
  schedule: {
    paths: ['/schedule'],
    openScreen: (page, t) => getLabelledButton(page, t('schedule.tile.label')).click(),
  },
  network: {
    paths: ['/network'],
    openScreen: (page, t) => getLabelledButton(page, t('networkStatus.tileLabel')).click(),
  },
  sockets: { paths: ['/sockets'], openScreen: (page, t) => getLabelledButton(page, t('sockets.title')).click() },
  tv: { paths: ['/channels'], openScreen: (page, t) => getButton(page, t('cityLinks.Tv')).click() },
  wifi: {
    paths: ['/wifi/network', '/wifi/hotspots'],
    openScreen: (page, t) => getButton(page, t('cityLinks.CityWifi')).click(),
  },
  parking: {
    paths: ['/parking/zones', '/parking/counts'],
    openScreen: (page, t) => getButton(page, t('cityLinks.Parking')).click(),
  },
  cameras: { paths: ['/cameras'], openScreen: (page, t) => getButton(page, t('cityLinks.CityCameras')).click() },
  'support-chat': { paths: ['/chat/messages'], openScreen: (page, t) => openTabs(page, t('tabs.Support')) },
  'support-orders': {
    paths: ['/orders'],
    openScreen: (page, t) => openTabs(page, t('tabs.Support'), t('support.orders')),
  },
  'support-order-form': { paths: ['/order-types'], openScreen: openOrderForm },
  profile: { paths: ['/me'], openScreen: (page, t) => openTabs(page, t('tabs.Profile')) },
  household: { paths: ['/household'], openScreen: (page, t) => openProfileItem(page, t, t('profile.menu.Household')) },
  'profile-devices': {
    paths: ['/me/devices'],
    openScreen: (page, t) => openProfileItem(page, t, t('profile.menu.Devices')),
  },
  'profile-notifications': {
    paths: ['/me/notifications'],
    openScreen: (page, t) => openProfileItem(page, t, t('profile.menu.NotificationSettings')),
  },
};

for (const [name, { paths, openScreen }] of Object.entries(SCREENS)) {
  test(`${name}: loading, failed and offline`, async ({ page, t, signIn, captureScreen, captureOfflineScreen }) => {
    await Promise.all(paths.map(path => failRequests(page, path)));
    const stalls = await Promise.all(paths.map(path => stallRequests(page, path)));
    await signIn(logins.holderPhone);
    await openScreen?.(page, t);
    await page.getByRole('progressbar').first().waitFor();
    await captureScreen(`${name}-loading`);

    stalls.forEach(stall => stall.resumeRequests());
    await getButton(page, t('common.retry')).waitFor();
    await captureScreen(`${name}-error`);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.reload();
    await getButton(page, t('door.open')).waitFor();
    await openScreen?.(page, t);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureOfflineScreen(`${name}-offline`);
  });
}

test('offline before the first load', async ({ page, context, t, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await getButton(page, t('door.open')).waitFor();
  await context.setOffline(true);
  await openStatement(page, t);
  await getText(page, t('states.offlineMessage')).waitFor();
  await captureScreen('statement-offline-uncached');
});

test.describe('with a malformed response', () => {
  test.use({ expectsPageErrors: true });

  test('a crash', async ({ page, t, signIn, captureScreen }) => {
    await replaceResponse(page, '/intercoms', [{}]);
    await signIn(logins.holderPhone);
    await openTabs(page, t('tabs.Intercom'));
    await getText(page, t('states.crashTitle')).waitFor();
    await captureScreen('crash');
  });
});

test('a failed refresh', async ({ page, context, t, signIn, captureScreen }) => {
  await signIn(logins.holderPhone);
  await getButton(page, t('door.open')).waitFor();
  await context.setOffline(true);
  await getText(page, t('door.offlineNote')).waitFor();
  await failRequests(page, '/home');
  await context.setOffline(false);
  await getText(page, t('common.retry')).waitFor();
  await captureScreen('home-stale');
});
