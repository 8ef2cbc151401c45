import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { openDoor } from '../../infrastructure/services/intercom.service';
import { showErrorToast, showToast } from '../components/toasts';
import { useRuntime } from '../providers/RuntimeContext';
import { useExclusiveMutation } from './useExclusiveMutation';

const OPENED_DISPLAY_MS = 2500;

export interface Door {
  id: string;
  panelName: string;
}

export interface OpenDoorOptions {
  onOpened?(): void;
  /** The caller shows the returned error, in place of a toast. */
  hasErrorBanner?: boolean;
}

export function useOpenDoor(door: Door, { onOpened, hasErrorBanner }: OpenDoorOptions) {
  const { t } = useTranslation();
  const { api, clock, adapters } = useRuntime();
  const { mutate, reset, error, isPending, isSuccess } = useExclusiveMutation({
    mutationKey: ['open-door', door.id],
    mutationFn: () => openDoor(api, clock, door.id),
    onSuccess() {
      adapters.playHaptic('success');
      showToast({ title: t('door.openedToast'), message: door.panelName, icon: 'door-open' });
      onOpened?.();
    },
    onError(cause) {
      adapters.playHaptic('error');
      if (!hasErrorBanner) {
        showErrorToast(cause);
      }
    },
  });

  useEffect(() => {
    if (isSuccess) {
      const timer = setTimeout(reset, OPENED_DISPLAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isSuccess, reset]);

  function requestOpening() {
    if (!isSuccess) {
      mutate();
    }
  }

  return { requestOpening, error, isOpening: isPending, isOpened: isSuccess };
}
