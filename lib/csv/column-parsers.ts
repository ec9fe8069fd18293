/** Builds a parser for each mapped column, once the whole file has shown its conventions. */
import {
  BOOLEAN_CHOICES,
  type CellParser,
  checkNumber,
  createChoiceParser,
  parseText,
} from './cells';
import {
  type Answers,
  type Convention,
  isAmbiguous,
  listProvenConventions,
  NO_READINGS,
  type Readings,
  selectReading,
  type Topic,
} from './conventions';
import { readDate, readDateTime } from './date-cells';
import type { ColumnMapping } from './mapping';
import { readNumber } from './number-cells';
import type { CsvSheet } from './sheet';
import { unescapeText } from './text';
import { createZoneConverter, type ZoneConverter } from './time-zone';
import type { Column, CsvLocale } from './types';

/** Asked when the file does not prove how to read a cell. It holds the first such cell. */
export interface Question {
  topic: Topic;
  line: number;
  header: string;
  cell: string;
  /** Numbers, or `YYYY-MM-DD` dates. */
  readings: Readings;
}

/** A column of dates or numbers, with the readings of each distinct cell. */
interface ScannedColumn {
  column: Column;
  index: number;
  topic: Topic;
  readings: Map<string, Readings>;
  provenConventions: Convention[];
}

const MESSAGE_KEYS = {
  dateOrder: {
    invalid: 'importExport.errors.date',
    ambiguous: 'importExport.errors.ambiguousDate',
  },
  decimalSeparator: {
    invalid: 'importExport.errors.number',
    ambiguous: 'importExport.errors.ambiguousNumber',
  },
} as const;

/** A spreadsheet's day count, whose origin is 1900 or 1904 depending on the workbook. */
const DATE_SERIAL = /^\d{5}(?:[.,]\d+)?$/;
/** No date or number is longer. */
const MAX_SCANNED_LENGTH = 64;

function readCell(cell: string, column: Column, zone: ZoneConverter): Readings {
  if (cell === '' || cell.length > MAX_SCANNED_LENGTH) return NO_READINGS;
  const text = unescapeText(cell);
  if (column.kind === 'dateTime') return readDateTime(text, zone, column.defaultHour);
  return column.kind === 'date' ? readDate(text) : readNumber(text);
}

function scanColumn(
  sheet: CsvSheet,
  column: Column,
  index: number,
  zone: ZoneConverter,
): ScannedColumn {
  const topic = column.kind === 'number' ? 'decimalSeparator' : 'dateOrder';
  const readings = new Map<string, Readings>();
  for (const { cells } of sheet.records) {
    const cell = cells[index] ?? '';
    if (!readings.has(cell)) readings.set(cell, readCell(cell, column, zone));
  }
  const provenConventions = listProvenConventions(topic, [...readings.values()]);
  return { column, index, topic, readings, provenConventions };
}

/** A column that proves nothing follows the file's other columns, if they all agree. */
function inferConvention(scan: ScannedColumn, allScans: ScannedColumn[]): Convention | undefined {
  const sources = scan.provenConventions.length > 0 ? [scan] : allScans;
  const conventions = new Set(
    sources.filter(({ topic }) => topic === scan.topic).flatMap((each) => each.provenConventions),
  );
  return conventions.size === 1 ? [...conventions][0] : undefined;
}

function findQuestion(sheet: CsvSheet, { index, topic, readings }: ScannedColumn): Question | null {
  for (const { line, cells } of sheet.records) {
    const cell = cells[index] ?? '';
    if (isAmbiguous(readings.get(cell) ?? NO_READINGS)) {
      const cellReadings = (topic === 'dateOrder' ? readDate : readNumber)(unescapeText(cell));
      return { topic, line, header: sheet.headers[index] ?? '', cell, readings: cellReadings };
    }
  }
  return null;
}

function createScannedParser(
  { column, topic, readings }: ScannedColumn,
  convention: Convention | undefined,
): CellParser {
  return (cell) => {
    const value = selectReading(topic, readings.get(cell) ?? NO_READINGS, convention);
    if (value === null && topic === 'dateOrder' && DATE_SERIAL.test(cell)) {
      return { messageKey: 'importExport.errors.dateSerial' };
    }
    if (value === null) return { messageKey: MESSAGE_KEYS[topic].invalid };
    if (value === undefined) return { messageKey: MESSAGE_KEYS[topic].ambiguous };
    return column.kind === 'number' ? checkNumber(Number(value), column) : { value };
  };
}

export interface ColumnParsers {
  /** By header index. An ignored column has none. */
  parsers: Map<number, CellParser>;
  /** At most one for each topic, whether or not it has been answered. */
  questions: Question[];
}

export function createColumnParsers(
  sheet: CsvSheet,
  mapping: ColumnMapping,
  answers: Answers,
  { language, timeZone }: CsvLocale,
): ColumnParsers {
  const zone = createZoneConverter(timeZone);
  const parsers = new Map<number, CellParser>();
  const scans: ScannedColumn[] = [];
  mapping.forEach((target, index) => {
    if (target === 'ignored') return;
    if (target === 'extra') {
      parsers.set(index, (cell) => parseText(cell, { kind: 'text' }));
    } else if (target.kind === 'number' || target.kind === 'date' || target.kind === 'dateTime') {
      scans.push(scanColumn(sheet, target, index, zone));
    } else if (target.kind === 'boolean' || target.kind === 'choice') {
      const choices = target.kind === 'choice' ? target.choices : BOOLEAN_CHOICES;
      parsers.set(index, createChoiceParser(choices, language));
    } else {
      parsers.set(index, (cell) => parseText(cell, target));
    }
  });

  const questions = new Map<Topic, Question>();
  for (const scan of scans) {
    const convention = inferConvention(scan, scans);
    parsers.set(scan.index, createScannedParser(scan, convention ?? answers[scan.topic]));
    const question = convention || questions.has(scan.topic) ? null : findQuestion(sheet, scan);
    if (question) questions.set(scan.topic, question);
  }
  return { parsers, questions: [...questions.values()] };
}
