import { formatNumberForInput, parseNumber } from './numbers';

describe.each(['en', 'fr'])('in %s', (language) => {
  test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    [' 7 ', 7],
    [',5', 0.5],
    ['7,', 7],
    ['+3', 3],
    ['-2,25', -2.25],
    ['−2', -2],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234,5', 1234.5],
    ['1\u202f234', 1234],
    ['1,234,567', 1234567],
    ['1,50000', 1.5],
  ])('%j reads as %d', (text, value) => {
    expect(parseNumber(text, language)).toEqual({ value });
  });

  test.each([
    '1,2,3',
    '1.2.3',
    '12,34.5',
    '1,234,5',
    '1 2',
    '',
    ',',
    '-',
    'abc',
    '1e3',
    '0x10',
    '5 kg',
  ])('%j is refused', (text) => {
    expect(parseNumber(text, language)).toEqual({ errorKey: 'validation.number' });
  });

  test('a fifth decimal is refused', () => {
    expect(parseNumber('0.12345', language)).toEqual({ errorKey: 'validation.tooManyDecimals' });
  });

  test('a number that the server cannot store is refused', () => {
    expect(parseNumber('100000000000', language)).toEqual({ errorKey: 'validation.tooLarge' });
  });

  test.each([0, 0.0001, 1.234, -7.5, 99_999_999_999.9999])('%d survives an edit', (value) => {
    expect(parseNumber(formatNumberForInput(value, language), language)).toEqual({ value });
  });
});

test.each([
  ['1,200', 'en'],
  ['1.200', 'fr'],
])('%j is ambiguous in %s, and is not guessed', (text, language) => {
  expect(parseNumber(text, language)).toEqual({ errorKey: 'validation.ambiguousNumber' });
});

test.each([
  ['1.200', 'en'],
  ['1,200', 'fr'],
])('%j has the decimal separator of %s', (text, language) => {
  expect(parseNumber(text, language)).toEqual({ value: 1.2 });
});

test('a field that takes whole numbers refuses decimals', () => {
  expect(parseNumber('7,5', 'en', 0)).toEqual({ errorKey: 'validation.tooManyDecimals' });
});
