/** Downloads the files of the user's open work, so that they are there without a signal. */
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { OPEN_STATUSES } from '@/data/statuses';
import { SessionExpiredError } from '@/lib/api/errors';
import type { Orm } from '@/lib/database/database';
import { hasMember, isAnyOf } from '@/lib/database/queries';
import { localFiles } from '@/lib/database/tables/device';
import { documents } from '@/lib/database/tables/documents';
import { equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { photos } from '@/lib/database/tables/photos';
import type { Workspace } from '@/lib/workspace';

import { getDocumentFile } from './documents';
import { ensureLocalFile, type FileReference } from './files';

interface OpenWork {
  id: string;
  equipmentId: string;
  equipmentDocumentIds: string[] | null;
}

function listOpenWork(orm: Orm, userId: string): Promise<OpenWork[]> {
  return orm
    .select({
      id: interventions.id,
      equipmentId: interventions.equipmentId,
      equipmentDocumentIds: equipment.documentIds,
    })
    .from(interventions)
    .leftJoin(equipment, eq(equipment.id, interventions.equipmentId))
    .where(
      and(
        inArray(interventions.status, OPEN_STATUSES),
        hasMember(interventions.assigneeIds, userId),
      ),
    );
}

async function listMissingPhotos(orm: Orm, openWork: OpenWork[]): Promise<FileReference[]> {
  const parentIds = openWork.flatMap(({ id, equipmentId }) => [id, equipmentId]);
  const missingPhotos = await orm
    .select({ fileKey: photos.fileKey, docId: photos.id })
    .from(photos)
    .leftJoin(localFiles, eq(localFiles.fileKey, photos.fileKey))
    .where(and(isAnyOf(photos.parentId, parentIds), isNull(localFiles.fileKey)));
  return missingPhotos.map((photo) => ({ ...photo, extension: 'jpg', collection: 'photos' }));
}

/** Smallest first, so that a short spell of signal completes as many as it can. */
async function listMissingDocuments(orm: Orm, openWork: OpenWork[]): Promise<FileReference[]> {
  const workIds = JSON.stringify(openWork.map(({ id }) => id));
  const isOfWork = sql`exists (select 1 from json_each(${documents.interventionIds})
    where value in (select value from json_each(${workIds})))`;
  const equipmentDocumentIds = openWork.flatMap((work) => work.equipmentDocumentIds ?? []);
  const missingDocuments = await orm
    .select({ id: documents.id, fileKey: documents.fileKey, mime: documents.mime })
    .from(documents)
    .leftJoin(localFiles, eq(localFiles.fileKey, documents.fileKey))
    .where(
      and(or(isOfWork, isAnyOf(documents.id, equipmentDocumentIds)), isNull(localFiles.fileKey)),
    )
    .orderBy(documents.size);
  return missingDocuments.map(getDocumentFile);
}

async function listMissingFiles(orm: Orm, userId: string): Promise<FileReference[]> {
  const openWork = await listOpenWork(orm, userId);
  return [
    ...(await listMissingPhotos(orm, openWork)),
    ...(await listMissingDocuments(orm, openWork)),
  ];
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
