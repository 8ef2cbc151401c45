import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { AppText } from './AppText';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** Goes inside the screen's padding, and scrolls out to the screen's edges. */
export function FilterChips<Value extends string | number>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? 'white' : 'text'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(palette => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.full,
    backgroundColor: palette.surface,
  },
  selectedChip: { backgroundColor: palette.primaryFill },
}));
