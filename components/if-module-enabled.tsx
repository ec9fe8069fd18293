import type { ReactNode } from 'react';

import { useViewer } from '@/contexts/workspace';
import type { ModuleName } from '@/data/modules';
import { isModuleEnabled } from '@/lib/viewer';

interface IfModuleEnabledProps {
  module: ModuleName;
  children: ReactNode;
}

export function IfModuleEnabled({ module, children }: IfModuleEnabledProps): ReactNode {
  return isModuleEnabled(useViewer(), module) ? children : null;
}
