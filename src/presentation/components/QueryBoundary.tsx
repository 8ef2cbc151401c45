import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDay } from '../../domain/time';
import { SPACE } from '../constants/layout';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTimeZone } from '../hooks/useUser';
import { describeError } from '../i18n';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { ScreenScroll } from './ScreenScroll';
import { SkeletonGroup } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Cards shaped like the content. */
  skeleton: ReactNode;
  /** The data is read from the phone, so it has no offline state. */
  isLocal?: boolean;
  children(data: Data): ReactNode;
}

/** The loading, error and offline states of a screen. Its children scroll by themselves. */
export function QueryBoundary<Data>({ query, skeleton, isLocal = false, children }: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline() || isLocal;

  if (query.data !== undefined) {
    const isOutdated = !isOnline || (Boolean(query.error) && !query.isFetching);
    return (
      <>
        {isOutdated && <LastUpdatedBanner updatedAtMs={query.dataUpdatedAt} onRetry={query.refetch} />}
        {children(query.data)}
      </>
    );
  }
  return (
    <ScreenScroll>
      {isOnline && !query.error ? (
        <SkeletonGroup>{skeleton}</SkeletonGroup>
      ) : (
        <MessageState
          icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
          tone={isOnline ? 'error' : 'warning'}
          title={t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
          message={isOnline ? describeError(query.error) : t('states.offlineMessage')}
        >
          <Button label={t('common.retry')} icon="refresh" isPending={query.isFetching} onPress={query.refetch} />
        </MessageState>
      )}
    </ScreenScroll>
  );
}

function LastUpdatedBanner({ updatedAtMs, onRetry }: { updatedAtMs: number; onRetry(): void }) {
  const { t } = useTranslation();
  const { formatDay, formatInstant } = useFormatters();
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const day = getDay(updatedAtMs, timeZone);
  const time = t(day === getDay(Date.now(), timeZone) ? 'states.updatedToday' : 'states.updatedEarlier', {
    day: formatDay(day),
    time: formatInstant(updatedAtMs, timeZone),
  });

  return (
    <View style={styles.banner}>
      {isOnline ? (
        <Banner
          icon="alert-circle-outline"
          message={t('states.staleBanner', { time })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      ) : (
        <Banner icon="cloud-off-outline" message={t('states.offlineBanner', { time })} />
      )}
    </View>
  );
}

/** The error state of one part of a screen. */
export function RetryBanner({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-circle-outline"
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Explains a disabled action. Renders nothing while online. */
export function OfflineNote({ message }: { message?: string }) {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <AppText variant="caption" color="secondary" isCentered>
      {message ?? t('states.offlineNote')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
