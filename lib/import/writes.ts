/** Orders and saves the writes of an import. */
import type { ProgressListener } from '@/lib/csv/types';
import type { Row } from '@/lib/database/collections';
import type { FieldValues } from '@/lib/database/tables/device';
import type { ChangeWriter } from '@/lib/sync/save-changes';

/** The server refuses a reference to a record that it has not received yet. */
const WRITE_ORDER = [
  'customers',
  'suppliers',
  'locations',
  'stores',
  'equipment',
  'items',
  'itemPrices',
  'stocks',
  'stockMoves',
  'meters',
  'meterReadings',
  'procedures',
  'preventivePlans',
  'interventions',
] as const;

const BATCH_SIZE = 100;

export type ImportedCollection = (typeof WRITE_ORDER)[number];

export interface PlannedWrite {
  collection: ImportedCollection;
  id: string;
  /** Null for a create. */
  base: FieldValues | null;
  values: FieldValues;
  localValues?: FieldValues;
  label?: string;
}

/** Each collection's creates come before its updates, and both keep the order of `writes`. */
export async function applyWrites(
  writer: ChangeWriter,
  writes: readonly PlannedWrite[],
  onProgress: ProgressListener,
): Promise<void> {
  let doneCount = 0;
  for (const collection of WRITE_ORDER) {
    const collectionWrites = writes.filter((write) => write.collection === collection);
    const creates = collectionWrites.filter(({ base }) => !base);
    for (let index = 0; index < creates.length; index += BATCH_SIZE) {
      const batch = creates.slice(index, index + BATCH_SIZE);
      await writer.createMany(collection, batch);
      doneCount += batch.length;
      await onProgress(doneCount, writes.length);
    }
    for (const { base, values, localValues, label } of collectionWrites) {
      if (!base) continue;
      await writer.update(collection, base as Row<ImportedCollection>, values, {
        localValues,
        label,
      });
      doneCount += 1;
      await onProgress(doneCount, writes.length);
    }
  }
}
