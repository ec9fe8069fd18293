import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { COLLECTION_NAMES, getTable } from '@/lib/database/collections';
import type { FieldValues } from '@/lib/database/tables/device';

import type { ServerRows } from './server-rows';
import { listVisibleRows } from './visibility';
import type { RunContext } from '../context';
import type { Device } from '../device';

/** The device must hold exactly the records that its user may see, with the server's values. */
export async function checkReplica(
  { tally }: RunContext,
  device: Device,
  rows: ServerRows,
): Promise<void> {
  const visibleRows = listVisibleRows(rows, device.account.userId);
  for (const name of COLLECTION_NAMES) {
    const expectedRows = new Map(visibleRows[name].map((row) => [row.id, row as FieldValues]));
    for (const { epoch, ...row } of await device.orm.select().from(getTable(name))) {
      const expectedRow = expectedRows.get(row.id);
      assert(
        expectedRow,
        `Divergence: ${device.name} must not hold ${name} ${JSON.stringify(row)}`,
      );
      for (const [field, value] of Object.entries(row)) {
        if (isDeepStrictEqual(value, expectedRow[field])) continue;
        const values: string = JSON.stringify({ device: value, server: expectedRow[field] });
        assert.fail(`Divergence: ${field} of ${name} ${row.id} on ${device.name}: ${values}`);
      }
      expectedRows.delete(row.id);
      tally.add('Compared', 'device rows with the server');
    }
    assert(
      expectedRows.size === 0,
      `Divergence: ${device.name} lacks ${name} ${[...expectedRows.keys()]}`,
    );
  }
}
