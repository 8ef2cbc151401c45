import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADII, SPACE } from '../../constants/layout';
import { createThemedStyles, useIsDark } from '../../providers/PaletteContext';

export const SMS_CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One invisible input over six cells, so that paste and SMS autofill work as in any field. */
export function CodeField({ value, hasError, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function changeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // Typing after a full, rejected code starts the next one.
    const isNextCode = value.length === SMS_CODE_LENGTH && digits.length > SMS_CODE_LENGTH;
    if (digits !== value) {
      onChange((isNextCode ? digits.slice(SMS_CODE_LENGTH) : digits).slice(0, SMS_CODE_LENGTH));
    }
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SMS_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === value.length && styles.activeCell, hasError && styles.invalidCell]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('code.field')}
        value={value}
        // A tap would otherwise move the hidden caret into the middle of the code.
        selection={{ start: value.length, end: value.length }}
        onChangeText={changeText}
        keyboardAppearance={useIsDark() ? 'dark' : 'light'}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  cells: { flexDirection: 'row', gap: SPACE.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.field,
    backgroundColor: palette.background,
  },
  activeCell: { borderColor: palette.tones.primary.text },
  invalidCell: { borderColor: palette.tones.error.text },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
