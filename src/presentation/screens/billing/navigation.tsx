import { RootStack } from '../../navigation/navigators';
import { ServicesScreen } from './ServicesScreen';

export const billingScreens = <RootStack.Screen name="Services" component={ServicesScreen} />;
