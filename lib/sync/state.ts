import { NetworkError } from '@/lib/api/errors';
import type { Orm } from '@/lib/database/database';
import { type SyncState, syncState } from '@/lib/database/tables/device';

import { requeueAcknowledgedWork } from './outbox';

export async function loadSyncState(orm: Orm): Promise<SyncState> {
  const state = await orm.select().from(syncState).get();
  if (!state) throw new Error('The syncState table has no row.');
  return state;
}

/**
 * Records the generation that a response came from. Resolves to true if the server was restored
 * since the last response, in which case recent work is queued again and the cursor is dropped.
 */
export async function adoptGeneration(orm: Orm, generation: string): Promise<boolean> {
  // A proxy or a captive portal can also answer 200 with JSON.
  if (!generation) throw new NetworkError('The response has no generation.');
  const state = await loadSyncState(orm);
  if (state.generation === generation) return false;
  await orm.update(syncState).set({ generation, cursor: null });
  if (state.generation === null) return false;
  await requeueAcknowledgedWork(orm);
  return true;
}
