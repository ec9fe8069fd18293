/** Reads a pull response in SQLite, so that its records never become JavaScript values. */
import { sql } from 'drizzle-orm';

import type { CollectionName, PullPage } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';

export interface EncodedRecords {
  /** An array of records in SQLite's JSONB format. */
  jsonb: Uint8Array;
  count: number;
  deletedIds: string[];
}

export interface ParsedPage extends Omit<PullPage, 'changes'> {
  changes: Partial<Record<CollectionName, EncodedRecords>>;
}

type EnvelopeRow = [name: null, envelopeJson: string];
type CollectionRow = [name: CollectionName, jsonb: Uint8Array, count: number, idsJson: string];

/** `body` is the response's JSON in UTF-8. */
export async function parsePage(orm: Orm, body: Uint8Array): Promise<ParsedPage> {
  const rows = await orm.all<EnvelopeRow | CollectionRow>(sql`
    with page(body) as materialized (select jsonb(cast(${body} as text)))
    select null, json_remove(body, '$.changes'), null, null from page
    union all
    select list.key, list.value, json_array_length(list.value), (
      select json_group_array(record.value ->> '$.id') from jsonb_each(list.value) record
      where record.value ->> '$.deleted')
    from page, jsonb_each(body, '$.changes') list`);

  const [[, envelopeJson], ...collectionRows] = rows as [EnvelopeRow, ...CollectionRow[]];
  const page: ParsedPage = { ...JSON.parse(envelopeJson), changes: {} };
  for (const [name, jsonb, count, idsJson] of collectionRows) {
    page.changes[name] = { jsonb, count, deletedIds: JSON.parse(idsJson) };
  }
  return page;
}
