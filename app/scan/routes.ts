import type { Reading } from '@/features/scan';

import { AttachCodeScreen } from './attach-code-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface ScanRoutes {
  AttachCode: Reading;
}

export const SCAN_SCREENS: ScreenDefinitions<ScanRoutes> = {
  AttachCode: { component: AttachCodeScreen },
};
