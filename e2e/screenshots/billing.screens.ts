import { buildService, buildStatement } from '../../dev/fixtures/billing';
import { getSheetButton, openServices, openStatement } from '../support/billing';
import { replaceResponse } from '../support/city';
import { getButton, getText } from '../support/fixtures';
import { test } from '../support/screenshots';
import { API_URL } from '../support/stack';

test('Statement', async ({ page, t, flat, signIn, captureScreen, captureOfflineScreen }) => {
  await signIn(flat.holderPhone);
  await openStatement(page, t);
  await page.getByRole('radio', { name: /₽/ }).nth(4).click();
  await captureScreen('statement');
  await getButton(page, t('statement.sendByEmail')).click();
  await getSheetButton(page, t('statement.send')).click();
  await getText(page, t('statement.invalidEmail')).waitFor();
  await captureScreen('statement-email');
  await page.getByRole('textbox', { name: t('statement.email') }).fill('anna@example.com');
  await captureOfflineScreen('statement-email-offline');
  await getSheetButton(page, t('statement.send')).click();
  await getText(page, t('statement.sent')).waitFor();
  await getText(page, t('statement.closingBalance')).scrollIntoViewIfNeeded();
  await captureScreen('statement-sent');
  await getText(page, t('statement.sent')).waitFor({ state: 'hidden' });
  await page.getByRole('radio', { name: t('statement.filters.tv'), exact: true }).click();
  await page.getByRole('radio', { name: /₽/ }).last().click();
  await getButton(page, t('statement.earlierMonths')).scrollIntoViewIfNeeded();
  await captureScreen('statement-filtered');
});

test('Services', async ({ page, t, flat, signIn, captureScreen, captureToast }) => {
  await signIn(flat.holderPhone);
  await openServices(page, t);
  await getButton(page, t('services.connect')).waitFor();
  await captureScreen('services');
  await page.getByRole('button', { name: /140/ }).click();
  await captureScreen('services-disconnect');
  await getSheetButton(page, t('services.keep')).click();
  await getButton(page, t('services.connect')).click();
  await captureScreen('services-connect');
  await getSheetButton(page, t('services.connect')).click();
  await captureToast('services-connected', t('services.connected'));
  await page.getByRole('button', { name: /140/ }).click();
  await getSheetButton(page, t('services.disconnect')).click();
  await captureToast('services-disconnected', t('services.disconnected'));
});

test('a refused service change', async ({ page, t, flat, signIn, captureToast }) => {
  await replaceResponse(page, '/services/*', { code: 'fee_changed' }, 409);
  await signIn(flat.holderPhone);
  await openServices(page, t);
  await getButton(page, t('services.connect')).click();
  await getSheetButton(page, t('services.connect')).click();
  await captureToast('services-refused', t('errors.fee_changed'));
});

test('Services of a restricted member, with pending changes', async ({ page, t, flat, signIn, captureScreen }) => {
  const services = [
    buildService({ id: 'internet', code: 'internet', name: 'Internet 500', monthlyFee: '750.00', state: 'active' }),
    buildService({ state: 'pending_off' }),
    buildService({ id: 'socket', code: 'socket', name: 'Smart sockets', monthlyFee: '90.00', state: 'pending_on' }),
    buildService({ id: 'parking', code: 'parking', name: 'Smart parking', monthlyFee: '0.00' }),
  ];
  await replaceResponse(page, '/services', services);
  await signIn(flat.restrictedMemberPhone);
  await openServices(page, t);
  await getText(page, t('services.restricted')).waitFor();
  await captureScreen('services-restricted-pending');
});

for (const [name, openScreen, emptyResponse] of [
  ['statement', openStatement, buildStatement({ items: [] })],
  ['services', openServices, []],
] as const) {
  test(`${name} without data`, async ({ page, t, flat, signIn, captureScreen }) => {
    await page.route(`${API_URL}/${name}*`, route => route.fulfill({ json: emptyResponse }));
    await signIn(flat.holderPhone);
    await openScreen(page, t);
    await getText(page, t(`${name}.emptyTitle`)).waitFor();
    await captureScreen(`${name}-empty`);
  });
}
