import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createChatQuery } from '../../../infrastructure/services/chat.service';
import { RootStack, Tabs } from '../../navigation/navigators';
import { useRuntime } from '../../providers/RuntimeContext';
import { NewOrderScreen } from '../orders/NewOrderScreen';
import { OrderScreen } from '../orders/OrderScreen';
import { SupportScreen } from './SupportScreen';
import { useOutboxCleanup } from './useChatOutbox';

export type SupportRoutes = {
  NewOrder: undefined;
  Order: { orderId: string };
};

export const supportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="NewOrder" component={NewOrderScreen} />
    <RootStack.Screen name="Order" component={OrderScreen} />
  </RootStack.Group>
);

export function useSupportTab() {
  const { t } = useTranslation();
  const unreadCount = useQuery(createChatQuery(useRuntime().api)).data?.unreadCount;
  useOutboxCleanup();

  return (
    <Tabs.Screen
      name="Support"
      component={SupportScreen}
      options={({ navigation, route }) => {
        const isChatShown = navigation.isFocused() && route.params?.section !== 'orders';
        return unreadCount && !isChatShown
          ? { tabBarBadge: unreadCount, tabBarAccessibilityLabel: t('support.unreadTab', { unreadCount }) }
          : {};
      }}
    />
  );
}
