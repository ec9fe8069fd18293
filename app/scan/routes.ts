import type { ScreenDefinitions } from '../navigation/types';

export interface ScanRoutes {
  AttachCode: { code: string };
}

export const SCAN_SCREENS: ScreenDefinitions<ScanRoutes> = {
  AttachCode: { component: () => null },
};
