/** Compares a row of a file with a stored record. */
import isEqual from 'fast-deep-equal';

import { isSameValue } from '@/lib/csv/text';
import type { CellValue, Column } from '@/lib/csv/types';
import type { FieldValues } from '@/lib/database/tables/device';

/** Null and undefined both stand for a field that the file leaves alone. */
export type FileValues<Values> = { [Field in keyof Values]?: Values[Field] | null };

/** Returns what an instant has in common with `fileInstant`, whose seconds Excel may have dropped. */
export function getInstantPrefix(fileInstant: string): string {
  return fileInstant.slice(0, fileInstant.slice(17, 19) === '00' ? 17 : 19);
}

function isSameField(column: Column | undefined, stored: unknown, value: unknown): boolean {
  if (!column || typeof stored !== 'string') return isEqual(stored, value);
  return column.kind === 'dateTime'
    ? stored.startsWith(getInstantPrefix(value as string))
    : isSameValue(column, stored, value as CellValue);
}

/** Returns the `values` that are given and differ from `base`, which is null for a new record. */
export function pickChanges(
  columns: readonly Column[],
  base: FieldValues | null,
  values: FieldValues,
): FieldValues {
  const changes: FieldValues = {};
  for (const field of Object.keys(values)) {
    const value = values[field];
    if (value === null || value === undefined || value === base?.[field]) continue;
    const column = base ? columns.find(({ key }) => key === field) : undefined;
    if (!base || !isSameField(column, base[field], value)) changes[field] = value;
  }
  return changes;
}
