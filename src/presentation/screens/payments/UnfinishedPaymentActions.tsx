import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PaymentResponse } from '../../../domain/api';
import { cancelPayment, storePayment } from '../../../infrastructure/services/payments.service';
import { OfflineNote } from '../../components/QueryBoundary';
import { showToast } from '../../components/toasts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import { ButtonPair } from './ButtonPair';

interface UnfinishedPaymentActionsProps {
  payment: PaymentResponse;
  onContinue(payment: PaymentResponse): void;
}

export function UnfinishedPaymentActions({ payment, onContinue }: UnfinishedPaymentActionsProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const cancelMutation = useMutation({
    mutationFn: () => cancelPayment(api, payment.id),
    onSuccess(result) {
      storePayment(queryClient, result);
      showToast({ title: t(result.confirmedAt ? 'checkout.alreadyPaid' : 'checkout.cancelled') });
    },
  });

  return (
    <>
      <ButtonPair
        secondary={{
          label: t('checkout.cancel'),
          isDisabled: !isOnline,
          isPending: cancelMutation.isPending,
          onPress: cancelMutation.mutate,
        }}
        primary={{
          label: t('checkout.continue'),
          isDisabled: !isOnline || cancelMutation.isPending,
          onPress: () => onContinue(payment),
        }}
      />
      <OfflineNote message={t('checkout.offlineNote')} />
    </>
  );
}
