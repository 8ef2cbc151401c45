import { getLastSmsCode } from './support/devServer';
import { expect, getButton, getText, test } from './support/fixtures';

async function signInThroughForm(page, typedPhone: string, phone: string) {
  await page.goto('/');
  await page.getByLabel('Phone number').fill(typedPhone);
  await enterCode(page, phone);
}

async function enterCode(page, phone: string) {
  await getButton(page, 'Get code').click();
  await page.getByLabel('Code from SMS').waitFor();
  await page.getByLabel('Code from SMS').fill(await getLastSmsCode(phone));
}

test('a holder signs in with a phone number pasted with 8', async ({ page, flat }) => {
  await signInThroughForm(page, flat.holderPhone.replace('+7', '8 '), flat.holderPhone);

  await expect(getText(page, `12 Linden St, flat ${flat.flatNumber}`)).toBeVisible();
});

test('acceptance check 12: empty account', async ({ page }) => {
  await signInThroughForm(page, '+79129000001', '+79129000001');

  await expect(getText(page, 'Add your contract')).toBeVisible();
  await expect(page.getByText('Balance')).toHaveCount(0);
});

test('adding a contract with the holder’s code gives its doors', async ({ page, flat, signIn }) => {
  await signIn('+79129000002');
  await getButton(page, 'Add contract').click();
  await page.getByLabel('Contract number').fill(flat.contractNo);

  await enterCode(page, flat.holderPhone);

  await expect(getButton(page, 'Open')).toBeEnabled();
});
