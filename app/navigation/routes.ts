import type { NavigatorScreenParams } from '@react-navigation/native';

import type { TabName } from '@/data/tabs';

import type { ScreenDefinitions } from './types';
import { ACCESS_SCREENS, type AccessRoutes } from '../access/routes';
import { ADMINISTRATION_SCREENS, type AdministrationRoutes } from '../administration/routes';
import { CHAT_SCREENS, type ChatRoutes } from '../chat/routes';
import { COMMERCIAL_SCREENS, type CommercialRoutes } from '../commercial/routes';
import { DOCUMENT_SCREENS, type DocumentRoutes } from '../documents/routes';
import { type EquipmentRoutes, EQUIPMENT_SCREENS } from '../equipment/routes';
import { IMPORT_SCREENS, type ImportRoutes } from '../import/routes';
import { INDICATOR_SCREENS, type IndicatorRoutes } from '../indicators/routes';
import { INTERVENTION_SCREENS, type InterventionRoutes } from '../interventions/routes';
import { INVENTORY_SCREENS, type InventoryRoutes } from '../inventory/routes';
import { LOCATION_SCREENS, type LocationRoutes } from '../locations/routes';
import { METER_SCREENS, type MeterRoutes } from '../meters/routes';
import { NOTIFICATION_SCREENS, type NotificationRoutes } from '../notifications/routes';
import { PLANNING_SCREENS, type PlanningRoutes } from '../planning/routes';
import { PREVENTIVE_SCREENS, type PreventiveRoutes } from '../preventives/routes';
import { PROCEDURE_SCREENS, type ProcedureRoutes } from '../procedures/routes';
import { QUESTIONNAIRE_SCREENS, type QuestionnaireRoutes } from '../questionnaires/routes';
import { SCAN_SCREENS, type ScanRoutes } from '../scan/routes';
import { SEARCH_SCREENS, type SearchRoutes } from '../search/routes';
import { SETTINGS_SCREENS, type SettingsRoutes } from '../settings/routes';
import { SYNC_SCREENS, type SyncRoutes } from '../sync/routes';
import { TRADE_SCREENS, type TradeRoutes } from '../trade/routes';

type StackRoutes = ScanRoutes &
  SearchRoutes &
  LocationRoutes &
  InventoryRoutes &
  MeterRoutes &
  DocumentRoutes &
  ProcedureRoutes &
  PreventiveRoutes &
  IndicatorRoutes &
  ImportRoutes &
  PlanningRoutes &
  TradeRoutes &
  QuestionnaireRoutes &
  ChatRoutes &
  CommercialRoutes &
  NotificationRoutes &
  AccessRoutes &
  AdministrationRoutes &
  EquipmentRoutes &
  InterventionRoutes &
  SettingsRoutes &
  SyncRoutes;

export const STACK_SCREENS: ScreenDefinitions<StackRoutes> = {
  ...EQUIPMENT_SCREENS,
  ...INTERVENTION_SCREENS,
  ...SETTINGS_SCREENS,
  ...SYNC_SCREENS,
  ...SCAN_SCREENS,
  ...SEARCH_SCREENS,
  ...LOCATION_SCREENS,
  ...INVENTORY_SCREENS,
  ...METER_SCREENS,
  ...DOCUMENT_SCREENS,
  ...PROCEDURE_SCREENS,
  ...PREVENTIVE_SCREENS,
  ...INDICATOR_SCREENS,
  ...IMPORT_SCREENS,
  ...PLANNING_SCREENS,
  ...TRADE_SCREENS,
  ...QUESTIONNAIRE_SCREENS,
  ...CHAT_SCREENS,
  ...COMMERCIAL_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...ACCESS_SCREENS,
  ...ADMINISTRATION_SCREENS,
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
