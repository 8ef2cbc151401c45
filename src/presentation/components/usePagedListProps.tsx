import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT } from '../constants/layout';
import { Spinner } from './Spinner';

/** Makes a `FlatList` or `SectionList` load the next page of `query` at its end. */
export function usePagedListProps({ hasNextPage, isFetchingNextPage, fetchNextPage }: UseInfiniteQueryResult) {
  const { t } = useTranslation();

  return {
    onEndReached: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
    // A list reports its end again whenever its height changes, so a footer that came and went with the spinner
    // would repeat a failing request without end.
    ListFooterComponent: hasNextPage ? (
      <View style={styles.footer}>{isFetchingNextPage && <Spinner label={t('common.loading')} />}</View>
    ) : null,
  };
}

const styles = StyleSheet.create({ footer: { height: CONTROL_HEIGHT, justifyContent: 'center' } });
