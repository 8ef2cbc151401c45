import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that formats `YYYY-MM` with a capital letter, which Russian month names lack. */
export function useMonthFormatter() {
  const { formatDay } = useFormatters();
  return (month: string) => {
    const text = formatDay(month, 'MMMM YYYY');
    return text[0].toUpperCase() + text.slice(1);
  };
}
