import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createIdempotencyKey, type ApiClient } from '../../data/apiClient';
import type { KeyValueStorage } from '../../data/storage';
import type { UnsentMessage } from '../../domain/chat';

export const OUTBOX_STORAGE_KEY = 'chat-outbox';

interface OutboxState {
  userId: string;
  draft: string;
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
  isSending: boolean;
}

interface OutboxOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  userId: string;
  /** The message stays in the outbox until this resolves, so that the screen shows it without a gap. */
  onDelivered(): Promise<void>;
  onFailed(error: unknown): void;
}

function createOutboxStore({ storage, userId }: OutboxOptions) {
  return createStore<OutboxState>()(
    persist((): OutboxState => ({ userId, draft: '', unsentMessages: [], isSending: false }), {
      name: OUTBOX_STORAGE_KEY,
      storage: createJSONStorage(() => storage),
      merge(savedValue, initialState) {
        const savedState = savedValue as OutboxState | undefined;
        return savedState?.userId === userId ? { ...savedState, isSending: false } : initialState;
      },
    }),
  );
}

/** Keeps the draft and unsent messages across restarts. It sends one at a time, which preserves their order. */
export class ChatOutbox {
  readonly store: ReturnType<typeof createOutboxStore>;

  constructor(private readonly options: OutboxOptions) {
    this.store = createOutboxStore(options);
  }

  setDraft = (draft: string): void => {
    this.store.setState({ draft });
  };

  enqueueMessage = (text: string): Promise<void> => {
    const message = { text, idempotencyKey: createIdempotencyKey() };
    this.store.setState(state => ({ unsentMessages: [...state.unsentMessages, message] }));
    return this.flushMessages();
  };

  removeMessage = (message: UnsentMessage): void => {
    this.store.setState(state => ({ unsentMessages: state.unsentMessages.filter(item => item !== message) }));
  };

  /** Stops at the first failure, which leaves that message and the later ones for a retry. */
  flushMessages = async (): Promise<void> => {
    if (this.store.getState().isSending) {
      return;
    }
    this.store.setState({ isSending: true });
    try {
      while (this.store.getState().unsentMessages.length > 0) {
        await this.deliverMessage(this.store.getState().unsentMessages[0]);
      }
    } catch (error) {
      this.options.onFailed(error);
    }
    this.store.setState({ isSending: false });
  };

  private async deliverMessage(message: UnsentMessage): Promise<void> {
    const { text, idempotencyKey } = message;
    await this.options.api.request('post', '/chat/messages', { body: { text }, idempotencyKey });
    await this.options.onDelivered();
    this.removeMessage(message);
  }
}
