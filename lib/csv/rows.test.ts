import { readColumn, readCsv } from '@/tests/support/csv';

describe('numbers', () => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ["1'234", 1234],
    ['1,234,567', 1_234_567],
    ['−3', -3],
    ['1.5E+03', 1500],
    ['12,50 €', 12.5],
    ['$12.50', 12.5],
    ['0.30000000000000004', 0.3],
  ])('%s is read as %d', (cell, value) => {
    expect(readColumn('Offset', [cell]).values).toEqual([value]);
  });

  test.each([
    ['1,2,3', 'number'],
    ['n/a', 'number'],
    ['12 kg', 'number'],
    ['-', 'number'],
    ['-1', 'belowMinimum'],
    ['0.12345', 'tooManyDecimals'],
    ['1e400', 'tooLarge'],
  ])('%s is invalid', (cell, code) => {
    expect(readColumn('Quantity', [cell]).errorCodes).toEqual([code]);
  });

  test.each([
    ['2,5', 1.234],
    ['2.5', 1234],
  ])('%s in the same column makes 1,234 mean %d', (proof, value) => {
    expect(readColumn('Quantity', ['1,234', proof]).values[0]).toBe(value);
  });

  test('1,234 is a question when nothing proves the separator', () => {
    expect(readColumn('Quantity', ['7', '1,234'])).toEqual({
      values: [7],
      errorCodes: ['ambiguousNumber'],
      questions: [
        {
          topic: 'decimalSeparator',
          line: 3,
          header: 'Quantity',
          cell: '1,234',
          readings: [1234, 1.234],
        },
      ],
    });
  });

  test('the answer decides how 1,234 is read', () => {
    expect(readColumn('Quantity', ['1,234'], { decimalSeparator: 'comma' }).values).toEqual([
      1.234,
    ]);
  });
});

describe('dates', () => {
  test.each([
    '2027-03-04',
    '2027/3/4',
    '20270304',
    '2027-03-04 23:30:04.594',
    '4 March 2027',
    '04-MAR-27',
    'March 4th, 2027',
    'Thursday, Mar. 4, 2027',
    'jeudi 4 mars 2027',
    'le 4 mars 2027 à 14h30',
  ])('%s is 4 March 2027', (cell) => {
    expect(readColumn('Due date', [cell]).values).toEqual(['2027-03-04']);
  });

  test.each([
    ['1er août 2027', '2027-08-01'],
    ['mar. 2 févr. 2027', '2027-02-02'],
    ['31.12.99', '1999-12-31'],
    ['01/01/2028', '2028-01-01'],
  ])('%s is %s', (cell, date) => {
    expect(readColumn('Due date', [cell]).values).toEqual([date]);
  });

  test.each(['2027-02-29', '31/04/2027', '13/13/2027', '0027-03-04', '03/04', 'soon'])(
    '%s is invalid',
    (cell) => {
      expect(readColumn('Due date', [cell]).errorCodes).toEqual(['date']);
    },
  );

  test.each([
    ['nothing else', []],
    ['a month name', ['13 April 2027']],
    ['both orders', ['13/04/2027', '04/13/2027']],
  ])('03/04 is a question in a column with %s', (_case, otherCells) => {
    expect(readColumn('Due date', ['03/04/2027', ...otherCells]).questions).toMatchObject([
      { topic: 'dateOrder', line: 2, readings: ['2027-04-03', '2027-03-04'] },
    ]);
  });

  test.each([
    ['dayFirst', '2027-04-03'],
    ['monthFirst', '2027-03-04'],
  ] as const)('the answer %s makes 03/04 %s', (dateOrder, date) => {
    expect(readColumn('Due date', ['03/04/2027'], { dateOrder }).values).toEqual([date]);
  });

  test("a spreadsheet's day count is invalid, with its own reason", () => {
    expect(readColumn('Due date', ['46450']).errorCodes).toEqual(['dateSerial']);
  });

  test('a column that proves no order follows the other columns', () => {
    const { values } = readCsv('Name,Due date,Start\nPump,03/04/2027,25/03/2027 08:00');

    expect(values[0]).toMatchObject({ dueDate: '2027-04-03' });
  });
});

describe("times, in the organisation's zone", () => {
  test.each([
    ['2027-01-15', '2027-01-14T23:00:00.000Z'],
    ['2027-01-15 08:30', '2027-01-15T07:30:00.000Z'],
    ['2027-07-15T08:30:15', '2027-07-15T06:30:15.000Z'],
    ['15/07/2027 8h', '2027-07-15T06:00:00.000Z'],
    ['7/15/2027 12:30 AM', '2027-07-14T22:30:00.000Z'],
    ['15 July 2027 at 3pm', '2027-07-15T13:00:00.000Z'],
    ['2027-07-15T08:30:00Z', '2027-07-15T08:30:00.000Z'],
    ['2027-07-15T08:30:00-05:00', '2027-07-15T13:30:00.000Z'],
    ['2027-03-28 02:30', '2027-03-28T01:30:00.000Z'],
    ['2027-03-28 03:30', '2027-03-28T01:30:00.000Z'],
    ['2027-10-31 02:30', '2027-10-31T00:30:00.000Z'],
  ])('%s is %s', (cell, instant) => {
    expect(readColumn('Start', [cell]).values).toEqual([instant]);
  });

  test.each(['2027-01-15 25:00', '2027-01-15 08:61', '08:30'])('%s is invalid', (cell) => {
    expect(readColumn('Start', [cell]).errorCodes).toEqual(['date']);
  });
});

test('choices match in either language, case and accent', () => {
  expect(readColumn('Priority', ['HIGH', 'elevee', 'Basse.', '2.0']).values).toEqual([1, 1, 2, 2]);
});

test('an unknown choice lists the known ones', () => {
  expect(readCsv('Name,Priority\nPump,-1').errors).toMatchObject([
    { messageKey: 'importExport.errors.choice', values: { choices: 'High, Low' } },
  ]);
});

test('yes and no match in either language', () => {
  expect(readColumn('Spare', ['oui', 'TRUE', 'Non', '0']).values).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test.each([
  ['a rounded barcode', 'Pump,3.6E+10', 'roundedCode'],
  ["a formula's error", 'Pump,#REF!', 'formulaError'],
  ['an undecodable character', 'Caf\uFFFD,1', 'unreadable'],
  ['an empty required cell', ',1', 'required'],
  ['a name of 201 characters', `${'a'.repeat(201)},1`, 'tooLong'],
  ['more values than headers', 'Pump, large,1', 'tooManyCells'],
  ['totals', 'Total,12', 'totalsRow'],
])('a row with %s is invalid, and the others stay valid', (_cause, line, code) => {
  const { values, errors } = readCsv(`Name,Code\nFan,F-1\n${line}\n`);

  expect(errors).toMatchObject([{ line: 3, messageKey: `importExport.errors.${code}` }]);
  expect(values).toEqual([{ name: 'Fan', code: 'F-1' }]);
});

test('unknown columns become extra cells', () => {
  expect(readCsv('Name,Power,Code\nPump,7.5 kW,P-1').rows[0]?.extras).toEqual([
    { header: 'Power', value: '7.5 kW' },
  ]);
});
