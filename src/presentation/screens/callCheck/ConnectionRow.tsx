import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../domain/time';
import { showToast } from '../../components/toasts';
import { useRuntime } from '../../providers/RuntimeContext';
import { CheckRow } from './CheckRow';
import { useIsPushConnected } from './useCallReadiness';

const RECONNECT_TIMEOUT_MS = 5 * SECOND_MS;

export function ConnectionRow() {
  const { t } = useTranslation();
  const { realtime } = useRuntime();
  const isConnected = useIsPushConnected();
  const [isReconnecting, setIsReconnecting] = useState(false);

  useEffect(() => {
    if (isConnected) {
      setIsReconnecting(false);
    } else if (isReconnecting) {
      const timer = setTimeout(() => {
        setIsReconnecting(false);
        showToast({ title: t('errors.network_error'), icon: 'cloud-off-outline', tone: 'error' });
      }, RECONNECT_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isConnected, isReconnecting, t]);

  function startReconnect() {
    setIsReconnecting(true);
    realtime.checkConnection();
  }

  return <CheckRow name="connection" isPassed={isConnected} isPending={isReconnecting} onFix={startReconnect} />;
}
