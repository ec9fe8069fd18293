import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { type RootRoutes, STACK_SCREENS } from './routes';

export type AppLinking = LinkingOptions<RootRoutes>;

/** The navigator mounts again for each user, and only the first opens the link that launched the app. */
export function createLinking(): AppLinking {
  let isLaunchLinkUsed = false;

  async function getInitialURL(): Promise<string | null> {
    if (isLaunchLinkUsed) return null;
    isLaunchLinkUsed = true;
    return (await Linking.getInitialURL()) ?? null;
  }

  return {
    prefixes: ['rivetlog://'],
    getInitialURL,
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
}
