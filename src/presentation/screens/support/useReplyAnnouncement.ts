import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ChatMessageResponse } from '../../../domain/api';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** Has the screen reader speak a reply that arrives while the chat is on screen. `messages` are newest first. */
export function useReplyAnnouncement(messages: ChatMessageResponse[] | undefined): void {
  const isVisible = useIsScreenVisible();
  const previousMessagesRef = useRef(messages);

  useEffect(() => {
    const previousMessages = previousMessagesRef.current;
    const newestMessage = messages?.[0];
    previousMessagesRef.current = messages;
    const hasArrived = previousMessages && newestMessage && newestMessage.id !== previousMessages[0]?.id;
    if (isVisible && hasArrived && newestMessage.from !== 'user') {
      AccessibilityInfo.announceForAccessibility(newestMessage.text);
    }
  }, [isVisible, messages]);
}
