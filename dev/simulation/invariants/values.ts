import type { CollectionName } from '@/lib/api/types';
import { getCollectionOptions } from '@/lib/database/collections';
import type { FieldValues } from '@/lib/database/tables/device';

interface FieldEdit {
  collection: CollectionName;
  payload: FieldValues;
  baseValues: FieldValues;
}

/** Like deep equality, except that the server may fill in the defaults of a nested object. */
export function matchesValue(actual: unknown, expected: unknown): boolean {
  if (typeof expected !== 'object' || expected === null) return actual === expected;
  if (typeof actual !== 'object' || actual === null) return false;
  if (Array.isArray(expected) && expected.length !== (actual as unknown[]).length) return false;
  return Object.entries(expected).every(([key, value]) =>
    matchesValue((actual as FieldValues)[key], value),
  );
}

/** Returns whether `value` shows what `edit` did to `field`: for a set, to the members it changed. */
export function reflectsEdit(value: unknown, edit: FieldEdit, field: string): boolean {
  const { collection, payload, baseValues } = edit;
  if (!getCollectionOptions(collection).setFields?.includes(field)) {
    return matchesValue(value, payload[field]);
  }
  const [members, next, base] = [value, payload[field], baseValues[field] ?? []] as [
    unknown[],
    unknown[],
    unknown[],
  ];
  const changedMembers = [...base, ...next].filter(
    (member) => base.includes(member) !== next.includes(member),
  );
  return changedMembers.every((member) => members.includes(member) === next.includes(member));
}
