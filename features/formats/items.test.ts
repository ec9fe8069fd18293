import { exportItems } from '@/features/inventory/spreadsheet/format';
import { createImporter, type Importer, readFixture } from '@/tests/support/import';

let importer: Importer;

beforeEach(async () => {
  importer = await createImporter();
});

describe('items', () => {
  test('each row is the stock of one item in one store', async () => {
    await importer.importCsv('items', readFixture('items'));

    const keys = ['name', 'code', 'store', 'bin', 'qty', 'minQty'];
    expect(await importer.exportRows('items', ...keys)).toEqual([
      ['=SUM(A1)', '', null, null, null, null],
      ['Grease', '007', 'Main store', '', 0.125, 0],
      ['Shaft seal', 'SEAL-1', 'Boiler room', 'Shelf 1, Bin B', 20, 5],
      ['Shaft seal', 'SEAL-1', 'Van', '', 2, 0],
    ]);
  });

  test('costs are imported, but never exported', async () => {
    await importer.importCsv('items', 'Name,Cost', 'Seal,12.75');

    expect(await importer.list('itemPrices')).toMatchObject([{ cost: 12.75 }]);
    expect(await importer.exportCsv('items')).not.toMatch(/12\.75|Cost/);
  });

  test('a different quantity is saved as a count, after any later move', async () => {
    const { id: itemId } = await importer.insert('items', { name: 'Seal' });
    const { id: storeId } = await importer.insert('stores', { name: 'Van' });
    await importer.insert('stocks', { itemId, storeId, qty: 5, lastMoveNumber: 1 });
    const at = '2027-01-10T11:00:00.000Z';
    const move = { itemId, storeId, at, userId: '', creationNumber: 1 };
    await importer.insert('stockMoves', { ...move, kind: 'receipt', qty: 5 });

    await importer.importCsv('items', 'Name,Quantity', 'Seal,3');

    expect(await importer.listEntries()).toMatchObject([
      { collection: 'stockMoves', payload: { itemId, storeId, kind: 'count', qty: 3, at } },
    ]);
    expect(await importer.exportRows('items', 'qty')).toEqual([[3]]);
  });

  test.each([
    ['a repeated item and store', ['Seal,S,Van,1', 'Seal,S,van,2'], '3 duplicateRow'],
    ['the default store named twice', ['Seal,S,,1', 'Seal,S,Main store,2'], '3 duplicateRow'],
    ['one code for two names', ['Seal,S,Van,1', 'Belt,S,Hall,2'], '3 differentItem'],
    ['a negative quantity', ['Seal,S,Van,-1'], '2 belowMinimum'],
  ])('%s is an error', async (_case, rows, error) => {
    const { errors } = await importer.importCsv('items', 'Name,Code,Store,Qty', ...rows);

    expect(errors).toEqual([error]);
  });

  test('the preview names the quantities that a file replaces', async () => {
    await importer.importCsv('items', 'Désignation;Qté en stock', 'Joint;5');

    const { notes } = await importer.importCsv('items', 'Désignation;Qté en stock', 'Joint;3');

    expect(notes).toEqual(['Replaces the quantity in stock of Joint (5 → 3)']);
  });

  test('a subtotal between the rows is no item', async () => {
    const { errors } = await importer.importCsv(
      'items',
      'Name,Qty',
      'Seal,2',
      'Sous-total,2',
      'Belt,1',
    );

    expect(errors).toEqual(['3 totalsRow']);
  });

  test('a quantity needs a store when the item is kept in several', async () => {
    await importer.importCsv('items', readFixture('items'));

    const { errors } = await importer.importCsv('items', 'Name,Qty', 'Shaft seal,9');

    expect(errors).toEqual(['2 storeRequired']);
  });

  test('a list filtered by store exports that store only', async () => {
    await importer.importCsv('items', readFixture('items'));
    const van = (await importer.list('stores')).find(({ name }) => name === 'Van')!;

    const { rows } = await importer.workspace.database.read((orm) =>
      exportItems(orm, { searchText: '', storeId: van.id, status: null }),
    );

    expect(rows).toMatchObject([{ values: { name: 'Shaft seal', store: 'Van', qty: 2 } }]);
  });
});
