import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_CHAT_TEXT_LENGTH } from '../../../domain/chat';
import type { ChatOutbox } from '../../../infrastructure/services/chatOutbox';
import { IconButton } from '../../components/IconButton';
import { OfflineNote } from '../../components/QueryBoundary';
import { FieldError, useInputProps } from '../../components/TextField';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../providers/PaletteContext';

export function ChatComposer({ outbox, onSend }: { outbox: ChatOutbox; onSend(text: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const draft = useStore(outbox.store, state => state.draft);
  const { length } = draft.trim();
  // `maxLength` would cut a pasted text without a word.
  const isTooLong = length > MAX_CHAT_TEXT_LENGTH;
  const inputProps = useInputProps(isTooLong);

  function sendDraft() {
    // The store is read directly because a second tap can come before the empty draft has rendered.
    const text = outbox.store.getState().draft.trim();
    if (text) {
      onSend(text);
      outbox.setDraft('');
    }
  }

  return (
    <View style={styles.bar}>
      {isTooLong && <FieldError message={t('chat.tooLong', { length, limit: MAX_CHAT_TEXT_LENGTH })} />}
      <View style={styles.row}>
        <TextInput
          {...inputProps}
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          onChangeText={outbox.setDraft}
          style={[inputProps.style, styles.input]}
        />
        <IconButton
          icon="arrow-up"
          appearance="filled"
          label={t('chat.send')}
          isDisabled={!isOnline || length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
      <OfflineNote message={t('chat.offlineNote')} />
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 128,
    // iOS ignores `paddingVertical` in a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));
