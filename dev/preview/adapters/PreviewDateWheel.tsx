import { DAY_FORMAT, moment } from '../../../src/domain/time';
import type { DateWheelProps } from '../../../src/infrastructure/adapters/appAdapters';

export function PreviewDateWheel({ mode, label, value, minimumValue, maximumValue, isDark, onChange }: DateWheelProps) {
  const valueFormat = mode === 'date' ? DAY_FORMAT : 'HH:mm';
  const formatValue = (date?: Date) => date && moment(date).format(valueFormat);
  return (
    <input
      className={isDark ? 'date-input dark' : 'date-input'}
      type={mode}
      aria-label={label}
      value={formatValue(value)}
      min={formatValue(minimumValue)}
      max={formatValue(maximumValue)}
      onChange={({ target }) => target.value && onChange(moment(target.value, valueFormat).toDate())}
    />
  );
}
