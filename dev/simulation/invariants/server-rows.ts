import type { ApiRecord, CollectionName } from '@/lib/api/types';
import type { FieldValues } from '@/lib/database/tables/device';

import type { SimulatedServer } from '../server';

const POSTGRES_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+\+00:00$/;

export type HistoryRow = ApiRecord<'activities'> & {
  collection: CollectionName;
  changeNumber: number;
};

/** Every row of every table, deleted ones included. `activities` holds the history of them all. */
export type ServerRows = {
  [Name in CollectionName]: Name extends 'activities'
    ? HistoryRow[]
    : (ApiRecord<Name> & FieldValues)[];
};

function convertRow(row: FieldValues): FieldValues {
  const entries = Object.entries(row).map(([column, value]) => [
    column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
    typeof value === 'string' && POSTGRES_INSTANT_PATTERN.test(value)
      ? new Date(value).toISOString()
      : value,
  ]);
  return Object.fromEntries(entries);
}

export async function loadServerRows(server: SimulatedServer): Promise<ServerRows> {
  const tables = await server.control<Record<string, FieldValues[]>>('rows');
  const entries = Object.entries(tables).map(([name, rows]) => [name, rows.map(convertRow)]);
  return Object.fromEntries(entries);
}

export function findServerRow(
  rows: ServerRows,
  name: CollectionName,
  id: string,
): FieldValues | undefined {
  return (rows[name] as FieldValues[]).find((row) => row.id === id);
}
