import { RootStack } from '../../navigation/navigators';
import { CallCheckScreen } from './CallCheckScreen';

export const callCheckScreens = <RootStack.Screen name="CallCheck" component={CallCheckScreen} />;
