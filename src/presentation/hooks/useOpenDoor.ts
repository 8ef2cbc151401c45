import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { openDoor } from '../../infrastructure/services/intercom.service';
import { showErrorToast, showToast } from '../components/toasts';
import { useRuntime } from '../providers/RuntimeContext';

const OPENED_DISPLAY_MS = 2500;

export interface Door {
  id: string;
  panelName: string;
}

export function useOpenDoor(door: Door, onOpened?: () => void) {
  const { t } = useTranslation();
  const { api, clock, adapters, queryClient } = useRuntime();
  const mutationKey = ['open-door', door.id];
  const { mutate, reset, isPending, isSuccess } = useMutation({
    mutationKey,
    mutationFn: () => openDoor(api, clock, door.id),
    onSuccess() {
      adapters.playHaptic('success');
      showToast({ title: t('door.openedToast'), message: door.panelName, icon: 'door-open' });
      onOpened?.();
    },
    onError(error) {
      adapters.playHaptic('error');
      showErrorToast(error);
    },
  });

  useEffect(() => {
    if (isSuccess) {
      const timer = setTimeout(reset, OPENED_DISPLAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isSuccess, reset]);

  function requestOpening() {
    // The cache is read directly because a second tap can come before the pending state has rendered.
    if (!isSuccess && !queryClient.isMutating({ mutationKey })) {
      mutate();
    }
  }

  return { requestOpening, isOpening: isPending, isOpened: isSuccess };
}
