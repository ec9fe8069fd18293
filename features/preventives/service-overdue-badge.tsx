import type { ReactNode } from 'react';

export function ServiceOverdueBadge(props: { equipmentId: string }): ReactNode {
  return null;
}
