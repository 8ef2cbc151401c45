import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCanManageBilling } from '../hooks/useUser';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { MessageState } from './MessageState';

/** Replaces a screen whose service is not connected. */
export function ServiceRequiredState(props: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageState {...props}>
      {useCanManageBilling() ? (
        <Button label={t('states.serviceRequiredAction')} onPress={() => navigation.navigate('Services')} />
      ) : (
        <AppText variant="caption" color="secondary" isCentered>
          {t('states.restricted')}
        </AppText>
      )}
    </MessageState>
  );
}
