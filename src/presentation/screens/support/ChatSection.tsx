import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { canSuggestTopics, excludeDelivered } from '../../../domain/chat';
import { createChatMessagesQuery } from '../../../infrastructure/services/chat.service';
import type { ChatOutbox } from '../../../infrastructure/services/chatOutbox';
import { Card } from '../../components/Card';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SkeletonBlock } from '../../components/Skeleton';
import { usePagedListProps } from '../../components/usePagedListProps';
import { SPACE } from '../../constants/layout';
import { useRuntime } from '../../providers/RuntimeContext';
import { ChatActions } from './ChatActions';
import { ChatComposer } from './ChatComposer';
import { ChatMessageRow } from './ChatMessageRow';
import { GreetingBubble } from './GreetingBubble';
import { UnsentMessageRow } from './UnsentMessageRow';
import { useReadReceipt } from './useReadReceipt';
import { useReplyAnnouncement } from './useReplyAnnouncement';

export function ChatSection({ outbox }: { outbox: ChatOutbox }) {
  const listRef = useRef<FlatList>(null);
  const messagesQuery = useInfiniteQuery(createChatMessagesQuery(useRuntime().api));
  const pagedListProps = usePagedListProps(messagesQuery);
  const outboxMessages = useStore(outbox.store, state => state.unsentMessages);
  const unsentMessages = excludeDelivered(outboxMessages, messagesQuery.data ?? []);
  useReadReceipt(messagesQuery.data?.[0]?.sequence);
  useReplyAnnouncement(messagesQuery.data);

  function sendText(text: string) {
    outbox.enqueueMessage(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  // The list is inverted: its header is drawn under the newest message, and its footer above the oldest.
  return (
    <QueryBoundary query={messagesQuery} skeleton={<ChatSkeleton />}>
      {messages => (
        <>
          <FlatList
            ref={listRef}
            inverted
            data={messages}
            renderItem={({ item, index }) => <ChatMessageRow message={item} previousMessage={messages[index + 1]} />}
            contentContainerStyle={styles.list}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onEndReached={pagedListProps.onEndReached}
            ListHeaderComponent={
              <View style={styles.latest}>
                {unsentMessages.map(message => (
                  <UnsentMessageRow key={message.idempotencyKey} message={message} outbox={outbox} />
                ))}
                <ChatActions
                  answer={unsentMessages.length === 0 && messages[0]?.kind === 'answer' ? messages[0] : undefined}
                  hasSuggestions={unsentMessages.length === 0 && canSuggestTopics(messages[0])}
                  onSuggestionPress={sendText}
                />
              </View>
            }
            ListFooterComponent={messages.length === 0 ? <GreetingBubble /> : pagedListProps.ListFooterComponent}
          />
          <ChatComposer outbox={outbox} onSend={sendText} />
        </>
      )}
    </QueryBoundary>
  );
}

export function ChatSkeleton() {
  return [styles.receivedSkeleton, styles.ownSkeleton, styles.receivedSkeleton].map((style, index) => (
    <Card key={index} style={style}>
      <SkeletonBlock width="90%" height={14} />
      <SkeletonBlock width="55%" height={14} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  latest: { gap: SPACE.sm, paddingTop: SPACE.md },
  receivedSkeleton: { width: '80%', gap: SPACE.sm },
  ownSkeleton: { width: '55%', gap: SPACE.sm, alignSelf: 'flex-end' },
});
