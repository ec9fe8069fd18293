import { eq } from 'drizzle-orm';

import { requireRow } from '@/lib/database/queries';
import { preventivePlans } from '@/lib/database/tables/preventives';
import type { Procedure } from '@/lib/database/tables/procedures';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { ProcedureValues } from './rules';

/** Creates a procedure when `base` is null. Resolves to its id. */
export function saveProcedure(
  workspace: Workspace,
  values: ProcedureValues,
  base: Procedure | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (!base) return writer.create('procedures', values);
    await requireRow(writer.orm, 'procedures', base.id);
    await writer.update('procedures', base, values);
    return base.id;
  });
}

export function deleteProcedure(workspace: Workspace, base: Procedure): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const plan = await writer.orm
      .select()
      .from(preventivePlans)
      .where(eq(preventivePlans.procedureId, base.id))
      .get();
    if (plan) throw new RuleError('procedures.usedByPlan', { title: plan.title });
    await writer.delete('procedures', base);
  });
}
