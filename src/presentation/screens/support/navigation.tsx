import { RootStack } from '../../navigation/navigators';

export type SupportRoutes = {
  NewOrder: undefined;
  Order: { orderId: string };
};

export const supportScreens = <RootStack.Group>{null}</RootStack.Group>;

export function useSupportTab() {
  return null;
}
