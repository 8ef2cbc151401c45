import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { waitForConfirmation, type SocketCommand } from '../../../infrastructure/services/sockets.service';
import { showToast } from '../../components/toasts';
import { useRuntime } from '../../providers/RuntimeContext';

/** Pending from the tap until the devices confirm or time out. A timeout is reported on whichever screen is open. */
export function useSocketCommand<Variables = void>(sendCommand: (variables: Variables) => Promise<SocketCommand>) {
  const { t } = useTranslation();
  const { api, queryClient, adapters } = useRuntime();
  return useMutation({
    mutationFn: async (variables: Variables) => waitForConfirmation(api, queryClient, await sendCommand(variables)),
    onSuccess(unconfirmedSockets) {
      adapters.playHaptic(unconfirmedSockets.length > 0 ? 'error' : 'success');
      if (unconfirmedSockets.length > 0) {
        showToast({
          title: t('sockets.timeoutTitle', { names: unconfirmedSockets.map(socket => socket.name).join(', ') }),
          message: t(
            unconfirmedSockets.some(socket => socket.powered !== false)
              ? 'sockets.timeoutStillOn'
              : 'sockets.timeoutStillOff',
          ),
          icon: 'alert-circle-outline',
          tone: 'error',
        });
      }
    },
  });
}
