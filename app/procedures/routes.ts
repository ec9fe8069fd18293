import type { ScreenDefinitions } from '../navigation/types';

export interface ProcedureRoutes {
  Procedures: undefined;
}

export const PROCEDURE_SCREENS: ScreenDefinitions<ProcedureRoutes> = {
  Procedures: { component: () => null },
};
