import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';

import { TabBar } from '@/components/tab-bar';
import { useViewer } from '@/contexts/workspace';
import type { TabName } from '@/data/tabs';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { listTabs } from '@/lib/viewer';

import { renderScreenLayout } from './screen-layout';
import { EquipmentListScreen } from '../equipment/list-screen';
import { MoreScreen } from '../home/more-screen';
import { TodayScreen } from '../home/today-screen';
import { InterventionListScreen } from '../interventions/list-screen';
import { ScanScreen } from '../scan/scan-screen';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Today: TodayScreen,
  Work: InterventionListScreen,
  Scan: ScanScreen,
  Equipment: EquipmentListScreen,
  More: MoreScreen,
};

export function TabNavigator(): ReactNode {
  const tabs = listTabs(useViewer());
  const isWide = useIsWideLayout();

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    if (isWide) return null;
    const activeName = state.routes[state.index]?.name;
    return (
      <TabBar variant="bottom" tabs={tabs} activeName={activeName} onSelect={navigation.navigate} />
    );
  }

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}
