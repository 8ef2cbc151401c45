import { RootStack, Tabs } from '../../navigation/navigators';
import { PaymentsScreen } from './PaymentsScreen';
import { ReceiptScreen } from './ReceiptScreen';
import { SavedCardsScreen } from './SavedCardsScreen';
import { TopUpScreen } from './TopUpScreen';

export type PaymentsRoutes = {
  SavedCards: undefined;
  Receipt: { paymentId: string };
  TopUp: undefined;
};

export const paymentsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SavedCards" component={SavedCardsScreen} />
    <RootStack.Screen name="Receipt" component={ReceiptScreen} />
    <RootStack.Screen name="TopUp" component={TopUpScreen} />
  </RootStack.Group>
);

export function usePaymentsTab() {
  return <Tabs.Screen name="Payments" component={PaymentsScreen} />;
}
