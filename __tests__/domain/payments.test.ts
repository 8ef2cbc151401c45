import { buildPendingPayment } from '../../dev/fixtures/payments';
import {
  formatAmountInput,
  getPaymentOutcome,
  parseAmount,
  toApiAmount,
  validateAmount,
} from '../../src/domain/payments';

describe.each(['en', 'ru'] as const)('in %s', language => {
  test.each(['1 200,50', '1200.5', '1200,5', '1,200.50', '1\u00A0200,50'])('parses %s as 120050 kopecks', text => {
    expect(parseAmount(text, language)).toBe(120050);
  });

  test.each(['', ',', '1.005', '0,500', '1.2.3', '1.200,50', '-5'])('rejects "%s"', text => {
    expect(parseAmount(text, language)).toBeNull();
  });

  test('parses its own formatting', () => {
    expect(parseAmount(formatAmountInput(123456789, language), language)).toBe(123456789);
  });
});

test('reads 1,200 as thousands in English only', () => {
  expect([parseAmount('1,200', 'en'), parseAmount('1,200', 'ru')]).toEqual([120000, null]);
});

test.each([
  [null, 'invalid'],
  [0, 'tooSmall'],
  [1, undefined],
  [1_120_000, undefined],
  [1_120_001, 'tooLarge'],
])('validates %s kopecks against an unpaid 1,200.00 as %s', (kopecks, expectedError) => {
  expect(validateAmount(kopecks, { invoiceId: null, unpaidKopecks: 120_000 })).toBe(expectedError);
});

test('sends kopecks with two decimal places', () => {
  expect([1, 1999, 120050].map(toApiAmount)).toEqual(['0.01', '19.99', '1200.50']);
});

test.each([
  ['failed', { status: 'failed', failureReason: 'declined' }],
  ['cancelled', { status: 'failed', failureReason: 'cancelled' }],
  ['succeeded', { status: 'succeeded' }],
  ['partlyRefunded', { status: 'succeeded', refundedAmount: '0.01' }],
  ['refunded', { status: 'refunded', refundedAmount: '1200.00' }],
] as const)('reports the outcome %s for %j', (expectedOutcome, fields) => {
  expect(getPaymentOutcome(buildPendingPayment(fields))).toBe(expectedOutcome);
});
