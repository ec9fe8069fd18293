/** Finds records by the names and codes that a file gives them. */
import { and, type Column, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { CollectionName } from '@/lib/api/types';
import { foldText, normalizeLine } from '@/lib/csv/text';
import { getTable, type Row } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { loadManyRows } from '@/lib/database/decode-rows';
import { isAnyOf } from '@/lib/database/queries';

import { CellError } from './errors';

export type OptionalText = string | null | undefined;

const NO_RECORDS: readonly never[] = [];

function foldKeyPart(part: OptionalText): string {
  return part ? foldText(normalizeLine(part)) : '';
}

/** Joins `parts` into text that ignores letter case and accents. */
export function buildKey(...parts: OptionalText[]): string {
  return parts.map(foldKeyPart).join('\n');
}

export function collectKeys(texts: OptionalText[]): Set<string> {
  return new Set([...new Set(texts)].flatMap((text) => (text ? buildKey(text) : [])));
}

/** Groups records under a text, whatever its letter case and accents. */
export class TextIndex<Member> {
  private readonly membersByKey = new Map<string, Member[]>();

  constructor(members: readonly Member[] = [], getText?: (member: Member) => OptionalText) {
    for (const member of members) this.add(getText?.(member), member);
  }

  add(text: OptionalText, member: Member): void {
    if (!text) return;
    const key = foldKeyPart(text);
    const members = this.membersByKey.get(key);
    if (members) members.push(member);
    else this.membersByKey.set(key, [member]);
  }

  find(text: OptionalText): readonly Member[] {
    return (text && this.membersByKey.get(foldKeyPart(text))) || NO_RECORDS;
  }
}

/** SQLite folds ASCII letters only, so any other text is selected and then compared here. */
function matchPossibleKeys(column: Column, keys: Set<string>): SQL {
  return sql`(${column} collate nocase in (select value from json_each(${JSON.stringify([...keys])}))
    or ${column} glob '*[^ -~]*')`;
}

/** Loads the records that meet `condition` and hold one of `texts` in one of `columns`. */
export async function loadByText<Name extends CollectionName>(
  orm: Orm,
  collection: Name,
  columns: SQLiteColumn[],
  texts: OptionalText[],
  condition?: SQL,
): Promise<Row<Name>[]> {
  const table = getTable(collection);
  const keys = collectKeys(texts);
  const isPossibleMatch = or(...columns.map((column) => matchPossibleKeys(column, keys)));
  const possibleMatches = await orm.values<[string, ...OptionalText[]]>(sql`
    select ${sql.join([table.id, ...columns], sql`, `)} from ${table}
    where ${and(condition, isPossibleMatch)}`);
  const ids = possibleMatches
    .filter(([, ...values]) => values.some((value) => keys.has(foldKeyPart(value))))
    .map(([id]) => id);
  return (await loadManyRows(orm, table, isAnyOf(table.id, ids))) as Row<Name>[];
}

/** Returns the one record that a cell names. Of several, only the one already in use will do. */
export function pickRecord<Candidate extends { id: string }>(
  candidates: readonly Candidate[],
  columnKey: string,
  currentId?: OptionalText,
): Candidate | undefined {
  if (candidates.length <= 1) return candidates[0];
  const current = candidates.find(({ id }) => id === currentId);
  if (current) return current;
  throw new CellError(columnKey, 'formats.errors.ambiguousName', { matchCount: candidates.length });
}
