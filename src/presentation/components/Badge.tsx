import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { RADII, SPACE } from '../constants/layout';
import { COMPACT_FONT_SCALE } from '../constants/typography';
import { usePalette } from '../providers/PaletteContext';
import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().tones[tone].tint }]}>
      <AppText variant="small" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACE.xs, borderRadius: RADII.full },
});
