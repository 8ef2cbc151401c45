import { RootStack } from '../../navigation/navigators';
import { CallCheckScreen } from './CallCheckScreen';

export type CallCheckRoutes = {
  CallCheck: undefined;
};

export const callCheckScreens = <RootStack.Screen name="CallCheck" component={CallCheckScreen} />;
