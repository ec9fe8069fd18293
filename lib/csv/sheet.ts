import isEqual from 'fast-deep-equal';

import { RuleError } from '@/lib/errors';

import { decodeText, detectEncoding, type Encoding } from './encoding';
import { detectLayout, type Layout, SAMPLE_RECORD_COUNT } from './layout';
import { type CsvRecord, parseRecords } from './records';
import { checkPlainText, MAX_ROW_COUNT } from './refusals';
import { normalizeLine, unescapeText } from './text';
import type { Column } from './types';

/** A file's table, as text. */
export interface CsvSheet extends Layout {
  encoding: Encoding;
  /** A column without a header has ''. */
  headers: string[];
  /** The records below the header. */
  records: CsvRecord[];
}

/** A spreadsheet can end with a million rows of bare delimiters. */
function trimBlankRows(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t \r\n\x1a'.includes(text[end - 1]!)) end -= 1;
  if (end === 0) return '';
  const restOfLine = /^[^\r\n\x1a]*/.exec(text.slice(end))?.[0] ?? '';
  return text.slice(0, end + restOfLine.length);
}

/** Throws a `RuleError` that names the cause when `bytes` hold no table that can be imported. */
export function readSheet(
  bytes: Uint8Array,
  columns: readonly Column[],
  encoding: Encoding = detectEncoding(bytes),
): CsvSheet {
  const text = trimBlankRows(decodeText(bytes, encoding));
  checkPlainText(text);

  const layout = detectLayout(text, columns);
  const maxCount = SAMPLE_RECORD_COUNT + MAX_ROW_COUNT + 1;
  const allRecords = parseRecords(text, layout.delimiter, maxCount);
  const unclosedRecord = allRecords.find((record) => record.hasUnclosedQuote);
  if (unclosedRecord) {
    throw new RuleError('importExport.refusals.unclosedQuote', { line: unclosedRecord.line });
  }

  const [header, ...rest] = allRecords.filter(({ line }) => line >= layout.headerLine);
  if (!header) throw new RuleError('importExport.refusals.empty');
  // Files that were joined end to end repeat their header.
  const records = rest.filter(({ cells }) => !isEqual(cells, header.cells));
  if (records.length === 0) throw new RuleError('importExport.refusals.noRows');
  if (records.length > MAX_ROW_COUNT || allRecords.length === maxCount) {
    throw new RuleError('importExport.refusals.tooManyRows', { max: MAX_ROW_COUNT });
  }
  const headers = header.cells.map((cell) => unescapeText(normalizeLine(cell)));
  return { ...layout, encoding, headers, records };
}

/** Returns the first value in the column at `index`. */
export function findSampleValue({ records }: CsvSheet, index: number): string | undefined {
  return records.find(({ cells }) => cells[index])?.cells[index];
}
