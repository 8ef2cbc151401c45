import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { useShowTab } from '../navigation/useShowTab';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { OfflineNote } from './QueryBoundary';

export function AddContractButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('addContract.action')}
        icon="plus"
        isDisabled={!useIsOnline()}
        onPress={() => navigation.navigate('AddContract')}
      />
      <OfflineNote />
    </>
  );
}

export function NoContractState() {
  const { t } = useTranslation();
  const showTab = useShowTab();
  return (
    <MessageState icon="home-plus-outline" title={t('addContract.title')} message={t('addContract.prompt')}>
      <AddContractButton />
      <Button
        label={t('addContract.askSupport')}
        appearance="plain"
        size="compact"
        onPress={() => showTab('Support', { section: 'chat' })}
      />
    </MessageState>
  );
}
