/** Turns the text of a cell into the value that its column defines. */
import { MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH } from '@/constants/limits';
import { MAX_DECIMALS, MAX_INTEGER_DIGITS } from '@/lib/numbers';
import type { Language } from '@/locales';

import { FALSE_NAMES, TRUE_NAMES } from './booleans';
import {
  FORMULA_ERROR,
  normalizeLine,
  normalizeName,
  normalizeParagraph,
  unescapeText,
} from './text';
import type { CellValue, Column, Message, Names } from './types';

export type CellResult = { value: CellValue } | Message;
export type CellParser = (cell: string) => CellResult;

type ColumnOfKind<Kind> = Column & { kind: Kind };

/** What a spreadsheet leaves of a long barcode. */
const ROUNDED_CODE = /^\d(?:[.,]\d+)?E\+\d+$/i;
const REPLACEMENT_CHARACTER = '\uFFFD';

export function parseText(
  cell: string,
  { kind, maxLength }: Pick<ColumnOfKind<'text' | 'paragraph' | 'code'>, 'kind' | 'maxLength'>,
): CellResult {
  if (cell.includes(REPLACEMENT_CHARACTER)) return { messageKey: 'importExport.errors.unreadable' };
  if (FORMULA_ERROR.test(cell)) return { messageKey: 'importExport.errors.formulaError' };
  if (kind === 'code' && ROUNDED_CODE.test(cell))
    return { messageKey: 'importExport.errors.roundedCode' };

  const isParagraph = kind === 'paragraph';
  const text = unescapeText(isParagraph ? normalizeParagraph(cell) : normalizeLine(cell));
  const max = maxLength ?? (isParagraph ? MAX_PARAGRAPH_LENGTH : MAX_LINE_LENGTH);
  return text.length > max
    ? { messageKey: 'importExport.errors.tooLong', values: { max } }
    : { value: text || null };
}

export function checkNumber(
  value: number,
  { min, max, maxDecimals = MAX_DECIMALS }: ColumnOfKind<'number'>,
): CellResult {
  if (Math.abs(value) >= 10 ** MAX_INTEGER_DIGITS) return { messageKey: 'validation.tooLarge' };
  if (min !== undefined && value < min) {
    return { messageKey: 'importExport.errors.belowMinimum', values: { min } };
  }
  if (max !== undefined && value > max) {
    return { messageKey: 'importExport.errors.aboveMaximum', values: { max } };
  }
  if (Number(value.toFixed(maxDecimals)) === value) return { value };
  return maxDecimals === 0
    ? { messageKey: 'importExport.errors.notWhole' }
    : { messageKey: 'importExport.errors.tooManyDecimals', values: { max: maxDecimals } };
}

/** Keeps the signs and separators of a number, so that "-1" and "1.5" are not "1" and "15". */
function normalizeChoice(name: string): string {
  return /^[-+.,\d]+$/.test(name) ? name.replace(/[.,]0*$/, '') : normalizeName(name);
}

export function createChoiceParser(
  choices: readonly { value: CellValue; names: Names }[],
  language: Language,
): CellParser {
  const values = new Map(
    choices.flatMap(({ value, names }) =>
      Object.values(names)
        .flat()
        .map((name) => [normalizeChoice(name), value] as const),
    ),
  );
  const expectedNames = choices.map(({ names }) => names[language][0]).join(', ');
  return (cell) => {
    const value = values.get(normalizeChoice(cell));
    return value === undefined
      ? { messageKey: 'importExport.errors.choice', values: { choices: expectedNames } }
      : { value };
  };
}

export const BOOLEAN_CHOICES = [
  { value: true, names: TRUE_NAMES },
  { value: false, names: FALSE_NAMES },
];
