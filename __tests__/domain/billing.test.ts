import { buildService, buildStatement, buildStatementLine } from '../../dev/fixtures/billing';
import { getMonthlyTotalKopecks, getStatementMonths, listFilterServices } from '../../src/domain/billing';

test('totals the charges of each month', () => {
  expect(getStatementMonths(buildStatement(), null).map(month => month.chargedKopecks)).toEqual([95000, 55000]);
});

test('totals only the selected service', () => {
  expect(getStatementMonths(buildStatement(), 'tv').map(month => month.chargedKopecks)).toEqual([20000, 0]);
});

test.each(['refund', 'opening_balance'] as const)('leaves a line of type %s out of the charges', type => {
  const statement = buildStatement({ items: [buildStatementLine({ type, serviceCode: null })] });

  expect(getStatementMonths(statement, null)[0].chargedKopecks).toBe(0);
});

test('keeps the selected filter on a page without its lines', () => {
  expect(listFilterServices(buildStatement(), 'socket')).toEqual(['internet', 'tv', 'socket']);
});

test('leaves available services out of the monthly total', () => {
  expect(getMonthlyTotalKopecks([buildService({ state: 'active' }), buildService()])).toBe(20000);
});
