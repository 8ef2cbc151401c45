import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppAdapters } from './src/infrastructure/adapters/appAdapters';
import { CrashBoundary } from './src/presentation/components/CrashBoundary';
import { ToastHost } from './src/presentation/components/ToastHost';
import { i18n } from './src/presentation/i18n';
import { AppNavigator } from './src/presentation/navigation/AppNavigator';
import { getAppRuntime } from './src/presentation/providers/appRuntime';
import { PaletteProvider } from './src/presentation/providers/PaletteContext';
import { RuntimeContext } from './src/presentation/providers/RuntimeContext';

export function App({ adapters }: { adapters: AppAdapters }) {
  const runtime = getAppRuntime(adapters);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaletteProvider>
                <CrashBoundary onCrash={adapters.hideSplashScreen}>
                  <AppNavigator />
                </CrashBoundary>
                <ToastHost />
              </PaletteProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
