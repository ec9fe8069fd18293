import { MeterDetailScreen } from './detail-screen';
import { MeterFormScreen } from './form-screen';
import { MeterListScreen } from './list-screen';
import { ReadingFormScreen } from './reading-form-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface MeterRoutes {
  Meters: undefined;
  MeterDetail: { id: string };
  /** Without `id`, the form creates a meter. */
  MeterForm: { id?: string; equipmentId?: string };
  /** With `id`, the form corrects that reading. */
  ReadingForm: { meterId: string; id?: string };
}

export const METER_SCREENS: ScreenDefinitions<MeterRoutes> = {
  Meters: { component: MeterListScreen, module: 'meters', path: 'meters' },
  MeterDetail: { component: MeterDetailScreen, module: 'meters', path: 'meters/:id' },
  MeterForm: { component: MeterFormScreen, module: 'meters', path: 'edit-meter' },
  ReadingForm: { component: ReadingFormScreen, module: 'meters', path: 'meters/:meterId/reading' },
};
