import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../domain/time';
import { requestTestCall } from '../../../infrastructure/services/callCheck.service';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OfflineNote, RetryBanner } from '../../components/QueryBoundary';
import { SPACE } from '../../constants/layout';
import { useSecondsLeft } from '../../hooks/useCurrentTime';
import { useIntercomsQuery } from '../../hooks/useIntercoms';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';

const LOCKED_TEST_DELAY_MS = 10 * SECOND_MS;

export function TestCallCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: intercoms, error, refetch } = useIntercomsQuery();
  const hasNoIntercom = intercoms?.length === 0;

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="subheading">
          {t('call.testRinging')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t(hasNoIntercom ? 'callCheck.testNeedsIntercom' : 'callCheck.testMessage')}
        </AppText>
      </View>
      {isOnline && error && !intercoms && <RetryBanner error={error} onRetry={refetch} />}
      {!hasNoIntercom && <TestCallButtons intercomId={intercoms?.[0].id} />}
    </Card>
  );
}

function TestCallButtons({ intercomId }: { intercomId?: string }) {
  const { t } = useTranslation();
  const { api, adapters } = useRuntime();
  const isDisabled = !useIsOnline() || !intercomId;
  const [ringAtMs, setRingAtMs] = useState<number | null>(null);
  // The response is ignored, so that the call arrives the way a visitor's does.
  const { mutate: startTestCall, isPending } = useMutation({
    mutationFn: (id: string) => requestTestCall(api, id),
  });

  useEffect(() => {
    if (ringAtMs && intercomId) {
      const timer = setTimeout(() => {
        setRingAtMs(null);
        startTestCall(intercomId);
      }, ringAtMs - Date.now());
      return () => clearTimeout(timer);
    }
  }, [intercomId, ringAtMs, startTestCall]);

  if (ringAtMs) {
    return (
      <>
        <CountdownBanner ringAtMs={ringAtMs} />
        <Button label={t('common.cancel')} appearance="tinted" onPress={() => setRingAtMs(null)} />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('callCheck.ringNow')}
        icon="phone-ring"
        isDisabled={isDisabled}
        isPending={isPending}
        onPress={() => intercomId && startTestCall(intercomId)}
      />
      {adapters.push.ringSettings.canRingInBackground && (
        <Button
          label={t('callCheck.ringLocked')}
          icon="lock-outline"
          appearance="tinted"
          isDisabled={isDisabled}
          onPress={() => setRingAtMs(Date.now() + LOCKED_TEST_DELAY_MS)}
        />
      )}
      <OfflineNote message={t('callCheck.testOffline')} />
    </>
  );
}

function CountdownBanner({ ringAtMs }: { ringAtMs: number }) {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(ringAtMs);
  return <Banner icon="timer-outline" tone="success" message={t('callCheck.countdown', { seconds })} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  text: { gap: 2, marginBottom: SPACE.xs },
});
