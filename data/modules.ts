import type { ParseKeys } from 'i18next';

import type { IconName } from './icons';

export const MODULE_ICONS = {
  equipment: 'precision-manufacturing',
  interventions: 'assignment',
  preventives: 'event-repeat',
  procedures: 'checklist',
  documents: 'description',
  inventory: 'inventory',
  meters: 'speed',
  planning: 'calendar-month',
  purchasing: 'local-shipping',
  sales: 'request-quote',
  contracts: 'handshake',
  chat: 'forum',
  questionnaires: 'fact-check',
  indicators: 'insights',
  importExport: 'import-export',
} satisfies Record<string, IconName>;

export type ModuleName = keyof typeof MODULE_ICONS;

/** Who may open a screen. An empty audience is everyone. */
export interface Audience {
  module?: ModuleName;
  /** `manager` also admits a technician who holds a `use` grant on `module`. */
  role?: 'manager' | 'administrator';
}

type Routes = ReactNavigation.RootParamList;
type RouteWithoutParams = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

/** A screen that Today shows as a tile and More as a row. */
export interface Shortcut extends Audience {
  route: RouteWithoutParams;
  icon: IconName;
  labelKey: ParseKeys;
}

export const SHORTCUTS: Shortcut[] = [];
