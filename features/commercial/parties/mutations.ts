import { eq } from 'drizzle-orm';

import type { PartyType } from '@/data/commercial';
import { requireRow } from '@/lib/database/queries';
import { contracts } from '@/lib/database/tables/contracts';
import type { Intervention } from '@/lib/database/tables/interventions';
import { type Party, PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import { TRADE_TABLES } from '@/lib/database/tables/trade';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { PartyValues } from './rules';

/** Creates a customer or a supplier when `base` is null. Resolves to its id. */
export function saveParty(
  workspace: Workspace,
  partyType: PartyType,
  values: Partial<PartyValues>,
  base: Party | null,
): Promise<string> {
  const collection = PARTY_COLLECTIONS[partyType];
  return saveChanges(workspace, async (writer) => {
    if (!base) return writer.create(collection, values);
    await requireRow(writer.orm, collection, base.id);
    await writer.update(collection, base, values);
    return base.id;
  });
}

export function deleteParty(
  workspace: Workspace,
  partyType: PartyType,
  base: Party,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    for (const table of [...Object.values(TRADE_TABLES), contracts]) {
      const recordCount = await writer.orm.$count(table, eq(table.partyId, base.id));
      if (recordCount > 0) throw new RuleError('commercial.partyInUse', { name: base.name });
    }
    await writer.delete(PARTY_COLLECTIONS[partyType], base);
  });
}

export function setWorkCustomer(
  workspace: Workspace,
  base: Intervention,
  customerId: string | null,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const work = await requireRow(writer.orm, 'interventions', base.id);
    if (work.status === 'validated') throw new RuleError('errors.work_locked');
    await writer.update('interventions', base, { customerId });
  });
}
