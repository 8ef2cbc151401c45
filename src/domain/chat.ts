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

/** A message is in the history before its request returns, and also when the response was lost. */
export function excludeDelivered(unsentMessages: UnsentMessage[], history: ChatMessageResponse[]): UnsentMessage[] {
  const deliveredKeys = new Set(history.map(message => message.idempotencyKey));
  return unsentMessages.filter(message => !deliveredKeys.has(message.idempotencyKey));
}
