import { findRow, getRecordLabel } from '@/lib/database/queries';
import type { AccessGrant } from '@/lib/database/tables/organisations';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Viewer } from '@/lib/viewer';
import type { Workspace } from '@/lib/workspace';

import { holdsAccess } from './holdings';
import { getGrantEnd, type GrantValues } from './rules';

export function createGrant(
  workspace: Workspace,
  viewer: Viewer,
  values: GrantValues,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { kind, scope, toUserId, right } = values;
    const until = getGrantEnd(values.lastDay);
    if (!(await holdsAccess(writer.orm, viewer, values, until))) {
      const isHeldNow = await holdsAccess(writer.orm, viewer, values, writer.now);
      throw new RuleError(isHeldNow ? 'access.exceedsOwnEnd' : 'access.exceedsOwnRight');
    }

    const scopeCollection = kind === 'module' ? null : kind;
    const record = scopeCollection && (await findRow(writer.orm, scopeCollection, scope));
    if (scopeCollection && !record) throw new RuleError('errors.record_missing');
    return writer.create(
      'accessGrants',
      { toUserId, scope, right, until },
      {
        label: scopeCollection && record ? getRecordLabel(scopeCollection, record) : '',
        localValues: { fromUserId: writer.userId, scopeCollection },
      },
    );
  });
}

export function revokeGrant(workspace: Workspace, grant: AccessGrant): Promise<void> {
  return saveChanges(workspace, (writer) =>
    writer.update('accessGrants', grant, { isEnded: true }),
  );
}
