import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatMessageResponse } from '../../../domain/api';
import { createChatQuery, markAnswerAsUnhelpful, requestHandover } from '../../../infrastructure/services/chat.service';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SPACE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../providers/RuntimeContext';
import { useOpenChatLink } from './useOpenChatLink';

const SUGGESTED_TOPICS = ['balance', 'internet', 'intercom'] as const;

interface ChatActionsProps {
  /** Set while the newest message is an answer of the bot. */
  answer: ChatMessageResponse | undefined;
  hasSuggestions: boolean;
  onSuggestionPress(text: string): void;
}

/** What the resident can do next, or the state of the handover. */
export function ChatActions({ answer, hasSuggestions, onSuggestionPress }: ChatActionsProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const chatState = useQuery(createChatQuery(api)).data?.state;
  const openLink = useOpenChatLink();
  const requestButtonProps = { appearance: 'tinted', size: 'compact', isDisabled: !useIsOnline() } as const;
  const refetchChat = () => queryClient.invalidateQueries({ queryKey: ['chat'] });
  const handoverMutation = useMutation({ mutationFn: () => requestHandover(api), onSuccess: refetchChat });
  const unhelpfulMutation = useMutation({
    mutationFn: (messageId: string) => markAnswerAsUnhelpful(api, messageId),
    onSuccess: refetchChat,
  });

  if (chatState === 'waiting') {
    return <Banner icon="clock-outline" message={t('chat.waiting')} />;
  }
  if (chatState === 'agent') {
    return null;
  }
  const link = answer?.link;
  return (
    <View style={styles.actions}>
      {hasSuggestions &&
        SUGGESTED_TOPICS.map(topic => t(`chat.suggestions.${topic}`)).map(text => (
          <Button {...requestButtonProps} key={text} label={text} onPress={() => onSuggestionPress(text)} />
        ))}
      {link && (
        <Button
          size="compact"
          appearance="tinted"
          label={t(`chat.links.${link}`)}
          onPress={() => openLink(link, answer.linkSubjectId)}
        />
      )}
      <Button
        {...requestButtonProps}
        label={t('chat.talkToPerson')}
        icon="face-agent"
        isPending={handoverMutation.isPending}
        onPress={handoverMutation.mutate}
      />
      {answer && (
        <Button
          {...requestButtonProps}
          label={t('chat.notHelpful')}
          appearance="plain"
          icon="thumb-down-outline"
          isPending={unhelpfulMutation.isPending}
          onPress={() => unhelpfulMutation.mutate(answer.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
