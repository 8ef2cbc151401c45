import { StyleSheet, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { formatAmountInput, parseAmount } from '../../../domain/payments';
import { AppText } from '../../components/AppText';
import { useInputProps } from '../../components/TextField';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useFontScale, useIsLargeText } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import type { AmountField } from './useAmountForm';

// Digits are regrouped only on blur: while typing, a comma could still become either separator.
const AMOUNT_MASK = Array<RegExp>(13).fill(/[\d\s.,]/);
const COMPACT_WIDTH = 128;
const CURRENCY_INSET = 14;

interface AmountInputProps {
  field: AmountField;
  label: string;
  size: 'compact' | 'large';
}

export function AmountInput({ field, label, size }: AmountInputProps) {
  const { language } = useFormatters();
  const inputProps = useInputProps(Boolean(field.error));
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const textVariant = size === 'large' ? 'title' : 'bodyStrong';
  const { fontFamily, fontSize } = TEXT_VARIANTS[textVariant];
  const textStyle = { fontFamily, fontSize, paddingRight: CURRENCY_INSET + fontSize * fontScale };

  function handleBlur() {
    inputProps.onBlur();
    const kopecks = parseAmount(field.text, language);
    if (kopecks !== null) {
      field.update({ text: formatAmountInput(kopecks, language) });
    }
  }

  return (
    <View style={size === 'compact' && !isLargeText && { width: COMPACT_WIDTH * fontScale }}>
      <MaskInput
        {...inputProps}
        aria-label={label}
        mask={AMOUNT_MASK}
        value={field.text}
        onChangeText={text => field.update({ text })}
        onBlur={handleBlur}
        placeholder={formatAmountInput(0, language)}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        style={[inputProps.style, styles[size], textStyle]}
      />
      <View aria-hidden style={styles.currency}>
        <AppText variant={textVariant}>₽</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACE.sm, paddingLeft: SPACE.sm, textAlign: 'right' },
  large: { minHeight: 60, textAlign: 'right' },
  currency: {
    position: 'absolute',
    top: 0,
    right: CURRENCY_INSET,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
