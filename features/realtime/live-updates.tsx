import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useSyncEngine, useWorkspace } from '@/contexts/workspace';

import { startLiveUpdates } from './connection';

export function LiveUpdates(): ReactNode {
  const workspace = useWorkspace();
  const engine = useSyncEngine();
  const services = useServices();

  useEffect(() => startLiveUpdates(workspace, engine, services), [workspace, engine, services]);

  return null;
}
