import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../constants/layout';
import { usePalette } from '../providers/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

export function Banner({ message, icon, tone = 'warning', action }: BannerProps) {
  const banner = (
    <View role="alert" style={[styles.banner, { backgroundColor: usePalette().tones[tone].tint }]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
        {action && ' '}
        {action && (
          <AppText variant="labelStrong" color={tone} style={styles.link}>
            {action.label}
          </AppText>
        )}
      </AppText>
    </View>
  );
  return action ? <Touchable onPress={() => action.onPress()}>{banner}</Touchable> : banner;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
  message: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
