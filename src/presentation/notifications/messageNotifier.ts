import { createStore } from 'zustand';
import type { PushKind, PushMessage } from '../../domain/api';
import type { NotificationAdapter } from '../../infrastructure/adapters/pushAdapters';
import { isAppInBackground } from '../../infrastructure/services/appState.service';
import { i18n } from '../i18n';
import type { RootRoutes, TabRoutes } from '../navigation/routes';

/** A message of this kind needs no notification while this screen, which shows the same change, is visible. */
const ROUTE_NAME_BY_KIND: Partial<Record<PushKind, keyof RootRoutes | keyof TabRoutes>> = {
  agent_reply: 'Support',
  order_updated: 'Order',
  payment_succeeded: 'Receipt',
  payment_failed: 'Receipt',
};

/** Shows push messages as notifications, and holds a pressed one until the navigator can open its screen. */
export class MessageNotifier {
  readonly store = createStore<{ pressedMessage: PushMessage | null }>(() => ({ pressedMessage: null }));
  visibleRouteName?: string;

  constructor(private readonly notifications: NotificationAdapter) {}

  showMessage(message: PushMessage): void {
    const { kind, subjectId, text, at } = message;
    if (!isAppInBackground() && this.visibleRouteName && this.visibleRouteName === ROUTE_NAME_BY_KIND[kind]) {
      return;
    }
    this.notifications.showMessage({
      id: `${kind} ${subjectId} ${at}`,
      // A newer server may send a kind that this version has no title for.
      title: i18n.t([`push.titles.${kind}`, 'push.defaultTitle']),
      body: text,
      message,
    });
  }

  setPressedMessage(pressedMessage: PushMessage | null): void {
    this.store.setState({ pressedMessage });
  }
}
