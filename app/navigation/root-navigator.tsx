import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast-host';
import { NAVIGATION_THEMES } from '@/constants/theme';
import { useViewer } from '@/contexts/workspace';
import { LiveUpdates } from '@/features/realtime';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';
import { isInAudience } from '@/lib/viewer';

import type { AppLinking } from './linking';
import { NoPermissionScreen } from './no-permission-screen';
import { STACK_SCREENS } from './routes';
import { renderScreenLayout } from './screen-layout';
import { SideRail } from './side-rail';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator();

export function RootNavigator({ linking }: { linking: AppLinking }): ReactNode {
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
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      {/* Sheets render here, below every provider. */}
      <Portal.Host>
        <Stack.Navigator
          // From iOS 26, a swipe anywhere would go back, in conflict with panning a drawing.
          screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
          screenLayout={renderScreenLayout}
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
