import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { sendSignInCode, verifySignInCode } from '../../../infrastructure/services/auth.service';
import { AppText } from '../../components/AppText';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { CodePage } from './CodePage';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { api, session, adapters } = useRuntime();
  const { login, loginType, lockedUntilMs } = route.params;

  async function signInWithCode(code: string) {
    const { token } = await verifySignInCode(api, { login, loginType, code, deviceName: adapters.deviceName });
    await session.signIn(token);
  }

  return (
    <CodePage
      subtitle={
        loginType === 'phone' ? (
          <>
            {t('code.sentToPhone')} <AppText variant="bodyStrong">{formatPhone(login)}</AppText>
          </>
        ) : (
          t('code.sentToContract', { contractNo: login })
        )
      }
      initialLockedUntilMs={lockedUntilMs}
      verifyCode={signInWithCode}
      resendCode={() => sendSignInCode(api, { login, loginType })}
    />
  );
}
