import { useState, type PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import { usePalette } from '../providers/PaletteContext';

type Refetch = () => Promise<unknown>;

/** The padding and pull to refresh of a screen's `FlatList` or `SectionList`. */
export function useScreenListProps(refetch?: Refetch) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: styles.listContent,
    keyboardShouldPersistTaps: 'handled' as const,
    refreshControl: refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={palette.secondaryText}
        colors={[palette.tones.primary.text]}
        progressBackgroundColor={palette.surface}
      />
    ),
  };
}

/** A screen's scrolling column of cards. */
export function ScreenScroll({ onRefresh, children }: PropsWithChildren<{ onRefresh?: Refetch }>) {
  return (
    <ScrollView {...useScreenListProps(onRefresh)} contentContainerStyle={[styles.listContent, styles.cardGap]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  listContent: { flexGrow: 1, padding: SPACE.lg },
  cardGap: { gap: SPACE.md },
});
