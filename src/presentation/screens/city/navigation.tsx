import { EDGE_SWIPE_OPTIONS, RootStack } from '../../navigation/navigators';
import { CityCameraScreen } from '../cityCameras/CityCameraScreen';
import { CityCamerasScreen } from '../cityCameras/CityCamerasScreen';
import { CityWifiScreen } from '../cityWifi/CityWifiScreen';
import { ParkingScreen } from '../parking/ParkingScreen';
import { TvPlayerScreen } from '../tv/TvPlayerScreen';
import { TvScreen } from '../tv/TvScreen';

export const cityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Tv" component={TvScreen} />
    <RootStack.Screen
      name="TvPlayer"
      component={TvPlayerScreen}
      options={{
        ...EDGE_SWIPE_OPTIONS,
        animation: 'fade',
        orientation: 'landscape',
        navigationBarHidden: true,
        autoHideHomeIndicator: true,
      }}
    />
    <RootStack.Screen name="CityWifi" component={CityWifiScreen} />
    <RootStack.Screen name="Parking" component={ParkingScreen} options={EDGE_SWIPE_OPTIONS} />
    <RootStack.Screen name="CityCameras" component={CityCamerasScreen} />
    <RootStack.Screen name="CityCamera" component={CityCameraScreen} options={EDGE_SWIPE_OPTIONS} />
  </RootStack.Group>
);
