import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AccountResponse } from '../../../domain/api';
import { toKopecks } from '../../../domain/money';
import { formatAmountInput, parseAmount } from '../../../domain/payments';
import { createHomeQuery } from '../../../infrastructure/services/home.service';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { ContractBoundary } from '../../components/ContractBoundary';
import { ValueRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { FormSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { FieldError } from '../../components/TextField';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useDueNote } from '../../hooks/useDueNote';
import { useFormatters } from '../../hooks/useFormatters';
import { useCanManageBilling } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';
import { AmountDueCard, AmountDueSkeleton } from './AmountDueCard';
import { AmountInput } from './AmountInput';
import { CardSheet } from './CardSheet';
import { CheckoutFooter } from './CheckoutFooter';
import type { AmountField } from './useAmountForm';
import { useCheckout } from './useCheckout';

const SUGGESTED_KOPECKS = [50_000, 100_000, 200_000];

export function TopUpScreen() {
  const { t } = useTranslation();
  const homeQuery = useQuery(createHomeQuery(useRuntime().api));
  const account = homeQuery.data?.account;
  const canPay = useCanManageBilling() && homeQuery.data?.paymentsEnabled;
  const targets = account && canPay ? [{ invoiceId: null, unpaidKopecks: toKopecks(account.dueAmount) }] : [];
  const checkout = useCheckout('topUp', targets);
  const field = checkout.form.fields.at(0);

  return (
    <ScreenLayout
      title={t('topUp.title')}
      subtitle={account ? t('home.contract', { contractNo: account.contractNo }) : undefined}
      footer={checkout.hasActions && <CheckoutFooter checkout={checkout} />}
    >
      <ContractBoundary query={homeQuery} skeleton={<TopUpSkeleton />}>
        {home => (
          <ScreenScroll onRefresh={homeQuery.refetch}>
            {account && <BalanceSummary account={account} />}
            {!field && (
              <Banner
                icon="lock-outline"
                tone="neutral"
                message={t(home.paymentsEnabled ? 'bills.restricted' : 'errors.feature_unavailable')}
              />
            )}
            {checkout.unfinishedPayment && (
              <Banner icon="clock-outline" tone="primary" message={t('topUp.unfinished')} />
            )}
            {account && field && !checkout.unfinishedPayment && <TopUpForm account={account} field={field} />}
          </ScreenScroll>
        )}
      </ContractBoundary>
      {checkout.cardSheetProps && <CardSheet {...checkout.cardSheetProps} />}
    </ScreenLayout>
  );
}

function BalanceSummary({ account }: { account: AccountResponse }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const dueNote = useDueNote(account);
  return <AmountDueCard label={t('home.balance')} amount={formatAmount(account.balance)} note={dueNote.text} />;
}

function TopUpForm({ account, field }: { account: AccountResponse; field: AmountField }) {
  const { t } = useTranslation();
  const { formatKopecks, language } = useFormatters();
  const newBalanceKopecks = toKopecks(account.balance) + (parseAmount(field.text, language) ?? 0);

  return (
    <>
      <Card style={styles.form}>
        <AppText aria-hidden variant="label" color="neutral">
          {t('checkout.amountToPay')}
        </AppText>
        <AmountInput field={field} label={t('checkout.amountToPay')} size="large" />
        {field.error && <FieldError message={field.error} />}
        <View style={styles.suggestions}>
          {SUGGESTED_KOPECKS.map(kopecks => (
            <Button
              key={kopecks}
              label={formatKopecks(kopecks).replace(/[.,]00(?=\s₽)/, '')}
              appearance="tinted"
              size="compact"
              onPress={() => field.update({ text: formatAmountInput(kopecks, language) })}
              style={styles.suggestion}
            />
          ))}
        </View>
      </Card>
      <ListCard>
        <ValueRow label={t('topUp.newBalance')}>{formatKopecks(newBalanceKopecks)}</ValueRow>
      </ListCard>
    </>
  );
}

function TopUpSkeleton() {
  return (
    <>
      <AmountDueSkeleton />
      <Card style={styles.form}>
        <FormSkeleton fieldCount={1} />
        <View style={styles.suggestions}>
          {SUGGESTED_KOPECKS.map(kopecks => (
            <SkeletonBlock key={kopecks} flex={1} height={MIN_TOUCH_SIZE} />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  suggestion: { flexGrow: 1 },
});
