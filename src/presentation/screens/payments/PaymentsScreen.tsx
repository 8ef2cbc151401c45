import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { listPayableTargets } from '../../../domain/payments';
import { createHomeQuery } from '../../../infrastructure/services/home.service';
import { createInvoicesQuery } from '../../../infrastructure/services/payments.service';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCanManageBilling } from '../../hooks/useUser';
import type { TabScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { StatementSection } from '../billing/StatementSection';
import { BillsSection } from './BillsSection';
import { CardSheet } from './CardSheet';
import { CheckoutFooter } from './CheckoutFooter';
import { HistorySection } from './HistorySection';
import { useCheckout } from './useCheckout';

const SECTIONS = ['bills', 'history', 'statement'] as const;

export function PaymentsScreen({ route, navigation }: TabScreenProps<'Payments'>) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const home = useQuery(createHomeQuery(api)).data;
  const invoicesQuery = useQuery(createInvoicesQuery(api));
  const checkout = useCheckout('bills', useCanManageBilling() ? listPayableTargets(invoicesQuery.data ?? []) : []);
  const hasStatementOnly = Boolean(home?.account && !home.paymentsEnabled);
  const selectedSection = hasStatementOnly ? 'statement' : (route.params?.section ?? 'bills');
  // A payment's bills are fixed once it has started, so no other bill can be added to it.
  const fields = checkout.unfinishedPayment ? [] : checkout.form.fields;

  return (
    <ScreenLayout
      title={t('tabs.Payments')}
      headerBottom={
        !hasStatementOnly && (
          <SegmentedControl
            value={selectedSection}
            onChange={section => navigation.setParams({ section })}
            options={SECTIONS.map(value => ({ value, label: t(`payments.sections.${value}`) }))}
          />
        )
      }
      footer={selectedSection === 'bills' && checkout.hasActions && <CheckoutFooter checkout={checkout} />}
    >
      {selectedSection === 'bills' && <BillsSection query={invoicesQuery} fields={fields} />}
      {selectedSection === 'history' && <HistorySection />}
      {selectedSection === 'statement' && <StatementSection />}
      {checkout.cardSheetProps && <CardSheet {...checkout.cardSheetProps} />}
    </ScreenLayout>
  );
}
