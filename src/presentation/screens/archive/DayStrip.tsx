import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../providers/PaletteContext';

const DAY_WIDTH = 48;
const DAY_GAP = 6;
const DAYS_BEFORE_SELECTED = 2;

interface DayStripProps {
  /** Oldest first; the last is today. */
  days: string[];
  selectedDay: string;
  onSelect(day: string): void;
}

export function DayStrip({ days, selectedDay, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = Math.max(0, days.indexOf(selectedDay) - DAYS_BEFORE_SELECTED) * (DAY_WIDTH + DAY_GAP);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {days.map(day => {
        const isSelected = day === selectedDay;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={formatDay(day, 'dddd, D MMMM')}
            aria-checked={isSelected}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="small" color={isSelected ? 'white' : 'secondary'}>
              {day === days.at(-1) ? t('common.today') : formatDay(day, 'ddd')}
            </AppText>
            <AppText variant="subheading" color={isSelected ? 'white' : 'text'}>
              {formatDay(day, 'D')}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(palette => ({
  scroll: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  row: { gap: DAY_GAP, paddingHorizontal: SPACE.lg },
  day: {
    minWidth: DAY_WIDTH,
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADII.field,
    backgroundColor: palette.surface,
  },
  selectedDay: { backgroundColor: palette.primaryFill },
}));
