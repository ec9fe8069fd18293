import type { ReactNode } from 'react';

import type { Intervention } from '@/lib/database/tables/interventions';

export function InterventionQuestionnaire(props: {
  intervention: Intervention;
  canWork: boolean;
}): ReactNode {
  return null;
}
