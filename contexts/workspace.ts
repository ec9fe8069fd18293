import { createContext } from 'react';

import type { SyncEngine } from '@/lib/sync/engine';
import type { Viewer } from '@/lib/viewer';
import type { Workspace } from '@/lib/workspace';

import { useRequiredContext } from './required-context';

export const WorkspaceContext = createContext<Workspace | null>(null);
export const SyncEngineContext = createContext<SyncEngine | null>(null);
export const ViewerContext = createContext<Viewer | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}

export function useViewer(): Viewer {
  return useRequiredContext(ViewerContext, 'ViewerContext');
}
