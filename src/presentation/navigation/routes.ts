import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LoginType } from '../../domain/api';

export type TabRoutes = {
  Home: undefined;
  Intercom: { section: 'doors' | 'events' } | undefined;
};

export type RootRoutes = {
  SignIn: undefined;
  SignInCode: { login: string; loginType: LoginType; lockedUntilMs?: number };
  Tabs: NavigatorScreenParams<TabRoutes>;
  AddContract: undefined;
  ContractCode: { contractNo: string; lockedUntilMs?: number };
  Call: undefined;
  LiveView: { intercomId: string };
  Archive: { intercomId: string; startMs?: number };
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
