import type { ReactNode } from 'react';

export function EquipmentPlans(props: { equipmentId: string }): ReactNode {
  return null;
}
