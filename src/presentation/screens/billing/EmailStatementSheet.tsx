import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../data/requestError';
import type { ServiceCode } from '../../../domain/api';
import { emailStatement } from '../../../infrastructure/services/billing.service';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { OfflineNote } from '../../components/QueryBoundary';
import { TextField } from '../../components/TextField';
import { showErrorToast, showToast } from '../../components/toasts';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserQuery } from '../../hooks/useUser';
import { describeError } from '../../i18n';
import { useRuntime } from '../../providers/RuntimeContext';

interface EmailStatementSheetProps extends SheetProps {
  month: string;
  serviceCode: ServiceCode | null;
}

export function EmailStatementSheet({ month, serviceCode, isOpen, onClose }: EmailStatementSheetProps) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { formatMonth } = useFormatters();
  const isOnline = useIsOnline();
  const profileEmail = useUserQuery().data?.email;
  const [typedEmail, setTypedEmail] = useState<string>();
  const email = typedEmail ?? profileEmail ?? '';

  const sendMutation = useMutation({
    mutationFn: (recipient: string) => emailStatement(api, { email: recipient, month, service: serviceCode }),
    onSuccess(_, recipient) {
      onClose();
      showToast({ title: t('statement.sent'), message: recipient, icon: 'email-check-outline', tone: 'success' });
    },
    onError(error) {
      // While the sheet is open, its field shows the error.
      if (!isOpen) {
        showErrorToast(error);
      }
    },
  });

  function describeSendError(error: unknown): string {
    return hasErrorCode(error, 'validation_failed') ? t('statement.invalidEmail') : describeError(error);
  }

  function changeEmail(text: string) {
    setTypedEmail(text);
    if (sendMutation.isError) {
      sendMutation.reset();
    }
  }

  function sendEmail() {
    if (isOnline && !sendMutation.isPending) {
      sendMutation.mutate(email.trim());
    }
  }

  const subtitle = [formatMonth(month), serviceCode && t(`statement.filters.${serviceCode}`), 'PDF'];
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('statement.emailTitle')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
    >
      <TextField
        label={t('statement.email')}
        value={email}
        error={sendMutation.isError ? describeSendError(sendMutation.error) : undefined}
        onChangeText={changeEmail}
        onSubmitEditing={sendEmail}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button
        label={t('statement.send')}
        isPending={sendMutation.isPending}
        isDisabled={!isOnline}
        onPress={sendEmail}
      />
      <OfflineNote message={t('statement.offlineNote')} />
    </BottomSheet>
  );
}
