import { getSheetButton, openServices, openStatement } from './support/billing';
import { callApi } from './support/devServer';
import { dismissToast, expect, getButton, getTab, getText, test } from './support/fixtures';

test('a connected service is confirmed and appears in the statement', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await openServices(page, t);

  await getButton(page, 'Connect').click();
  await getSheetButton(page, 'Connect').click();

  await dismissToast(page, 'Service connected');
  await getButton(page, 'Back').click();
  await openStatement(page, t);
  await page.getByRole('radio', { name: 'TV', exact: true }).click();
  await expect(getText(page, /^−[\d.]+\s₽$/)).toBeVisible();
});

test('disconnecting the intercom removes the Open button', async ({ page, t, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await getButton(page, 'Open').waitFor();
  await openServices(page, t);

  await page.getByRole('button', { name: /Smart intercom/ }).click();
  await getSheetButton(page, 'Disconnect').click();

  await dismissToast(page, 'Service disconnected');
  await getButton(page, 'Back').click();
  await getTab(page, 'Home').click();
  await getText(page, 'Balance').waitFor();
  await expect(getButton(page, 'Open')).toBeHidden();
});

test('the statement is sent by email as a PDF', async ({ page, t, flat, signIn }) => {
  const recipient = `flat${flat.flatNumber}@example.com`;
  await signIn(flat.holderPhone);
  await openStatement(page, t);

  await getButton(page, 'Send by email').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(recipient);
  await getSheetButton(page, 'Send').click();

  await getText(page, 'Statement sent').waitFor();
  const [mail] = await callApi('GET', `/dev/mail?recipient=${recipient}`);
  expect(mail.attachments[0].fileName).toMatch(/^statement-\d{4}-\d{2}\.pdf$/);
});
