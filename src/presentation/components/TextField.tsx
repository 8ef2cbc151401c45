import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACE } from '../constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography';
import { createThemedStyles, useIsDark, usePalette } from '../providers/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FieldProps {
  label: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  // On a phone, the alert role is read only when the screen reader's focus reaches it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <AppText variant="caption" color="error" style={styles.grow}>
        {message}
      </AppText>
    </View>
  );
}

function LabelledField({ label, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={useStyles().field}>
      <AppText aria-hidden variant="label" color="neutral">
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

/** The props that give any text input the app's look, including its focus and error borders. */
export function useInputProps(hasError: boolean) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return {
    style: [styles.box, styles.input, isFocused && styles.focusedBox, hasError && styles.invalidBox],
    placeholderTextColor: usePalette().secondaryText,
    keyboardAppearance: useIsDark() ? ('dark' as const) : ('light' as const),
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}

export function TextField({
  label,
  error,
  ...props
}: FieldProps & Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>) {
  const styles = useStyles();
  const inputProps = useInputProps(Boolean(error));
  return (
    <LabelledField label={label} error={error}>
      <TextInput
        aria-label={label}
        // iOS scrolls a multiline field above the keyboard only if the field itself does not scroll.
        scrollEnabled={!props.multiline}
        {...inputProps}
        {...props}
        style={[inputProps.style, props.multiline && styles.multiline]}
      />
    </LabelledField>
  );
}

interface SelectFieldProps extends FieldProps {
  icon: IconName;
  value: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** Looks like a text field, and opens a sheet. */
export function SelectField({ label, error, icon, value, placeholder, onPress }: SelectFieldProps) {
  const styles = useStyles();
  return (
    <LabelledField label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${value || placeholder}`}
        onPress={() => onPress()}
        style={[styles.box, styles.select, Boolean(error) && styles.invalidBox]}
      >
        <Icon name={icon} size={22} color={value ? 'primary' : 'secondary'} />
        <AppText variant="input" color={value ? 'text' : 'secondary'} style={styles.grow}>
          {value || placeholder}
        </AppText>
        <Icon name="chevron-down" size={20} color="secondary" />
      </Touchable>
    </LabelledField>
  );
}

const useStyles = createThemedStyles(palette => ({
  field: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.field,
    backgroundColor: palette.surface,
  },
  focusedBox: { borderColor: palette.tones.primary.text },
  invalidBox: { borderColor: palette.tones.error.text },
  input: { ...TEXT_VARIANTS.input, color: palette.text },
  multiline: { minHeight: 116, textAlignVertical: 'top' },
  select: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  error: { flexDirection: 'row', gap: 6 },
  grow: { flex: 1 },
}));
