import Joi from 'joi';
import type { InvoiceResponse, PaymentResponse, PaymentStatus } from './api';
import type { Language } from './language';
import { formatKopecks, toKopecks } from './money';

const MAX_OVERPAYMENT_KOPECKS = 1_000_000;

/** An invoice or, with no `invoiceId`, the provider's own balance. */
export interface PaymentTarget {
  invoiceId: string | null;
  unpaidKopecks: number;
}

type AmountError = 'invalid' | 'tooSmall' | 'tooLarge';

const AMOUNT_ERRORS: Record<string, AmountError> = { 'number.greater': 'tooSmall', 'number.max': 'tooLarge' };

/** Returns the kopecks of a typed amount, or null if `text` is not one. A point or a comma starts the kopecks. */
export function parseAmount(text: string, language: Language): number | null {
  const compactText = text.replace(/\s/g, '');
  const hasGroupCommas = compactText.includes('.') || (language === 'en' && /^[1-9]\d*(,\d{3})+$/.test(compactText));
  const match = (hasGroupCommas ? /^([\d,]*)(?:\.(\d{0,2}))?$/ : /^(\d*)(?:,(\d{0,2}))?$/).exec(compactText);
  if (!match || !/\d/.test(compactText)) {
    return null;
  }
  const [, roubles, kopecks = ''] = match;
  return Number(roubles.replace(/,/g, '') + kopecks.padEnd(2, '0'));
}

/** Formats an amount for a field, which draws the currency sign itself. */
export function formatAmountInput(kopecks: number, language: Language): string {
  return formatKopecks(kopecks, language).replace(/\s₽$/, '');
}

export function toApiAmount(kopecks: number): string {
  return (kopecks / 100).toFixed(2);
}

export function getMaxKopecks(target: PaymentTarget): number {
  return target.unpaidKopecks + MAX_OVERPAYMENT_KOPECKS;
}

export function validateAmount(kopecks: number | null, target: PaymentTarget): AmountError | undefined {
  const { error } = Joi.number().integer().greater(0).max(getMaxKopecks(target)).validate(kopecks);
  return error && (AMOUNT_ERRORS[error.details[0].type] ?? 'invalid');
}

export function listPayableTargets(invoices: InvoiceResponse[]): PaymentTarget[] {
  return invoices
    .filter(invoice => invoice.status !== 'paid' && !invoice.pendingPaymentId)
    .map(invoice => ({ invoiceId: invoice.id, unpaidKopecks: toKopecks(invoice.unpaid) }));
}

export function summarizeInvoices(invoices: InvoiceResponse[]) {
  const unpaidInvoices = invoices.filter(invoice => invoice.status !== 'paid');
  return {
    unpaidCount: unpaidInvoices.length,
    unpaidKopecks: unpaidInvoices.reduce((total, invoice) => total + toKopecks(invoice.unpaid), 0),
    earliestDueDate: unpaidInvoices
      .flatMap(invoice => invoice.dueDate ?? [])
      .sort()
      .at(0),
  };
}

export function isTopUp(payment: PaymentResponse): boolean {
  return payment.invoiceIds.length === 0;
}

export type PaymentOutcome = PaymentStatus | 'cancelled' | 'partlyRefunded';

/** Tells apart the cases that the API reports as `failed` or `succeeded`. */
export function getPaymentOutcome({ status, failureReason, refundedAmount }: PaymentResponse): PaymentOutcome {
  if (failureReason === 'cancelled') {
    return 'cancelled';
  }
  return status === 'succeeded' && toKopecks(refundedAmount) > 0 ? 'partlyRefunded' : status;
}
