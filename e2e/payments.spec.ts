import type { Page } from '@playwright/test';
import cards from '../dev/cards.json';
import { fillCard, getBankPage, payByCard, submitBankPage } from './support/bankPage';
import { cancelCall, ringFlat } from './support/devServer';
import { expect, getButton, getTab, getText, test } from './support/fixtures';

const PAID_TITLE = '1,200.00 ₽ paid';

/** The innermost element around a bill's name and status. */
function getBill(page: Page, supplier: string) {
  return page
    .locator('div')
    .filter({ has: page.getByText(supplier), visible: true })
    .filter({ has: page.getByText(/^(Unpaid|Partly paid|Paid)$/) })
    .last();
}

test.describe('a payment of the unpaid 1,200.00', () => {
  test.beforeEach(async ({ page, flat, signIn }) => {
    await signIn(flat.holderPhone);
    await getTab(page, 'Payments').click();
    await page.getByRole('checkbox', { name: 'District Heating' }).click();
    await getButton(page, 'Pay 1,200.00 ₽').click();
  });

  test('acceptance check 5: full payment', async ({ page }) => {
    await payByCard(page, cards.mir);

    await expect(page.getByRole('heading', { name: PAID_TITLE })).toBeVisible();
    await expect(getText(page, 'MIR •••• 0004')).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(getBill(page, 'City Power').getByText('Paid', { exact: true })).toBeVisible();
    await getTab(page, 'History').click();
    await expect(page.getByRole('button', { name: /City Power.*1,200.00.*Paid/ })).toBeVisible();
  });

  test('acceptance check 6: declined payment', async ({ page }) => {
    await payByCard(page, cards.declined);

    await expect(page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
    await expect(getText(page, 'There isn’t enough money on this card')).toBeVisible();
    await getButton(page, 'Try again').click();
    await expect(getBill(page, 'City Power').getByText('Unpaid')).toBeVisible();
  });

  test('passes 3-D Secure', async ({ page }) => {
    await payByCard(page, cards.threeDSecure);

    await getBankPage(page).getByLabel('Code').fill(cards.threeDSecureCode);
    await submitBankPage(page);

    await expect(getText(page, PAID_TITLE)).toBeVisible();
  });

  test('stays pending until a slow bank confirms', async ({ page }) => {
    await payByCard(page, cards.slowConfirmation);

    await expect(getText(page, 'Waiting for the bank')).toBeVisible();
    await expect(getText(page, PAID_TITLE)).toBeVisible();
  });

  test('resumes after the app restarts', async ({ page }) => {
    await fillCard(page, cards.visa);
    await page.reload();

    await getTab(page, 'Payments').click();
    await getButton(page, 'Continue').click();
    await payByCard(page, cards.visa);

    await expect(getText(page, PAID_TITLE)).toBeVisible();
  });

  test('resumes after a call covers the card sheet', async ({ page, flat }) => {
    await fillCard(page, cards.mastercard);
    await ringFlat(flat.flatNumber);
    await getButton(page, 'Answer').waitFor();
    await cancelCall();

    await payByCard(page, cards.mastercard);

    await expect(getText(page, PAID_TITLE)).toBeVisible();
  });

  test('can be cancelled to change the amount', async ({ page }) => {
    await getButton(page, 'Close').click();
    await getButton(page, 'Cancel payment').click();

    await page.getByLabel('Amount to pay: City Power').fill('1 000,5');

    await expect(getButton(page, 'Pay 1,000.50 ₽')).toBeEnabled();
  });

  test('shares its receipt as a PDF', async ({ page }) => {
    await payByCard(page, cards.mir);
    const download = page.waitForEvent('download');

    await getButton(page, 'Share').click();

    expect((await download).suggestedFilename()).toMatch(/^receipt-\d{6}\.pdf$/);
  });

  test.describe('that saves its card', () => {
    test.beforeEach(async ({ page }) => {
      await getBankPage(page).getByRole('switch').check();
      await payByCard(page, cards.visa);
      await getButton(page, 'Done').click();
      await getButton(page, 'Card to use: Visa •••• 1111').waitFor();
    });

    test('leaves no card number in the app’s storage', async ({ page }) => {
      const readStorage = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]).replace(/\s/g, ''));

      await expect.poll(readStorage).toContain('••••1111');
      expect(await readStorage()).not.toContain(cards.visa.replaceAll(' ', ''));
    });

    test('lets the next bill be paid with the CVC alone', async ({ page }) => {
      await page.getByRole('checkbox', { name: 'District Heating' }).click();
      await getButton(page, 'Pay 1,440.50 ₽').click();

      await getBankPage(page).getByLabel('CVC').fill('123');
      await submitBankPage(page);

      await expect(getText(page, '1,440.50 ₽ paid')).toBeVisible();
    });

    test('lets the card be removed in Profile', async ({ page }) => {
      await getTab(page, 'Profile').click();
      await getButton(page, 'Saved cards').click();

      await getButton(page, 'Remove Visa •••• 1111').click();
      await getButton(page, 'Remove card').click();

      await expect(getText(page, 'No saved cards')).toBeVisible();
    });
  });
});

test('a top-up from Home clears the due amount', async ({ page, flat, signIn }) => {
  await signIn(flat.holderPhone);
  await getButton(page, 'Pay').click();
  await page.getByRole('button', { name: /^Pay \d/ }).click();

  await payByCard(page, cards.mir);
  await getButton(page, 'Done').click();

  await expect(getText(page, 'Nothing to pay')).toBeVisible();
});

test('acceptance check 11: restricted member', async ({ page, flat, signIn }) => {
  const payButtons = page.getByRole('button', { name: /^(Pay|Top up)\b/, includeHidden: true });
  await signIn(flat.restrictedMemberPhone);
  await getText(page, 'Balance').waitFor();

  await getTab(page, 'Payments').click();

  await expect(getText(page, 'You can view bills')).toBeVisible();
  await expect(getBill(page, 'City Power')).toContainText('1,200.00 ₽');
  await expect(payButtons).toHaveCount(0);
});
