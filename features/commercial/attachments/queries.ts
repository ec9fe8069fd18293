import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { ignoreCase } from '@/lib/database/queries';
import { type Attachment, attachments } from '@/lib/database/tables/attachments';
import { type LocalFile, localFiles } from '@/lib/database/tables/device';

/** `fileState` is null until the file is on the device. */
export type AttachmentWithState = Attachment & { fileState: LocalFile['state'] | null };

function listAttachments(orm: Orm, condition: SQL): Promise<AttachmentWithState[]> {
  return orm
    .select({ ...getTableColumns(attachments), fileState: localFiles.state })
    .from(attachments)
    .leftJoin(localFiles, eq(localFiles.fileKey, attachments.fileKey))
    .where(condition)
    .orderBy(ignoreCase(attachments.name), attachments.id);
}

export function useAttachments(parentId: string): LocalQuery<AttachmentWithState[]> {
  return useLocalQuery(['attachments', parentId], (orm) =>
    listAttachments(orm, eq(attachments.parentId, parentId)),
  );
}

export function useAttachment(id: string): LocalQuery<AttachmentWithState | null> {
  return useLocalQuery(
    ['attachment', id],
    async (orm) => (await listAttachments(orm, eq(attachments.id, id)))[0] ?? null,
  );
}
