import { useTranslation } from 'react-i18next';
import { joinContract, sendContractCode } from '../../../infrastructure/services/auth.service';
import { showToast } from '../../components/toasts';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/RuntimeContext';
import { CodePage } from './CodePage';

export function ContractCodeScreen({ route, navigation }: ScreenProps<'ContractCode'>) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { contractNo, lockedUntilMs } = route.params;

  async function joinWithCode(code: string) {
    await joinContract(api, contractNo, code);
    // The server has selected the new contract, so the cached data belongs to another account.
    queryClient.resetQueries();
    showToast({ title: t('addContract.added') });
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <CodePage
      subtitle={t('code.sentToContract', { contractNo })}
      initialLockedUntilMs={lockedUntilMs}
      verifyCode={joinWithCode}
      resendCode={() => sendContractCode(api, contractNo)}
    />
  );
}
