import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode, toRequestError } from '../../../data/requestError';
import { formatMinutesAndSeconds, MINUTE_MS } from '../../../domain/time';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenScroll } from '../../components/ScreenScroll';
import { FieldError } from '../../components/TextField';
import { showToast } from '../../components/toasts';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useSecondsLeft } from '../../hooks/useCurrentTime';
import { describeError } from '../../i18n';
import { AuthPage } from './AuthPage';
import { CodeField, SMS_CODE_LENGTH } from './CodeField';
import { getLockDeadline } from './codeLock';

const RESEND_DELAY_MS = MINUTE_MS;

interface CodePageProps {
  subtitle: ReactNode;
  initialLockedUntilMs?: number;
  verifyCode(code: string): Promise<void>;
  resendCode(): Promise<void>;
}

export function CodePage({ subtitle, initialLockedUntilMs, verifyCode, resendCode }: CodePageProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState('');
  const [lockedUntilMs, setLockedUntilMs] = useState(initialLockedUntilMs);
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const secondsLeft = useSecondsLeft(lockedUntilMs ?? resendAtMs);
  const time = formatMinutesAndSeconds(secondsLeft);

  function showError(error: unknown) {
    const { code: errorCode, details } = toRequestError(error);
    setLockedUntilMs(getLockDeadline(error));
    setErrorMessage(
      errorCode === 'wrong_code' ? t('code.wrong', { count: Number(details.attemptsLeft) }) : describeError(error),
    );
  }

  const verifyMutation = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(enteredCode),
    onError: showError,
  });
  const resendMutation = useMutation({
    mutationFn: resendCode,
    onError: showError,
    onSuccess() {
      changeCode('');
      setLockedUntilMs(undefined);
      setResendAtMs(Date.now() + RESEND_DELAY_MS);
      showToast({ title: t('code.resent') });
    },
  });

  function changeCode(enteredCode: string) {
    setCode(enteredCode);
    setErrorMessage('');
    if (enteredCode.length === SMS_CODE_LENGTH && !verifyMutation.isPending) {
      verifyMutation.mutate(enteredCode);
    }
  }

  // The field submits only when it changes, so a code that the server did not check needs a button.
  const canRetry =
    Boolean(errorMessage) &&
    code.length === SMS_CODE_LENGTH &&
    verifyMutation.isError &&
    !hasErrorCode(verifyMutation.error, 'wrong_code', 'code_expired', 'verification_locked');
  const resendProps = {
    isDisabled: secondsLeft > 0,
    isPending: resendMutation.isPending,
    onPress: resendMutation.mutate,
  };
  if (lockedUntilMs) {
    return (
      <ScreenLayout appearance="plain">
        <ScreenScroll>
          <MessageState
            icon="lock-clock"
            tone="warning"
            title={t('code.lockedTitle')}
            message={t('code.lockedMessage')}
          >
            <Button label={secondsLeft > 0 ? t('code.lockedFor', { time }) : t('code.unlocked')} {...resendProps} />
          </MessageState>
        </ScreenScroll>
      </ScreenLayout>
    );
  }
  return (
    <AuthPage title={t('code.title')} subtitle={subtitle}>
      <CodeField value={code} hasError={Boolean(errorMessage)} onChange={changeCode} />
      <View style={styles.errorRow}>{errorMessage ? <FieldError message={errorMessage} /> : null}</View>
      {canRetry && <Button label={t('common.retry')} icon="refresh" onPress={() => changeCode(code)} />}
      {verifyMutation.isPending ? (
        <Button {...resendProps} label={t('code.checking')} isDisabled isPending />
      ) : (
        <Button
          {...resendProps}
          label={secondsLeft > 0 ? t('code.resendIn', { time }) : t('code.resend')}
          appearance="tinted"
        />
      )}
    </AuthPage>
  );
}

// Reserves the error's line, so that the button does not move when an error appears.
const styles = StyleSheet.create({ errorRow: { minHeight: TEXT_VARIANTS.caption.lineHeight } });
