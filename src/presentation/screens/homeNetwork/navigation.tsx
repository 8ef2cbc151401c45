import { RootStack } from '../../navigation/navigators';

export type HomeNetworkRoutes = {
  InternetSchedule: undefined;
  NetworkStatus: undefined;
  Sockets: undefined;
};

export const homeNetworkScreens = <RootStack.Group>{null}</RootStack.Group>;
