import isEqual from 'fast-deep-equal';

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

export function isCreate(change: Change): boolean {
  return change.op === 'upsert' && change.baseRev === 0 && isEqual(change.baseValues, {});
}

export function pickFields(values: FieldValues, fields: readonly string[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));
}

/** Applies to `current` the additions and removals that turn `base` into `next`. */
export function mergeMembers(current: unknown[], base: unknown[], next: unknown[]): unknown[] {
  const added = next.filter((member) => !base.includes(member));
  const isRemoved = (member: unknown): boolean => base.includes(member) && !next.includes(member);
  return [...new Set([...current, ...added])].filter((member) => !isRemoved(member));
}
