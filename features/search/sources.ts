import type { ParseKeys } from 'i18next';

import { COMMERCIAL_ICONS, type CommercialCollection } from '@/data/commercial';
import type { IconName } from '@/data/icons';
import { type Audience, MODULE_ICONS, type ModuleName } from '@/data/modules';
import { isInAudience, type Viewer } from '@/lib/viewer';

interface Source extends Audience {
  icon: IconName;
  labelKey: ParseKeys;
}

function buildModuleSource(module: ModuleName): Source {
  return { module, icon: MODULE_ICONS[module], labelKey: `modules.${module}` };
}

function buildCommercialSource(commercial: CommercialCollection): Source {
  const labelKey = `commercial.lists.${commercial}` as const;
  return { commercial, icon: COMMERCIAL_ICONS[commercial], labelKey };
}

/** The searchable collections, in the order in which their results are shown. */
export const SOURCES = {
  equipment: buildModuleSource('equipment'),
  interventions: buildModuleSource('interventions'),
  items: buildModuleSource('inventory'),
  documents: buildModuleSource('documents'),
  customers: buildCommercialSource('customers'),
  suppliers: buildCommercialSource('suppliers'),
  quotes: buildCommercialSource('quotes'),
  orders: buildCommercialSource('orders'),
  invoices: buildCommercialSource('invoices'),
  contracts: buildCommercialSource('contracts'),
};

export type SearchableCollection = keyof typeof SOURCES;

export function listSearchableCollections(viewer: Viewer): SearchableCollection[] {
  return (Object.keys(SOURCES) as SearchableCollection[]).filter((collection) =>
    isInAudience(viewer, SOURCES[collection]),
  );
}
