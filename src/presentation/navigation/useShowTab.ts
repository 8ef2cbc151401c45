import { StackActions, useNavigation } from '@react-navigation/native';
import type { TabRoutes } from './routes';

/** Shows a tab from any screen, closing the screens above the tabs. */
export function useShowTab() {
  const navigation = useNavigation();
  return <Name extends keyof TabRoutes>(screen: Name, params?: TabRoutes[Name]) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
}
