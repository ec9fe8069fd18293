import type { ReactNode } from 'react';

export function EquipmentMeters(props: {
  equipmentId: string;
  canEdit: boolean;
  serviceValues: Record<string, number>;
}): ReactNode {
  return null;
}
