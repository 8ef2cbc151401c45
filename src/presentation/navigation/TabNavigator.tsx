import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createChatQuery } from '../../infrastructure/services/chat.service';
import { Icon, type IconName } from '../components/Icon';
import { FIXED_COLORS } from '../constants/colors';
import { FONTS, TEXT_VARIANTS } from '../constants/typography';
import { usePalette } from '../providers/PaletteContext';
import { useRuntime } from '../providers/RuntimeContext';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IntercomScreen } from '../screens/intercom/IntercomScreen';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { Tabs } from './navigators';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 54;

const TAB_ICONS: Record<keyof TabRoutes, { focused: IconName; unfocused: IconName }> = {
  Home: { focused: 'home-variant', unfocused: 'home-variant-outline' },
  Intercom: { focused: 'doorbell-video', unfocused: 'doorbell-video' },
  Payments: { focused: 'wallet', unfocused: 'wallet-outline' },
  Support: { focused: 'message-text', unfocused: 'message-text-outline' },
  Profile: { focused: 'account-circle', unfocused: 'account-circle-outline' },
};

function renderTabIcon(name: keyof TabRoutes, isFocused: boolean) {
  return (
    <Icon name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']} color={isFocused ? 'primary' : 'secondary'} />
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const unreadCount = useQuery(createChatQuery(useRuntime().api)).data?.unreadCount;

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => renderTabIcon(route.name, focused),
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelStyle: TEXT_VARIANTS.tiny,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: { fontFamily: FONTS.semiBold, fontSize: 11, backgroundColor: FIXED_COLORS.dangerFill },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Intercom" component={IntercomScreen} />
      <Tabs.Screen name="Payments" component={PaymentsScreen} />
      <Tabs.Screen
        name="Support"
        component={SupportScreen}
        options={({ navigation, route }) => {
          const isChatShown = navigation.isFocused() && route.params?.section !== 'orders';
          return unreadCount && !isChatShown
            ? { tabBarBadge: unreadCount, tabBarAccessibilityLabel: t('support.unreadTab', { unreadCount }) }
            : {};
        }}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
