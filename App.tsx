import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from './src/components/DialogProvider';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastProvider } from './src/components/ToastProvider';
import { AppearanceProvider } from './src/contexts/AppearanceContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { SessionContext } from './src/contexts/SessionContext';
import { useSession } from './src/features/session/useSession';
import { SessionGate } from './src/navigation/SessionGate';
import { CrashScreen } from './src/screens/CrashScreen';
import type { Services } from './src/services/types';
import { FONT_ASSETS } from './src/theme/fontAssets';

export function App({ services }: { services: Services }): ReactNode {
  const { state, notice, eraseCount, actions } = useSession(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app runs with the system font.
  const canDrawText = areFontsLoaded || fontError !== null;

  const hasFirstScreen = canDrawText && state.status !== 'loading';
  useEffect(() => {
    if (hasFirstScreen) void SplashScreen.hideAsync();
  }, [hasFirstScreen]);

  if (!canDrawText) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SessionContext value={actions}>
            <AppearanceProvider store={state.store}>
              <ErrorBoundary renderFallback={(retry) => <CrashScreen onRetry={retry} />}>
                {/* The key drops a toast whose Undo refers to erased data. */}
                <ToastProvider key={eraseCount}>
                  <DialogProvider>
                    <SessionGate state={state} notice={notice} />
                  </DialogProvider>
                </ToastProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
