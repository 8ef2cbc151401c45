import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { UnsentMessage } from '../../../domain/chat';
import type { ChatOutbox } from '../../../infrastructure/services/chatOutbox';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SpeechBubble } from './SpeechBubble';

export function UnsentMessageRow({ message, outbox }: { message: UnsentMessage; outbox: ChatOutbox }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = useStore(outbox.store, state => state.isSending);

  return (
    <>
      <SpeechBubble from="user" text={message.text} caption={isSending ? t('chat.sending') : undefined} />
      {!isSending && (
        <View style={styles.failure}>
          <Icon name="alert-circle-outline" size={18} color="error" />
          <AppText role="alert" variant="label" color="error" style={styles.shrink}>
            {t('chat.notSent')}
          </AppText>
          <IconButton
            icon="delete-outline"
            color="secondary"
            label={t('chat.deleteUnsent')}
            onPress={() => outbox.removeMessage(message)}
          />
          <Button
            label={t('common.retry')}
            icon="refresh"
            appearance="tinted"
            size="compact"
            isDisabled={!isOnline}
            onPress={outbox.flushMessages}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
  shrink: { flexShrink: 1 },
});
