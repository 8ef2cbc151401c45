import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockReason, InternetStateResponse } from '../../../domain/api';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconDisc, type TonedIcon } from '../../components/Icon';
import { DARK_PALETTE } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useHomeClock } from '../../hooks/useHomeClock';
import { useCanManageBilling } from '../../hooks/useUser';
import { InternetStateAction } from './InternetStateAction';

const ICON_DISCS: Record<BlockReason, TonedIcon> = {
  none: { name: 'web', tone: 'success' },
  schedule: { name: 'weather-night', tone: 'accent' },
  manual: { name: 'pause', tone: 'accent' },
  debt: { name: 'wallet-outline', tone: 'error' },
  no_service: { name: 'web-off', tone: 'neutral' },
};

/** Dark while the internet is off, in both themes. */
export function InternetStateCard({ state }: { state: InternetStateResponse }) {
  const { t } = useTranslation();
  const description = useStateDescription(state);
  const canManageBilling = useCanManageBilling();

  return (
    <Card style={[styles.card, state.blocked && styles.darkCard]}>
      <View style={styles.summary}>
        <IconDisc {...ICON_DISCS[state.reason]} size={48} />
        <View aria-live="polite" style={styles.texts}>
          <AppText variant="heading" color={state.blocked ? 'white' : 'text'}>
            {t(state.blocked ? 'internetState.off' : 'internetState.on')}
          </AppText>
          <AppText color="secondary" style={state.blocked && styles.darkCardText}>
            {description}
          </AppText>
        </View>
      </View>
      {canManageBilling && <InternetStateAction reason={state.reason} />}
    </Card>
  );
}

function useStateDescription({ reason, overrideUntil, nextTransitionAt }: InternetStateResponse): string {
  const { t } = useTranslation();
  const { nowMs, formatTime, formatWeekday, formatDateTime } = useHomeClock();

  function describeInstant(instant: string): string {
    const remainingMs = Date.parse(instant) - nowMs;
    const time = formatTime(instant);
    if (remainingMs >= DAY_MS) {
      return t('internetState.onDay', { day: formatWeekday(instant), time });
    }
    const totalMinutes = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    const parts = [hours && t('internetState.hours', { hours }), minutes && t('internetState.minutes', { minutes })];
    return t('internetState.atTime', { time, duration: parts.filter(Boolean).join('\u00A0') });
  }

  if (reason === 'none' && overrideUntil) {
    return t('internetState.overridden', { time: formatDateTime(overrideUntil) });
  }
  if (nextTransitionAt && (reason === 'none' || reason === 'schedule')) {
    return t(reason === 'none' ? 'internetState.turnsOff' : 'internetState.turnsOn', {
      when: describeInstant(nextTransitionAt),
    });
  }
  return t(`internetState.reasons.${reason}`);
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  darkCard: { backgroundColor: DARK_PALETTE.surface },
  darkCardText: { color: DARK_PALETTE.tones.neutral.text },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
