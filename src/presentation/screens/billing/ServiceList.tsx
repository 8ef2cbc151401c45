import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceResponse } from '../../../domain/api';
import { isServiceConnected } from '../../../domain/billing';
import { toggleService } from '../../../infrastructure/services/billing.service';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, ListCard } from '../../components/Card';
import { OfflineNote } from '../../components/QueryBoundary';
import { SectionHeading } from '../../components/SectionHeading';
import { SPACE } from '../../constants/layout';
import { useUserQuery } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';
import { ServiceChangeSheet } from './ServiceChangeSheet';
import { SubscriptionRow } from './SubscriptionRow';
import { useConfirmationToasts } from './useConfirmationToasts';

interface ServiceListProps {
  services: ServiceResponse[];
  refetchServices(): Promise<unknown>;
}

export function ServiceList({ services, refetchServices }: ServiceListProps) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const isRestricted = useUserQuery().data?.restrictedBilling;
  // A snapshot, so that an open sheet never changes its action or its fee.
  const [sheetService, setSheetService] = useState<ServiceResponse>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const connectedServices = services.filter(isServiceConnected);
  const availableServices = services.filter(service => !isServiceConnected(service));
  useConfirmationToasts(services);

  const toggleMutation = useMutation({
    mutationFn: (service: ServiceResponse) => toggleService(api, service),
    async onSettled() {
      await refetchServices();
      setIsSheetOpen(false);
    },
  });

  function openSheet(service: ServiceResponse) {
    setSheetService(service);
    setIsSheetOpen(true);
  }

  return (
    <>
      {isRestricted && <Banner icon="lock-outline" tone="neutral" message={t('services.restricted')} />}
      {connectedServices.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title={t('services.active')} />
          <ListCard>
            {connectedServices.map(service => (
              <SubscriptionRow key={service.id} service={service} onToggle={() => openSheet(service)} />
            ))}
          </ListCard>
        </View>
      )}
      {availableServices.length > 0 && (
        <View style={styles.section}>
          <SectionHeading title={t('services.available')} />
          <View style={styles.cards}>
            {availableServices.map(service => (
              <Card key={service.id} hasPadding={false}>
                <SubscriptionRow service={service} onToggle={() => openSheet(service)} />
                <AppText color="secondary" style={styles.description}>
                  {t(`services.descriptions.${service.code}`)}
                </AppText>
              </Card>
            ))}
          </View>
        </View>
      )}
      {!isRestricted && <OfflineNote />}
      {sheetService && (
        <ServiceChangeSheet
          service={sheetService}
          isOpen={isSheetOpen}
          isPending={toggleMutation.isPending}
          onClose={() => setIsSheetOpen(false)}
          onConfirm={() => toggleMutation.mutate(sheetService)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACE.sm },
  cards: { gap: SPACE.md },
  description: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
