import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

/** Rounds to 10 m, from 1 km to 100 m, and from 10 km to 1 km. Renders nothing for an unknown distance. */
export function DistanceText({ meters }: { meters: number | null }) {
  const { t } = useTranslation();
  if (meters === null) {
    return null;
  }
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  const kilometers = (meters / 1000).toFixed(meters < 9950 ? 1 : 0).replace('.', t('distance.decimalSeparator'));
  return (
    <AppText variant="bodyStrong" color="secondary">
      {roundedMeters < 1000
        ? t('distance.meters', { meters: roundedMeters })
        : t('distance.kilometers', { kilometers })}
    </AppText>
  );
}
