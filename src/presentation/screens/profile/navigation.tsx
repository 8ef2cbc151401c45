import { RootStack } from '../../navigation/navigators';
import { HouseholdMemberScreen } from '../household/HouseholdMemberScreen';
import { HouseholdScreen } from '../household/HouseholdScreen';
import { AddressesScreen } from './AddressesScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { DevicesScreen } from './DevicesScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';

export const profileScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
    <RootStack.Screen name="Addresses" component={AddressesScreen} />
    <RootStack.Screen name="Household" component={HouseholdScreen} />
    <RootStack.Screen name="HouseholdMember" component={HouseholdMemberScreen} />
    <RootStack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <RootStack.Screen name="Appearance" component={AppearanceScreen} />
    <RootStack.Screen name="Devices" component={DevicesScreen} />
  </RootStack.Group>
);
