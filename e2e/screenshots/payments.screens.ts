import type { Page } from '@playwright/test';
import cards from '../../dev/cards.json';
import {
  buildInvoice,
  buildPaymentItem,
  buildPendingPayment,
  buildSucceededPayment,
} from '../../dev/fixtures/payments';
import logins from '../../dev/logins.json';
import { fillCard, getBankPage, payByCard, submitBankPage } from '../support/bankPage';
import { getSheetButton } from '../support/billing';
import { replaceResponse } from '../support/city';
import { callApi, createSessionToken } from '../support/devServer';
import { getButton, getTab, getText } from '../support/fixtures';
import { failRequests, stallRequests, test } from '../support/screenshots';
import { API_URL } from '../support/stack';

const KEYBOARD_HEIGHT = 280;
const BANK_PAGE_PATH = '/simulators/bank/orders/';

function pressPay(page: Page) {
  return page.getByRole('button', { name: /^(Pay|Оплатить) \d/ }).click();
}

test('paying bills', async ({ page, t, viewport, flat, signIn, captureScreen, captureOfflineScreen, captureToast }) => {
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  await getText(page, 'City Power').waitFor();
  await captureScreen('payments-bills');
  await pressPay(page);
  await submitBankPage(page);
  await captureScreen('payments-card-invalid');
  await getButton(page, t('common.close')).click();
  await captureScreen('payments-bills-unfinished');
  await getText(page, t('bills.details')).click();
  await getText(page, t('receipt.unfinished')).waitFor();
  await captureScreen('payments-receipt-unfinished');
  await getButton(page, t('checkout.continue')).click();
  await payByCard(page, cards.declined);
  await getButton(page, t('receipt.tryAgain')).waitFor();
  await captureScreen('payments-receipt-failed');
  await getButton(page, t('receipt.tryAgain')).click();
  await pressPay(page);
  await fillCard(page, cards.threeDSecure);
  await getBankPage(page).getByRole('switch').check();
  await captureScreen('payments-card');
  // The preview has no keyboard, so the viewport shrinks by its height instead.
  await page.setViewportSize({ ...viewport!, height: viewport!.height - KEYBOARD_HEIGHT });
  await captureScreen('payments-card-keyboard');
  await page.setViewportSize(viewport!);
  await submitBankPage(page);
  await getBankPage(page)
    .getByLabel(/Code|Код/)
    .fill(cards.threeDSecureCode);
  await captureScreen('payments-card-code');
  await submitBankPage(page);
  await getButton(page, t('receipt.share')).waitFor();
  await captureScreen('payments-receipt');
  await captureOfflineScreen('payments-receipt-offline');
  await getButton(page, t('common.done')).click();
  await getText(page, t('bills.allPaid')).waitFor();
  await captureScreen('payments-bills-paid');
  await getTab(page, t('payments.sections.history')).click();
  await page.getByRole('button', { name: t('payments.statuses.failed') }).waitFor();
  await captureScreen('payments-history');
  await callApi('PATCH', '/me', { email: 'anna@example.com' }, await createSessionToken(flat.holderPhone));
  await page.reload();
  await getTab(page, t('tabs.Payments')).click();
  await getTab(page, t('payments.sections.history')).click();
  await page
    .getByRole('button', { name: t('payments.statuses.succeeded') })
    .first()
    .click();
  await getText(page, t('receipt.sendByEmail')).click();
  await captureToast('payments-receipt-sent', t('receipt.sent'));
  await getButton(page, t('common.done')).click();
  await getTab(page, t('tabs.Profile')).click();
  await getButton(page, t('cards.title')).click();
  await page.getByRole('button', { name: cards.threeDSecure.slice(-4) }).click();
  await getSheetButton(page, t('cards.remove')).click();
  await captureToast('payments-card-removed', t('cards.removed'));
});

test('a slow payment with a refused item', async ({ page, t, flat, signIn, captureScreen }) => {
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  const amountInput = page.getByLabel(t('checkout.amountToPay')).first();
  await amountInput.fill('20000');
  await pressPay(page);
  await captureScreen('payments-bills-invalid');
  await amountInput.fill('13.13');
  await pressPay(page);
  await payByCard(page, cards.slowConfirmation);
  await getText(page, t('receipt.pending')).waitFor();
  await captureScreen('payments-receipt-pending');
  await getText(page, t('receipt.itemRefused')).waitFor({ timeout: 40_000 });
  await captureScreen('payments-receipt-refund');
});

test('top-up and saved cards', async ({ page, t, signIn, captureScreen, captureOfflineScreen, captureToast }) => {
  await signIn(logins.holderPhone);
  await getButton(page, t('checkout.pay')).click();
  const cardSelector = page.getByRole('button', { name: t('checkout.payWith') });
  await cardSelector.waitFor();
  await captureScreen('payments-top-up');
  await captureOfflineScreen('payments-top-up-offline');
  await cardSelector.click();
  await captureScreen('payments-top-up-cards');
  await getButton(page, t('common.close')).click();
  await pressPay(page);
  await getBankPage(page).getByLabel('CVC').waitFor();
  await captureScreen('payments-card-saved');
  await getButton(page, t('common.close')).click();
  await captureScreen('payments-top-up-unfinished');
  await getButton(page, t('checkout.cancel')).click();
  await captureToast('payments-cancelled', t('checkout.cancelled'));
  await page.reload();
  await getTab(page, t('tabs.Profile')).click();
  await getButton(page, t('cards.title')).click();
  const removeButton = page.getByRole('button', { name: '0004' });
  await removeButton.waitFor();
  await captureScreen('payments-saved-cards');
  await removeButton.click();
  await captureScreen('payments-saved-cards-remove');
});

test('a payment that does not start', async ({ page, t, signIn, captureToast }) => {
  const refusal = { code: 'supplier_refused', details: { supplier: 'City Power' } };
  await replaceResponse(page, '/payments', refusal, 409);
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  await pressPay(page);
  await captureToast('payments-refused', t('errors.supplier_refused', refusal.details));
});

test('a bank page that does not load', async ({ page, t, flat, signIn, captureScreen }) => {
  await page.route(`${API_URL}${BANK_PAGE_PATH}*`, route => route.abort('aborted'));
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  await pressPay(page);
  await getText(page, t('checkout.pageErrorTitle')).waitFor();
  await captureScreen('payments-card-error');
});

test('waiting for the bank', async ({ page, t, flat, signIn, captureScreen }) => {
  const bankPage = await stallRequests(page, BANK_PAGE_PATH);
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  await pressPay(page);
  await getText(page, t('checkout.opening')).waitFor();
  await captureScreen('payments-card-loading');
  bankPage.resumeRequests();
  await stallRequests(page, '/payments/*');
  await stallRequests(page, '/payments/*/check');
  await payByCard(page, cards.mir);
  await getText(page, t('checkout.checking')).waitFor();
  await captureScreen('payments-card-checking');
});

test('a receipt that loads, fails and was paid meanwhile', async ({ page, t, signIn, captureScreen, captureToast }) => {
  const payment = buildPendingPayment();
  const path = `/payments/${payment.id}`;
  await replaceResponse(page, '/invoices', [buildInvoice({ pendingPaymentId: payment.id })]);
  await failRequests(page, path);
  const { resumeRequests } = await stallRequests(page, path);
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  await getText(page, t('bills.details')).click();
  await captureScreen('payments-receipt-loading');
  resumeRequests();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('payments-receipt-error');
  await replaceResponse(page, path, payment);
  await getButton(page, t('common.retry')).click();
  await page.route(`${API_URL}${path}/cancel`, async route => {
    await replaceResponse(page, path, buildSucceededPayment());
    await route.fulfill({ json: buildSucceededPayment() });
  });
  await getButton(page, t('checkout.cancel')).click();
  await captureToast('payments-already-paid', t('checkout.alreadyPaid'));
});

test('refunds, and a top-up that loads and fails', async ({ page, t, signIn, captureScreen }) => {
  const refundedItems = [buildPaymentItem({ postingState: 'refused', refundedAmount: '1200.00' })];
  const topUpItems = [buildPaymentItem({ invoiceId: null, supplier: null, supplierKind: null })];
  const payments = [
    buildSucceededPayment({ id: 'refunded', status: 'refunded', refundedAmount: '1200.00', items: refundedItems }),
    buildSucceededPayment({ id: 'partly-refunded', refundedAmount: '200.00' }),
    buildPendingPayment({ id: 'pending', paymentUrl: null }),
    buildPendingPayment({
      id: 'cancelled',
      status: 'failed',
      failureReason: 'cancelled',
      paymentUrl: null,
      invoiceIds: [],
      items: topUpItems,
    }),
  ];
  await replaceResponse(page, '/payments', { items: payments, nextCursor: null });
  await Promise.all(payments.map(payment => replaceResponse(page, `/payments/${payment.id}`, payment)));
  // Top-up reads Home's data, and a receipt is the only way to it while that is missing.
  await failRequests(page, '/home');
  await signIn(logins.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  await getTab(page, t('payments.sections.history')).click();
  const refundedRow = page.getByRole('button', { name: t('payments.statuses.refunded') }).first();
  await refundedRow.waitFor();
  await captureScreen('payments-history-refunds');
  await refundedRow.click();
  await captureScreen('payments-receipt-refunded');
  await getButton(page, t('common.done')).click();
  await page.getByRole('button', { name: t('payments.statuses.cancelled') }).click();
  await captureScreen('payments-receipt-cancelled');
  const { resumeRequests } = await stallRequests(page, '/home');
  await getButton(page, t('receipt.tryAgain')).click();
  await captureScreen('payments-top-up-loading');
  resumeRequests();
  await getText(page, t('states.errorTitle')).waitFor();
  await captureScreen('payments-top-up-error');
});

test('bills of a restricted member', async ({ page, t, signIn, captureScreen }) => {
  await signIn(logins.restrictedMemberPhone);
  await getTab(page, t('tabs.Payments')).click();
  await getText(page, t('bills.restricted')).waitFor();
  await captureScreen('payments-bills-restricted');
});

test('Payments without data', async ({ page, t, flat, signIn, captureScreen }) => {
  await replaceResponse(page, '/invoices', []);
  await replaceResponse(page, '/payments', { items: [], nextCursor: null });
  await signIn(flat.holderPhone);
  await getTab(page, t('tabs.Payments')).click();
  await getText(page, t('bills.emptyTitle')).waitFor();
  await captureScreen('payments-bills-empty');
  await getTab(page, t('payments.sections.history')).click();
  await getText(page, t('payments.emptyTitle')).waitFor();
  await captureScreen('payments-history-empty');
  await getTab(page, t('tabs.Profile')).click();
  await getButton(page, t('cards.title')).click();
  await getText(page, t('cards.emptyTitle')).waitFor();
  await captureScreen('payments-saved-cards-empty');
});
