import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { OfflineNote } from './QueryBoundary';
import { useShowTab } from '../navigation/useShowTab';

export function NoContractState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showTab = useShowTab();
  return (
    <MessageState icon="home-plus-outline" title={t('addContract.title')} message={t('addContract.prompt')}>
      <Button
        label={t('addContract.action')}
        icon="plus"
        isDisabled={!useIsOnline()}
        onPress={() => navigation.navigate('AddContract')}
      />
      <OfflineNote />
      <Button
        label={t('addContract.askSupport')}
        appearance="plain"
        size="compact"
        onPress={() => showTab('Support', { section: 'chat' })}
      />
    </MessageState>
  );
}
