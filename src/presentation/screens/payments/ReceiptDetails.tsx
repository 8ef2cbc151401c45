import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PaymentItemResponse, PaymentResponse } from '../../../domain/api';
import { toKopecks } from '../../../domain/money';
import { getPaymentOutcome } from '../../../domain/payments';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ValueRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { SkeletonBlock } from '../../components/Skeleton';
import { RADII, SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeZone } from '../../hooks/useUser';
import { OUTCOME_ICONS } from './appearance';
import { usePaymentTexts } from './usePaymentTexts';

const DATE_TIME_PATTERN = 'D MMMM YYYY, HH:mm';

export function ReceiptDetails({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const { formatAmount, formatInstant } = useFormatters();
  const { describeCard } = usePaymentTexts();
  const timeZone = useTimeZone();
  const outcome = getPaymentOutcome(payment);
  const icon = OUTCOME_ICONS[outcome];
  const amount = formatAmount(payment.amount);
  const dateTime = formatInstant(payment.confirmedAt ?? payment.createdAt, timeZone, DATE_TIME_PATTERN);

  function getHeadline(): { title: string; message: string } {
    switch (outcome) {
      case 'succeeded':
      case 'partlyRefunded':
        return { title: t('receipt.paid', { amount }), message: dateTime };
      case 'refunded':
        return { title: t('receipt.refunded', { amount }), message: t('receipt.refundedMessage') };
      case 'cancelled':
        return { title: t('checkout.cancelled'), message: t('receipt.reasons.cancelled') };
      case 'failed':
        return {
          title: t('receipt.failed'),
          message: payment.failureText || t(`receipt.reasons.${payment.failureReason ?? 'declined'}`),
        };
      case 'pending':
        return payment.paymentUrl
          ? {
              title: t('receipt.unfinished'),
              message: t('receipt.unfinishedMessage', { time: formatInstant(payment.expiresAt, timeZone) }),
            }
          : { title: t('receipt.pending'), message: t('receipt.pendingMessage') };
    }
  }

  return (
    <>
      <View aria-live="polite" style={styles.headline}>
        <MessageState icon={icon.name} tone={icon.tone} {...getHeadline()} />
      </View>
      <ListCard>
        {payment.items.map(item => (
          <ItemRow key={item.id} item={item} />
        ))}
      </ListCard>
      <ListCard>
        {payment.status !== 'succeeded' && <ValueRow label={t('receipt.date')}>{dateTime}</ValueRow>}
        {payment.cardMask && <ValueRow label={t('receipt.card')}>{describeCard(payment)}</ValueRow>}
        <ValueRow label={t('receipt.contract')}>{payment.contractNo}</ValueRow>
        {payment.confirmedAt && <ValueRow label={t('receipt.title')}>{`№ ${payment.receiptNo}`}</ValueRow>}
      </ListCard>
    </>
  );
}

function ItemRow({ item }: { item: PaymentItemResponse }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  const notes = [
    item.postingState === 'refused' && t('receipt.itemRefused'),
    item.postingState === 'unknown' && t('receipt.itemUnknown'),
    toKopecks(item.refundedAmount) > 0 && t('receipt.itemRefunded', { amount: formatAmount(item.refundedAmount) }),
    item.postingState === 'refused' && item.refundedAmount !== item.amount && t('receipt.itemRefundDue'),
  ].filter(Boolean);

  return (
    <View>
      <ValueRow label={item.supplier ?? t('topUp.item')}>{formatAmount(item.amount)}</ValueRow>
      {notes.length > 0 && (
        <AppText variant="caption" color="warning" style={styles.itemNote}>
          {notes.join(' ')}
        </AppText>
      )}
    </View>
  );
}

export function ReceiptSkeleton() {
  return (
    <>
      <View style={styles.skeletonHeadline}>
        <SkeletonBlock width={124} height={124} borderRadius={RADII.full} />
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width="40%" height={14} />
      </View>
      <SkeletonBlock height={104} borderRadius={RADII.card} />
      <SkeletonBlock height={156} borderRadius={RADII.card} />
    </>
  );
}

const styles = StyleSheet.create({
  // Takes back the space that `MessageState` leaves for buttons.
  headline: { marginBottom: -SPACE.xxl },
  itemNote: { marginTop: -SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  skeletonHeadline: { alignItems: 'center', gap: SPACE.lg, padding: SPACE.lg },
});
