import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DoorVisit } from '../../../domain/visits';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, ListCard } from '../../components/Card';
import type { QueryState } from '../../components/QueryBoundary';
import { ListSkeleton, SkeletonGroup } from '../../components/Skeleton';
import { VisitRow } from '../../components/VisitRow';
import { describeError } from '../../i18n';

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
      <Banner
        icon="alert-circle-outline"
        message={describeError(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    ) : (
      <SkeletonGroup>
        <ListSkeleton rowCount={2} hasPictures />
      </SkeletonGroup>
    );
  }
  if (query.data.length === 0) {
    return (
      <Card>
        <AppText color="secondary">{t('events.emptyDay')}</AppText>
      </Card>
    );
  }
  return (
    <ListCard>
      {query.data.map(visit => (
        <VisitRow key={visit.id} visit={visit} trailing={renderTrailing?.(visit)} onPress={onVisitPress} />
      ))}
    </ListCard>
  );
}
