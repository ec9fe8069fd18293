import isEqual from 'fast-deep-equal';

import type { CollectionName, WritableCollectionName } from '@/lib/api/types';
import { getCollectionOptions } from '@/lib/database/collections';
import type { FieldValues, OutboxEntry } from '@/lib/database/tables/device';

/** The parts of an outbox entry that describe the change itself. */
export type Change = Pick<
  OutboxEntry,
  | 'collection'
  | 'docId'
  | 'op'
  | 'baseRev'
  | 'payload'
  | 'baseValues'
  | 'localValues'
  | 'resolvesConflict'
  | 'label'
  | 'editedAt'
>;

/** These only record what the user has read, so they never show as unsent or rejected work. */
export const READ_STATE_COLLECTIONS: WritableCollectionName[] = ['chatReadMarks', 'notifications'];

export function isCreate(change: Change): boolean {
  return change.op === 'upsert' && change.baseRev === 0 && isEqual(change.baseValues, {});
}

export function pickFields(values: FieldValues, fields: readonly string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));
}

/** Applies to `current` the additions and removals that turn `base` into `next`. */
function mergeMembers(current: unknown[], base: unknown[], next: unknown[]): unknown[] {
  const added = next.filter((member) => !base.includes(member));
  const isRemoved = (member: unknown): boolean => base.includes(member) && !next.includes(member);
  return [...new Set([...current, ...added])].filter((member) => !isRemoved(member));
}

/** Returns `values` as an edit of `row`: its set fields merge per member, the rest replace. */
export function rebaseValues(
  collection: CollectionName,
  row: FieldValues,
  baseValues: FieldValues,
  values: FieldValues,
): FieldValues {
  const rebasedValues = { ...values };
  for (const field of getCollectionOptions(collection).setFields ?? []) {
    if (!(field in values)) continue;
    rebasedValues[field] = mergeMembers(
      row[field] as unknown[],
      baseValues[field] as unknown[],
      values[field] as unknown[],
    );
  }
  return rebasedValues;
}
