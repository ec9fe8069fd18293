import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/screen';
import { NoPermissionState } from '@/components/states';
import { ToastHost } from '@/components/toast-host';
import { NAVIGATION_THEMES } from '@/constants/theme';
import { useViewer } from '@/contexts/workspace';
import { LiveUpdates } from '@/features/realtime';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';
import { isInAudience } from '@/lib/viewer';

import { type RootRoutes, STACK_SCREENS } from './routes';
import { SideRail } from './side-rail';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator();

const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['rivetlog://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Today: '', Work: 'work', Scan: 'scan', Equipment: 'equipment', More: 'more' },
      },
      ...Object.fromEntries(
        Object.entries(STACK_SCREENS).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
      ),
    },
  },
};

function NoPermissionScreen(): ReactNode {
  return (
    <Screen>
      <NoPermissionState />
    </Screen>
  );
}

export function RootNavigator(): ReactNode {
  const viewer = useViewer();
  const theme = useTheme();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  const frameStyle = {
    backgroundColor: palette.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[theme.dark ? 'dark' : 'light']}
      linking={LINKING}
      documentTitle={{ enabled: false }}
    >
      {/* Sheets render here, below every provider. */}
      <Portal.Host>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ children, state }) => (
            <View style={[styles.frame, frameStyle]}>
              {isWide && <SideRail stackState={state} />}
              <View style={styles.content}>{children}</View>
            </View>
          )}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(STACK_SCREENS).map(([name, definition]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={
                isInAudience(viewer, definition)
                  ? (definition.component as ComponentType)
                  : NoPermissionScreen
              }
            />
          ))}
        </Stack.Navigator>
      </Portal.Host>
      <ToastHost />
      <LiveUpdates />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
