import { StyleSheet, Text, type TextProps } from 'react-native';
import { FIXED_COLORS, type Tone } from '../constants/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography';
import { usePalette } from '../providers/PaletteContext';

export type ContentColor = Tone | 'text' | 'secondary' | 'white';

export function useContentColor(color: ContentColor): string {
  const palette = usePalette();
  switch (color) {
    case 'text':
      return palette.text;
    case 'secondary':
      return palette.secondaryText;
    case 'white':
      return FIXED_COLORS.white;
    default:
      return palette.tones[color].text;
  }
}

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ContentColor;
  isCentered?: boolean;
  /** Gives all digits one width, so that a running timer does not shift. */
  isTabular?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: useContentColor(color) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

/** The optional line above or below a title. */
export function Caption({ text, numberOfLines }: { text?: string; numberOfLines?: number }) {
  return text ? (
    <AppText variant="caption" color="secondary" numberOfLines={numberOfLines}>
      {text}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
