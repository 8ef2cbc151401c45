import { StyleSheet } from 'react-native';
import type { Tone } from '../constants/colors';
import { SPACE } from '../constants/layout';
import { COMPACT_FONT_SCALE } from '../constants/typography';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ShortcutButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
}

/** An icon over its label. Several share a row equally. */
export function ShortcutButton({ icon, label, onPress, tone, isDisabled, isChecked }: ShortcutButtonProps) {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <IconDisc name={icon} tone={isDisabled ? 'neutral' : tone} size={44} />
      <AppText
        variant="small"
        color={isDisabled ? 'secondary' : 'text'}
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.md },
});
