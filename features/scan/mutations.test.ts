import { createTestDevice, insertRow, readRow } from '@/tests/support/device';

import { attachReading, recordScan } from './mutations';
import { listRecentScans } from './queries';

describe('attaching a reading', () => {
  test('replaces the code of an item', async () => {
    const { workspace } = await createTestDevice();
    const { id } = await insertRow(workspace, 'items', { name: 'Seal', code: 'OLD' });

    await attachReading(workspace, { kind: 'code', value: '036000291452' }, 'items', id);

    expect(await readRow(workspace, 'items', id)).toMatchObject({ code: '036000291452' });
  });

  test('links a tag and keeps the code', async () => {
    const { workspace } = await createTestDevice();
    const { id } = await insertRow(workspace, 'equipment', { name: 'Pump', code: 'P-1' });

    await attachReading(workspace, { kind: 'tag', value: '04A1' }, 'equipment', id);

    expect(await readRow(workspace, 'equipment', id)).toMatchObject({ code: 'P-1', tagId: '04A1' });
  });

  test.each([
    ['a tag that other equipment has', { kind: 'tag', value: '04A1' }, 'scan.tag.inUse'],
    ['a code that other equipment has', { kind: 'code', value: 'f-1' }, 'scan.code.inUse'],
    [
      'a code over the length limit',
      { kind: 'code', value: 'x'.repeat(201) },
      'scan.attach.tooLong',
    ],
  ] as const)('refuses %s', async (_name, reading, messageKey) => {
    const { workspace } = await createTestDevice();
    await insertRow(workspace, 'equipment', { name: 'Fan', code: 'F-1', tagId: '04A1' });
    const { id } = await insertRow(workspace, 'equipment', { name: 'Pump' });

    await expect(attachReading(workspace, reading, 'equipment', id)).rejects.toMatchObject({
      messageKey,
    });
  });
});

describe('recent scans', () => {
  test('are the five latest, each listed once', async () => {
    const { workspace, services } = await createTestDevice();
    for (const id of 'ABCDEF') await insertRow(workspace, 'equipment', { id, name: id });
    for (const [index, id] of [...'ABCDEFC'].entries()) {
      services.clock.now = () => new Date(index * 1000);
      await recordScan(workspace, id);
    }

    const matches = await workspace.database.read((orm) => listRecentScans(orm, ['equipment']));

    expect(matches.map((match) => match.name)).toEqual(['C', 'F', 'E', 'D', 'B']);
  });

  test('omit missing records and disabled modules', async () => {
    const { workspace } = await createTestDevice();
    const seal = await insertRow(workspace, 'items', { name: 'Seal' });
    await recordScan(workspace, seal.id);
    await recordScan(workspace, 'deleted-record');

    expect(await workspace.database.read((orm) => listRecentScans(orm, ['equipment']))).toEqual([]);
  });
});
