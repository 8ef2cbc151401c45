import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useCallReadiness } from './useCallReadiness';

export function CallReadinessBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readiness = useCallReadiness();

  if (readiness !== 'blocked') {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      message={t('callCheck.homeWarning')}
      action={{ label: t('callCheck.homeAction'), onPress: () => navigation.navigate('CallCheck') }}
    />
  );
}
