import { getLabelText } from '@/lib/codes';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertRow } from '@/tests/support/device';

import { findCodeMatches, findTagMatches, type ScannableCollection } from './code-matches';

async function findNames(
  workspace: Workspace,
  scannedText: string,
  collections: ScannableCollection[] = ['equipment', 'items'],
) {
  const matches = await workspace.database.read((orm) =>
    findCodeMatches(orm, collections, scannedText),
  );
  return matches.map((match) => match.name);
}

describe.each(['equipment', 'items'] as const)('among %s', (collection) => {
  test.each([
    ['036000291452', '0036000291452', true],
    ['0036000291452', '036000291452', true],
    ['036000291452', '00036000291452', true],
    ['1036000291452', '036000291452', false],
    ['0042', '42', false],
    ['42', '0042', false],
    ['PMP-0042', ' pmp-0042 ', true],
    ['PMP-0042', 'PMP-004', false],
    ['PMP-0042', 'https://plant.example/assets/PMP-0042', true],
    ['PMP-0042', 'https://plant.example/PMP-0042/?source=label#top', true],
    ['PMP 42', 'https://plant.example/PMP%2042', true],
    ['100%', 'https://plant.example/100%', true],
    ['PMP-0042', 'https://PMP-0042', false],
    ['0042', 'LINE/0042', false],
    ['https://maker.example/p?id=7', 'https://maker.example/p?id=7', true],
    ['', '  ', false],
  ])('the code "%s" matches a scan of "%s": %s', async (code, scannedText, isMatch) => {
    const { workspace } = await createTestDevice();
    await insertRow(workspace, collection, { name: 'Record', code });

    expect(await findNames(workspace, scannedText)).toEqual(isMatch ? ['Record'] : []);
  });
});

test('a code that several records share finds them all', async () => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'equipment', { name: 'Pump', code: 'P-1' });
  await insertRow(workspace, 'items', { name: 'Seal', code: 'p-1' });

  expect(await findNames(workspace, 'P-1')).toEqual(['Pump', 'Seal']);
});

test('only the requested collections are searched', async () => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'items', { name: 'Seal', code: 'P-1' });

  expect(await findNames(workspace, 'P-1', ['equipment'])).toEqual([]);
});

test('the label of equipment without a code finds that equipment', async () => {
  const { workspace } = await createTestDevice();
  const pump = await insertRow(workspace, 'equipment', { name: 'Pump' });
  await insertRow(workspace, 'equipment', { name: 'Fan' });

  expect(await findNames(workspace, getLabelText(pump))).toEqual(['Pump']);
});

test('a tag matches in any letter case', async () => {
  const { workspace } = await createTestDevice();
  await insertRow(workspace, 'equipment', { name: 'Pump', tagId: '04a1b2c3' });

  const matches = await workspace.database.read((orm) => findTagMatches(orm, '04A1B2C3'));

  expect(matches).toMatchObject([{ name: 'Pump' }]);
});
