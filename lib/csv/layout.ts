/** Finds a file's delimiter and its header row, which a title may precede. */
import { createHeaderMatcher, type HeaderMatcher } from './headers';
import { type CsvRecord, parseRecords } from './records';
import type { Column } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's way to name the delimiter, on a first line of its own. */
const DELIMITER_LINE = /^"?sep=([,;\t|])"?[,;\t| ]*(?=[\r\n])/i;

export const SAMPLE_RECORD_COUNT = 30;
const SAMPLE_LENGTH = 32_768;
/** One known name could be a title or a value. */
const MIN_MATCH_COUNT = 2;
const MAX_HEADER_LENGTH = 80;

export interface Layout {
  delimiter: string;
  headerLine: number;
}

interface Candidate extends Layout {
  /** Compared in order. Higher is better. */
  scores: number[];
}

function countFilledCells({ cells }: CsvRecord): number {
  return cells.filter(Boolean).length;
}

function countMatchedColumns({ cells }: CsvRecord, matchHeader: HeaderMatcher): number {
  const names = cells.filter((cell) => cell !== '' && cell.length <= MAX_HEADER_LENGTH);
  return new Set(names.flatMap((name) => matchHeader(name)[0]?.column ?? [])).size;
}

/** The header names the most columns. Failing that, it is the first record of the table's width. */
function buildCandidate(
  records: CsvRecord[],
  delimiter: string,
  matchHeader: HeaderMatcher,
): Candidate {
  const matchCounts = records.map((record) => countMatchedColumns(record, matchHeader));
  const maxMatchCount = Math.max(0, ...matchCounts);
  const bestMatch = records[matchCounts.indexOf(maxMatchCount)];
  if (bestMatch && maxMatchCount >= MIN_MATCH_COUNT) {
    return { delimiter, headerLine: bestMatch.line, scores: [maxMatchCount, 0, 0] };
  }

  const widths = records.map(countFilledCells).sort((first, second) => first - second);
  const medianWidth = widths[Math.floor((widths.length - 1) / 2)] ?? 0;
  const header =
    medianWidth === 1
      ? bestMatch
      : records.find((record) => countFilledCells(record) >= medianWidth);
  // A single column is read with a delimiter that splits none of its cells.
  const scores = [0, medianWidth, -(widths.at(-1) ?? 0)];
  return { delimiter, headerLine: header?.line ?? 1, scores };
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return second.scores.map((score, index) => score - first.scores[index]!).find(Boolean) ?? 0;
}

export function detectLayout(text: string, columns: readonly Column[]): Layout {
  const namedDelimiter = DELIMITER_LINE.exec(text)?.[1];
  const sample = text.slice(0, SAMPLE_LENGTH).replace(DELIMITER_LINE, '');
  const matchHeader = createHeaderMatcher(columns);
  const { delimiter, headerLine } = (namedDelimiter ? [namedDelimiter] : DELIMITERS)
    .map((candidate) =>
      buildCandidate(parseRecords(sample, candidate, SAMPLE_RECORD_COUNT), candidate, matchHeader),
    )
    .reduce((best, candidate) => (compareCandidates(candidate, best) < 0 ? candidate : best));
  return { delimiter, headerLine };
}
