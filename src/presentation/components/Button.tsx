import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FIXED_COLORS, type Palette } from '../constants/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACE } from '../constants/layout';
import { usePalette } from '../providers/PaletteContext';
import { AppText, type ContentColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonAppearance = 'primary' | 'tinted' | 'surface' | 'plain' | 'success' | 'danger' | 'dangerTinted';

const BUTTON_SIZES = {
  compact: { labelVariant: 'bodyStrong', iconSize: 18 },
  regular: { labelVariant: 'subheading', iconSize: 22 },
  large: { labelVariant: 'heading', iconSize: 26 },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  appearance?: ButtonAppearance;
  size?: keyof typeof BUTTON_SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(palette: Palette): Record<ButtonAppearance | 'disabled', [string, ContentColor]> {
  return {
    primary: [palette.primaryFill, 'white'],
    tinted: [palette.tones.primary.tint, 'primary'],
    surface: [palette.surface, 'primary'],
    plain: ['transparent', 'primary'],
    success: [FIXED_COLORS.successFill, 'white'],
    danger: [FIXED_COLORS.dangerFill, 'white'],
    dangerTinted: [palette.tones.error.tint, 'error'],
    disabled: [palette.tones.neutral.tint, 'secondary'],
  };
}

export function Button({
  label,
  onPress,
  appearance = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isPending,
  accessibilityHint,
  style,
}: ButtonProps) {
  const [backgroundColor, color] = getButtonColors(usePalette())[isDisabled ? 'disabled' : appearance];
  const { labelVariant, iconSize } = BUTTON_SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isPending && <Spinner color={color} />}
      {!isPending && icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant={labelVariant} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 14, borderRadius: RADII.field },
  regular: { minHeight: CONTROL_HEIGHT },
  large: { minHeight: 64, borderRadius: RADII.card },
  label: { flexShrink: 1 },
});
