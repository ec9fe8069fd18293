import type { ReactNode } from 'react';

import type { Equipment } from '@/lib/database/tables/equipment';

export function EquipmentDocuments(props: { equipment: Equipment; canEdit: boolean }): ReactNode {
  return null;
}
