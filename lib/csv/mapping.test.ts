import { COLUMNS, readCsv } from '@/tests/support/csv';

import { assignTarget, type ColumnMapping, listMissingColumns } from './mapping';

function listKeys(mapping: ColumnMapping) {
  return mapping.map((target) => (typeof target === 'string' ? target : target.key));
}

test.each([
  ['the earlier spelling wins', 'Name,ID,Barcode\nPump,1,P-1', ['name', 'extra', 'code']],
  ['a column with values wins', 'Name,ID,Barcode\nPump,1,', ['name', 'code', 'extra']],
  ['the exported header wins when empty', 'Name,Code,ID\nPump,,1', ['name', 'code', 'extra']],
  ['the first of two equal headers wins', 'Name,Code,Code\nPump,1,2', ['name', 'code', 'extra']],
  ['a column without a header is ignored', 'Name,,Code\nPump,1,2', ['name', 'ignored', 'code']],
  ['a time unit prevents a match', 'Name,Code,Offset (min)\nPump,1,2', ['name', 'code', 'extra']],
])('%s', (_rule, content, expectedKeys) => {
  expect(listKeys(readCsv(content).mapping)).toEqual(expectedKeys);
});

test('assigning a column takes it from the header that had it', () => {
  const { mapping } = readCsv('Name,Code,Label\nPump,1,Feed pump');

  expect(listKeys(assignTarget(mapping, 2, mapping[0]!))).toEqual(['ignored', 'code', 'name']);
});

test('a required column without a header is missing', () => {
  const { mapping } = readCsv('Code,Quantity\nP-1,2');

  expect(listKeys(listMissingColumns(COLUMNS, mapping))).toEqual(['name']);
});
