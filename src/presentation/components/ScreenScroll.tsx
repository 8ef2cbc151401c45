import { useState, type PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import { usePalette } from '../providers/PaletteContext';
import { useBottomInset } from './ScreenLayout';

type Refetch = () => Promise<unknown>;

/** The padding and pull to refresh of a screen's `FlatList` or `SectionList`. */
export function useScreenListProps(refetch?: Refetch) {
  const palette = usePalette();
  const paddingBottom = SPACE.lg + useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: [styles.listContent, { paddingBottom }],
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
  const listProps = useScreenListProps(onRefresh);
  return (
    <ScrollView {...listProps} contentContainerStyle={[listProps.contentContainerStyle, styles.cardGap]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  listContent: { flexGrow: 1, padding: SPACE.lg },
  cardGap: { gap: SPACE.md },
});
