import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceCode, StatementResponse } from '../../../domain/api';
import { getStatementMonths, listFilterServices } from '../../../domain/billing';
import { createStatementQuery } from '../../../infrastructure/services/billing.service';
import { ContractBoundary } from '../../components/ContractBoundary';
import { FilterChips } from '../../components/FilterChips';
import { IconButton } from '../../components/IconButton';
import { MessageState } from '../../components/MessageState';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import { ChargesChart, ChargesChartSkeleton } from './ChargesChart';
import { MonthLines } from './MonthLines';

export function StatementSection() {
  const { t, i18n } = useTranslation();
  const statementQuery = useInfiniteQuery(createStatementQuery(useRuntime().api, i18n.language));
  const skeleton = (
    <>
      <ChargesChartSkeleton />
      <ListSkeleton />
    </>
  );

  return (
    <ContractBoundary query={statementQuery} skeleton={skeleton}>
      {pages => (
        <ScreenScroll onRefresh={statementQuery.refetch}>
          {pages[0].items.length > 0 || pages[0].nextCursor ? (
            <StatementPages pages={pages} query={statementQuery} />
          ) : (
            <MessageState
              icon="file-document-outline"
              title={t('statement.emptyTitle')}
              message={t('statement.emptyMessage')}
            />
          )}
        </ScreenScroll>
      )}
    </ContractBoundary>
  );
}

/** Shows one six-month page at a time. */
function StatementPages({ pages, query }: { pages: StatementResponse[]; query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [requestedMonth, setRequestedMonth] = useState<string>();
  const [filter, setFilter] = useState<ServiceCode | 'all'>('all');

  // The last loaded page stays visible until the requested one arrives.
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const page = pages[pageIndex];
  const isEarlierPageLoaded = pageIndex < pages.length - 1;
  const canLoadEarlierPage = query.hasNextPage && !query.isFetchingNextPage && isOnline;
  const serviceCode = filter === 'all' ? null : filter;
  const months = getStatementMonths(page, serviceCode);
  const selectedMonth = months.find(({ month }) => month === requestedMonth) ?? months[0];
  const filters = ['all' as const, ...listFilterServices(page, serviceCode)];

  function showEarlierPage() {
    setRequestedPageIndex(pageIndex + 1);
    if (!isEarlierPageLoaded) {
      query.fetchNextPage();
    }
  }

  const pager = (
    <>
      <IconButton
        icon="chevron-left"
        label={t('statement.earlierMonths')}
        isDisabled={!isEarlierPageLoaded && !canLoadEarlierPage}
        onPress={showEarlierPage}
      />
      <IconButton
        icon="chevron-right"
        label={t('statement.laterMonths')}
        isDisabled={pageIndex === 0}
        onPress={() => setRequestedPageIndex(pageIndex - 1)}
      />
    </>
  );

  return (
    <>
      <ChargesChart
        months={months}
        selectedMonth={selectedMonth}
        onSelectMonth={setRequestedMonth}
        headerRight={pages[0].nextCursor ? pager : null}
      />
      <FilterChips
        options={filters.map(value => ({ value, label: t(`statement.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <MonthLines month={selectedMonth} serviceCode={serviceCode} isEmailEnabled={page.emailEnabled} />
    </>
  );
}
