import type { ReactNode } from 'react';

import { useViewer } from '@/contexts/workspace';
import { OrganisationForm } from '@/features/administration';

export function OrganisationFormScreen(): ReactNode {
  return <OrganisationForm organisation={useViewer().organisation} />;
}
