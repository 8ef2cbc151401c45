import { formatKopecks, toKopecks } from '../../src/domain/money';

test.each([
  ['1200.00', 'en', '1,200.00 ₽'],
  ['1234567.50', 'ru', '1 234 567,50 ₽'],
  ['-0.05', 'en', '−0.05 ₽'],
])('formats %s in %s', (amount, language, expected) => {
  expect(formatKopecks(toKopecks(amount), language)).toBe(expected.replaceAll(' ', '\u00A0'));
});
