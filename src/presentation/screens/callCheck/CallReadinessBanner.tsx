import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useCallReadiness } from './useCallReadiness';

export function CallReadinessBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readiness = useCallReadiness();

  if (readiness !== 'muted' && readiness !== 'blocked') {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      tone={readiness === 'muted' ? 'neutral' : 'warning'}
      message={t(`callCheck.homeWarnings.${readiness}`)}
      action={{ label: t('callCheck.homeAction'), onPress: () => navigation.navigate('CallCheck') }}
    />
  );
}
