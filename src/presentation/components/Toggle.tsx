import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FIXED_COLORS } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII, TRANSITION_DURATION_MS } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange(isChecked: boolean): void;
}

export function Toggle({ label, isChecked, isDisabled, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  track: { width: 50, padding: 3, borderRadius: RADII.full, backgroundColor: FIXED_COLORS.uncheckedTrack },
  checkedTrack: { backgroundColor: palette.primaryFill },
  thumb: { width: 24, height: 24, borderRadius: RADII.full, backgroundColor: FIXED_COLORS.white },
}));
