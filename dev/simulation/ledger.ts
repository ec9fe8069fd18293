import type { WritableCollectionName } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';
import type { FieldValues } from '@/lib/database/tables/device';
import { asc, type SQL, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Every edit that a device has committed. Triggers copy each from the outbox in the same
 * transaction, and nothing that the app does later can remove it.
 */
const ledger = sqliteTable('simulationLedger', {
  rowid: integer().notNull(),
  id: text().notNull(),
  collection: text().$type<WritableCollectionName>().notNull(),
  docId: text().notNull(),
  op: text({ enum: ['upsert', 'delete'] }).notNull(),
  baseRev: integer().notNull(),
  payload: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  baseValues: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  editedAt: text().notNull(),
});

export type Edit = typeof ledger.$inferSelect;

const COLUMNS = 'id, collection, docId, op, baseRev, payload, baseValues, editedAt';
const COPY_ENTRY = `insert into simulationLedger select ${COLUMNS} from outbox where id = new.id;`;

export const LEDGER_SCHEMA = `
  create table simulationLedger (${COLUMNS});
  create trigger recordEdit after insert on outbox begin ${COPY_ENTRY} end;
  create trigger recordTyping after update of payload on outbox begin ${COPY_ENTRY} end;`;

function selectEdits(orm: Orm, condition?: SQL): Promise<Edit[]> {
  return orm.select().from(ledger).where(condition).orderBy(asc(ledger.rowid));
}

/** Lists the edits in order. Text that was typed on in the same entry counts in its last state. */
export function listEdits(orm: Orm): Promise<Edit[]> {
  return selectEdits(orm, sql`rowid in (select max(rowid) from ${ledger} group by id)`);
}

/** Lists every state that an entry has had, including text that a later edit continued. */
export function listEditStates(orm: Orm): Promise<Edit[]> {
  return selectEdits(orm);
}

export async function hasSavedText(orm: Orm, savedText: string): Promise<boolean> {
  return (await selectEdits(orm, sql`instr(${ledger.payload}, ${savedText})`)).length > 0;
}
