import type { ParseKeys } from 'i18next';

export const MAX_DECIMALS = 4;
export const MAX_INTEGER_DIGITS = 11;

const PLAIN_NUMBER = /^(-?)(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^(-?)([1-9]\d{0,2}(?:([ .,'])\d{3})(?:\3\d{3})*)(?:(?!\3)[.,](\d+))?$/;
const THREE_DIGITS_AFTER_SEPARATOR = /^-?[1-9]\d{0,2}([.,])\d{3}$/;

export type ParsedNumber = { value: number } | { errorKey: ParseKeys };

function getDecimalSeparator(language: string): string {
  return language === 'fr' ? ',' : '.';
}

function splitNumber(text: string): { sign: string; integer: string; decimals: string } | null {
  const plain = PLAIN_NUMBER.exec(text);
  if (plain) return { sign: plain[1] ?? '', integer: plain[2] ?? '', decimals: plain[3] ?? '' };
  const grouped = GROUPED_NUMBER.exec(text);
  if (!grouped) return null;
  const [, sign = '', integer = '', , decimals = ''] = grouped;
  return { sign, integer: integer.replace(/\D/g, ''), decimals };
}

/**
 * Parses a number as people type it, with a decimal point or comma and optional digit groups.
 * "1,200" in English and "1.200" in French could be 1200 or 1.2, so they are refused.
 */
export function parseNumber(
  input: string,
  language: string,
  maxDecimals: number = MAX_DECIMALS,
): ParsedNumber {
  const text = input.trim().replace(/\s/g, ' ').replace('−', '-').replace(/^\+/, '');
  const separator = THREE_DIGITS_AFTER_SEPARATOR.exec(text)?.[1];
  if (separator && separator !== getDecimalSeparator(language)) {
    return { errorKey: 'validation.ambiguousNumber' };
  }

  const parts = splitNumber(text);
  if (!parts || !(parts.integer || parts.decimals)) return { errorKey: 'validation.number' };
  if (parts.decimals.replace(/0+$/, '').length > maxDecimals) {
    return { errorKey: 'validation.tooManyDecimals' };
  }
  const value = Number(`${parts.sign}${parts.integer || 0}.${parts.decimals || 0}`);
  return Math.abs(value) < 10 ** MAX_INTEGER_DIGITS
    ? { value }
    : { errorKey: 'validation.tooLarge' };
}

/** The text that `parseNumber` reads back as `value`. */
export function formatNumberForInput(value: number, language: string): string {
  return String(value).replace('.', getDecimalSeparator(language));
}

/** Writes 62.5 as "62.50", and an unset price as empty text. */
export function formatPriceForInput(price: number | null, language: string): string {
  return price === null ? '' : formatNumberForInput(price, language).replace(/[.,]\d$/, '$&0');
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Reuses its formats: on Hermes, each `toLocaleString` call builds a platform formatter. */
export function formatNumberInLanguage(
  value: number,
  language: string,
  options: Intl.NumberFormatOptions,
): string {
  const key = JSON.stringify([language, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(language, options);
  numberFormats.set(key, format);
  return format.format(value);
}
