import { useTranslation } from 'react-i18next';
import type { AccountResponse } from '../../domain/api';
import { toKopecks } from '../../domain/money';
import { getDay } from '../../domain/time';
import { useRuntime } from '../providers/RuntimeContext';
import { useFormatters } from './useFormatters';
import { useTimeZone } from './useUser';

/** The line under the provider's balance. */
export function useDueNote({ dueAmount, dueDate }: AccountResponse): { text: string; isOverdue?: boolean } {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormatters();
  const today = getDay(useRuntime().clock.now(), useTimeZone());
  const amount = formatAmount(dueAmount);

  if (toKopecks(dueAmount) === 0) {
    return { text: t('home.nothingDue') };
  }
  if (!dueDate) {
    return { text: t('home.due', { amount }) };
  }
  const isOverdue = dueDate < today;
  return { text: t(isOverdue ? 'topUp.overdue' : 'home.dueBy', { amount, day: formatDay(dueDate) }), isOverdue };
}
