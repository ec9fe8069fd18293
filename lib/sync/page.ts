/** Reads a pull response in SQLite, so that its records never become JavaScript values. */
import { sql } from 'drizzle-orm';

import type { CollectionName, PullPage } from '@/lib/api/types';
import type { Orm } from '@/lib/database/database';

export interface EncodedRecords {
  /** An array of records in SQLite's JSONB format. */
  jsonb: Uint8Array;
  count: number;
}

export interface ParsedPage extends Omit<PullPage, 'changes'> {
  changes: Partial<Record<CollectionName, EncodedRecords>>;
}

type FieldRow = [field: string, valueJson: string, name: null, jsonb: null, count: null];
type CollectionRow = [
  field: 'changes',
  valueJson: null,
  name: CollectionName,
  jsonb: Uint8Array,
  count: number,
];

/** `body` is the response's JSON in UTF-8. SQLite parses it once. */
export async function parsePage(orm: Orm, body: Uint8Array): Promise<ParsedPage> {
  const rows = await orm.all<FieldRow | CollectionRow>(sql`
    select field.key,
      case when list.key is not null then null
        when field.type in ('true', 'false') then field.type
        else json_quote(field.value) end,
      list.key, list.value, json_array_length(list.value)
    from jsonb_each(cast(${body} as text)) field
    left join jsonb_each(iif(field.key = 'changes', field.value, null)) list`);

  const fields: Record<string, unknown> = {};
  const changes: ParsedPage['changes'] = {};
  for (const [field, valueJson, name, jsonb, count] of rows) {
    if (name === null) fields[field] = JSON.parse(valueJson);
    else changes[name] = { jsonb, count };
  }
  return { ...fields, changes } as ParsedPage;
}
