import { and, eq } from 'drizzle-orm';

import { isAnyOf, requireRow } from '@/lib/database/queries';
import type { Document } from '@/lib/database/tables/documents';
import { interventions } from '@/lib/database/tables/interventions';
import type { PickedFile } from '@/lib/device/document';
import { RuleError } from '@/lib/errors';
import { EXTENSIONS_BY_MIME, type FileCollection, type FileFields } from '@/lib/media/documents';
import { abandonFile, saveRecordWithFile } from '@/lib/media/files';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import type { DocumentParent } from './queries';
import { checkFileSize, getDocumentMime, getDocumentName } from './rules';

function setMember(ids: string[], id: string, isMember: boolean): string[] {
  if (!isMember) return ids.filter((otherId) => otherId !== id);
  return ids.includes(id) ? ids : [...ids, id];
}

/** Equipment lists its documents, whereas a document lists its interventions. */
async function writeAttachment(
  writer: ChangeWriter,
  documentId: string,
  parent: DocumentParent,
  isAttached: boolean,
): Promise<void> {
  if (parent.type === 'equipment') {
    const equipment = await requireRow(writer.orm, 'equipment', parent.id);
    const documentIds = setMember(equipment.documentIds, documentId, isAttached);
    await writer.update('equipment', equipment, { documentIds });
  } else {
    const document = await requireRow(writer.orm, 'documents', documentId);
    const interventionIds = setMember(document.interventionIds, parent.id, isAttached);
    await writer.update('documents', document, { interventionIds });
  }
}

/** Checks and stores `file`. `saveOwner` writes its record, and resolves to the record's id. */
export async function savePickedFile(
  workspace: Workspace,
  file: PickedFile,
  collection: FileCollection,
  saveOwner: (writer: ChangeWriter, fileFields: FileFields) => Promise<string>,
): Promise<string> {
  const mime = getDocumentMime(file);
  if (file.size) checkFileSize(file.size);
  const source = { uri: file.uri, extension: EXTENSIONS_BY_MIME[mime], collection };
  return saveRecordWithFile(workspace, source, (writer, { fileKey, size }) => {
    checkFileSize(size);
    return saveOwner(writer, { name: getDocumentName(file), mime, fileKey, size });
  });
}

/** Adds `file` to the library, and attaches it to `parent` if there is one. Resolves to its id. */
export function addDocument(
  workspace: Workspace,
  file: PickedFile,
  parent?: DocumentParent,
): Promise<string> {
  return savePickedFile(workspace, file, 'documents', async (writer, fileFields) => {
    const localValues = { userId: writer.userId };
    const id = await writer.create('documents', fileFields, { localValues });
    if (parent) await writeAttachment(writer, id, parent, true);
    return id;
  });
}

export function attachDocument(
  workspace: Workspace,
  documentId: string,
  parent: DocumentParent,
): Promise<void> {
  return saveChanges(workspace, (writer) => writeAttachment(writer, documentId, parent, true));
}

export function detachDocument(
  workspace: Workspace,
  documentId: string,
  parent: DocumentParent,
): Promise<void> {
  return saveChanges(workspace, (writer) => writeAttachment(writer, documentId, parent, false));
}

export function renameDocument(workspace: Workspace, base: Document, name: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    if (!name.trim()) throw new RuleError('validation.required');
    await writer.update('documents', base, { name: name.trim() });
  });
}

export function deleteDocument(workspace: Workspace, base: Document): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const validatedCount = await writer.orm.$count(
      interventions,
      and(isAnyOf(interventions.id, base.interventionIds), eq(interventions.status, 'validated')),
    );
    if (validatedCount > 0) throw new RuleError('documents.heldByValidatedWork');
    await writer.delete('documents', base);
    await abandonFile(writer.orm, base.fileKey);
  });
}
