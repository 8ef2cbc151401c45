import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../providers/PaletteContext';
import { useWeekdays } from './useWeekdays';

const CHIP_MARGIN = 2;

export function DayChips({ days, isMuted }: { days: number[]; isMuted: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {useWeekdays().map(({ day, shortName }) => (
        <View key={day} style={styles.cell}>
          <DayChip label={shortName} isSelected={days.includes(day)} isMuted={isMuted} />
        </View>
      ))}
    </View>
  );
}

export function DayPicker({ days, onChange }: { days: number[]; onChange(days: number[]): void }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {useWeekdays().map(({ day, name, shortName }) => {
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? days.filter(otherDay => otherDay !== day) : [...days, day].sort())}
            style={[styles.cell, styles.target]}
          >
            <DayChip label={shortName} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

function DayChip({ label, isSelected, isMuted }: { label: string; isSelected: boolean; isMuted?: boolean }) {
  const styles = useStyles();
  const selectedColor = isMuted ? 'text' : 'white';
  return (
    <View style={[styles.chip, isSelected && (isMuted ? styles.mutedChip : styles.selectedChip)]}>
      <AppText
        variant="small"
        color={isSelected ? selectedColor : 'secondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  row: { flexDirection: 'row', marginHorizontal: -CHIP_MARGIN },
  cell: { flex: 1, paddingHorizontal: CHIP_MARGIN },
  target: { minHeight: MIN_TOUCH_SIZE },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADII.field,
    backgroundColor: palette.background,
  },
  selectedChip: { backgroundColor: palette.primaryFill },
  mutedChip: { backgroundColor: palette.chartFill },
}));
