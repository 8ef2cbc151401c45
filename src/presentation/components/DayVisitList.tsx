import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DoorVisit } from '../../domain/visits';
import { EmptyListCard, ListCard } from './Card';
import { RetryBanner, type QueryState } from './QueryBoundary';
import { ListSkeleton, SkeletonGroup } from './Skeleton';
import { VisitRow } from './VisitRow';

interface DayVisitListProps {
  query: QueryState<DoorVisit[]>;
  renderTrailing?(visit: DoorVisit): ReactNode;
  onVisitPress(visit: DoorVisit): void;
}

/** One door's visits of one day, under a player. */
export function DayVisitList({ query, renderTrailing, onVisitPress }: DayVisitListProps) {
  const { t } = useTranslation();

  if (!query.data) {
    return query.error ? (
      <RetryBanner error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonGroup>
        <ListSkeleton rowCount={2} hasPictures />
      </SkeletonGroup>
    );
  }
  if (query.data.length === 0) {
    return <EmptyListCard message={t('events.emptyDay')} />;
  }
  return (
    <ListCard>
      {query.data.map(visit => (
        <VisitRow key={visit.id} visit={visit} trailing={renderTrailing?.(visit)} onPress={onVisitPress} />
      ))}
    </ListCard>
  );
}
