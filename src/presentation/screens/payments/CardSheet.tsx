import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PaymentResponse } from '../../../domain/api';
import { checkPayment, createPaymentQuery, storePayment } from '../../../infrastructure/services/payments.service';
import { AppText } from '../../components/AppText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { MessageState } from '../../components/MessageState';
import { Spinner } from '../../components/Spinner';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../providers/PaletteContext';
import { useRuntime } from '../../providers/RuntimeContext';
import { usePaymentTexts } from './usePaymentTexts';

/** Fits a card form and the note under it. A taller page scrolls. */
const BANK_FORM_HEIGHT = 384;

interface CardSheetProps extends SheetProps {
  payment: PaymentResponse;
  /** Called after `onClose` when the bank's page has nothing more to ask, whatever the result. */
  onFinish?(): void;
}

export function CardSheet({ payment, onFinish, ...sheetProps }: CardSheetProps) {
  const { formatAmount } = useFormatters();
  const { describePurpose } = usePaymentTexts();

  function finishPayment() {
    // The form also runs while the sheet slides away, and must not open the receipt a second time.
    if (sheetProps.isOpen) {
      sheetProps.onClose();
      onFinish?.();
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      contentHeight={BANK_FORM_HEIGHT}
      overline={describePurpose(payment)}
      title={formatAmount(payment.amount)}
    >
      <BankForm key={payment.id} payment={payment} onFinish={finishPayment} />
    </BottomSheet>
  );
}

/** Unmounted while a call covers the screen. The order lives at the bank, so loading its page again resumes it. */
function BankForm({ payment, onFinish }: { payment: PaymentResponse; onFinish(): void }) {
  const { t } = useTranslation();
  const { api, queryClient, adapters } = useRuntime();
  const styles = useStyles();
  const [pageState, setPageState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { paymentUrl, returnUrl } = useQuery(createPaymentQuery(api, payment.id)).data ?? payment;
  const checkMutation = useMutation({
    mutationFn: () => checkPayment(api, payment.id),
    onSuccess: result => storePayment(queryClient, result),
    // No toast: the receipt shows the payment as pending until the server's own check succeeds.
    onError: () => {},
  });

  const isFinished = !paymentUrl || checkMutation.isSuccess || checkMutation.isError;
  const reportFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) {
      reportFinish();
    }
  }, [isFinished]);

  function shouldNavigate(url: string): boolean {
    const isReturning = url.startsWith(returnUrl);
    if (isReturning) {
      checkMutation.mutate();
    }
    return !isReturning;
  }

  if (!paymentUrl || !checkMutation.isIdle) {
    return <ProgressMessage message={t('checkout.checking')} />;
  }
  if (pageState === 'failed') {
    return (
      <ScrollView bounces={false} contentContainerStyle={styles.failure}>
        <MessageState
          icon="bank-off-outline"
          tone="error"
          title={t('checkout.pageErrorTitle')}
          message={t('checkout.pageErrorMessage')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={() => setPageState('loading')} />
        </MessageState>
      </ScrollView>
    );
  }
  return (
    <View style={styles.grow}>
      <adapters.payment.BankPage
        url={paymentUrl}
        label={t('checkout.bankPage')}
        shouldNavigate={shouldNavigate}
        // Android reports a finished load after a failed one too.
        onLoad={() => setPageState(state => (state === 'loading' ? 'loaded' : state))}
        onError={() => setPageState('failed')}
      />
      <View style={styles.securityNote}>
        <Icon name="shield-check-outline" size={18} color="success" />
        <AppText variant="caption" color="secondary" style={styles.shrink}>
          {t('checkout.securityNote')}
        </AppText>
      </View>
      {pageState === 'loading' && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressMessage message={t('checkout.opening')} />
        </View>
      )}
    </View>
  );
}

function ProgressMessage({ message }: { message: string }) {
  return (
    <View style={useStyles().progress}>
      <Spinner size="large" />
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  grow: { flex: 1 },
  failure: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  progress: { flex: 1, justifyContent: 'center', gap: SPACE.lg, padding: SPACE.lg, backgroundColor: palette.surface },
  securityNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, padding: SPACE.md },
}));
