import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AccountResponse } from '../../../domain/api';
import { toKopecks } from '../../../domain/money';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SPACE } from '../../constants/layout';
import { useDueNote } from '../../hooks/useDueNote';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCanManageBilling } from '../../hooks/useUser';

export function BalanceCard({ account, isPaymentEnabled }: { account: AccountResponse; isPaymentEnabled: boolean }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canPay = useCanManageBilling() && isPaymentEnabled;
  const dueNote = useDueNote(account);

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" color="secondary">
          {t('home.balance')}
        </AppText>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(account.balance)}
        </AppText>
        <AppText variant="caption" color={dueNote.isOverdue ? 'error' : 'secondary'}>
          {dueNote.text}
        </AppText>
      </View>
      {canPay && (
        <Button
          label={t(toKopecks(account.dueAmount) > 0 ? 'checkout.pay' : 'topUp.action')}
          appearance="tinted"
          size="compact"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TopUp')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1 },
});
