import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getMonthlyTotalKopecks } from '../../../domain/billing';
import { createServicesQuery } from '../../../infrastructure/services/billing.service';
import { Button } from '../../components/Button';
import { ContractBoundary } from '../../components/ContractBoundary';
import { MessageState } from '../../components/MessageState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../hooks/useFormatters';
import { useShowTab } from '../../navigation/useShowTab';
import { useRuntime } from '../../providers/RuntimeContext';
import { ServiceList } from './ServiceList';

export function ServicesScreen() {
  const { t } = useTranslation();
  const { language, formatKopecks } = useFormatters();
  const servicesQuery = useQuery(createServicesQuery(useRuntime().api, language));
  const showTab = useShowTab();
  const totalKopecks = getMonthlyTotalKopecks(servicesQuery.data ?? []);
  const skeleton = (
    <>
      <ListSkeleton />
      <ListSkeleton rowCount={1} />
    </>
  );

  return (
    <ScreenLayout
      title={t('services.title')}
      subtitle={totalKopecks > 0 ? t('services.monthlyFee', { amount: formatKopecks(totalKopecks) }) : undefined}
    >
      <ContractBoundary query={servicesQuery} skeleton={skeleton}>
        {services => (
          <ScreenScroll onRefresh={servicesQuery.refetch}>
            {services.length > 0 ? (
              <ServiceList services={services} refetchServices={servicesQuery.refetch} />
            ) : (
              <MessageState icon="apps" title={t('services.emptyTitle')} message={t('services.emptyMessage')}>
                <Button label={t('services.askSupport')} onPress={() => showTab('Support', { section: 'chat' })} />
              </MessageState>
            )}
          </ScreenScroll>
        )}
      </ContractBoundary>
    </ScreenLayout>
  );
}
