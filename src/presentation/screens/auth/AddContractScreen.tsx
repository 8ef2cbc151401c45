import { useTranslation } from 'react-i18next';
import { sendContractCode } from '../../../infrastructure/services/auth.service';
import { IconDisc } from '../../components/Icon';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { AuthPage } from './AuthPage';
import { LoginForm } from './LoginForm';

export function AddContractScreen({ navigation }: ScreenProps<'AddContract'>) {
  const { t } = useTranslation();
  const { api } = useRuntime();

  return (
    <AuthPage
      title={t('addContract.action')}
      subtitle={t('addContract.subtitle')}
      illustration={<IconDisc name="home-plus-outline" size={72} />}
    >
      <LoginForm
        loginType="contract"
        sendCode={contractNo => sendContractCode(api, contractNo)}
        onContinue={(contractNo, lockedUntilMs) => navigation.navigate('ContractCode', { contractNo, lockedUntilMs })}
      />
    </AuthPage>
  );
}
