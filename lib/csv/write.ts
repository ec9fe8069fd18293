import { millisecondsInMinute } from 'date-fns/constants';
import Papa from 'papaparse';

import { formatNumberForInput } from '@/lib/numbers';
import type { Language } from '@/locales';

import { FALSE_NAMES, TRUE_NAMES } from './booleans';
import { escapeText, normalizeLine, normalizeParagraph } from './text';
import { createZoneConverter, type ZoneConverter } from './time-zone';
import type { CellValue, Column, CsvLocale, ExportTable } from './types';

/** Excel splits a file on the list separator of its language. */
const LIST_SEPARATORS: Record<Language, string> = { en: ',', fr: ';' };

/** Without it, Excel decodes the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatOffset(offsetMs: number): string {
  const minuteCount = Math.abs(offsetMs) / millisecondsInMinute;
  const fields = [Math.floor(minuteCount / 60), minuteCount % 60];
  return (offsetMs < 0 ? '-' : '+') + fields.map((field) => `${field}`.padStart(2, '0')).join(':');
}

/** The offset is written only for the second occurrence of a time that a clock change repeats. */
function formatDateTime(instant: string, zone: ZoneConverter): string {
  const instantMs = Date.parse(instant);
  const offsetMs = zone.getOffsetMs(instantMs);
  const localTime = new Date(instantMs + offsetMs).toISOString().slice(0, 19);
  const text = localTime.replace('T', ' ').replace(/:00$/, '');
  return zone.getInstantMs(instantMs + offsetMs) === instantMs
    ? text
    : text + formatOffset(offsetMs);
}

function formatCell(
  column: Column,
  value: CellValue | undefined,
  language: Language,
  zone: ZoneConverter,
): string {
  if (value === null || value === undefined) return '';
  switch (column.kind) {
    case 'number':
      // A fourth decimal shows that the separator of "1.250" is no thousands separator.
      return formatNumberForInput(Number(value), language).replace(/[.,]\d{3}$/, '$&0');
    case 'date':
      return String(value);
    case 'dateTime':
      return formatDateTime(String(value), zone);
    case 'boolean':
      return (value ? TRUE_NAMES : FALSE_NAMES)[language][0];
    case 'choice': {
      const choice = column.choices.find((candidate) => candidate.value === value);
      return escapeText(choice?.names[language][0] ?? String(value));
    }
    case 'paragraph':
      return escapeText(normalizeParagraph(String(value)));
    default:
      return escapeText(normalizeLine(String(value)));
  }
}

/** Returns the text of a CSV file for Excel in `language`. It is to be stored as UTF-8. */
export function writeCsv(
  { columns, rows }: ExportTable,
  { language, timeZone }: CsvLocale,
): string {
  const zone = createZoneConverter(timeZone);
  const extraHeaders = [
    ...new Set(rows.flatMap(({ extras = [] }) => extras.map(({ header }) => header))),
  ];
  const headerCells = [...columns.map(({ headers }) => headers[language][0]), ...extraHeaders];
  const rowCells = rows.map(({ values, extras = [] }) => [
    ...columns.map((column) => formatCell(column, values[column.key], language, zone)),
    ...extraHeaders.map((header) =>
      escapeText(normalizeLine(extras.find((extra) => extra.header === header)?.value ?? '')),
    ),
  ]);
  const text = Papa.unparse([headerCells.map(normalizeLine).map(escapeText), ...rowCells], {
    delimiter: LIST_SEPARATORS[language],
    // Some spreadsheets split on all of these at once. A number stays bare, or it could become text.
    quotes: (cell: string, index: number) =>
      columns[index]?.kind !== 'number' && /[,;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
