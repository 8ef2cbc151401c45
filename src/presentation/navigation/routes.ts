import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LoginType } from '../../domain/api';
import type { RuleDraft } from '../../domain/schedule';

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

  CallCheck: undefined;

  PersonalDetails: undefined;
  Addresses: undefined;
  Household: undefined;
  HouseholdMember: { userId: string };
  NotificationSettings: undefined;
  Appearance: undefined;
  Devices: undefined;
  GuestPasses: { intercomId: string };
  NewGuestPass: { intercomId: string };

  Services: undefined;

  SavedCards: undefined;
  Receipt: { paymentId: string };
  TopUp: undefined;

  InternetSchedule: undefined;
  ScheduleRule: { rule: RuleDraft } | undefined;
  NetworkStatus: undefined;
  Sockets: undefined;

  Tv: undefined;
  TvPlayer: { channelId: string };
  CityWifi: undefined;
  Parking: undefined;
  CityCameras: undefined;
  CityCamera: { cameraId: string };

  NewOrder: undefined;
  Order: { orderId: string };
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
