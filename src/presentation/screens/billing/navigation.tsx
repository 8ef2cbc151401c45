import { RootStack } from '../../navigation/navigators';

export type BillingRoutes = {
  Services: undefined;
};

export const billingScreens = <RootStack.Group>{null}</RootStack.Group>;
