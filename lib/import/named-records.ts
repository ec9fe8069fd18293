import type { Row } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { procedures } from '@/lib/database/tables/procedures';
import { questionnaires } from '@/lib/database/tables/questionnaires';

import { CellError } from './errors';
import { type OptionalText, pickRecord, TextIndex } from './lookup';

/** Records that a row may name, but never creates. */
export interface NamedRecords<Member> {
  getName(id: OptionalText): string | undefined;
  /** Returns undefined for an empty cell, and throws for an unknown name. */
  resolve(name: OptionalText, currentId: OptionalText): Member | undefined;
}

function indexRecords<Member extends { id: string }>(
  records: Member[],
  columnKey: 'procedure' | 'questionnaire',
  getName: (record: Member) => string,
): NamedRecords<Member> {
  const namesById = new Map(records.map((record) => [record.id, getName(record)]));
  const index = new TextIndex(records, getName);
  return {
    getName: (id) => namesById.get(id ?? ''),
    resolve(name, currentId) {
      const record = pickRecord(index.find(name), columnKey, currentId);
      if (name && !record) throw new CellError(columnKey, `formats.errors.unknown.${columnKey}`);
      return record;
    },
  };
}

/** The device holds none while their module is disabled. */
export async function loadProcedureNames(orm: Orm): Promise<NamedRecords<Row<'procedures'>>> {
  return indexRecords(await orm.select().from(procedures), 'procedure', ({ name }) => name);
}

export async function loadQuestionnaireNames(orm: Orm): Promise<NamedRecords<{ id: string }>> {
  const { id, title } = questionnaires;
  const records = await orm.select({ id, title }).from(questionnaires);
  return indexRecords(records, 'questionnaire', (record) => record.title);
}
