import { useTranslation } from 'react-i18next';
import type { GuestPassResponse } from '../../../domain/api';
import { getDay } from '../../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../providers/RuntimeContext';

/** `validity` and `usage` apply to an active pass, which lasts at most 24 hours. */
export function usePassDescription(
  { guestName, isSingleUse, expiresAt, lastUsedAt }: GuestPassResponse,
  timeZone: string,
) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const today = getDay(useRuntime().clock.now(), timeZone);
  const isToday = (instant: string) => getDay(instant, timeZone) === today;

  return {
    name: guestName || t('guestPasses.unnamed'),
    kind: t(isSingleUse ? 'guestPasses.singleUse' : 'guestPasses.reusable'),
    validity: t(isToday(expiresAt) ? 'guestPasses.untilToday' : 'guestPasses.untilTomorrow', {
      time: formatInstant(expiresAt, timeZone),
    }),
    usage: lastUsedAt
      ? t(isToday(lastUsedAt) ? 'guestPasses.lastUsedToday' : 'guestPasses.lastUsedYesterday', {
          time: formatInstant(lastUsedAt, timeZone),
        })
      : t('guestPasses.unused'),
  };
}
