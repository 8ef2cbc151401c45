import { RootStack } from '../../navigation/navigators';

export type CallCheckRoutes = {
  CallCheck: undefined;
};

export const callCheckScreens = <RootStack.Group>{null}</RootStack.Group>;
