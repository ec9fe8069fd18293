/** Downloads the files of the user's open work, so that they are there without a signal. */
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { OPEN_STATUSES } from '@/data/statuses';
import { SessionExpiredError } from '@/lib/api/errors';
import type { Orm } from '@/lib/database/database';
import { hasMember, isAnyOf } from '@/lib/database/queries';
import { localFiles } from '@/lib/database/tables/device';
import { interventions } from '@/lib/database/tables/interventions';
import { photos } from '@/lib/database/tables/photos';
import type { Workspace } from '@/lib/workspace';

import { ensureLocalFile, type FileReference } from './files';

async function listMissingFiles(orm: Orm, userId: string): Promise<FileReference[]> {
  const openWork = await orm
    .select({ id: interventions.id, equipmentId: interventions.equipmentId })
    .from(interventions)
    .where(
      and(
        inArray(interventions.status, OPEN_STATUSES),
        hasMember(interventions.assigneeIds, userId),
      ),
    );
  const parentIds = openWork.flatMap(({ id, equipmentId }) => [id, equipmentId]);
  const missingPhotos = await orm
    .select({ fileKey: photos.fileKey, docId: photos.id })
    .from(photos)
    .leftJoin(localFiles, eq(localFiles.fileKey, photos.fileKey))
    .where(and(isAnyOf(photos.parentId, parentIds), isNull(localFiles.fileKey)));
  return missingPhotos.map((photo) => ({ ...photo, extension: 'jpg', collection: 'photos' }));
}

export async function downloadOpenWorkFiles(workspace: Workspace): Promise<void> {
  const files = await workspace.database.read((orm) =>
    listMissingFiles(orm, workspace.account.userId),
  );
  for (const file of files) {
    try {
      await ensureLocalFile(workspace, file);
    } catch (error) {
      if (error instanceof SessionExpiredError) throw error;
      // The file may not be uploaded yet. The next sync tries again.
      if (!(await workspace.services.network.isOnline())) return;
    }
  }
}
