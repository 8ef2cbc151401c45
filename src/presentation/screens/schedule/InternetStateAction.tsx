import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockReason } from '../../../domain/api';
import { createHomeQuery } from '../../../infrastructure/services/home.service';
import { setInternetBlocked } from '../../../infrastructure/services/internet.service';
import { Button, type ButtonProps } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/toasts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsDark } from '../../providers/PaletteContext';
import { useRuntime } from '../../providers/RuntimeContext';

/** The one step that changes the present state. */
export function InternetStateAction({ reason }: { reason: BlockReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, queryClient, adapters } = useRuntime();
  const isOnline = useIsOnline();
  const darkCardAppearance = useIsDark() ? 'primary' : 'surface';
  const isPaymentEnabled = useQuery(createHomeQuery(api)).data?.paymentsEnabled;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (isBlocked: boolean) => setInternetBlocked(api, queryClient, isBlocked),
    onSuccess(_, isBlocked) {
      setIsConfirming(false);
      adapters.playHaptic('success');
      if (!isBlocked) {
        showToast({ title: t('internetState.turnedOnToast'), message: t('internetState.reconnectNote'), icon: 'web' });
      }
    },
  });

  const turnOnButton = { label: t('internetState.turnOn'), onPress: () => mutate(false) };
  const buttons: Record<BlockReason, ButtonProps | null> = {
    none: { label: t('internetState.turnOff'), appearance: 'tinted', onPress: () => setIsConfirming(true) },
    schedule: turnOnButton,
    manual: turnOnButton,
    debt: isPaymentEnabled ? { label: t('internetState.pay'), onPress: () => navigation.navigate('TopUp') } : null,
    no_service: { label: t('states.serviceRequiredAction'), onPress: () => navigation.navigate('Services') },
  };
  const button = buttons[reason];

  return (
    <>
      {button && <Button appearance={darkCardAppearance} isDisabled={!isOnline} isPending={isPending} {...button} />}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('internetState.turnOffTitle')}
        message={t('internetState.turnOffMessage')}
        confirmLabel={t('internetState.turnOffConfirm')}
        isPending={isPending}
        onConfirm={() => mutate(true)}
      />
    </>
  );
}
