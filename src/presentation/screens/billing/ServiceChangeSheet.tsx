import { useTranslation } from 'react-i18next';
import type { ServiceResponse } from '../../../domain/api';
import { toKopecks } from '../../../domain/money';
import type { SheetProps } from '../../components/BottomSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatters } from '../../hooks/useFormatters';

interface ServiceChangeSheetProps extends SheetProps {
  service: ServiceResponse;
  isPending: boolean;
  onConfirm(): void;
}

/** States the cost of connecting an available service, or the consequence of disconnecting an active one. */
export function ServiceChangeSheet({ service, ...sheetProps }: ServiceChangeSheetProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { code, name, monthlyFee, connectionFee } = service;
  const isFree = toKopecks(monthlyFee) === 0;

  if (connectionFee === null) {
    const consequence = t(`services.consequences.${code}`);
    return (
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={t('services.disconnectTitle', { name })}
        message={isFree ? consequence : `${consequence} ${t('services.noRefund')}`}
        confirmLabel={t('services.disconnect')}
        cancelLabel={t('services.keep')}
      />
    );
  }

  const fees = { connectionFee: formatAmount(connectionFee), monthlyFee: formatAmount(monthlyFee) };
  const cost = t(toKopecks(connectionFee) > 0 ? 'services.connectCost' : 'services.reconnectCost', fees);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('services.connectTitle', { name })}
      message={isFree ? t('services.connectFree') : cost}
      confirmLabel={t('services.connect')}
    />
  );
}
