import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { WifiNetworkResponse } from '../../../domain/api';
import type { WifiOutcome } from '../../../infrastructure/adapters/cityAdapters';
import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { RetryBanner } from '../../components/QueryBoundary';
import { SkeletonBlock, SkeletonGroup } from '../../components/Skeleton';
import type { Tone } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PhoneLocation } from '../../hooks/usePhoneLocation';
import { useRuntime } from '../../providers/RuntimeContext';
import { WifiNetworkCard } from './WifiNetworkCard';

const OUTCOME_APPEARANCES: Record<WifiOutcome, { icon: IconName; tone: Tone }> = {
  connected: { icon: 'wifi-check', tone: 'success' },
  saved: { icon: 'wifi-plus', tone: 'success' },
  cancelled: { icon: 'wifi-cancel', tone: 'neutral' },
  notInRange: { icon: 'wifi-alert', tone: 'warning' },
  wifiOff: { icon: 'wifi-off', tone: 'warning' },
  locationRequired: { icon: 'map-marker-off-outline', tone: 'warning' },
  locationOff: { icon: 'map-marker-off-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

interface WifiConnectionProps {
  networkQuery: UseQueryResult<WifiNetworkResponse | null>;
  location: PhoneLocation;
}

/** The network's card and the outcome of Connect, or the reason why there are no credentials. */
export function WifiConnection({ networkQuery, location }: WifiConnectionProps) {
  const { t } = useTranslation();
  const { city, permissions } = useRuntime().adapters;
  const isOnline = useIsOnline();
  const describeOutcome = (outcome: WifiOutcome, ssid: string) => t(`cityWifi.outcomes.${outcome}`, { ssid });
  const connection = useMutation({
    async mutationFn(credentials: WifiNetworkResponse) {
      const firstOutcome = await city.connectToWifi(credentials);
      const canRetry = firstOutcome === 'locationRequired' && (await location.requestPermission());
      return canRetry ? city.connectToWifi(credentials) : firstOutcome;
    },
    onSuccess: (outcome, { ssid }) => AccessibilityInfo.announceForAccessibility(describeOutcome(outcome, ssid)),
  });
  const { data: network, error, refetch } = networkQuery;
  const outcome = connection.data;

  if (network) {
    const settingsAction = { label: t('common.openSettings'), onPress: permissions.openAppSettings };
    return (
      <>
        <WifiNetworkCard
          network={network}
          isConnecting={connection.isPending}
          onConnect={() => connection.mutate(network)}
        />
        {outcome && (
          <Banner
            {...OUTCOME_APPEARANCES[outcome]}
            message={describeOutcome(outcome, network.ssid)}
            action={outcome === 'locationRequired' ? settingsAction : undefined}
          />
        )}
      </>
    );
  }
  if (network === null) {
    return <Banner icon="wifi-off" tone="neutral" message={t('cityWifi.noNetwork')} />;
  }
  if (!isOnline) {
    return <Banner icon="lock-outline" tone="neutral" message={t('cityWifi.offlineNote')} />;
  }
  if (error) {
    return <RetryBanner error={error} onRetry={refetch} />;
  }
  return (
    <SkeletonGroup>
      <WifiConnectionSkeleton />
    </SkeletonGroup>
  );
}

export function WifiConnectionSkeleton() {
  return <SkeletonBlock height={200} borderRadius={RADII.card} />;
}
