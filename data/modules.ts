import type { ParseKeys } from 'i18next';

import type { CommercialCollection } from './commercial';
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
  /** Admits those who may see records of this commercial collection, or of any. */
  commercial?: CommercialCollection | 'any';
}

export const IMPORT_EXPORT_AUDIENCE: Audience = { module: 'importExport', role: 'administrator' };

type Routes = ReactNavigation.RootParamList;
type RouteWithoutParams = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

/** The sections of More. */
export type ShortcutGroup = 'site' | 'methods' | 'team' | 'management';

/** A screen that Today shows as a tile and More as a row. */
export interface Shortcut extends Audience {
  route: RouteWithoutParams;
  icon: IconName;
  labelKey: ParseKeys;
  group: ShortcutGroup;
}

function buildShortcut(
  route: RouteWithoutParams,
  module: ModuleName,
  group: ShortcutGroup,
): Shortcut {
  return { route, module, group, icon: MODULE_ICONS[module], labelKey: `modules.${module}` };
}

export const SHORTCUTS: Shortcut[] = [
  buildShortcut('Inventory', 'inventory', 'site'),
  buildShortcut('Meters', 'meters', 'site'),
  buildShortcut('Documents', 'documents', 'site'),
  buildShortcut('Chat', 'chat', 'team'),
  buildShortcut('Preventives', 'preventives', 'methods'),
  buildShortcut('Procedures', 'procedures', 'methods'),
  {
    route: 'Locations',
    module: 'equipment',
    icon: 'place',
    labelKey: 'shortcuts.locations',
    group: 'site',
  },
  { route: 'Access', icon: 'vpn-key', labelKey: 'shortcuts.access', group: 'team' },
  buildShortcut('Planning', 'planning', 'team'),
  buildShortcut('Indicators', 'indicators', 'management'),
  {
    route: 'Commercial',
    commercial: 'any',
    icon: 'request-quote',
    labelKey: 'commercial.title',
    group: 'management',
  },
  {
    ...buildShortcut('Questionnaires', 'questionnaires', 'methods'),
    labelKey: 'shortcuts.questionnaires',
  },
  { ...buildShortcut('ImportExport', 'importExport', 'management'), ...IMPORT_EXPORT_AUDIENCE },
  {
    route: 'Administration',
    role: 'administrator',
    icon: 'admin-panel-settings',
    labelKey: 'shortcuts.administration',
    group: 'management',
  },
];
