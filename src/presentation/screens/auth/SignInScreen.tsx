import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { LoginType } from '../../../domain/api';
import { sendSignInCode } from '../../../infrastructure/services/auth.service';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { AuthPage } from './AuthPage';
import { LoginForm } from './LoginForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t, i18n } = useTranslation();
  const { api, session, preferences } = useRuntime();
  const wasRevoked = useStore(session.store, state => state.wasRevoked);
  const [loginType, setLoginType] = useState<LoginType>('phone');

  return (
    <AuthPage title={t('signIn.title')} subtitle={t('signIn.subtitle')} illustration={<Logo />} hasBackButton={false}>
      {wasRevoked && <Banner icon="logout" message={t('signIn.revoked')} />}
      <SegmentedControl
        value={loginType}
        onChange={setLoginType}
        options={[
          { value: 'phone', label: t('signIn.phoneTab') },
          { value: 'contract', label: t('signIn.contract') },
        ]}
      />
      <LoginForm
        loginType={loginType}
        sendCode={login => sendSignInCode(api, { login, loginType })}
        onContinue={(login, lockedUntilMs) => navigation.navigate('SignInCode', { login, loginType, lockedUntilMs })}
      />
      <Button
        label={t('signIn.otherLanguage')}
        icon="translate"
        appearance="plain"
        size="compact"
        style={styles.languageButton}
        onPress={() => preferences.setState({ language: i18n.language === 'ru' ? 'en' : 'ru' })}
      />
    </AuthPage>
  );
}

const styles = StyleSheet.create({ languageButton: { marginTop: 'auto' } });
