import { eq, or } from 'drizzle-orm';

import { deleteDraft } from '@/lib/database/drafts';
import { stockMoves, type Store } from '@/lib/database/tables/inventory';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { buildCountKey } from '../count/queries';

/** Creates a store when `base` is null. Resolves to its id. */
export function saveStore(
  workspace: Workspace,
  values: Pick<Store, 'name' | 'locationId'>,
  base: Store | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (!base) return writer.create('stores', values);
    await writer.update('stores', base, values);
    return base.id;
  });
}

export function deleteStore(workspace: Workspace, store: Store): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const isInStore = or(eq(stockMoves.storeId, store.id), eq(stockMoves.toStoreId, store.id));
    if (await writer.orm.$count(stockMoves, isInStore)) {
      throw new RuleError('inventory.storeHasMoves');
    }
    await deleteDraft(writer.orm, buildCountKey(store.id));
    await writer.delete('stores', store);
  });
}
