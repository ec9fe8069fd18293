import isEqual from 'fast-deep-equal';

import type { Payload, WritableCollectionName } from '@/lib/api/types';
import { getFieldGroup, type Row } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { getRecordLabel } from '@/lib/database/queries';
import type { FieldValues } from '@/lib/database/tables/device';
import { getCurrentInstant, type Workspace } from '@/lib/workspace';

import { type Change, pickFields } from './entries';
import { queueChange } from './outbox';

export interface ChangeOptions<Name extends WritableCollectionName> {
  /** Predicted server-owned values, which show until the server answers. */
  localValues?: Partial<Row<Name>>;
  /** Names the change on the Sync screen. It defaults to the record's own label. */
  label?: string;
}

/** Writes records and their outbox entries inside one transaction. */
export interface ChangeWriter {
  /** Reads through `orm` see the writes made so far. */
  orm: Orm;
  userId: string;
  /** The instant that every change of the transaction carries. */
  now: string;
  /** Resolves to the record's id, which is random unless `options.id` derives it. */
  create<Name extends WritableCollectionName>(
    collection: Name,
    values: Payload<Name>,
    options?: ChangeOptions<Name> & { id?: string },
  ): Promise<string>;
  /**
   * Queues those of `values` that differ from `base`. Pass the record as the user saw it when
   * they began the edit: that is how the server detects a colleague's concurrent change.
   */
  update<Name extends WritableCollectionName>(
    collection: Name,
    base: Row<Name>,
    values: Payload<Name>,
    options?: ChangeOptions<Name> & { resolvesConflict?: boolean },
  ): Promise<void>;
  delete<Name extends WritableCollectionName>(
    collection: Name,
    base: Row<Name>,
    options?: Pick<ChangeOptions<Name>, 'label'>,
  ): Promise<void>;
}

function listChangedFields(
  collection: WritableCollectionName,
  base: FieldValues,
  values: FieldValues,
): string[] {
  return Object.keys(values)
    .filter((field) => values[field] !== undefined && !isEqual(values[field], base[field]))
    .flatMap((field) => getFieldGroup(collection, field));
}

function createChangeWriter(workspace: Workspace, orm: Orm): ChangeWriter {
  const { createUuid } = workspace.services.crypto;
  const now = getCurrentInstant(workspace);

  function queue(
    change: Pick<Change, 'collection' | 'docId' | 'label'> & Partial<Change>,
  ): Promise<void> {
    return queueChange(orm, createUuid(), {
      op: 'upsert',
      baseRev: 0,
      payload: {},
      baseValues: {},
      localValues: {},
      resolvesConflict: false,
      editedAt: now,
      ...change,
    });
  }

  return {
    orm,
    userId: workspace.account.userId,
    now,

    async create(collection, payload, { id = createUuid(), localValues = {}, label } = {}) {
      label ??= getRecordLabel(collection, payload);
      await queue({ collection, docId: id, label, payload, localValues });
      return id;
    },

    async update(collection, base, values, { localValues = {}, label, resolvesConflict } = {}) {
      const fields = listChangedFields(collection, base, values);
      if (fields.length === 0) return;
      await queue({
        collection,
        docId: base.id,
        label: label ?? getRecordLabel(collection, base),
        baseRev: base.rev,
        payload: pickFields({ ...base, ...values }, fields),
        baseValues: pickFields(base, fields),
        localValues,
        resolvesConflict: resolvesConflict ?? false,
      });
    },

    delete: (collection, base, { label = getRecordLabel(collection, base) } = {}) =>
      queue({ collection, docId: base.id, label, op: 'delete', baseRev: base.rev }),
  };
}

/** The one way to change records. If `write` throws, nothing is saved. */
export function saveChanges<Result>(
  workspace: Workspace,
  write: (writer: ChangeWriter) => Promise<Result>,
): Promise<Result> {
  return workspace.database.write((orm) => write(createChangeWriter(workspace, orm)));
}
