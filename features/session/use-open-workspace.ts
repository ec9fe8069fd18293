import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { useServices } from '@/contexts/services';
import type { Account } from '@/lib/api/tokens';
import type { CoreServices } from '@/lib/device/types';
import { createQueryClient, invalidateOnWrites } from '@/lib/query-client';
import { startSyncEngine, type SyncEngine, type SyncStatus } from '@/lib/sync/engine';
import { openWorkspace, type Workspace } from '@/lib/workspace';
import { useSyncStatus } from '@/stores/sync-status';

import { lifecycleMutex } from './lifecycle';
import { expireSession } from './mutations';

export interface RunningWorkspace {
  workspace: Workspace;
  engine: SyncEngine;
  queryClient: QueryClient;
  statusStore: StoreApi<SyncStatus>;
  close(): Promise<void>;
}

async function startWorkspace(services: CoreServices, account: Account): Promise<RunningWorkspace> {
  const workspace = await openWorkspace(services, account);
  const queryClient = createQueryClient();
  const stopInvalidating = invalidateOnWrites(queryClient, workspace.database);

  const statusStore = createStore(useSyncStatus.getInitialState);
  const engine = startSyncEngine(workspace, {
    onStatusChange: (status) => statusStore.setState(status),
    // If storage fails, the next sync is refused too and tries again.
    onSessionExpired: () =>
      void expireSession(services, account).catch((error) => statusStore.setState({ error })),
  });
  const foregroundSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void engine.syncNow();
  });

  async function close(): Promise<void> {
    foregroundSubscription.remove();
    engine.stop();
    stopInvalidating();
    await workspace.database.close();
    queryClient.clear();
  }

  return { workspace, engine, queryClient, statusStore, close };
}

interface WorkspaceState {
  running: RunningWorkspace | null;
  error: unknown;
  retry: () => void;
}

/** Opens the account's database and keeps it in sync while the component is mounted. */
export function useOpenWorkspace({ organisationId, userId }: Account): WorkspaceState {
  const services = useServices();
  const [running, setRunning] = useState<RunningWorkspace | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = lifecycleMutex.runExclusive(() =>
      startWorkspace(services, { organisationId, userId }),
    );
    opening.then(setRunning, setError);
    return () => {
      void lifecycleMutex.runExclusive(() =>
        opening.then(
          (opened) => opened.close(),
          () => undefined,
        ),
      );
    };
  }, [services, organisationId, userId, attemptCount]);

  function retry(): void {
    setError(null);
    setAttemptCount(attemptCount + 1);
  }

  return { running, error, retry };
}
