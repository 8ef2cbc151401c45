import type { ChatMessageKind, ChatMessageResponse } from './api';

export const MAX_CHAT_TEXT_LENGTH = 2000;

const NOTICE_KINDS: ChatMessageKind[] = ['agent_joined', 'closed'];

export interface UnsentMessage {
  idempotencyKey: string;
  text: string;
}

export function isNotice(message: ChatMessageResponse): boolean {
  return NOTICE_KINDS.includes(message.kind);
}

/** True in a new or closed chat, and after a reply of the bot that answered nothing. */
export function canSuggestTopics(newestMessage: ChatMessageResponse | undefined): boolean {
  if (!newestMessage) {
    return true;
  }
  return newestMessage.kind === 'closed' || (newestMessage.from === 'bot' && newestMessage.kind === 'text');
}

/** A message is in the history before its request returns, and also when the response was lost. */
export function excludeDelivered(unsentMessages: UnsentMessage[], history: ChatMessageResponse[]): UnsentMessage[] {
  const deliveredKeys = new Set(history.map(message => message.idempotencyKey));
  return unsentMessages.filter(message => !deliveredKeys.has(message.idempotencyKey));
}
