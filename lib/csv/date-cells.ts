import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { NO_READINGS, type Readings } from './conventions';
import { foldText } from './text';
import type { ZoneConverter } from './time-zone';

const MONTH_NAMES = [
  'january jan janvier janv',
  'february feb fevrier fevr fev',
  'march mar mars',
  'april apr avril avr',
  'may mai',
  'june jun juin',
  'july jul juillet juil',
  'august aug aout',
  'september sep sept septembre',
  'october oct octobre',
  'november nov novembre',
  'december dec decembre',
];
const MONTHS = new Map(
  MONTH_NAMES.flatMap((names, index) => names.split(' ').map((name) => [name, index + 1] as const)),
);

/** "mar" is also March, so it is a weekday only before a whole date. */
const WEEKDAY =
  /^(?:le )?(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|(?:lun|mer(?:cre)?|jeu|ven(?:dre)?|sam|same)(?:di)?|mardi|mar(?=\.? \d+(?:er)? [a-z])|dim(?:anche)?)[., ]+|^le /;
const TIME =
  /(?:t|,? +(?:at |a |- )?)(\d\d?)(?::(\d\d)(?::(\d\d)(?:[.,]\d+)?)?| ?h ?(\d\d)?|(?= ?[ap]\.?m))(?: ?([ap])\.?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d\d?|[a-z]+)[-/. ]+(\d\d?)$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST =
  /^(\d\d?|[a-z]+)(?:st|nd|rd|th|er)?(?: of |[-/., ]+)(\d\d?|[a-z]+)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;

/** Two-digit years from this one belong to the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69;
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;

interface Time {
  timeOfDayMs: number;
  /** Undefined when the cell names no zone. */
  offsetMs: number | undefined;
}

function parseTime(match: RegExpExecArray): Time | null {
  const [, hourText, minuteText, secondText, frenchMinuteText, meridiem, utc, sign] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText ?? frenchMinuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const offsetMinutes = Number(match[8] ?? 0) * 60 + Number(match[9] ?? 0);
  return {
    timeOfDayMs: hourOfDay * millisecondsInHour + minute * millisecondsInMinute + second * 1000,
    offsetMs:
      utc || sign ? (sign === '-' ? -1 : 1) * offsetMinutes * millisecondsInMinute : undefined,
  };
}

/** Returns the date's midnight in UTC, or null if there is no such date. */
function buildDateMs(yearText = '', monthText = '', dayText = ''): number | null {
  const century = Number(yearText) < CENTURY_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const month = MONTHS.get(monthText) ?? Number(monthText);
  const dateMs = Date.UTC(year, month - 1, Number(dayText));
  const isValid =
    year >= MIN_YEAR && year <= MAX_YEAR && new Date(dateMs).getUTCMonth() === month - 1;
  return isValid ? dateMs : null;
}

/** Returns the date read with the day first, and with the month first. */
function parseDate(text: string): [number | null, number | null] {
  const yearFirstFields = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
  if (yearFirstFields) {
    const dateMs = buildDateMs(...yearFirstFields);
    return [dateMs, dateMs];
  }
  const [, first = '', second = '', year] = YEAR_LAST.exec(text) ?? [];
  const dayFirst = buildDateMs(year, second, first);
  const monthFirst = buildDateMs(year, first, second);
  // "3 April" says nothing about how the file writes 03/04.
  const hasMonthName = MONTHS.has(first) || MONTHS.has(second);
  return hasMonthName ? [dayFirst ?? monthFirst, dayFirst ?? monthFirst] : [dayFirst, monthFirst];
}

function readCell(cell: string, format: (dateMs: number, time?: Time) => string): Readings {
  const text = foldText(cell).replace(/ {2,}/g, ' ').replace(WEEKDAY, '');
  const timeMatch = TIME.exec(text);
  const time = timeMatch ? parseTime(timeMatch) : undefined;
  if (time === null) return NO_READINGS;
  const [dayFirst, monthFirst] = parseDate(text.slice(0, timeMatch?.index));
  const first = dayFirst === null ? null : format(dayFirst, time);
  if (monthFirst === dayFirst) return [first, first];
  return [first, monthFirst === null ? null : format(monthFirst, time)];
}

/** Reads the calendar date of `cell`, as it is written. A time is ignored. */
export function readDate(cell: string): Readings {
  return readCell(cell, (dateMs) => new Date(dateMs).toISOString().slice(0, 10));
}

/** Reads `cell` as an instant. Without an offset of its own, it is a local time in `zone`. */
export function readDateTime(cell: string, zone: ZoneConverter, defaultHour = 0): Readings {
  return readCell(cell, (dateMs, time) => {
    const localTimeMs = dateMs + (time?.timeOfDayMs ?? defaultHour * millisecondsInHour);
    const instantMs =
      time?.offsetMs === undefined ? zone.getInstantMs(localTimeMs) : localTimeMs - time.offsetMs;
    return new Date(instantMs).toISOString();
  });
}
