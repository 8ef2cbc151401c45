import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NetworkDiagnosis, NetworkSummary } from '../../../domain/api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useShowTab } from '../../navigation/useShowTab';
import { ConnectionDiagram } from './ConnectionDiagram';

const DIAGNOSES_FOR_SUPPORT: NetworkDiagnosis[] = ['line_down', 'router_offline', 'router_unresponsive'];

export function DiagnosisCard({ network, isChecking }: { network: NetworkSummary; isChecking: boolean }) {
  const { t } = useTranslation();
  const textKey = useTextKey(network.diagnosis, isChecking);
  const nextStep = useNextStep(network.diagnosis);

  return (
    <Card style={styles.card}>
      <ConnectionDiagram network={network} isChecking={isChecking} />
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {t(`${textKey}.title`)}
        </AppText>
        <AppText color="secondary" isCentered>
          {t(`${textKey}.advice`)}
        </AppText>
      </View>
      {nextStep && !isChecking && <Button appearance="tinted" size="compact" {...nextStep} />}
    </Card>
  );
}

function useTextKey(diagnosis: NetworkDiagnosis, isChecking: boolean) {
  const isOnline = useIsOnline();
  if (isChecking) {
    return 'networkStatus.checking';
  }
  // The phone may be offline because the home's internet has failed since the cached check.
  return !isOnline && diagnosis === 'healthy'
    ? 'networkStatus.outdated'
    : (`networkStatus.diagnoses.${diagnosis}` as const);
}

function useNextStep(diagnosis: NetworkDiagnosis) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showTab = useShowTab();
  if (diagnosis === 'blocked') {
    return { label: t('networkStatus.showBlock'), onPress: () => navigation.navigate('InternetSchedule') };
  }
  return DIAGNOSES_FOR_SUPPORT.includes(diagnosis)
    ? { label: t('networkStatus.contactSupport'), onPress: () => showTab('Support', { section: 'chat' }) }
    : null;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  texts: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
