import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/services';
import type { Account } from '@/lib/api/tokens';
import type { CoreServices } from '@/lib/device/types';
import { createQueryClient, invalidateOnWrites } from '@/lib/query-client';
import { startSyncEngine, type SyncEngine } from '@/lib/sync/engine';
import { openWorkspace, type Workspace } from '@/lib/workspace';
import { useSyncStatus } from '@/stores/sync-status';

import { expireSession } from './mutations';

export interface ActiveWorkspace {
  workspace: Workspace;
  engine: SyncEngine;
  queryClient: QueryClient;
  close(): Promise<void>;
}

// A workspace finishes closing before the next one opens, which may use the same file.
const lifecycleMutex = new Mutex();

async function activateWorkspace(
  services: CoreServices,
  account: Account,
): Promise<ActiveWorkspace> {
  const workspace = await openWorkspace(services, account);
  const queryClient = createQueryClient();
  const stopInvalidating = invalidateOnWrites(queryClient, workspace.database);

  useSyncStatus.setState(useSyncStatus.getInitialState());
  const engine = startSyncEngine(workspace, {
    onStatusChange: (status) => useSyncStatus.setState(status),
    onSessionExpired: () => void expireSession(services),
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

  return { workspace, engine, queryClient, close };
}

/** Opens the account's database and keeps it in sync while the component is mounted. */
export function useOpenWorkspace(account: Account): {
  active: ActiveWorkspace | null;
  error: unknown;
} {
  const services = useServices();
  const [active, setActive] = useState<ActiveWorkspace | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const opening = lifecycleMutex.runExclusive(() => activateWorkspace(services, account));
    opening.then(setActive, setError);
    return () => {
      void lifecycleMutex.runExclusive(() =>
        opening.then(
          (opened) => opened.close(),
          () => undefined,
        ),
      );
    };
  }, [services, account]);

  return { active, error };
}
