import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HomeResponse, InternetStateResponse, NetworkSummary, SocketSummary } from '../../../domain/api';
import { DAY_MS } from '../../../domain/time';
import { SPACE } from '../../constants/layout';
import { useHomeClock } from '../../hooks/useHomeClock';
import { DIAGNOSIS_TONES } from '../networkStatus/diagnosisTones';
import { InternetStateCard } from '../schedule/InternetStateCard';
import { describeSocketCounts } from '../sockets/describeSocketCounts';
import { StatusTile } from './StatusTile';

export function HomeNetworkCards({ home: { network, internet, sockets } }: { home: HomeResponse }) {
  return (
    <>
      {internet?.blocked && internet.reason !== 'no_service' && <InternetStateCard state={internet} />}
      {(network || internet || sockets) && (
        <View style={styles.tiles}>
          {network && <NetworkTile network={network} />}
          {internet && <ScheduleTile state={internet} />}
          {sockets && <SocketsTile summary={sockets} />}
        </View>
      )}
    </>
  );
}

function NetworkTile({ network: { diagnosis } }: { network: NetworkSummary }) {
  const { t } = useTranslation();
  return (
    <StatusTile
      icon="router-wireless"
      tone={DIAGNOSIS_TONES[diagnosis]}
      label={t('networkStatus.tileLabel')}
      value={t(`networkStatus.diagnoses.${diagnosis}.badge`)}
      screen="NetworkStatus"
    />
  );
}

function ScheduleTile({ state: { blocked, reason, nextTransitionAt } }: { state: InternetStateResponse }) {
  const { t } = useTranslation();
  const { nowMs, formatTime, formatWeekday } = useHomeClock();

  function describeState(): string {
    if (reason === 'no_service') {
      return t('schedule.tile.noService');
    }
    if (!nextTransitionAt || (blocked && reason !== 'schedule')) {
      return t(blocked ? 'schedule.tile.off' : 'schedule.tile.alwaysOn');
    }
    return Date.parse(nextTransitionAt) - nowMs < DAY_MS
      ? t(blocked ? 'schedule.tile.onAtTime' : 'schedule.tile.offAtTime', { time: formatTime(nextTransitionAt) })
      : t(blocked ? 'schedule.tile.onAtDay' : 'schedule.tile.offAtDay', { day: formatWeekday(nextTransitionAt) });
  }

  return (
    <StatusTile
      icon="clock-outline"
      tone="accent"
      label={t('schedule.tile.label')}
      value={describeState()}
      screen="InternetSchedule"
    />
  );
}

function SocketsTile({ summary }: { summary: SocketSummary }) {
  const { t } = useTranslation();
  const { hasService, totalCount, poweredCount } = summary;

  function describeSockets(): string {
    if (!hasService || totalCount === 0) {
      return t(hasService ? 'sockets.tile.none' : 'sockets.tile.noService');
    }
    return describeSocketCounts(t, summary);
  }

  return (
    <StatusTile
      icon="power-socket-eu"
      tone={hasService && poweredCount > 0 ? 'warning' : 'neutral'}
      label={t('sockets.title')}
      value={describeSockets()}
      screen="Sockets"
    />
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
