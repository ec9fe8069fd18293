import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/crash-boundary';
import { WelcomeScreen } from '@/components/welcome-screen';
import { ServicesContext } from '@/contexts/services';
import { SessionGate, useRestoredState } from '@/features/session';
import { PreferencesProvider } from '@/features/settings';
import type { DeviceServices } from '@/lib/device/types';

import { useLinking } from './navigation/linking';
import { RootNavigator } from './navigation/root-navigator';

void preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Archivo_500Medium,
    Archivo_700Bold,
    Archivo_900Black,
    JetBrainsMono_700Bold,
    ...MaterialIcons.font,
  });
  const isRestored = useRestoredState(services.secureStorage);
  const linking = useLinking(services.signInBrowser.redirectUri);

  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PreferencesProvider>
              <CrashBoundary Frame={WelcomeScreen}>
                <SessionGate>
                  <RootNavigator linking={linking} />
                </SessionGate>
              </CrashBoundary>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
