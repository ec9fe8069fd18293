import { type NavigationState, StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/tab-bar';
import { useViewer } from '@/contexts/workspace';
import { listTabs } from '@/lib/viewer';

/** The tabs of a tablet. They stay beside every screen of the stack. */
export function SideRail({ stackState }: { stackState: NavigationState }): ReactNode {
  const navigation = useNavigation();
  const tabs = listTabs(useViewer());

  // The tab navigator has no state until the user first changes tabs.
  const tabState = stackState.routes[0]?.state;
  const activeName = tabState?.routes[tabState.index ?? 0]?.name ?? 'Today';
  return (
    <TabBar
      variant="rail"
      tabs={tabs}
      activeName={activeName}
      onSelect={(name) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
    />
  );
}
