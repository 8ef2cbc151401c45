import { capitalizeText } from '../../../domain/language';
import { WEEKDAYS } from '../../../domain/schedule';
import { moment } from '../../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';

export function useWeekdays() {
  const { language } = useFormatters();
  return WEEKDAYS.map(day => {
    const date = moment.utc().isoWeekday(day).locale(language);
    return { day, name: date.format('dddd'), shortName: capitalizeText(date.format('ddd')) };
  });
}
