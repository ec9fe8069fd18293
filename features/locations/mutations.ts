import type { Payload } from '@/lib/api/types';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

export function createLocation(
  workspace: Workspace,
  values: Payload<'locations'>,
): Promise<string> {
  return saveChanges(workspace, (writer) => writer.create('locations', values));
}
