import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { OfflineNote } from './QueryBoundary';

export function NoContractState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageState icon="home-plus-outline" title={t('addContract.title')} message={t('addContract.prompt')}>
      <Button
        label={t('addContract.action')}
        icon="plus"
        isDisabled={!useIsOnline()}
        onPress={() => navigation.navigate('AddContract')}
      />
      <OfflineNote />
    </MessageState>
  );
}
