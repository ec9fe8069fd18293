import * as fc from 'fast-check';

import { COLUMNS, LOCALE, readCsv } from '@/tests/support/csv';

import { isSameValue } from './text';
import type { ExportRow } from './types';
import { writeCsv } from './write';

const VALUES = {
  name: 'Vanne, 2"',
  code: 'V-1',
  quantity: 1.25,
  offset: -3,
  dueDate: '2027-03-04',
  start: '2027-07-15T06:30:00.000Z',
  isSpare: true,
  notes: 'a\nb',
  priority: 1,
};

function writeRow(values: ExportRow['values']) {
  const columns = COLUMNS.filter(({ key }) => key in values);
  return writeCsv({ columns, rows: [{ values }] }, LOCALE).split('\r\n')[1];
}

test('an English file has a byte order mark, commas and decimal points', () => {
  expect(writeCsv({ columns: COLUMNS, rows: [{ values: VALUES }] }, LOCALE)).toBe(
    '\uFEFFName,Code,Quantity,Offset,Due date,Start,Spare,Notes,Priority\r\n' +
      '"Vanne, 2""",V-1,1.25,-3,2027-03-04,2027-07-15 08:30,Yes,"a\nb",High\r\n',
  );
});

test('a French file has a byte order mark, semicolons and decimal commas', () => {
  const locale = { ...LOCALE, language: 'fr' as const };

  expect(writeCsv({ columns: COLUMNS, rows: [{ values: VALUES }] }, locale)).toBe(
    '\uFEFFDésignation;Référence;Quantité;Écart;Échéance;Début;Rechange;Remarques;Priorité\r\n' +
      '"Vanne, 2""";V-1;1,25;-3;2027-03-04;2027-07-15 08:30;Oui;"a\nb";Élevée\r\n',
  );
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  [' \t=SUM(A1)', "'=SUM(A1)"],
  ['+33 1 23', "'+33 1 23"],
  ['-2+3', "'-2+3"],
  ['@home', "'@home"],
  ['0042', "'0042"],
  ['4006381333931', "'4006381333931"],
  ['<img src=x>', '<img src=x>'],
])('the text %j is written as %j', (name, cell) => {
  expect(writeRow({ name })).toBe(cell);
});

test.each(['=SUM(A1)', "'=SUM(A1)", "'quoted'", '="0042"', '<img src=x>', '3.6E+10', '#REF!'])(
  'the code %s survives export then import',
  (code) => {
    const text = writeCsv({ columns: COLUMNS, rows: [{ values: { name: 'Pump', code } }] }, LOCALE);

    expect(readCsv(text).values).toMatchObject([{ code }]);
  },
);

test('a formula in an extra header or cell is neutralised, and read back', () => {
  const extras = [{ header: '=A1', value: '=B1' }];

  const text = writeCsv({ columns: COLUMNS, rows: [{ values: VALUES, extras }] }, LOCALE);

  expect(text).toMatch(/,'=A1\r\n[^]*,'=B1\r\n$/);
  expect(readCsv(text).rows[0]?.extras).toEqual(extras);
});

test('the second 02:30 of a clock change is written with its offset', () => {
  expect(writeRow({ start: '2027-10-31T01:30:00.000Z' })).toBe('2027-10-31 02:30+01:00');
});

test('export then import gives the same values, without a question', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'aé0 1,;"\'=+-@#`\t\r\n\u00a0😀'),
    maxLength: 12,
  });
  const number = fc.integer({ min: 0, max: 99_999_999 }).map((value) => value / 10_000);
  const instant = fc
    .date({ min: new Date('1990-01-01'), max: new Date('2060-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const row = fc.record({
    name: text.map((value) => `${value}x`),
    code: text,
    quantity: number,
    offset: number.map((value) => 0 - value),
    dueDate: instant.map((value) => value.slice(0, 10)),
    start: instant,
    isSpare: fc.boolean(),
    notes: text,
    priority: fc.constantFrom(1, 2, null),
  });
  const table = fc.array(row, { minLength: 1, maxLength: 4 });

  fc.assert(
    fc.property(table, fc.constantFrom('en', 'fr'), (rows: ExportRow['values'][], language) => {
      const exported = { columns: COLUMNS, rows: rows.map((values) => ({ values })) };

      const { values, errors } = readCsv(writeCsv(exported, { ...LOCALE, language }));

      const differences = rows.flatMap((expected, index) =>
        COLUMNS.filter((each) => !isSameValue(each, expected[each.key], values[index]?.[each.key])),
      );
      expect({ errors, differences }).toEqual({ errors: [], differences: [] });
    }),
    { numRuns: 300, seed: 1 },
  );
});
