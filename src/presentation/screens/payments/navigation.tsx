import { RootStack } from '../../navigation/navigators';
import { ReceiptScreen } from './ReceiptScreen';
import { SavedCardsScreen } from './SavedCardsScreen';
import { TopUpScreen } from './TopUpScreen';

export const paymentsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SavedCards" component={SavedCardsScreen} />
    <RootStack.Screen name="Receipt" component={ReceiptScreen} />
    <RootStack.Screen name="TopUp" component={TopUpScreen} />
  </RootStack.Group>
);
