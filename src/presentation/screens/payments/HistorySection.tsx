import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { PaymentResponse } from '../../../domain/api';
import { groupBy } from '../../../domain/collections';
import { getPaymentOutcome } from '../../../domain/payments';
import { createPaymentHistoryQuery } from '../../../infrastructure/services/payments.service';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCardItem } from '../../components/Card';
import { ContractBoundary } from '../../components/ContractBoundary';
import { IconDisc, type TonedIcon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MessageState } from '../../components/MessageState';
import { useScreenListProps } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton } from '../../components/Skeleton';
import { usePagedListProps } from '../../components/usePagedListProps';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeZone } from '../../hooks/useUser';
import { useShowTab } from '../../navigation/useShowTab';
import { useRuntime } from '../../providers/RuntimeContext';
import { OUTCOME_ICONS, SUPPLIER_ICONS } from './appearance';
import { usePaymentTexts } from './usePaymentTexts';

export function HistorySection() {
  const { formatInstant, formatMonth } = useFormatters();
  const timeZone = useTimeZone();
  const historyQuery = useInfiniteQuery(createPaymentHistoryQuery(useRuntime().api));
  const listProps = useScreenListProps(historyQuery.refetch);
  const pagedListProps = usePagedListProps(historyQuery);

  function groupPaymentsByMonth(payments: PaymentResponse[]) {
    const groups = groupBy(payments, payment => formatInstant(payment.createdAt, timeZone, 'YYYY-MM'));
    return [...groups].map(([month, data]) => ({ key: month, title: formatMonth(month), data }));
  }

  return (
    <ContractBoundary query={historyQuery} skeleton={<ListSkeleton rowCount={6} />}>
      {payments => (
        <SectionList
          {...listProps}
          {...pagedListProps}
          contentContainerStyle={[listProps.contentContainerStyle, styles.list]}
          sections={groupPaymentsByMonth(payments)}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => <SectionHeading title={section.title} />}
          renderItem={({ item, index, section }) => (
            <ListCardItem index={index} itemCount={section.data.length}>
              <PaymentRow payment={item} timeZone={timeZone} />
            </ListCardItem>
          )}
          ListEmptyComponent={NoPaymentsState}
        />
      )}
    </ContractBoundary>
  );
}

function getPaymentIcon({ items }: PaymentResponse): TonedIcon {
  if (items.length > 1) {
    return { name: 'receipt-text-outline', tone: 'accent' };
  }
  return items[0].supplierKind ? SUPPLIER_ICONS[items[0].supplierKind] : { name: 'wallet-outline', tone: 'success' };
}

function PaymentRow({ payment, timeZone }: { payment: PaymentResponse; timeZone: string }) {
  const { t } = useTranslation();
  const { formatAmount, formatInstant } = useFormatters();
  const { describePurpose } = usePaymentTexts();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const outcome = getPaymentOutcome(payment);
  return (
    <ListRow
      title={describePurpose(payment)}
      subtitle={formatInstant(payment.createdAt, timeZone, 'D MMM, HH:mm')}
      leading={!isLargeText && <IconDisc {...getPaymentIcon(payment)} />}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="bodyStrong" color={payment.status === 'succeeded' ? 'text' : 'secondary'}>
            {formatAmount(payment.amount)}
          </AppText>
          <Badge label={t(`payments.statuses.${outcome}`)} tone={OUTCOME_ICONS[outcome].tone} />
        </View>
      }
      onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
    />
  );
}

function NoPaymentsState() {
  const { t } = useTranslation();
  const showTab = useShowTab();
  return (
    <MessageState icon="history" title={t('payments.emptyTitle')} message={t('payments.emptyMessage')}>
      <Button label={t('payments.seeBills')} onPress={() => showTab('Payments', { section: 'bills' })} />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.xs },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
