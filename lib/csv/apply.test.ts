import { randomUUID } from 'node:crypto';

import { COLUMNS, LOCALE, readCsv } from '@/tests/support/csv';
import { createTestDevice, readOutbox, readRows, USER_ID } from '@/tests/support/device';

import { applyImport } from './apply';
import type { ImportFormat } from './types';

const CONTEXT = {
  ...LOCALE,
  userId: USER_ID,
  now: '2027-01-10T10:00:00.000Z',
  enabledModules: [],
  createUuid: randomUUID,
};

/** Creates a location for each row, and fails on one named "Failure". */
const FORMAT: ImportFormat = {
  name: 'locations',
  labelKey: 'shortcuts.locations',
  icon: 'place',
  module: 'equipment',
  columns: COLUMNS,
  loadExport: async () => ({ columns: COLUMNS, rows: [] }),
  async planImport(_orm, rows) {
    const creates = rows.map(({ line, values }) => ({ line, label: String(values.name) }));
    return {
      creates,
      updates: [],
      unchanged: [],
      errors: [],
      notes: [],
      async apply(writer, onProgress) {
        for (const [index, { label }] of creates.entries()) {
          if (label === 'Failure') throw new Error('The disk is full.');
          await writer.create('locations', { name: label });
          await onProgress(index + 1, creates.length);
        }
      },
    };
  },
};

async function startImport(content: string, onProgress: (fraction: number) => void = () => {}) {
  const { workspace } = await createTestDevice();
  const request = { ...readCsv(content), format: FORMAT, answers: {} };
  return { workspace, result: applyImport(workspace, request, CONTEXT, onProgress) };
}

test('valid rows are saved, and an invalid one is reported with its cell', async () => {
  const { workspace, result } = await startImport('Name,Quantity\nHall,1\nYard,many\n');

  expect((await result).invalidRows).toMatchObject([
    { line: 3, problems: [{ header: 'Quantity', cell: 'many' }] },
  ]);
  expect(await readRows(workspace, 'locations')).toMatchObject([{ name: 'Hall' }]);
});

test('a failure partway saves nothing', async () => {
  const { workspace, result } = await startImport('Name\nHall\nFailure\n');

  await expect(result).rejects.toThrow('The disk is full.');
  expect(await readRows(workspace, 'locations')).toEqual([]);
  expect(await readOutbox(workspace)).toEqual([]);
});

test('progress follows the saved rows', async () => {
  const onProgress = jest.fn();

  await (
    await startImport('Name\nA\nB\nC\nD\n', onProgress)
  ).result;

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
});
