import { createHeaderMatcher } from './headers';
import { type CsvSheet, findSampleValue } from './sheet';
import type { Column, ImportFormat } from './types';

/** What a column of the file is read as. */
export type ColumnTarget = Column | 'extra' | 'ignored';

/** One target for each header of the sheet. No `Column` occurs twice. */
export type ColumnMapping = ColumnTarget[];

const EMPTY_COLUMN_PENALTY = 10_000;

export function guessMapping(
  sheet: CsvSheet,
  { columns, keepsUnknownColumns }: Pick<ImportFormat, 'columns' | 'keepsUnknownColumns'>,
): ColumnMapping {
  const matchHeader = createHeaderMatcher(columns);
  const candidates = sheet.headers.flatMap((header, index) =>
    matchHeader(header).map(({ column, rank }) => {
      // An exported header keeps its column even when empty, or an extra column could take it.
      const isPenalised = rank > 0 && findSampleValue(sheet, index) === undefined;
      return { column, index, rank: rank + (isPenalised ? EMPTY_COLUMN_PENALTY : 0) };
    }),
  );
  candidates.sort((first, second) => first.rank - second.rank || first.index - second.index);

  const mapping: ColumnMapping = sheet.headers.map((header) =>
    keepsUnknownColumns && header ? 'extra' : 'ignored',
  );
  for (const { column, index } of candidates) {
    if (typeof mapping[index] === 'string' && !mapping.includes(column)) mapping[index] = column;
  }
  return mapping;
}

/** The header that had `target` before becomes ignored. */
export function assignTarget(
  mapping: ColumnMapping,
  index: number,
  target: ColumnTarget,
): ColumnMapping {
  return mapping.map((current, currentIndex) => {
    if (currentIndex === index) return target;
    return current === target && typeof target !== 'string' ? 'ignored' : current;
  });
}

export function listMissingColumns(columns: readonly Column[], mapping: ColumnMapping): Column[] {
  return columns.filter((column) => column.isRequired && !mapping.includes(column));
}
