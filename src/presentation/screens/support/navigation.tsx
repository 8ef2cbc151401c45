import { RootStack } from '../../navigation/navigators';
import { NewOrderScreen } from '../orders/NewOrderScreen';
import { OrderScreen } from '../orders/OrderScreen';

export const supportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="NewOrder" component={NewOrderScreen} />
    <RootStack.Screen name="Order" component={OrderScreen} />
  </RootStack.Group>
);
