import type { TFunction } from 'i18next';
import type { SocketSummary } from '../../../domain/api';

type SocketCounts = Omit<SocketSummary, 'hasService'>;

export function describeSocketCounts(t: TFunction, { totalCount, poweredCount, offlineCount }: SocketCounts): string {
  // An offline socket may have been switched since its last report, so it is never counted as off.
  return offlineCount === totalCount || (offlineCount > 0 && poweredCount === 0)
    ? t('sockets.offlineCount', { offlineCount })
    : t('sockets.poweredCount', { poweredCount, totalCount });
}
