import type { Language } from './language';

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  ru: { group: NO_BREAK_SPACE, decimal: ',' },
};

/** Converts an API amount, which always has two decimal places. */
export function toKopecks(amount: string): number {
  return Number(amount.replace('.', ''));
}

export function formatKopecks(kopecks: number, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const digits = String(Math.abs(kopecks)).padStart(3, '0');
  const roubles = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, group);
  const sign = kopecks < 0 ? MINUS_SIGN : '';
  return `${sign}${roubles}${decimal}${digits.slice(-2)}${NO_BREAK_SPACE}₽`;
}
