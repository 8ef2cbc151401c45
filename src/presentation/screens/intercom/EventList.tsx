import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { EventFilter } from '../../../domain/api';
import { groupBy } from '../../../domain/collections';
import { getDay } from '../../../domain/time';
import type { DoorVisit } from '../../../domain/visits';
import { createEventsQuery } from '../../../infrastructure/services/intercom.service';
import { Button } from '../../components/Button';
import { ListCardItem } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { MessageState } from '../../components/MessageState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useScreenListProps } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton } from '../../components/Skeleton';
import { usePagedListProps } from '../../components/usePagedListProps';
import { VisitRow } from '../../components/VisitRow';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { usePlayVisit } from '../../hooks/usePlayVisit';
import { useRuntime } from '../../providers/RuntimeContext';

const EVENT_FILTERS: EventFilter[] = ['all', 'calls', 'missed', 'openings'];

function groupVisitsByDay(visits: DoorVisit[]) {
  return [...groupBy(visits, visit => getDay(visit.startMs, visit.event.timeZone))].map(([day, data]) => ({
    key: day,
    day,
    data,
  }));
}

export function EventList() {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const playVisit = usePlayVisit();
  const [filter, setFilter] = useState<EventFilter>('all');
  const eventsQuery = useInfiniteQuery(createEventsQuery(useRuntime().api, filter));
  const listProps = useScreenListProps(eventsQuery.refetch);
  const pagedListProps = usePagedListProps(eventsQuery);

  return (
    <>
      <View style={styles.filters}>
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={EVENT_FILTERS.map(value => ({ value, label: t(`events.filters.${value}`) }))}
        />
      </View>
      <QueryBoundary query={eventsQuery} skeleton={<ListSkeleton rowCount={6} hasPictures />}>
        {visits => (
          <SectionList
            {...listProps}
            {...pagedListProps}
            key={filter}
            contentContainerStyle={[listProps.contentContainerStyle, styles.list]}
            sections={groupVisitsByDay(visits)}
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({ section }) => (
              <SectionHeading title={formatRelativeDay(section.day, section.data[0].event.timeZone)} />
            )}
            renderItem={({ item, index, section }) => (
              <ListCardItem index={index} itemCount={section.data.length}>
                <VisitRow visit={item} context={item.event.panelName} onPress={playVisit} />
              </ListCardItem>
            )}
            ListEmptyComponent={
              filter === 'all' ? (
                <MessageState icon="history" title={t('events.emptyTitle')} message={t('events.emptyMessage')} />
              ) : (
                <MessageState icon="filter-outline" title={t('events.emptyFilterTitle')}>
                  <Button label={t('events.showAll')} onPress={() => setFilter('all')} />
                </MessageState>
              )
            }
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  list: { paddingTop: 0 },
});
