import { isModuleEnabled, type Viewer } from '@/lib/viewer';

/** The searchable collections, in the order in which their results are shown. */
export const SOURCES = {
  equipment: { module: 'equipment', route: 'EquipmentDetail' },
  interventions: { module: 'interventions', route: 'InterventionDetail' },
  items: { module: 'inventory', route: 'ItemDetail' },
  documents: { module: 'documents', route: 'DocumentViewer' },
} as const;

export type SearchableCollection = keyof typeof SOURCES;

export function listSearchableCollections(viewer: Viewer): SearchableCollection[] {
  return (Object.keys(SOURCES) as SearchableCollection[]).filter((collection) =>
    isModuleEnabled(viewer, SOURCES[collection].module),
  );
}
