import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { emailReceipt } from '../../../infrastructure/services/payments.service';
import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { showToast } from '../../components/toasts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserQuery } from '../../hooks/useUser';
import { useRuntime } from '../../providers/RuntimeContext';

export function ReceiptEmailRow({ paymentId }: { paymentId: string }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const email = useUserQuery().data?.email;
  const sendMutation = useMutation({
    mutationFn: (recipient: string) => emailReceipt(api, paymentId, recipient),
    onSuccess: (_, recipient) =>
      showToast({ title: t('receipt.sent'), message: recipient, icon: 'email-check-outline' }),
  });

  return (
    <ListCard>
      <ListRow
        title={t(email ? 'receipt.sendByEmail' : 'receipt.addEmail')}
        subtitle={email ?? t('receipt.addEmailNote')}
        leading={<IconDisc name="email-outline" />}
        trailing={sendMutation.isPending ? <Spinner /> : undefined}
        isDisabled={!isOnline || sendMutation.isPending}
        onPress={() => (email ? sendMutation.mutate(email) : navigation.navigate('PersonalDetails'))}
      />
    </ListCard>
  );
}
