/** The files that records own: photos, signatures and documents. */
import { and, eq, inArray, isNull, ne, notExists } from 'drizzle-orm';

import type { WritableCollectionName } from '@/lib/api/types';
import { getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { type LocalFile, localFiles, outbox } from '@/lib/database/tables/device';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import { getCurrentInstant, getStorageName, type Workspace } from '@/lib/workspace';

export type FileExtension = 'jpg' | 'png' | 'webp' | 'pdf';

/** A file, and the record that owns it. */
export interface FileReference {
  fileKey: string;
  extension: FileExtension;
  collection: WritableCollectionName;
  docId: string;
}

function buildPath(workspace: Workspace, fileKey: string, extension: FileExtension): string {
  return `${getStorageName(workspace.account)}/${fileKey}.${extension}`;
}

export async function findLocalFile(orm: Orm, fileKey: string): Promise<LocalFile | null> {
  return (await orm.select().from(localFiles).where(eq(localFiles.fileKey, fileKey)).get()) ?? null;
}

/**
 * Copies a file into the documents directory, then saves its record and queues its upload in one
 * transaction. `saveOwner` writes the record that holds `fileKey`, and resolves to its id.
 */
export async function saveRecordWithFile(
  workspace: Workspace,
  source: { uri: string; extension: FileExtension; collection: WritableCollectionName },
  saveOwner: (writer: ChangeWriter, file: { fileKey: string; size: number }) => Promise<string>,
): Promise<string> {
  const { crypto, files } = workspace.services;
  const fileKey = crypto.createUuid();
  const path = buildPath(workspace, fileKey, source.extension);
  try {
    const size = await files.copyIn(source.uri, path);
    return await saveChanges(workspace, async (writer) => {
      const docId = await saveOwner(writer, { fileKey, size });
      await writer.orm
        .insert(localFiles)
        .values({ fileKey, collection: source.collection, docId, path, size, state: 'pending' });
      return docId;
    });
  } catch (error) {
    await files.delete(path);
    throw error;
  }
}

/** Stops the upload of a file that the user deleted or replaced, unless the server refuses that. */
export async function abandonFile(orm: Orm, fileKey: string): Promise<void> {
  await orm
    .update(localFiles)
    .set({ state: 'downloaded', transferredAt: null })
    .where(and(eq(localFiles.fileKey, fileKey), inArray(localFiles.state, ['pending', 'failed'])));
}

/** Queues the record's abandoned files again. They are the cached copies never transferred. */
export async function resumeAbandonedFiles(orm: Orm, docId: string): Promise<void> {
  await orm
    .update(localFiles)
    .set({ state: 'pending', attempts: 0 })
    .where(
      and(
        eq(localFiles.docId, docId),
        eq(localFiles.state, 'downloaded'),
        isNull(localFiles.transferredAt),
      ),
    );
}

/** Resolves to the file's path, after downloading it if the device lacks it. */
export async function ensureLocalFile(
  workspace: Workspace,
  { extension, ...file }: FileReference,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const { api, database, services } = workspace;
  const localFile = await database.read((orm) => findLocalFile(orm, file.fileKey));
  if (localFile && (await services.files.getUri(localFile.path))) return localFile.path;

  const path = localFile?.path ?? buildPath(workspace, file.fileKey, extension);
  const size = await api.downloadFile(file.fileKey, path, onProgress);
  const transferredAt = getCurrentInstant(workspace);
  await database.write((orm) =>
    orm
      .insert(localFiles)
      .values({ ...file, path, size, state: 'downloaded', transferredAt })
      .onConflictDoNothing(),
  );
  return path;
}

async function listOrphanedFiles(orm: Orm): Promise<LocalFile[]> {
  const isCachedCopy = eq(localFiles.state, 'downloaded');
  const owners = await orm
    .selectDistinct({ collection: localFiles.collection })
    .from(localFiles)
    .where(isCachedCopy);
  // A record without a row can come back while one of its entries is queued or rejected.
  const unsettledEntry = orm
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.docId, localFiles.docId), ne(outbox.state, 'acknowledged')));
  const orphanedFiles: LocalFile[] = [];
  for (const { collection } of owners) {
    const table = getTable(collection);
    const owner = orm.select({ id: table.id }).from(table).where(eq(table.id, localFiles.docId));
    const files = await orm
      .select()
      .from(localFiles)
      .where(
        and(
          isCachedCopy,
          eq(localFiles.collection, collection),
          notExists(owner),
          notExists(unsettledEntry),
        ),
      );
    orphanedFiles.push(...files);
  }
  return orphanedFiles;
}

/** Deletes the cached files of records that the device no longer holds. */
export async function deleteOrphanedFiles({ database, services }: Workspace): Promise<void> {
  for (const { fileKey, path } of await database.read(listOrphanedFiles)) {
    await services.files.delete(path);
    await database.write((orm) => orm.delete(localFiles).where(eq(localFiles.fileKey, fileKey)));
  }
}
