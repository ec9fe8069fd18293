import { ne } from 'drizzle-orm';

import type { ExportTable } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS, isAnyOf } from '@/lib/database/queries';
import { equipment } from '@/lib/database/tables/equipment';
import { interventions } from '@/lib/database/tables/interventions';
import { defineExportColumn } from '@/lib/import/columns';
import { TextIndex } from '@/lib/import/lookup';
import { loadPeopleDirectory } from '@/lib/import/people';

import { searchDocuments } from './queries';

export async function exportDocuments(orm: Orm, searchText: string): Promise<ExportTable> {
  const people = await loadPeopleDirectory(orm);
  const documents = await searchDocuments(orm, searchText, ALL_ROWS);
  const machines = await orm
    .select({ name: equipment.name, documentIds: equipment.documentIds })
    .from(equipment)
    .where(ne(equipment.documentIds, []));
  const machineNames = new TextIndex<string>();
  for (const { name, documentIds } of machines) {
    documentIds.forEach((documentId) => machineNames.add(documentId, name));
  }
  const workIds = documents.flatMap(({ interventionIds }) => interventionIds);
  const work = await orm.select().from(interventions).where(isAnyOf(interventions.id, workIds));
  const workNames = new Map(work.map(({ id, number, title }) => [id, number ?? title]));

  return {
    columns: [
      defineExportColumn('name', 'text', 'documents.name'),
      defineExportColumn('type', 'text', 'formats.columns.fileType'),
      defineExportColumn('size', 'number', 'formats.columns.fileSize'),
      defineExportColumn('equipment', 'text', 'collections.equipment'),
      defineExportColumn('interventions', 'text', 'modules.interventions'),
      defineExportColumn('author', 'text', 'formats.columns.addedBy'),
    ],
    rows: documents.map(({ id, name, mime, size, interventionIds, userId }) => ({
      values: {
        name,
        type: mime.split('/')[1]?.toUpperCase(),
        size,
        equipment: machineNames.find(id).join('; '),
        interventions: interventionIds.flatMap((workId) => workNames.get(workId) ?? []).join('; '),
        author: people.formatNames([userId]),
      },
    })),
  };
}
