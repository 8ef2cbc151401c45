import { RootStack } from '../../navigation/navigators';

export type PaymentsRoutes = {
  SavedCards: undefined;
  Receipt: { paymentId: string };
  TopUp: undefined;
};

export const paymentsScreens = <RootStack.Group>{null}</RootStack.Group>;

export function usePaymentsTab() {
  return null;
}
