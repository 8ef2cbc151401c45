import { RootStack } from '../../navigation/navigators';

export type ProfileRoutes = {
  Household: undefined;
  NotificationSettings: undefined;
  GuestPasses: { intercomId: string };
};

export const profileScreens = <RootStack.Group>{null}</RootStack.Group>;

export function useProfileTab() {
  return null;
}
