import { Platform, View } from 'react-native';
import { FIXED_COLORS } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// iOS has no trait for a tab, so VoiceOver would read it as plain text.
const SEGMENT_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={SEGMENT_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <AppText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'neutral'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: palette.tones.neutral.tint },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  label: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs, borderRadius: RADII.field - 3 },
  selectedLabel: { backgroundColor: palette.selectedSegment, boxShadow: `0 1px 3px ${FIXED_COLORS.shadow}` },
}));
