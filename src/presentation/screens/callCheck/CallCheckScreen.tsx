import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestCallSetting, type CallSettingName } from '../../../infrastructure/services/callCheck.service';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { IconDisc, type IconName } from '../../components/Icon';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { RADII, SPACE } from '../../constants/layout';
import { useRuntime } from '../../providers/RuntimeContext';
import { CheckRow } from './CheckRow';
import { ConnectionRow } from './ConnectionRow';
import { TestCallCard } from './TestCallCard';
import { READINESS_TONES, useCallReadiness, useCallSettingsQuery, type CallReadiness } from './useCallReadiness';

const READINESS_ICONS: Record<CallReadiness, IconName> = {
  muted: 'phone-off-outline',
  blocked: 'bell-off-outline',
  disconnected: 'cloud-off-outline',
  incomplete: 'phone-alert-outline',
  foregroundOnly: 'phone-ring-outline',
  ready: 'phone-ring-outline',
};

export function CallCheckScreen() {
  const { t } = useTranslation();
  const { adapters } = useRuntime();
  const settingsQuery = useCallSettingsQuery();
  const readiness = useCallReadiness();
  const requestMutation = useMutation({
    mutationFn: (name: CallSettingName) => requestCallSetting(adapters, name),
    onSettled: () => settingsQuery.refetch(),
  });

  return (
    <ScreenLayout title={t('callCheck.title')}>
      <QueryBoundary query={settingsQuery} skeleton={<CallCheckSkeleton />} isLocal>
        {settings => (
          <ScreenScroll onRefresh={settingsQuery.refetch}>
            {readiness && <ReadinessCard readiness={readiness} />}
            {!adapters.push.ringSettings.canRingInBackground && (
              <Banner icon="information-outline" message={t('callCheck.foregroundOnlyNote')} />
            )}
            <ListCard>
              {settings.map(({ name, isEnabled }) => (
                <CheckRow key={name} name={name} isPassed={isEnabled} onFix={() => requestMutation.mutate(name)} />
              ))}
              <ConnectionRow />
            </ListCard>
            <TestCallCard />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function ReadinessCard({ readiness }: { readiness: CallReadiness }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconDisc name={READINESS_ICONS[readiness]} tone={READINESS_TONES[readiness]} size={56} />
        <View style={styles.summaryText}>
          <AppText role="heading" variant="heading">
            {t(`callCheck.readiness.${readiness}.title`)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t(`callCheck.readiness.${readiness}.message`)}
          </AppText>
        </View>
      </View>
      {readiness === 'muted' && (
        <Button
          label={t('callCheck.unmute')}
          appearance="tinted"
          size="compact"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
    </Card>
  );
}

function CallCheckSkeleton() {
  return (
    <>
      <Card style={styles.summary}>
        <SkeletonBlock width={56} height={56} borderRadius={RADII.full} />
        <View style={[styles.summaryText, styles.card]}>
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock height={12} />
        </View>
      </Card>
      <ListSkeleton rowCount={5} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  summaryText: { flex: 1, gap: 2 },
});
