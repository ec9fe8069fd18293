import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { findRow, hasMember, ignoreCase, isAnyOf, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type LocalFile, localFiles } from '@/lib/database/tables/device';
import { type Document, documents } from '@/lib/database/tables/documents';
import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import type { FileFields } from '@/lib/media/documents';

/** A record that documents can be attached to. */
export interface DocumentParent {
  type: 'equipment' | 'interventions';
  id: string;
}

/** `fileState` is null until the file is on the device. */
export type FileWithState = FileFields & { id: string; fileState: LocalFile['state'] | null };
export type DocumentWithState = Document & FileWithState;

function selectDocuments(orm: Orm, condition: SQL | undefined) {
  return orm
    .select({ ...getTableColumns(documents), fileState: localFiles.state })
    .from(documents)
    .leftJoin(localFiles, eq(localFiles.fileKey, documents.fileKey))
    .where(condition)
    .orderBy(ignoreCase(documents.name), documents.id);
}

export function searchDocuments(
  orm: Orm,
  searchText: string,
  page: Page,
): Promise<DocumentWithState[]> {
  return selectDocuments(orm, matchSearchText('documents', searchText))
    .limit(page.limit)
    .offset(page.offset);
}

export function useDocument(id: string): LocalQuery<DocumentWithState | null> {
  return useLocalQuery(
    ['document', id],
    async (orm) => (await selectDocuments(orm, eq(documents.id, id)).get()) ?? null,
  );
}

export async function listAttachedDocuments(
  orm: Orm,
  parent: DocumentParent,
): Promise<DocumentWithState[]> {
  if (parent.type === 'interventions') {
    return selectDocuments(orm, hasMember(documents.interventionIds, parent.id));
  }
  const row = await findRow(orm, 'equipment', parent.id);
  return selectDocuments(orm, isAnyOf(documents.id, row?.documentIds ?? []));
}

export function useAttachedDocuments(parent: DocumentParent): LocalQuery<DocumentWithState[]> {
  return useLocalQuery(['attachedDocuments', parent], (orm) => listAttachedDocuments(orm, parent));
}

export interface DocumentParents {
  equipment: Pick<Equipment, 'id' | 'name' | 'code'>[];
  interventions: Pick<Intervention, 'id' | 'title' | 'number'>[];
}

export async function loadDocumentParents(
  orm: Orm,
  { id, interventionIds }: Pick<Document, 'id' | 'interventionIds'>,
): Promise<DocumentParents> {
  return {
    equipment: await orm
      .select({ id: equipment.id, name: equipment.name, code: equipment.code })
      .from(equipment)
      // The first term selects the index of equipment that has documents.
      .where(sql`${equipment.documentIds} != '[]' and ${hasMember(equipment.documentIds, id)}`)
      .orderBy(ignoreCase(equipment.name)),
    interventions: await orm
      .select({ id: interventions.id, title: interventions.title, number: interventions.number })
      .from(interventions)
      .where(isAnyOf(interventions.id, interventionIds)),
  };
}

export function useDocumentParents({ id, interventionIds }: Document): LocalQuery<DocumentParents> {
  return useLocalQuery(['documentParents', id, interventionIds], (orm) =>
    loadDocumentParents(orm, { id, interventionIds }),
  );
}
