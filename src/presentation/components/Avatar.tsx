import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/profile';
import { RADII } from '../constants/layout';
import { usePalette } from '../providers/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Decorative: the name beside it carries the label. */
export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  const palette = usePalette();
  const initials = getInitials(name);
  const color = isLarge ? 'white' : 'primary';
  const backgroundColor = isLarge ? palette.primaryFill : palette.tones.primary.tint;

  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, { backgroundColor }]}>
      {initials ? (
        <AppText variant={isLarge ? 'heading' : 'bodyStrong'} color={color} allowFontScaling={false}>
          {initials}
        </AppText>
      ) : (
        <Icon name="account" size={isLarge ? 30 : 22} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  large: { width: 56, height: 56 },
});
