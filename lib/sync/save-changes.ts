import isEqual from 'fast-deep-equal';

import type { Payload, WritableCollectionName } from '@/lib/api/types';
import { getFieldGroup, getTable, type Row } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import { getRecordLabel } from '@/lib/database/queries';
import { type FieldValues, outbox } from '@/lib/database/tables/device';
import { getCurrentInstant, type Workspace } from '@/lib/workspace';

import { type Change, pickFields } from './entries';
import { queueChange } from './outbox';
import { buildCreatedRow } from './records';

export interface ChangeOptions<Name extends WritableCollectionName> {
  /** Predicted server-owned values, which show until the server answers. */
  localValues?: Partial<Row<Name>>;
  /** Names the change on the Sync screen. It defaults to the record's own label. */
  label?: string;
}

export interface NewRecord<Name extends WritableCollectionName> extends ChangeOptions<Name> {
  id: string;
  values: Payload<Name>;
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
  /** Like a `create` of each record in turn, in two statements. It throws if an id exists. */
  createMany<Name extends WritableCollectionName>(
    collection: Name,
    records: readonly NewRecord<Name>[],
  ): Promise<void>;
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

type ChangeFields = Pick<Change, 'collection' | 'docId' | 'label'> & Partial<Change>;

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

  function buildChange(fields: ChangeFields): Change {
    return {
      op: 'upsert',
      baseRev: 0,
      payload: {},
      baseValues: {},
      localValues: {},
      resolvesConflict: false,
      editedAt: now,
      ...fields,
    };
  }

  function buildCreate<Name extends WritableCollectionName>(
    collection: Name,
    { id, values, localValues = {}, label = getRecordLabel(collection, values) }: NewRecord<Name>,
  ): Change {
    return buildChange({ collection, docId: id, label, payload: values, localValues });
  }

  function queue(fields: ChangeFields): Promise<void> {
    return queueChange(orm, createUuid(), buildChange(fields));
  }

  return {
    orm,
    userId: workspace.account.userId,
    now,

    async create(collection, values, { id = createUuid(), ...options } = {}) {
      await queue(buildCreate(collection, { ...options, id, values }));
      return id;
    },

    async createMany(collection, records) {
      const changes = records.map((record) => buildCreate(collection, record));
      const entries = changes.map((change) => ({ ...change, id: createUuid() }));
      await insertRows(orm, getTable(collection), changes.map(buildCreatedRow));
      await insertRows(orm, outbox, entries);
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
