import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { refetchAfterEvent } from '../../../data/queryCache';
import type { PaymentItemRequest, PaymentResponse } from '../../../domain/api';
import { isTopUp, type PaymentTarget } from '../../../domain/payments';
import {
  createPendingPaymentsQuery,
  createSavedCardsQuery,
  startPayment,
  storePayment,
} from '../../../infrastructure/services/payments.service';
import { showErrorToast } from '../../components/toasts';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { useCanManageBilling } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';
import { useAmountForm } from './useAmountForm';

export const NEW_CARD = 'new';

export type Checkout = ReturnType<typeof useCheckout>;

/** The flow from amounts, through the bank's page, to the receipt. */
export function useCheckout(purpose: 'bills' | 'topUp', targets: PaymentTarget[]) {
  const { api, queryClient } = useRuntime();
  const navigation = useNavigation();
  const canPay = useCanManageBilling();
  const savedCards = useQuery(createSavedCardsQuery(api)).data ?? [];
  const pendingPayments = useQuery(createPendingPaymentsQuery(api)).data ?? [];
  const [chosenCardId, chooseCard] = useState<string>();
  const [sheet, setSheet] = useState<{ payment: PaymentResponse; isOpen: boolean }>();

  const savedCard =
    chosenCardId === NEW_CARD ? undefined : (savedCards.find(card => card.id === chosenCardId) ?? savedCards.at(0));
  const unfinishedPayment = pendingPayments.find(
    payment => payment.paymentUrl && isTopUp(payment) === (purpose === 'topUp'),
  );
  const openCardSheet = (payment: PaymentResponse) => setSheet({ payment, isOpen: true });

  const startMutation = useExclusiveMutation({
    mutationKey: ['start-payment'],
    mutationFn: (items: PaymentItemRequest[]) => startPayment(api, { items, savedCardId: savedCard?.id }),
    onSuccess(payment) {
      storePayment(queryClient, payment);
      openCardSheet(payment);
    },
    onError(error) {
      showErrorToast(error);
      // After a timeout the payment may exist, and a refusal may mean that the invoices have changed.
      refetchAfterEvent(queryClient, 'payments_changed');
    },
  });

  const form = useAmountForm(targets, items => {
    Keyboard.dismiss();
    startMutation.mutate(items);
  });

  return {
    form,
    savedCards,
    savedCard,
    chooseCard,
    unfinishedPayment,
    openCardSheet,
    isStarting: startMutation.isPending,
    hasActions: canPay && (targets.length > 0 || unfinishedPayment !== undefined),
    cardSheetProps: sheet && {
      ...sheet,
      onClose: () => setSheet({ ...sheet, isOpen: false }),
      onFinish: () => navigation.navigate('Receipt', { paymentId: sheet.payment.id }),
    },
  };
}
