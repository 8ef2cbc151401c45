import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InvoiceResponse, InvoiceStatus } from '../../../domain/api';
import { toKopecks } from '../../../domain/money';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Icon, IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { FieldError } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../constants/colors';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { AmountInput } from './AmountInput';
import { SUPPLIER_ICONS } from './appearance';
import type { AmountField } from './useAmountForm';

const STATUS_TONES: Record<InvoiceStatus, Tone> = { unpaid: 'error', partial: 'warning', paid: 'success' };

interface InvoiceRowProps {
  invoice: InvoiceResponse;
  /** Absent when this user cannot pay the invoice now. */
  field?: AmountField;
  isAccountNoVisible: boolean;
}

export function InvoiceRow({ invoice, field, isAccountNoVisible }: InvoiceRowProps) {
  const { t } = useTranslation();
  const { formatKopecks, formatMonth } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { pendingPaymentId } = invoice;
  const amountKopecks = toKopecks(invoice.amount);
  const paidKopecks = toKopecks(invoice.paid);

  const subtitleLines = [
    formatMonth(invoice.period),
    isAccountNoVisible && t('bills.accountNo', { number: invoice.utilityAccountNo }),
    invoice.status === 'partial' && t('bills.paidPart', { amount: formatKopecks(paidKopecks) }),
    paidKopecks > amountKopecks && t('bills.overpaid', { amount: formatKopecks(paidKopecks - amountKopecks) }),
  ];

  return (
    <View style={styles.invoice}>
      <ListRow
        title={invoice.supplier}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        leading={!isLargeText && <IconDisc {...SUPPLIER_ICONS[invoice.supplierKind]} />}
        trailing={
          <View style={styles.trailing}>
            <AppText variant="bodyStrong">{formatKopecks(Math.max(0, amountKopecks))}</AppText>
            <Badge label={t(`bills.statuses.${invoice.status}`)} tone={STATUS_TONES[invoice.status]} />
          </View>
        }
      />
      {field && <InvoiceAmountField field={field} supplier={invoice.supplier} />}
      {pendingPaymentId && (
        <View style={styles.bottom}>
          <Banner
            icon="clock-outline"
            tone="primary"
            message={t('bills.pending')}
            action={{
              label: t('bills.details'),
              onPress: () => navigation.navigate('Receipt', { paymentId: pendingPaymentId }),
            }}
          />
        </View>
      )}
    </View>
  );
}

function InvoiceAmountField({ field, supplier }: { field: AmountField; supplier: string }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { isSelected } = field;
  return (
    <View style={styles.bottom}>
      <View style={!isLargeText && styles.row}>
        <Touchable
          role="checkbox"
          aria-label={supplier}
          aria-checked={isSelected}
          onPress={() => field.update({ isSelected: !isSelected })}
          style={[styles.row, !isLargeText && styles.grow]}
        >
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'secondary'}
          />
          <AppText color="secondary" style={styles.grow}>
            {t(isSelected ? 'checkout.amountToPay' : 'bills.include')}
          </AppText>
        </Touchable>
        {isSelected && <AmountInput field={field} label={`${t('checkout.amountToPay')}: ${supplier}`} size="compact" />}
      </View>
      {field.error && <FieldError message={field.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  invoice: { paddingVertical: SPACE.xs },
  trailing: { alignItems: 'flex-end', gap: 2 },
  bottom: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: MIN_TOUCH_SIZE },
  grow: { flex: 1 },
});
