import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes, TabRoutes } from './routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();
export const Tabs = createBottomTabNavigator<TabRoutes>();

/** For a screen that is dragged sideways. From iOS 26, a swipe anywhere on the screen goes back by default. */
export const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };
