import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { type RootRoutes, STACK_SCREENS } from './routes';

export type AppLinking = LinkingOptions<RootRoutes>;

type LinkListener = (url: string) => void;

const LINK_CONFIG: AppLinking['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Today: '', Work: 'work', Scan: 'scan', Equipment: 'equipment', More: 'more' },
    },
    ...Object.fromEntries(
      Object.entries(STACK_SCREENS).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
    ),
  },
};

/**
 * The navigator exists only while someone is signed in, and mounts again for each user. So a link
 * waits for the next navigator, and no later one opens it again.
 */
function createLinkReceiver(): { linking: AppLinking; receiveLink: LinkListener } {
  let isLaunchLinkUsed = false;
  let pendingUrl: string | null = null;
  let navigatorListener: LinkListener | null = null;

  async function getInitialURL(): Promise<string | null> {
    const url = pendingUrl ?? (isLaunchLinkUsed ? null : Linking.getInitialURL());
    isLaunchLinkUsed = true;
    pendingUrl = null;
    return (await url) ?? null;
  }

  function subscribe(listener: LinkListener): () => void {
    navigatorListener = listener;
    return () => (navigatorListener = null);
  }

  function receiveLink(url: string): void {
    if (navigatorListener) navigatorListener(url);
    else pendingUrl = url;
  }

  return {
    linking: { prefixes: ['rivetlog://'], config: LINK_CONFIG, getInitialURL, subscribe },
    receiveLink,
  };
}

export function useLinking(signInRedirectUri: string): AppLinking {
  const [{ linking, receiveLink }] = useState(createLinkReceiver);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Android delivers the sign-in redirect as a link too.
      if (!url.startsWith(signInRedirectUri)) receiveLink(url);
    });
    return () => subscription.remove();
  }, [receiveLink, signInRedirectUri]);

  return linking;
}
