import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentResponse } from '../../../domain/api';
import { isTopUp } from '../../../domain/payments';
import {
  createPaymentHistoryQuery,
  createPaymentQuery,
  shareReceipt,
} from '../../../infrastructure/services/payments.service';
import { Button } from '../../components/Button';
import { OfflineNote, QueryBoundary } from '../../components/QueryBoundary';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCanManageBilling } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { useShowTab } from '../../navigation/useShowTab';
import { useRuntime } from '../../providers/RuntimeContext';
import { ButtonPair } from './ButtonPair';
import { CardSheet } from './CardSheet';
import { ReceiptDetails, ReceiptSkeleton } from './ReceiptDetails';
import { ReceiptEmailRow } from './ReceiptEmailRow';
import { UnfinishedPaymentActions } from './UnfinishedPaymentActions';

/** Starts from History's copy of the payment, so that a receipt also opens offline. */
function usePaymentQuery(paymentId: string) {
  const { api, queryClient } = useRuntime();
  const history = queryClient.getQueryState(createPaymentHistoryQuery(api).queryKey);
  return useQuery({
    ...createPaymentQuery(api, paymentId),
    initialData: () => history?.data?.pages.flatMap(page => page.items).find(payment => payment.id === paymentId),
    initialDataUpdatedAt: history?.dataUpdatedAt,
  });
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const paymentQuery = usePaymentQuery(route.params.paymentId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const loadedPayment = paymentQuery.data;

  return (
    <ScreenLayout
      title={t(loadedPayment?.confirmedAt ? 'receipt.title' : 'receipt.paymentTitle')}
      footer={loadedPayment && <ReceiptActions payment={loadedPayment} onContinue={() => setIsSheetOpen(true)} />}
    >
      <QueryBoundary query={paymentQuery} skeleton={<ReceiptSkeleton />}>
        {payment => (
          <ScreenScroll onRefresh={paymentQuery.refetch}>
            <ReceiptDetails payment={payment} />
            {payment.canEmailReceipt && <ReceiptEmailRow paymentId={payment.id} />}
          </ScreenScroll>
        )}
      </QueryBoundary>
      {loadedPayment && (
        <CardSheet payment={loadedPayment} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </ScreenLayout>
  );
}

function ReceiptActions({ payment, onContinue }: { payment: PaymentResponse; onContinue(): void }) {
  const { t } = useTranslation();
  const { api, adapters } = useRuntime();
  const navigation = useNavigation();
  const showTab = useShowTab();
  const isOnline = useIsOnline();
  const canPay = useCanManageBilling();
  const shareMutation = useMutation({ mutationFn: () => shareReceipt(api, adapters.share, payment.id) });
  const closeReceipt = () => navigation.dispatch(StackActions.popToTop());

  function showPaymentForm() {
    if (isTopUp(payment)) {
      navigation.dispatch(StackActions.popTo('TopUp'));
    } else {
      showTab('Payments', { section: 'bills' });
    }
  }

  if (payment.confirmedAt) {
    return (
      <>
        <ButtonPair
          secondary={{
            label: t('receipt.share'),
            icon: 'share-variant-outline',
            isDisabled: !isOnline,
            isPending: shareMutation.isPending,
            onPress: shareMutation.mutate,
          }}
          primary={{ label: t('common.done'), onPress: closeReceipt }}
        />
        <OfflineNote message={t('receipt.offlineNote')} />
      </>
    );
  }
  if (canPay && payment.paymentUrl) {
    return <UnfinishedPaymentActions payment={payment} onContinue={onContinue} />;
  }
  if (canPay && payment.status === 'failed') {
    return (
      <ButtonPair
        secondary={{ label: t('common.close'), onPress: closeReceipt }}
        primary={{ label: t('receipt.tryAgain'), onPress: showPaymentForm }}
      />
    );
  }
  return <Button label={t('common.done')} onPress={closeReceipt} />;
}
