import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IntercomEventResponse } from '../../../domain/api';
import { getDay } from '../../../domain/time';
import { groupEventsIntoVisits } from '../../../domain/visits';
import { EmptyListCard, ListCard } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { VisitRow } from '../../components/VisitRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlayVisit } from '../../hooks/usePlayVisit';

const VISIT_COUNT = 3;

export function RecentVisitors({ events, onSeeAll }: { events: IntercomEventResponse[]; onSeeAll(): void }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const playVisit = usePlayVisit();
  const visits = groupEventsIntoVisits(events).slice(0, VISIT_COUNT);

  return (
    <View>
      <SectionHeading title={t('home.recentVisitors')} action={{ label: t('common.seeAll'), onPress: onSeeAll }} />
      {visits.length === 0 ? (
        <EmptyListCard message={t('home.noVisitors')} />
      ) : (
        <ListCard>
          {visits.map(visit => {
            const { timeZone } = visit.event;
            const day = formatRelativeDay(getDay(visit.startMs, timeZone), timeZone);
            return <VisitRow key={visit.id} visit={visit} context={day} onPress={playVisit} />;
          })}
        </ListCard>
      )}
    </View>
  );
}
