import { RootStack } from '../../navigation/navigators';
import { ServicesScreen } from './ServicesScreen';

export type BillingRoutes = {
  Services: undefined;
};

export const billingScreens = <RootStack.Screen name="Services" component={ServicesScreen} />;
