/** What the CSV reader and writer share with each collection's format. */
import type { ParseKeys } from 'i18next';

import type { IconName } from '@/data/icons';
import type { ModuleName } from '@/data/modules';
import type { Orm } from '@/lib/database/database';
import type { ChangeWriter } from '@/lib/sync/save-changes';
import type { Language } from '@/locales';

/**
 * The spellings of a header or a choice. The first is shown and exported. Matching ignores case,
 * accents, spaces and punctuation, and accepts both languages.
 */
export type Names = Record<Language, readonly [string, ...string[]]>;

export interface Choice {
  value: string | number;
  names: Names;
}

interface BaseColumn {
  key: string;
  /** Among a file's headers, the first spelling wins, then the earliest whose column has values. */
  headers: Names;
  /** The file must have the column, and a row with an empty cell is invalid. */
  isRequired?: boolean;
}

/**
 * - `text` is one line and `paragraph` several, each within the server's length limit.
 * - `code` is `text` that is invalid once a spreadsheet has rounded it to `3.6E+10`.
 * - `date` is `YYYY-MM-DD`, and `dateTime` an ISO 8601 instant in UTC.
 */
export type Column = BaseColumn &
  (
    | { kind: 'text' | 'paragraph' | 'code'; maxLength?: number }
    | { kind: 'number'; min?: number; max?: number; maxDecimals?: number }
    | { kind: 'date' }
    /** `defaultHour` completes a cell that has no time. It defaults to 0. */
    | { kind: 'dateTime'; defaultHour?: number }
    | { kind: 'boolean' }
    | { kind: 'choice'; choices: readonly Choice[] }
  );

export type CellValue = string | number | boolean | null;

type ValueOf<Definition> = Definition extends { choices: readonly { value: infer Value }[] }
  ? Value
  : Definition extends { kind: 'number' }
    ? number
    : Definition extends { kind: 'boolean' }
      ? boolean
      : Definition extends { kind: 'choice' }
        ? string | number
        : string;

type RequiredColumn = { isRequired: true };

/** A key is absent when the file lacks its column, and null when its cell is empty. */
export type RowValues<Columns extends readonly Column[] = readonly Column[]> = {
  [
    Definition in Extract<Columns[number], RequiredColumn> as Definition['key']
  ]: ValueOf<Definition>;
} & {
  [
    Definition in Exclude<Columns[number], RequiredColumn> as Definition['key']
  ]?: ValueOf<Definition> | null;
};

/** A cell of a column that the format does not define. `value` is '' when the cell is empty. */
export interface ExtraCell {
  header: string;
  value: string;
}

export interface ParsedRow<Columns extends readonly Column[] = readonly Column[]> {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  values: RowValues<Columns>;
  /** Empty unless the format has `keepsUnknownColumns`. */
  extras: ExtraCell[];
}

/** A text that is translated when it is shown. A `RuleError` has the same fields. */
export interface Message {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
}

export interface RowError extends Message {
  line: number;
  /** The preview adds the column's header and the cell's text to the message. */
  columnKey?: string;
}

export interface PlannedRow {
  line: number;
  /** The record's name or title. */
  label: string;
  /** A second line, such as the code or the location. */
  detail?: string;
  /** For an update: the columns that change, by key or by an extra cell's header. */
  changedColumns?: string[];
}

/** Await it after each record: it lets the screen draw when a frame is due. */
export type ProgressListener = (doneCount: number, totalCount: number) => Promise<void>;

/** Each row given to `planImport` is in one of the four lists. */
export interface ImportPlan {
  creates: PlannedRow[];
  updates: PlannedRow[];
  unchanged: PlannedRow[];
  errors: RowError[];
  /** What else the import does, such as "Also creates 3 locations". */
  notes: Message[];
  /** Called once, in the transaction in which the plan was made. */
  apply(writer: ChangeWriter, onProgress: ProgressListener): Promise<void>;
}

/** How dates, numbers and headers are written. */
export interface CsvLocale {
  language: Language;
  /** The organisation's. */
  timeZone: string;
}

export interface FormatContext extends CsvLocale {
  userId: string;
  /** An ISO 8601 instant. */
  now: string;
  enabledModules: readonly string[];
  createUuid(): string;
  /** The rows that were kept from `planImport` for an invalid cell, with their valid cells. */
  invalidRows?: { line: number; values: Partial<Record<string, CellValue>> }[];
}

export interface ExportRow {
  /** By column key, in the form that the reader returns. An absent key gives an empty cell. */
  values: Partial<Record<string, CellValue>>;
  /** Each distinct header becomes a column after the defined ones. */
  extras?: ExtraCell[];
}

export interface ExportTable {
  columns: readonly Column[];
  rows: ExportRow[];
}

/** How one collection is imported and exported. */
export interface ImportFormat<Columns extends readonly Column[] = readonly Column[]> {
  /** The collection's name, as `import:preview` takes it. */
  name: string;
  labelKey: ParseKeys;
  icon: IconName;
  /** The format is hidden while this module is disabled. */
  module: ModuleName;
  columns: Columns;
  /** Whether columns that match no definition are read into `extras`, or ignored. */
  keepsUnknownColumns?: boolean;
  /** Writes nothing. `rows` holds only the rows whose cells are all valid. */
  planImport(orm: Orm, rows: ParsedRow<Columns>[], context: FormatContext): Promise<ImportPlan>;
  /** The whole collection. */
  loadExport(orm: Orm, context: FormatContext): Promise<ExportTable>;
}
