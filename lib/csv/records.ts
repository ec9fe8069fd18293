import Papa from 'papaparse';

export interface CsvRecord {
  /** The line of the file on which the record starts, from 1. */
  line: number;
  /** Trimmed. */
  cells: string[];
  /** A quote opens a cell and does not close it, so the record may have absorbed the next ones. */
  hasUnclosedQuote: boolean;
}

/** Left by copying a table from a chat or a web page. */
const CODE_FENCE = /^```\w*$/;

/** papaparse takes one line ending, and reads a quote as text when a space precedes it. */
function prepareText(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  const quotedCell = new RegExp(
    `(^|${boundary}) *("[^"]*(?:""[^"]*)*")(?=[ \\r]*${boundary})`,
    'g',
  );
  // The CR of a CRLF stays, and is trimmed with its cell.
  const lines = `${text.replace(/\r(?!\n)/g, '\n')}\n`;
  return lines.includes(' "') ? lines.replace(quotedCell, '$1$2') : lines;
}

function countLineFeeds(text: string, start: number, end: number): number {
  let count = 0;
  let index = text.indexOf('\n', start);
  while (index !== -1 && index < end) {
    count += 1;
    index = text.indexOf('\n', index + 1);
  }
  return count;
}

/** Returns the first `maxCount` records that are not blank. */
export function parseRecords(text: string, delimiter: string, maxCount: number): CsvRecord[] {
  const input = prepareText(text, delimiter);
  const records: CsvRecord[] = [];
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole input before the first step.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '' && !CODE_FENCE.test(cell))) {
        records.push({ line, cells, hasUnclosedQuote: errors.length > 0 });
      }
      line += countLineFeeds(input, offset, meta.cursor);
      offset = meta.cursor;
      if (records.length === maxCount) parser.abort();
    },
  });
  return records;
}
