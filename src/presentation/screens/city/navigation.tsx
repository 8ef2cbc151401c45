import { RootStack } from '../../navigation/navigators';

export type CityRoutes = {
  Tv: undefined;
  CityWifi: undefined;
  Parking: undefined;
  CityCameras: undefined;
};

export const cityScreens = <RootStack.Group>{null}</RootStack.Group>;
