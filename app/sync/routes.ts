import { SyncScreen } from './sync-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface SyncRoutes {
  Sync: undefined;
}

export const SYNC_SCREENS: ScreenDefinitions<SyncRoutes> = {
  Sync: { component: SyncScreen, path: 'sync' },
};
