import type { Readings } from './conventions';
import { foldText } from './text';

const CURRENCY = /^(?:[€$£]|eur|usd|gbp|chf|cad) *| *(?:[€$£]|eur|usd|gbp|chf|cad)$/;
/** A spreadsheet keeps this many digits. The rest of 0.30000000000000004 is rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function buildPattern(decimalSeparator: string, groupSeparator: string): RegExp {
  const groupedDigits = `[1-9]\\d{0,2}([${groupSeparator} '])\\d{3}(?:\\3\\d{3})*`;
  return new RegExp(
    `^([+-]?)(\\d*|${groupedDigits})(?:[${decimalSeparator}](\\d*))?(e[+-]?\\d+)?$`,
  );
}

const POINT_PATTERN = buildPattern('.', ',');
const COMMA_PATTERN = buildPattern(',', '.');

function parseWithPattern(text: string, pattern: RegExp): number | null {
  const [, sign, integer, , decimals = '', exponent = ''] = pattern.exec(text) ?? [];
  if (!integer && !decimals) return null;
  const value = Number(`${sign}0${integer?.replace(/\D/g, '')}.${decimals}0${exponent}`);
  // Adding 0 turns -0 into 0.
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) + 0;
}

/** Reads `cell` with a decimal point, and with a decimal comma. */
export function readNumber(cell: string): Readings {
  const text = foldText(cell).replace(CURRENCY, '');
  return [parseWithPattern(text, POINT_PATTERN), parseWithPattern(text, COMMA_PATTERN)];
}
