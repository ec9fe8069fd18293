import { createTestDevice, insertRow } from '@/tests/support/device';

import { searchRecords } from './search';

test.each([
  ['echangeur', ['Échangeur']],
  ['ÉCHANG', ['Échangeur']],
  ['pmp-00', ['Feed pump']],
  ['0042', ['Feed pump']],
  ['pump feed', ['Feed pump']],
  ['AND', []],
  ['(pump*', ['Feed pump']],
  ['"', ['Feed pump', 'Échangeur']],
])('searching for %s finds %j', async (searchText, expectedNames) => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'equipment', { name: 'Échangeur', code: 'UTL-0011' });
  await insertRow(workspace, 'equipment', { name: 'Feed pump', code: 'PMP-0042' });

  const rows = await workspace.database.read((orm) =>
    searchRecords(orm, 'equipment', searchText, { limit: 10, offset: 0 }),
  );

  expect(rows).toMatchObject(expectedNames.map((name) => ({ name })));
});
