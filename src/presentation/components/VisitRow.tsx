import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getGivenName } from '../../domain/names';
import type { DoorVisit, VisitOutcome } from '../../domain/visits';
import { RADII } from '../constants/layout';
import { useIsLargeText } from '../hooks/useFontScale';
import { useFormatters } from '../hooks/useFormatters';
import { useUserQuery } from '../hooks/useUser';
import { IconDisc, type TonedIcon } from './Icon';
import { ListRow } from './ListRow';
import { Snapshot } from './Snapshot';

export const OUTCOME_ICONS: Record<VisitOutcome, TonedIcon> = {
  ringing: { name: 'phone-ring', tone: 'warning' },
  answered: { name: 'phone-incoming', tone: 'primary' },
  missed: { name: 'phone-missed', tone: 'error' },
  declined: { name: 'phone-hangup', tone: 'neutral' },
  opened: { name: 'door-open', tone: 'success' },
  unconfirmed: { name: 'door-open', tone: 'warning' },
};

function useVisitTitle({ outcome, event }: DoorVisit): string {
  const { t } = useTranslation();
  const ownUserId = useUserQuery().data?.id;
  if (outcome === 'opened' && event.guestName !== null) {
    return event.guestName ? t('events.guest', { name: event.guestName }) : t('events.guestPass');
  }
  if (outcome === 'answered' || outcome === 'opened') {
    if (event.userId === ownUserId) {
      return t(`events.${outcome}ByYou`);
    }
    if (event.userName) {
      return t(`events.${outcome}By`, { name: getGivenName(event.userName) });
    }
  }
  return t(`events.outcomes.${outcome}`);
}

interface VisitRowProps {
  visit: DoorVisit;
  /** Goes before the time: the door or the day, where the screen does not already say it. */
  context?: string;
  trailing?: ReactNode;
  onPress(visit: DoorVisit): void;
}

export function VisitRow({ visit, context, trailing, onPress }: VisitRowProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const isLargeText = useIsLargeText();
  const { call, guestName, snapshotUrl, timeZone, userName } = visit.event;
  const details = [
    context,
    formatInstant(visit.startMs, timeZone),
    call?.talkSeconds && t('events.seconds', { seconds: call.talkSeconds }),
    visit.outcome === 'answered' && visit.wasDoorOpened && t('events.letIn'),
    visit.outcome === 'unconfirmed' && (guestName ?? getGivenName(userName ?? '')),
  ];

  return (
    <ListRow
      title={useVisitTitle(visit)}
      subtitle={details.filter(Boolean).join('\u00A0· ')}
      leading={<Snapshot url={snapshotUrl} style={[styles.picture, isLargeText && styles.narrowPicture]} />}
      trailing={trailing ?? <IconDisc {...OUTCOME_ICONS[visit.outcome]} size={32} />}
      // An event without a snapshot has left the archive, so there is nothing to play.
      onPress={snapshotUrl ? () => onPress(visit) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 76, height: 52, borderRadius: RADII.field },
  narrowPicture: { width: 52 },
});
