import type { CellResult } from './cells';
import { createColumnParsers, type Question } from './column-parsers';
import type { Answers } from './conventions';
import type { ColumnMapping } from './mapping';
import type { CsvRecord } from './records';
import type { CsvSheet } from './sheet';
import { normalizeName } from './text';
import type { CellValue, Column, CsvLocale, ExtraCell, ParsedRow, RowError } from './types';

export interface CellError extends RowError {
  /** The index of the cell in its record. */
  cellIndex?: number;
}

export interface ParsedSheet {
  /** The rows whose cells are all valid. */
  rows: ParsedRow[];
  /** The other rows, without their invalid cells. */
  invalidRows: ParsedRow[];
  errors: CellError[];
  questions: Question[];
}

const EMPTY_RESULT: CellResult = { value: null };
/** What people type for a code or a date that they do not have. */
const PLACEHOLDER = /^(?:[-–—?]+|n\/a|null)$/i;
const PLACEHOLDER_KINDS: Column['kind'][] = ['code', 'date', 'dateTime'];
const SUBTOTAL_LABEL = /^(?:sub|sous)[- ]?tota/i;
const TOTAL_LABEL = /^(?:grand|sub|sous)?(?:totals?|totaux|sum|somme)(?:general)?$/;
const LETTER = /[a-z]/i;

function isPlaceholder(cell: string, target: Column | 'extra'): boolean {
  return target !== 'extra' && PLACEHOLDER_KINDS.includes(target.kind) && PLACEHOLDER.test(cell);
}

/** A supplier can be named Total, so the row must also hold nothing else but figures. */
function isTotalsRow({ cells }: CsvRecord, isLastRow: boolean): boolean {
  const [label = '', ...figures] = cells.filter(Boolean);
  return (
    (isLastRow || SUBTOTAL_LABEL.test(label)) &&
    figures.length > 0 &&
    !figures.some((cell) => LETTER.test(cell)) &&
    TOTAL_LABEL.test(normalizeName(label))
  );
}

/** An ambiguous cell is invalid until `answers` has its topic. */
export function parseRows(
  sheet: CsvSheet,
  mapping: ColumnMapping,
  answers: Answers,
  locale: CsvLocale,
): ParsedSheet {
  const { headers, records } = sheet;
  const { parsers, questions } = createColumnParsers(sheet, mapping, answers, locale);
  const rows: ParsedRow[] = [];
  const invalidRows: ParsedRow[] = [];
  const errors: CellError[] = [];

  function parseRecord({ line, cells }: CsvRecord): { row: ParsedRow; cellErrors: CellError[] } {
    const cellErrors: CellError[] = [];
    const values: Record<string, CellValue> = {};
    const extras: ExtraCell[] = [];
    mapping.forEach((target, cellIndex) => {
      const parseCell = parsers.get(cellIndex);
      if (!parseCell || target === 'ignored') return;
      const cell = cells[cellIndex];
      const result = cell && !isPlaceholder(cell, target) ? parseCell(cell) : EMPTY_RESULT;
      if (!('value' in result)) {
        cellErrors.push({ line, cellIndex, ...result });
      } else if (target === 'extra') {
        extras.push({ header: headers[cellIndex] ?? '', value: String(result.value ?? '') });
      } else if (result.value === null && target.isRequired) {
        cellErrors.push({ line, cellIndex, messageKey: 'importExport.errors.required' });
      } else {
        values[target.key] = result.value;
      }
    });
    return { row: { line, values, extras }, cellErrors };
  }

  for (const record of records) {
    const { line, cells } = record;
    const { row, cellErrors } = parseRecord(record);
    let rowErrors = cellErrors;
    if (cells.slice(headers.length).some(Boolean)) {
      rowErrors = [{ line, messageKey: 'importExport.errors.tooManyCells' }];
    } else if (isTotalsRow(record, record === records.at(-1))) {
      rowErrors = [{ line, messageKey: 'importExport.errors.totalsRow' }];
    }
    errors.push(...rowErrors);
    (rowErrors.length === 0 ? rows : invalidRows).push(row);
  }
  return { rows, invalidRows, errors, questions };
}
