import { SCANNABLE_MODULES, type ScannableCollection } from '@/lib/database/code-matches';
import { isInAudience, isModuleEnabled, type Viewer } from '@/lib/viewer';

/** What the camera, the keyboard or the NFC reader delivered. */
export interface Reading {
  kind: 'code' | 'tag';
  value: string;
}

export const DETAIL_ROUTES = { equipment: 'EquipmentDetail', items: 'ItemDetail' } as const;

export function listScannableCollections(viewer: Viewer): ScannableCollection[] {
  return (['equipment', 'items'] as const).filter((collection) =>
    isModuleEnabled(viewer, SCANNABLE_MODULES[collection]),
  );
}

/** Only equipment holds a tag, and only those who manage the stock may edit an item. */
export function listAttachableCollections(
  viewer: Viewer,
  { kind }: Reading,
): ScannableCollection[] {
  const canEditItems = isInAudience(viewer, { module: 'inventory', role: 'manager' });
  return listScannableCollections(viewer).filter(
    (collection) => collection === 'equipment' || (kind === 'code' && canEditItems),
  );
}
