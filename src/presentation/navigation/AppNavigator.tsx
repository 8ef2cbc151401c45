import { NavigationContainer, useNavigationContainerRef, type Theme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { FONTS } from '../constants/typography';
import { useIsDark, usePalette } from '../providers/PaletteContext';
import { useRuntime } from '../providers/RuntimeContext';
import { ArchiveScreen } from '../screens/archive/ArchiveScreen';
import { AddContractScreen } from '../screens/auth/AddContractScreen';
import { ContractCodeScreen } from '../screens/auth/ContractCodeScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { billingScreens } from '../screens/billing/navigation';
import { CallScreen } from '../screens/call/CallScreen';
import { CallPermissionSheet } from '../screens/callCheck/CallPermissionSheet';
import { callCheckScreens } from '../screens/callCheck/navigation';
import { cityScreens } from '../screens/city/navigation';
import { GuestPassesScreen } from '../screens/guestPasses/GuestPassesScreen';
import { NewGuestPassScreen } from '../screens/guestPasses/NewGuestPassScreen';
import { homeNetworkScreens } from '../screens/homeNetwork/navigation';
import { LiveViewScreen } from '../screens/intercom/LiveViewScreen';
import { paymentsScreens } from '../screens/payments/navigation';
import { profileScreens } from '../screens/profile/navigation';
import { supportScreens } from '../screens/support/navigation';
import { EDGE_SWIPE_OPTIONS, RootStack } from './navigators';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useCallNavigation } from './useCallNavigation';
import { useMessageNavigation } from './useMessageNavigation';

function useNavigationTheme(): Theme {
  const palette = usePalette();
  const isDark = useIsDark();
  return useMemo(() => {
    const font = { fontFamily: FONTS.medium, fontWeight: 'normal' } as const;
    return {
      dark: isDark,
      fonts: { regular: font, medium: font, bold: font, heavy: font },
      colors: {
        primary: palette.tones.primary.text,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.tones.error.text,
      },
    };
  }, [isDark, palette]);
}

function TabsScreen() {
  return (
    <>
      <TabNavigator />
      <CallPermissionSheet />
    </>
  );
}

export function AppNavigator() {
  const { session, adapters, callScreen, messageNotifier } = useRuntime();
  const { isRestored, token } = useStore(session.store);
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useCallNavigation(navigation, isNavigationReady);
  useMessageNavigation(navigation, isNavigationReady);

  function handleReady() {
    setIsNavigationReady(true);
    adapters.hideSplashScreen();
  }

  function handleStateChange() {
    messageNotifier.visibleRouteName = navigation.getCurrentRoute()?.name;
  }

  if (!isRestored) {
    return null;
  }
  // A call that opens the app is its first screen, so Home neither delays it nor shows over the lock screen.
  const initialState = callScreen.store.getState().isShown ? { routes: [{ name: 'Call' }] } : undefined;
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={initialState}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <RootStack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
        {token ? (
          <>
            <RootStack.Screen name="Tabs" component={TabsScreen} />
            <RootStack.Screen name="AddContract" component={AddContractScreen} />
            <RootStack.Screen name="ContractCode" component={ContractCodeScreen} />
            <RootStack.Screen
              name="Call"
              component={CallScreen}
              // A transition would show the previous screen over the lock screen.
              options={{ animation: 'none', gestureEnabled: false }}
            />
            <RootStack.Screen name="LiveView" component={LiveViewScreen} options={EDGE_SWIPE_OPTIONS} />
            <RootStack.Screen name="Archive" component={ArchiveScreen} options={EDGE_SWIPE_OPTIONS} />
            <RootStack.Screen name="GuestPasses" component={GuestPassesScreen} />
            <RootStack.Screen name="NewGuestPass" component={NewGuestPassScreen} />
            {supportScreens}
            {cityScreens}
            {homeNetworkScreens}
            {paymentsScreens}
            {billingScreens}
            {profileScreens}
            {callCheckScreens}
          </>
        ) : (
          <>
            <RootStack.Screen name="SignIn" component={SignInScreen} />
            <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
