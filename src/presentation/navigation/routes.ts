import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LoginType } from '../../domain/api';
import type { CallCheckRoutes } from '../screens/callCheck/navigation';
import type { ProfileRoutes } from '../screens/profile/navigation';
import type { BillingRoutes } from '../screens/billing/navigation';
import type { PaymentsRoutes } from '../screens/payments/navigation';
import type { HomeNetworkRoutes } from '../screens/homeNetwork/navigation';
import type { CityRoutes } from '../screens/city/navigation';
import type { SupportRoutes } from '../screens/support/navigation';

export type TabRoutes = {
  Home: undefined;
  Intercom: { section: 'doors' | 'events' } | undefined;
  Payments: { section: 'bills' | 'history' | 'statement' } | undefined;
  Support: { section: 'chat' | 'orders' } | undefined;
  Profile: undefined;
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
} & CallCheckRoutes &
  ProfileRoutes &
  BillingRoutes &
  PaymentsRoutes &
  HomeNetworkRoutes &
  CityRoutes &
  SupportRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
