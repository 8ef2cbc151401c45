import { WEEKDAYS } from '../../../domain/schedule';
import { moment } from '../../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';

export function useWeekdays() {
  const { language } = useFormatters();
  return WEEKDAYS.map(day => {
    const date = moment.utc().isoWeekday(day).locale(language);
    const shortName = date.format('ddd');
    return { day, name: date.format('dddd'), shortName: shortName[0].toUpperCase() + shortName.slice(1) };
  });
}
