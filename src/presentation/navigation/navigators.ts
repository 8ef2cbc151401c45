import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes, TabRoutes } from './routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();
export const Tabs = createBottomTabNavigator<TabRoutes>();
