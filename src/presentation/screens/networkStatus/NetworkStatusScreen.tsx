import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../data/requestError';
import type { NetworkStatusResponse } from '../../../domain/api';
import { formatMinutesAndSeconds, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { createNetworkStatusQuery, restartNetworkCheck } from '../../../infrastructure/services/internet.service';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ValueRow } from '../../components/ListRow';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { showErrorToast } from '../../components/toasts';
import { useSecondsLeft } from '../../hooks/useCurrentTime';
import { useHomeClock } from '../../hooks/useHomeClock';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import { DiagnosisCard } from './DiagnosisCard';

export function NetworkStatusScreen() {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { nowMs, formatDateTime } = useHomeClock();
  const statusQuery = useQuery(createNetworkStatusQuery(api));
  const [retryAtMs, setRetryAtMs] = useState(0);
  const checkMutation = useMutation({
    mutationFn: () => restartNetworkCheck(api, queryClient),
    onError(error) {
      showErrorToast(error);
      setRetryAtMs(Date.now() + Number(toRequestError(error).details.retryAfterSeconds ?? 0) * SECOND_MS);
    },
  });

  function describeCheckTime({ checkedAt }: NetworkStatusResponse): string {
    return nowMs - Date.parse(checkedAt) < MINUTE_MS
      ? t('networkStatus.checkedJustNow')
      : t('networkStatus.checkedAt', { time: formatDateTime(checkedAt) });
  }

  return (
    <ScreenLayout
      title={t('networkStatus.title')}
      subtitle={statusQuery.data && describeCheckTime(statusQuery.data)}
      footer={
        statusQuery.data && (
          <CheckButton retryAtMs={retryAtMs} isPending={checkMutation.isPending} onPress={checkMutation.mutate} />
        )
      }
    >
      <QueryBoundary query={statusQuery} skeleton={<NetworkStatusSkeleton />}>
        {status => (
          <ScreenScroll onRefresh={statusQuery.refetch}>
            <DiagnosisCard network={status} isChecking={checkMutation.isPending} />
            {status.outageText ? <OutageBanner text={status.outageText} etaAt={status.etaAt} /> : null}
            <ListCard>
              <ValueRow label={t('networkStatus.line')}>
                <Badge
                  label={t(`networkStatus.lineStates.${status.line}`)}
                  tone={status.line === 'up' ? 'success' : 'error'}
                />
              </ValueRow>
              <ValueRow label={t('networkStatus.router')}>
                <Badge
                  label={t(`networkStatus.routerStates.${status.router}`)}
                  tone={status.router === 'online' ? 'success' : 'neutral'}
                />
              </ValueRow>
              <ValueRow label={t('networkStatus.speedTier')}>
                {t('networkStatus.speed', { tierMbps: status.tierMbps })}
              </ValueRow>
            </ListCard>
          </ScreenScroll>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

function CheckButton({ retryAtMs, ...buttonProps }: { retryAtMs: number; isPending: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const secondsLeft = useSecondsLeft(retryAtMs);
  return (
    <>
      <Button
        icon="refresh"
        label={
          secondsLeft > 0
            ? t('networkStatus.checkAgainIn', { time: formatMinutesAndSeconds(secondsLeft) })
            : t('networkStatus.restartCheck')
        }
        isDisabled={!isOnline || secondsLeft > 0}
        {...buttonProps}
      />
      <OfflineNote message={t('networkStatus.offlineNote')} />
    </>
  );
}

function OutageBanner({ text, etaAt }: { text: string; etaAt: string | null }) {
  const { t } = useTranslation();
  const { nowMs, formatDateTime } = useHomeClock();

  function describeEta(): string {
    if (!etaAt) {
      return t('networkStatus.etaUnknown');
    }
    return t(Date.parse(etaAt) > nowMs ? 'networkStatus.eta' : 'networkStatus.etaMissed', {
      time: formatDateTime(etaAt),
    });
  }

  return <Banner icon="wrench-outline" message={`${text}\n${describeEta()}`} />;
}

function NetworkStatusSkeleton() {
  return (
    <>
      <Card>
        <SkeletonBlock height={150} />
      </Card>
      <ListSkeleton rowCount={3} />
    </>
  );
}
