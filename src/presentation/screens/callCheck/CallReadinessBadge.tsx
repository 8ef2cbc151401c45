import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { READINESS_TONES, useCallReadiness } from './useCallReadiness';

export function CallReadinessBadge() {
  const { t } = useTranslation();
  const readiness = useCallReadiness();
  return readiness && <Badge label={t(`callCheck.readiness.${readiness}.badge`)} tone={READINESS_TONES[readiness]} />;
}
