import { SettingsScreen } from './settings-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface SettingsRoutes {
  Settings: undefined;
}

export const SETTINGS_SCREENS: ScreenDefinitions<SettingsRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings' },
};
