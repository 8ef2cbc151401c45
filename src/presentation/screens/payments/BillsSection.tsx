import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InvoiceResponse } from '../../../domain/api';
import { groupBy } from '../../../domain/collections';
import { summarizeInvoices } from '../../../domain/payments';
import { getDay } from '../../../domain/time';
import { createHomeQuery } from '../../../infrastructure/services/home.service';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ContractBoundary } from '../../components/ContractBoundary';
import { MessageState } from '../../components/MessageState';
import type { QueryState } from '../../components/QueryBoundary';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeading } from '../../components/SectionHeading';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeZone, useUserQuery } from '../../hooks/useUser';
import { useShowTab } from '../../navigation/useShowTab';
import { useRuntime } from '../../providers/RuntimeContext';
import { BalanceCard } from '../home/BalanceCard';
import { AmountDueCard, AmountDueSkeleton } from './AmountDueCard';
import { InvoiceRow } from './InvoiceRow';
import type { AmountField } from './useAmountForm';

export function BillsSection({ query, fields }: { query: QueryState<InvoiceResponse[]>; fields: AmountField[] }) {
  const { t } = useTranslation();
  const homeQuery = useQuery(createHomeQuery(useRuntime().api));
  const home = homeQuery.data;

  return (
    <ContractBoundary query={query} skeleton={<BillsSkeleton />}>
      {invoices => (
        <ScreenScroll onRefresh={() => Promise.all([query.refetch(), homeQuery.refetch()])}>
          {invoices.length > 0 ? <BillList invoices={invoices} fields={fields} /> : <NoBillsState />}
          {home?.account && (
            <View>
              <SectionHeading title={t('bills.providerBalance')} />
              <BalanceCard account={home.account} isPaymentEnabled={home.paymentsEnabled} />
            </View>
          )}
        </ScreenScroll>
      )}
    </ContractBoundary>
  );
}

function BillList({ invoices, fields }: { invoices: InvoiceResponse[]; fields: AmountField[] }) {
  const { t } = useTranslation();
  const isRestricted = useUserQuery().data?.restrictedBilling;
  const unpaidFirst = [...invoices].sort((a, b) => Number(a.status === 'paid') - Number(b.status === 'paid'));

  return (
    <>
      <BillsSummary invoices={invoices} />
      {isRestricted && <Banner icon="lock-outline" tone="neutral" message={t('bills.restricted')} />}
      {[...groupBy(unpaidFirst, invoice => invoice.supplier)].map(([supplier, supplierInvoices]) => (
        <ListCard key={supplier}>
          {supplierInvoices.map(invoice => (
            <InvoiceRow
              key={invoice.id}
              invoice={invoice}
              field={fields.find(field => field.target.invoiceId === invoice.id)}
              isAccountNoVisible={supplierInvoices.length > 1}
            />
          ))}
        </ListCard>
      ))}
    </>
  );
}

function BillsSummary({ invoices }: { invoices: InvoiceResponse[] }) {
  const { t } = useTranslation();
  const { formatDay, formatKopecks } = useFormatters();
  const today = getDay(useRuntime().clock.now(), useTimeZone());
  const { unpaidCount, unpaidKopecks, earliestDueDate } = summarizeInvoices(invoices);

  const notes: string[] = [unpaidCount ? t('bills.count', { count: unpaidCount }) : t('bills.allPaid')];
  if (earliestDueDate) {
    const day = formatDay(earliestDueDate, 'D MMMM');
    notes.push(t(earliestDueDate < today ? 'bills.overdue' : 'bills.dueBy', { day }));
  }
  return (
    <AmountDueCard label={t('bills.unpaidTotal')} amount={formatKopecks(unpaidKopecks)} note={notes.join(' · ')} />
  );
}

function NoBillsState() {
  const { t } = useTranslation();
  const showTab = useShowTab();
  return (
    <MessageState icon="receipt-text-outline" title={t('bills.emptyTitle')} message={t('bills.emptyMessage')}>
      <Button label={t('bills.askSupport')} onPress={() => showTab('Support', { section: 'chat' })} />
    </MessageState>
  );
}

function BillsSkeleton() {
  return (
    <>
      <AmountDueSkeleton />
      <ListSkeleton rowCount={2} />
      <ListSkeleton rowCount={2} />
    </>
  );
}
