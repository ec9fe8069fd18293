import type { ReactNode } from 'react';

import type { Intervention } from '@/lib/database/tables/interventions';

export function InterventionDocuments(props: {
  intervention: Intervention;
  canEdit: boolean;
}): ReactNode {
  return null;
}
