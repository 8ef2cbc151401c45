import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone, isPhoneComplete, parsePhoneInput } from '../../../domain/phone';
import { createHouseholdQuery, inviteMember } from '../../../infrastructure/services/household.service';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toasts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../i18n';
import { useRuntime } from '../../providers/RuntimeContext';

export function InviteMemberButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Button
        label={t('household.invite.action')}
        icon="account-plus-outline"
        isDisabled={!useIsOnline()}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet title={t('household.invite.action')} isOpen={isSheetOpen} onClose={closeSheet}>
        <InviteForm onInvited={closeSheet} />
      </BottomSheet>
    </>
  );
}

function InviteForm({ onInvited }: { onInvited(): void }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const [phone, setPhone] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const inviteMutation = useMutation({
    mutationFn: () => inviteMember(api, phone),
    async onSuccess({ isSmsSent }) {
      await queryClient.invalidateQueries(createHouseholdQuery(api));
      onInvited();
      showToast(
        isSmsSent
          ? { title: t('household.invite.sent') }
          : {
              title: t('household.invite.smsFailed'),
              message: t('household.invite.smsFailedMessage'),
              icon: 'message-alert-outline',
              tone: 'warning',
            },
      );
    },
    onError: error => setErrorMessage(describeError(error)),
  });

  function changePhone(text: string) {
    setErrorMessage(undefined);
    setPhone(parsePhoneInput(text));
  }

  function submitPhone() {
    if (isPhoneComplete(phone)) {
      inviteMutation.mutate();
    } else {
      setErrorMessage(t('signIn.phoneIncomplete'));
    }
  }

  return (
    <>
      <AppText color="secondary">{t('household.invite.message')}</AppText>
      <TextField
        label={t('household.invite.phone')}
        value={formatPhone(phone)}
        error={errorMessage}
        placeholder="+7 (900) 000-00-00"
        keyboardType="phone-pad"
        // Autofill would offer the holder's own number.
        autoComplete="off"
        onChangeText={changePhone}
      />
      <Button label={t('household.invite.send')} isPending={inviteMutation.isPending} onPress={submitPhone} />
    </>
  );
}
