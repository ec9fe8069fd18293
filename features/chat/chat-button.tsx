import type { ReactNode } from 'react';

import type { Intervention } from '@/lib/database/tables/interventions';

export function ChatButton(props: { intervention: Intervention }): ReactNode {
  return null;
}
