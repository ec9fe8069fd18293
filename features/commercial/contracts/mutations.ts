import { requireRow } from '@/lib/database/queries';
import type { Contract } from '@/lib/database/tables/contracts';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { ContractValues } from './rules';

/** Creates a contract when `base` is null. Resolves to its id. */
export function saveContract(
  workspace: Workspace,
  values: ContractValues,
  base: Contract | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    await requireRow(writer.orm, PARTY_COLLECTIONS[values.partyType], values.partyId);
    if (!base) return writer.create('contracts', values);
    await requireRow(writer.orm, 'contracts', base.id);
    await writer.update('contracts', base, values);
    return base.id;
  });
}

export function deleteContract(workspace: Workspace, base: Contract): Promise<void> {
  return saveChanges(workspace, (writer) => writer.delete('contracts', base));
}
