import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLUMNS, readCsv } from '@/tests/support/csv';

import { MAX_ROW_COUNT, readFileBytes } from './refusals';
import { readSheet } from './sheet';

const LINES = [
  'Name,Code,Quantity,Due date,Notes',
  'Échangeur n°2,0042,1234.5,2027-03-25,"Joint, écrou"',
  'Cœur de vanne,PMP-7,2,2027-04-03,',
];
const CLEAN = `${LINES.join('\n')}\n`;
const EXPECTED_VALUES = [
  {
    name: 'Échangeur n°2',
    code: '0042',
    quantity: 1234.5,
    dueDate: '2027-03-25',
    notes: 'Joint, écrou',
  },
  { name: 'Cœur de vanne', code: 'PMP-7', quantity: 2, dueDate: '2027-04-03', notes: null },
];

const replaceDelimiter = (delimiter: string) => CLEAN.replace(/,(?! )/g, delimiter);
const encodeWindows1252 = (text: string) => Buffer.from(text.replace('œ', '\x9c'), 'latin1');
const encodeUtf16 = (text: string) => Buffer.from(text, 'utf16le');

function buildRows(rowCount: number) {
  return `Name,Code\n${'Pump,P-1\n'.repeat(rowCount)}`;
}

function catchRefusal(content: string | Uint8Array) {
  try {
    return readCsv(content);
  } catch (error) {
    return error;
  }
}

test.each<[string, string | Uint8Array]>([
  ['nothing unusual', CLEAN],
  ['semicolons', replaceDelimiter(';')],
  ['tabs', replaceDelimiter('\t')],
  ["Excel's delimiter line", `sep=;\r\n${replaceDelimiter(';')}`],
  ['a UTF-8 byte order mark', `\uFEFF${CLEAN}`],
  ['Windows-1252', encodeWindows1252(CLEAN)],
  ['UTF-16 LE', encodeUtf16(`\uFEFF${replaceDelimiter('\t')}`)],
  ['UTF-16 BE', encodeUtf16(`\uFEFF${CLEAN}`).swap16()],
  ['UTF-16 without a byte order mark', encodeUtf16(CLEAN)],
  ['CRLF line endings', CLEAN.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN.replaceAll('\n', '\r')],
  ['mixed line endings', `${LINES[0]}\r${LINES[1]}\r\n${LINES[2]}\n`],
  ['no final line ending', CLEAN.trimEnd()],
  ['a title above the header', `Equipment; plant 2, March\n\n${CLEAN}`],
  ['export details above the header', `Name:,Stock list,,,\nExported,2027-01-10,,,\n${CLEAN}`],
  ['empty rows', `\n${LINES.join('\n,,,,\n  \n')}\n,,,,\n\n`],
  ['padded cells', replaceDelimiter('  , ')],
  ['no-break spaces', CLEAN.replace('de vanne', 'de\u00a0vanne\u00a0')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['headers in another case', CLEAN.replace(LINES[0]!, 'NAME,code,QUANTITY,due_date,NOTES')],
  ['French headers', CLEAN.replace(LINES[0]!, 'Désignation,Reference,QUANTITE,Échéance,Remarques')],
  ['a unit in a header', CLEAN.replace('Quantity', 'Quantity (pcs)')],
  ['a repeated header', [LINES[0], LINES[1], LINES[0], LINES[2]].join('\n')],
  ['rows longer than the header', [LINES[0], `${LINES[1]},,`, `${LINES[2]},`].join('\n')],
  ['rows shorter than the header', CLEAN.replace(/,\n$/, '\n')],
  ['decimal commas', replaceDelimiter(';').replace('1234.5', '1 234,5')],
  ['day-first dates', CLEAN.replace('2027-03-25', '25/03/2027').replace('2027-04-03', '3/4/27')],
  ['month-first dates', CLEAN.replace('2027-03-25', '3/25/2027').replace('2027-04-03', '4/3/2027')],
  ['a code written as a formula', CLEAN.replace('0042', '="0042"')],
])('a file with %s gives the rows of the clean file', (_form, content) => {
  const { values, errors, questions } = readCsv(content);

  expect({ values, errors, questions }).toEqual({
    values: EXPECTED_VALUES,
    errors: [],
    questions: [],
  });
});

test.each([
  'comma_in_quotes',
  'empty',
  'empty_crlf',
  'escaped_quotes',
  'json',
  'newlines',
  'newlines_crlf',
  'quotes_and_newlines',
  'simple',
  'simple_crlf',
  'utf8',
])('the csv-spectrum case %s parses to its JSON', (name) => {
  const directory = path.dirname(require.resolve('csv-spectrum'));
  const expected = JSON.parse(readFileSync(`${directory}/json/${name}.json`, 'utf8'));

  const { headers, records } = readSheet(readFileSync(`${directory}/csvs/${name}.csv`), []);

  const rows = records.map(({ cells }) =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
  expect(rows).toEqual(expected);
});

test.each([
  ['UTF-8', Buffer.from],
  ['Windows-1252', encodeWindows1252],
])('a single accent at the end of a long %s file is decoded', (_name, encode) => {
  const { values } = readCsv(encode(`${buildRows(3000)}Café,P-2\n`));

  expect(values.at(-1)).toMatchObject({ name: 'Café' });
});

test('a chosen encoding replaces the detected one', () => {
  const sheet = readSheet(Buffer.from('Name\nCaf\x8e\n', 'latin1'), COLUMNS, 'macintosh');

  expect(sheet.records[0]?.cells).toEqual(['Café']);
});

test('line numbers count titles, empty rows and line breaks in cells', () => {
  const { rows } = readCsv('Title\r\n\r\nName,Notes\r\nPump,"a\r\nb"\r\n\r\nFan,c\r\n');

  expect(rows.map(({ line }) => line)).toEqual([4, 7]);
});

test('a file with one column keeps the commas of its cells', () => {
  const { values } = readCsv('Name\nHall 1, north\nHall 2\nHall 3\n');

  expect(values).toEqual([{ name: 'Hall 1, north' }, { name: 'Hall 2' }, { name: 'Hall 3' }]);
});

test('unknown headers are found below a title', () => {
  const { sheet } = readCsv('Name\nFoo;Bar;Baz\n1,5;2,5;3\n4,5;5,5;6\n');

  expect(sheet.headers).toEqual(['Foo', 'Bar', 'Baz']);
});

test('5,000 rows are accepted, whatever empty rows follow', () => {
  const { rows } = readCsv(buildRows(MAX_ROW_COUNT) + ',\n'.repeat(100_000));

  expect(rows).toHaveLength(MAX_ROW_COUNT);
});

test.each<[string, string | Uint8Array, string]>([
  ['5,001 rows', buildRows(MAX_ROW_COUNT + 1), 'tooManyRows'],
  ['no bytes', '', 'empty'],
  ['only delimiters', ',,\n,,\n', 'empty'],
  ['only a header', 'Name,Code\n', 'noRows'],
  ['an unsupported encoding', Buffer.from('c8ecff0acdeef0ec0a', 'hex'), 'unknownEncoding'],
  ['JSON', '[{"name": "Pump"},\n{"name": "Fan"}]', 'notCsv'],
  ['HTML', '<!DOCTYPE html>\n<table>', 'notCsv'],
  ['binary data', Uint8Array.from({ length: 999 }, (_, index) => (index * 7) % 256), 'notCsv'],
])('a file with %s is refused', (_cause, content, code) => {
  expect(catchRefusal(content)).toMatchObject({ messageKey: `importExport.refusals.${code}` });
});

test.each([
  ['that is never closed', 'Name,Code\nPump,1\n"Fan,2\nValve,3\n'],
  ['that a later cell seems to close', 'Name,Code\nPump,1\n"Fan,2\n"Valve",3\n'],
])('a quote %s is refused with its line', (_kind, content) => {
  expect(catchRefusal(content)).toMatchObject({
    messageKey: 'importExport.refusals.unclosedQuote',
    values: { line: 3 },
  });
});

test.each([
  ['an xlsx workbook', 'PK\x03\x04', 'workbook'],
  ['an xls workbook', '\xd0\xcf\x11\xe0', 'workbook'],
  ['a PDF', '%PDF-1.7', 'pdf'],
  ['a JPEG', '\xff\xd8\xff\xe0', 'image'],
])('%s is refused by its signature', async (_type, signature, code) => {
  const file = new Blob([Buffer.from(signature, 'latin1')]);

  await expect(readFileBytes(file)).rejects.toMatchObject({
    messageKey: `importExport.refusals.${code}`,
  });
});

test('a file over 10 MB is refused without being read', async () => {
  const file = { size: 10 * 1024 * 1024 + 1, arrayBuffer: jest.fn() };

  await expect(readFileBytes(file)).rejects.toMatchObject({
    messageKey: 'importExport.refusals.tooLarge',
  });
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});
