/** How text is normalised on its way into and out of a file. */
import type { CellValue, Column } from './types';

/** A spreadsheet runs these as formulas. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
/** A spreadsheet drops the leading zeros of these, or rounds them. */
const FRAGILE_DIGITS = /^(?:0\d+|\d{12,}|\d+(?:[.,]\d+)?e[+-]?\d+)$/i;
/** What a spreadsheet writes for a formula that failed. */
export const FORMULA_ERROR =
  /^#(?:N\/A|REF!|DIV\/0!|VALUE!|VALEUR!|NAME\?|NOM\?|NUM!|NOMBRE!|NULL?!)$/;
const LEADING_APOSTROPHES = /^'+/;
/** How other programs keep leading zeros. */
const QUOTED_FORMULA = /^="([^"]*)"$/;
/** Control characters but tab and line endings, the zero-width space, and a stray byte order mark. */
const INVISIBLE_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\ufeff]/g;
/** Such text skips `normalize`, which is a call into the platform on Hermes. */
const COMPOSED_LATIN = /^[ -~\u00a1-\u017f’]*$/;

function needsEscape(text: string): boolean {
  const bareText = text.replace(LEADING_APOSTROPHES, '');
  return [FORMULA, FRAGILE_DIGITS, FORMULA_ERROR].some((pattern) => pattern.test(bareText));
}

/** Prefixes an apostrophe to text that a spreadsheet would run or alter. */
export function escapeText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of `escapeText`. */
export function unescapeText(text: string): string {
  if (text.startsWith("'")) return needsEscape(text) ? text.slice(1) : text;
  return text.startsWith('=') ? (QUOTED_FORMULA.exec(text)?.[1] ?? text) : text;
}

/** Composes accents, replaces no-break spaces and removes invisible characters. */
function normalizeCharacters(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u00a0\u2007\u202f]/g, ' ')
    .normalize('NFC');
}

/** Trims `text`, and gives it LF line endings. */
export function normalizeParagraph(text: string): string {
  if (COMPOSED_LATIN.test(text)) return text.trim();
  return normalizeCharacters(text).replace(/\r\n?/g, '\n').trim();
}

/** Trims `text`, and joins its lines with spaces. */
export function normalizeLine(text: string): string {
  if (COMPOSED_LATIN.test(text)) return text.trim();
  return normalizeCharacters(text)
    .replace(/[\r\n]+/g, ' ')
    .trim();
}

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  const folded =
    foldedCharacters.get(character) ??
    character
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[‘’]/, "'")
      .replace(/[‐–—−]/, '-');
  foldedCharacters.set(character, folded);
  return folded;
}

/** Lower-cases `text`, removes its accents, and replaces full-width and typographic forms. */
export function foldText(text: string): string {
  return text.replace(/[^ -~]/g, foldCharacter).toLowerCase();
}

/** The form in which headers and choices are compared. */
export function normalizeName(name: string): string {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

function normalizeValue(column: Column, value: CellValue | undefined): CellValue {
  if (typeof value !== 'string') return value ?? null;
  if (column.kind === 'dateTime') return Math.floor(Date.parse(value) / 1000);
  return (column.kind === 'paragraph' ? normalizeParagraph(value) : normalizeLine(value)) || null;
}

/** Whether two values are equal but for what a file loses: padding, line endings, milliseconds. */
export function isSameValue(
  column: Column,
  first: CellValue | undefined,
  second: CellValue | undefined,
): boolean {
  return first === second || normalizeValue(column, first) === normalizeValue(column, second);
}
