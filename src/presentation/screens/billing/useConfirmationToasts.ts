import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceResponse } from '../../../domain/api';
import { isServiceConnected } from '../../../domain/billing';
import { showToast } from '../../components/toasts';

/** Announces each service that the server has connected or disconnected since the previous render. */
export function useConfirmationToasts(services: ServiceResponse[]): void {
  const { t } = useTranslation();
  const previousServices = useRef(services);

  useEffect(() => {
    for (const service of services) {
      const previous = previousServices.current.find(({ id }) => id === service.id);
      const isConnected = isServiceConnected(service);
      if (previous && isServiceConnected(previous) !== isConnected) {
        showToast({ title: t(isConnected ? 'services.connected' : 'services.disconnected'), message: service.name });
      }
    }
    previousServices.current = services;
  }, [services, t]);
}
