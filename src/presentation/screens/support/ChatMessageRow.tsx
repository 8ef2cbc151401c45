import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatMessageResponse } from '../../../domain/api';
import { isNotice } from '../../../domain/chat';
import { getDay } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { SPACE } from '../../constants/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeZone } from '../../hooks/useUser';
import { GreetingBubble } from './GreetingBubble';
import { SpeechBubble } from './SpeechBubble';

interface ChatMessageRowProps {
  message: ChatMessageResponse;
  previousMessage: ChatMessageResponse | undefined;
}

export function ChatMessageRow({ message, previousMessage }: ChatMessageRowProps) {
  const { t } = useTranslation();
  const { formatInstant, formatRelativeDay } = useFormatters();
  const timeZone = useTimeZone();
  const day = getDay(message.at, timeZone);
  const isFirstOfDay = !previousMessage || getDay(previousMessage.at, timeZone) !== day;
  const authorNames = {
    user: undefined,
    bot: t('chat.assistant'),
    agent: t('chat.agent', { name: message.agentName }),
  };

  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <AppText role="heading" variant="caption" color="secondary" isCentered>
          {formatRelativeDay(day, timeZone)}
        </AppText>
      )}
      {message.sequence === 1 && <GreetingBubble />}
      {isNotice(message) ? (
        <View style={styles.notice}>
          <Badge label={message.text} tone={message.kind === 'agent_joined' ? 'success' : 'neutral'} />
        </View>
      ) : (
        <SpeechBubble
          from={message.from}
          authorName={authorNames[message.from]}
          text={message.text}
          caption={formatInstant(message.at, timeZone)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, paddingTop: SPACE.md },
  notice: { alignItems: 'center' },
});
