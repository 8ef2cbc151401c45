import { useTranslation } from 'react-i18next';
import type { GuestPassResponse } from '../../../domain/api';
import { getDay } from '../../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../providers/RuntimeContext';

/** `validity` applies to an active pass, which ends today or tomorrow. */
export function usePassDescription({ guestName, isSingleUse, expiresAt }: GuestPassResponse, timeZone: string) {
  const { t } = useTranslation();
  const time = useFormatters().formatInstant(expiresAt, timeZone);
  const endsToday = getDay(expiresAt, timeZone) === getDay(useRuntime().clock.now(), timeZone);
  return {
    name: guestName || t('guestPasses.unnamed'),
    kind: t(isSingleUse ? 'guestPasses.singleUse' : 'guestPasses.reusable'),
    validity: t(endsToday ? 'guestPasses.untilToday' : 'guestPasses.untilTomorrow', { time }),
  };
}
