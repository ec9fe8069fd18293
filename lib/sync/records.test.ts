import { randomUUID } from 'node:crypto';

import type { ApiRecord } from '@/lib/api/types';
import { ALL_ROWS } from '@/lib/database/queries';
import { searchRecords } from '@/lib/database/search';
import { MIN_BULK_ROW_COUNT } from '@/lib/database/upsert-rows';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertRow, readRows } from '@/tests/support/device';

import { storeServerRecords } from './records';

type LocationRecord = ApiRecord<'locations'>;

function buildLocations(count: number, name: string): LocationRecord[] {
  const bookkeeping = { rev: 1, updatedAt: '2027-01-10T08:00:00.000Z', deleted: false };
  const fields = { name, parentId: null, lat: null, lng: null };
  return Array.from({ length: count }, () => ({ id: randomUUID(), ...bookkeeping, ...fields }));
}

function storeLocations({ database }: Workspace, records: LocationRecord[]) {
  return database.write((orm) =>
    storeServerRecords(orm, 'locations', { records, removedIds: [] }, 1),
  );
}

function searchLocations({ database }: Workspace, searchText: string) {
  return database.read((orm) => searchRecords(orm, 'locations', searchText, ALL_ROWS));
}

describe.each([2, 2 * MIN_BULK_ROW_COUNT])('storing %i records', (recordCount) => {
  let workspace: Workspace;
  let records: LocationRecord[];

  beforeEach(async () => {
    ({ workspace } = await createTestDevice());
    records = buildLocations(recordCount, 'Bay');
    await storeLocations(workspace, records);
  });

  test('makes them searchable', async () => {
    expect(await searchLocations(workspace, 'bay')).toHaveLength(recordCount);
  });

  test('leaves later inserts searchable', async () => {
    await insertRow(workspace, 'locations', { name: 'Yard' });

    expect(await searchLocations(workspace, 'yard')).toHaveLength(1);
  });

  test('again updates a field that only the last one changes', async () => {
    const changedRecord = { ...records.pop()!, name: 'Dock' };

    await storeLocations(workspace, [...records, changedRecord]);

    expect(await searchLocations(workspace, 'dock')).toMatchObject([{ id: changedRecord.id }]);
    expect(await searchLocations(workspace, 'bay')).toHaveLength(recordCount - 1);
  });

  test('again sets a field to null', async () => {
    const placedRecords = records.map((record) => ({ ...record, lat: 45.75 }));
    await storeLocations(workspace, placedRecords);

    await storeLocations(workspace, records);

    expect(await readRows(workspace, 'locations')).toMatchObject(
      records.map(() => ({ lat: null })),
    );
  });

  test('can replace a deleted row with a new one', async () => {
    const deletedRecord = { ...records.pop()!, deleted: true };

    await storeLocations(workspace, [...records, deletedRecord, ...buildLocations(1, 'Dock')]);

    expect(await searchLocations(workspace, 'dock')).toHaveLength(1);
    expect(await searchLocations(workspace, 'bay')).toHaveLength(recordCount - 1);
  });

  describe('with an invalid last one', () => {
    beforeEach(async () => {
      const batch = [...buildLocations(recordCount, 'Dock'), ...buildLocations(1, null as never)];
      await expect(storeLocations(workspace, batch)).rejects.toThrow();
    });

    test('stores none of them', async () => {
      expect(await readRows(workspace, 'locations')).toHaveLength(recordCount);
    });

    test('leaves later inserts searchable', async () => {
      await insertRow(workspace, 'locations', { name: 'Yard' });

      expect(await searchLocations(workspace, 'yard')).toHaveLength(1);
    });
  });
});
