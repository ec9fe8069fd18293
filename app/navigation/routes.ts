import type { NavigatorScreenParams } from '@react-navigation/native';

import type { TabName } from '@/data/tabs';

import type { ScreenDefinitions } from './types';
import { type EquipmentRoutes, EQUIPMENT_SCREENS } from '../equipment/routes';
import { INTERVENTION_SCREENS, type InterventionRoutes } from '../interventions/routes';
import { SETTINGS_SCREENS, type SettingsRoutes } from '../settings/routes';
import { SYNC_SCREENS, type SyncRoutes } from '../sync/routes';

type StackRoutes = EquipmentRoutes & InterventionRoutes & SettingsRoutes & SyncRoutes;

export const STACK_SCREENS: ScreenDefinitions<StackRoutes> = {
  ...EQUIPMENT_SCREENS,
  ...INTERVENTION_SCREENS,
  ...SETTINGS_SCREENS,
  ...SYNC_SCREENS,
};

export type RootRoutes = StackRoutes & {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootRoutes {}
  }
}
