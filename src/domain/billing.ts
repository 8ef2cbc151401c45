import type { ServiceCode, ServiceResponse, StatementLineResponse, StatementResponse } from './api';
import { toKopecks } from './money';

const SERVICE_CODES: ServiceCode[] = ['internet', 'tv', 'intercom', 'socket', 'parking', 'wifi'];

export interface StatementMonth {
  /** `YYYY-MM`. */
  month: string;
  openingBalance: string;
  closingBalance: string;
  lines: StatementLineResponse[];
  chargedKopecks: number;
}

function sumKopecks(amounts: string[]): number {
  return amounts.reduce((total, amount) => total + toKopecks(amount), 0);
}

/** A refund or a debt brought forward lowers the balance, but is not a cost of the month. */
function isCost({ kind, type }: StatementLineResponse): boolean {
  return kind === 'charge' && (type === 'fee' || type === 'adjustment');
}

/** Returns the page's months, newest first, with the lines of `serviceCode`, or with all lines if it is null. */
export function getStatementMonths(statement: StatementResponse, serviceCode: ServiceCode | null): StatementMonth[] {
  const serviceLines = statement.items.filter(line => serviceCode === null || line.serviceCode === serviceCode);
  return statement.months.map(month => {
    const lines = serviceLines.filter(line => line.date.startsWith(month.month));
    return { ...month, lines, chargedKopecks: sumKopecks(lines.filter(isCost).map(line => line.amount)) };
  });
}

/** Lists the services that have a line on the page, and the selected one. */
export function listFilterServices(statement: StatementResponse, selectedCode: ServiceCode | null): ServiceCode[] {
  return SERVICE_CODES.filter(code => code === selectedCode || statement.items.some(line => line.serviceCode === code));
}

export function isServiceConnected({ state }: ServiceResponse): boolean {
  return state === 'active' || state === 'pending_off';
}

export function getMonthlyTotalKopecks(services: ServiceResponse[]): number {
  return sumKopecks(services.filter(isServiceConnected).map(service => service.monthlyFee));
}
