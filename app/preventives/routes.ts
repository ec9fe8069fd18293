import { PreventiveDetailScreen } from './detail-screen';
import { PreventiveFormScreen } from './form-screen';
import { PreventiveListScreen } from './list-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface PreventiveRoutes {
  Preventives: undefined;
  PreventiveDetail: { id: string };
  /** Without `id`, the form creates a plan, for `equipmentId` if it is given. */
  PreventiveForm: { id?: string; equipmentId?: string };
}

export const PREVENTIVE_SCREENS: ScreenDefinitions<PreventiveRoutes> = {
  Preventives: { component: PreventiveListScreen, module: 'preventives', path: 'preventives' },
  PreventiveDetail: {
    component: PreventiveDetailScreen,
    module: 'preventives',
    path: 'preventives/:id',
  },
  PreventiveForm: {
    component: PreventiveFormScreen,
    module: 'preventives',
    role: 'manager',
    path: 'edit-preventive',
  },
};
