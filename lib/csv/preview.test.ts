import { i18n } from '@/lib/i18n';
import { COLUMNS, readCsv } from '@/tests/support/csv';

import { guessMapping } from './mapping';
import { describeIgnoredColumns } from './preview';

test.each([
  ['Name,Code,Shelf,Colour,\nPump,1,A,,x', 'These columns are ignored: Shelf, Column 5'],
  ['Name,Code,Colour\nPump,1,', undefined],
])('only ignored columns that hold values are named: %j', (content, expectedNote) => {
  const { sheet } = readCsv(content);
  const mapping = guessMapping(sheet, { columns: COLUMNS });

  expect(describeIgnoredColumns({ sheet, mapping }, i18n.getFixedT('en'))).toBe(expectedNote);
});
