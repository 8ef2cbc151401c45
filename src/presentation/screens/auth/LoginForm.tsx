import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoginType } from '../../../domain/api';
import { formatPhone, isPhoneComplete, parsePhoneInput } from '../../../domain/phone';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useExclusiveMutation } from '../../hooks/useExclusiveMutation';
import { describeError } from '../../i18n';
import { getLockDeadline } from './codeLock';

const MAX_CONTRACT_NO_LENGTH = 64;

interface LoginFormProps {
  loginType: LoginType;
  sendCode(login: string): Promise<void>;
  /** Called once the code is sent, or with `lockedUntilMs` if the login is locked. */
  onContinue(login: string, lockedUntilMs?: number): void;
}

/** A phone or contract field with its Get code button. Each type keeps its own text. */
export function LoginForm({ loginType, sendCode, onContinue }: LoginFormProps) {
  const { t } = useTranslation();
  const [logins, setLogins] = useState({ phone: '', contract: '' });
  const [errors, setErrors] = useState<Partial<Record<LoginType, string>>>({});
  const isPhone = loginType === 'phone';

  const sendMutation = useExclusiveMutation({
    // With the type in the key, a pending request keeps its own callbacks when the type changes.
    mutationKey: ['send-code', loginType],
    mutationFn: (login: string) => sendCode(login),
    onSuccess: (_, login) => onContinue(login),
    onError(error, login) {
      const lockedUntilMs = getLockDeadline(error);
      if (lockedUntilMs) {
        onContinue(login, lockedUntilMs);
      } else {
        setErrors({ [loginType]: describeError(error) });
      }
    },
  });

  function changeLogin(text: string) {
    setErrors({});
    setLogins({ ...logins, [loginType]: isPhone ? parsePhoneInput(text) : text });
  }

  function submitLogin() {
    const login = logins[loginType].trim();
    if (isPhone ? isPhoneComplete(login) : login) {
      sendMutation.mutate(login);
    } else {
      setErrors({ [loginType]: t(isPhone ? 'signIn.phoneIncomplete' : 'signIn.contractMissing') });
    }
  }

  const fieldProps = { error: errors[loginType], onChangeText: changeLogin, onSubmitEditing: submitLogin };
  return (
    <>
      {isPhone ? (
        <TextField
          key="phone"
          {...fieldProps}
          label={t('signIn.phone')}
          value={formatPhone(logins.phone)}
          placeholder="+7 (900) 000-00-00"
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      ) : (
        <TextField
          key="contract"
          {...fieldProps}
          label={t('signIn.contract')}
          value={logins.contract}
          placeholder={t('signIn.contractPlaceholder')}
          maxLength={MAX_CONTRACT_NO_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
        />
      )}
      <Button label={t('signIn.getCode')} isPending={sendMutation.isPending} onPress={submitLogin} />
    </>
  );
}
