import type { StyleProp, ViewStyle } from 'react-native';
import { FIXED_COLORS } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { createThemedStyles } from '../providers/PaletteContext';
import type { ContentColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICON_COLORS = { plain: 'text', tinted: 'primary', filled: 'white', overlay: 'white' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  appearance?: keyof typeof DEFAULT_ICON_COLORS;
  color?: ContentColor;
  size?: number;
  isDisabled?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  appearance = 'plain',
  color = DEFAULT_ICON_COLORS[appearance],
  size = MIN_TOUCH_SIZE,
  isDisabled,
  accessibilityHint,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[appearance], { width: size, height: size }, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(palette => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  plain: {},
  tinted: { backgroundColor: palette.tones.primary.tint },
  filled: { backgroundColor: palette.primaryFill },
  overlay: { backgroundColor: FIXED_COLORS.videoScrim },
  disabled: { opacity: 0.4 },
}));
