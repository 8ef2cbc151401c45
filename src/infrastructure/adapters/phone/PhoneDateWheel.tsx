import DatePicker from 'react-native-date-picker';
import type { DateWheelProps } from '../appAdapters';

// British English gives the day-first order and the 24-hour clock that the rest of the app uses.
const PICKER_LOCALES = { en: 'en-GB', ru: 'ru' };

export function PhoneDateWheel({
  mode,
  label,
  value,
  minimumValue,
  maximumValue,
  language,
  isDark,
  onChange,
}: DateWheelProps) {
  return (
    <DatePicker
      accessibilityLabel={label}
      mode={mode}
      date={value}
      minimumDate={minimumValue}
      maximumDate={maximumValue}
      locale={PICKER_LOCALES[language]}
      is24hourSource="locale"
      theme={isDark ? 'dark' : 'light'}
      onDateChange={onChange}
    />
  );
}
