import { useTranslation } from 'react-i18next';
import type { PaymentResponse } from '../../../domain/api';

export function usePaymentTexts() {
  const { t } = useTranslation();
  return {
    describeCard: ({ cardBrand, cardMask }: Pick<PaymentResponse, 'cardBrand' | 'cardMask'>) =>
      [cardBrand && t(`cards.brands.${cardBrand}`), cardMask].filter(Boolean).join(' '),
    describePurpose: ({ items }: PaymentResponse) =>
      items.length > 1 ? t('bills.count', { count: items.length }) : (items[0].supplier ?? t('topUp.item')),
  };
}
