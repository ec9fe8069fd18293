import { ProcedureDetailScreen, ProcedureFormScreen, ProcedureListScreen } from './screens';
import type { ScreenDefinitions } from '../navigation/types';

export interface ProcedureRoutes {
  Procedures: undefined;
  ProcedureDetail: { id: string };
  /** Without `id`, or with `isCopy`, the form creates a procedure. */
  ProcedureForm: { id?: string; isCopy?: boolean };
}

export const PROCEDURE_SCREENS: ScreenDefinitions<ProcedureRoutes> = {
  Procedures: { component: ProcedureListScreen, module: 'procedures', path: 'procedures' },
  ProcedureDetail: {
    component: ProcedureDetailScreen,
    module: 'procedures',
    path: 'procedures/:id',
  },
  ProcedureForm: {
    component: ProcedureFormScreen,
    module: 'procedures',
    role: 'manager',
    path: 'edit-procedure',
  },
};
