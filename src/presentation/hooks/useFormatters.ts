import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressResponse } from '../../domain/api';
import { capitalizeText, type Language } from '../../domain/language';
import { formatKopecks, toKopecks } from '../../domain/money';
import { addDays, getDay, moment, type Instant } from '../../domain/time';
import { useRuntime } from '../providers/RuntimeContext';

type StreetAddress = Pick<AddressResponse, 'street' | 'building' | 'flat'>;

/** Dates are shown in the building's time zone, not the phone's. A `day` is `YYYY-MM-DD`, a `month` `YYYY-MM`. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { clock } = useRuntime();
  const language = i18n.language as Language;

  return useMemo(() => {
    const formatDay = (day: string, pattern = 'D MMM') => moment.utc(day).locale(language).format(pattern);
    const formatInstant = (instant: Instant, timeZone: string, pattern = 'HH:mm') =>
      moment.tz(instant, timeZone).locale(language).format(pattern);

    function formatRelativeDay(day: string, timeZone: string): string {
      const today = getDay(clock.now(), timeZone);
      if (day === today) {
        return t('common.today');
      }
      if (day === addDays(today, -1)) {
        return t('common.yesterday');
      }
      return formatDay(day, moment.utc(day).isSame(moment.utc(today), 'year') ? 'D MMMM' : 'D MMMM YYYY');
    }

    return {
      language,
      formatDay,
      formatInstant,
      formatRelativeDay,
      formatMonth: (month: string) => capitalizeText(formatDay(month, 'MMMM YYYY')),
      formatKopecks: (kopecks: number) => formatKopecks(kopecks, language),
      formatAmount: (amount: string) => formatKopecks(toKopecks(amount), language),
      formatBuilding: ({ street, building }: StreetAddress) => t('common.building', { street, building }),
      formatFlat: ({ street, building, flat }: StreetAddress) =>
        flat ? t('common.flat', { street, building, flat }) : t('common.building', { street, building }),
    };
  }, [clock, language, t]);
}
