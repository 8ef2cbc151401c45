import { useTranslation } from 'react-i18next';
import type { AccountResponse } from '../../../domain/api';
import { toKopecks } from '../../../domain/money';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatters } from '../../hooks/useFormatters';

export function BalanceCard({ account }: { account: AccountResponse; isPaymentEnabled: boolean }) {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormatters();

  function describeDueAmount(): string {
    if (toKopecks(account.dueAmount) === 0) {
      return t('home.nothingDue');
    }
    const amount = formatAmount(account.dueAmount);
    return account.dueDate ? t('home.dueBy', { amount, day: formatDay(account.dueDate) }) : t('home.due', { amount });
  }

  return (
    <Card>
      <AppText variant="caption" color="secondary">
        {t('home.balance')}
      </AppText>
      <AppText variant="title">{formatAmount(account.balance)}</AppText>
      <AppText variant="caption" color="secondary">
        {describeDueAmount()}
      </AppText>
    </Card>
  );
}
