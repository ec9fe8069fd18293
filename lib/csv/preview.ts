import type { TFunction } from 'i18next';

import type { Orm } from '@/lib/database/database';
import type { Language } from '@/locales';

import type { Question } from './column-parsers';
import type { Answers } from './conventions';
import { type ColumnMapping, listMissingColumns } from './mapping';
import { type CellError, parseRows } from './rows';
import { type CsvSheet, findSampleValue } from './sheet';
import type { Column, FormatContext, ImportFormat, ImportPlan, Message, ParsedRow } from './types';

const MAX_QUOTED_LENGTH = 40;

/** A file, and how the user wants it read. */
export interface ImportRequest {
  format: ImportFormat;
  sheet: CsvSheet;
  mapping: ColumnMapping;
  answers: Answers;
}

export interface Problem extends Message {
  header?: string;
  cell?: string;
}

export interface InvalidRow {
  line: number;
  problems: Problem[];
}

export interface ImportSummary extends Omit<ImportPlan, 'errors' | 'apply'> {
  /** In the order of the file. */
  invalidRows: InvalidRow[];
}

export interface ImportPreview extends ImportSummary {
  /** Required columns that no header is mapped to. Nothing is planned while there are any. */
  missingColumns: Column[];
  questions: Question[];
  /** The rows that were planned, valid or not. */
  rows: ParsedRow[];
  apply: ImportPlan['apply'];
}

const EMPTY_PLAN: ImportPlan = {
  creates: [],
  updates: [],
  unchanged: [],
  errors: [],
  notes: [],
  apply: async () => undefined,
};

function groupErrors({ sheet, mapping }: ImportRequest, errors: CellError[]): InvalidRow[] {
  const keys = mapping.map((target) => (typeof target === 'string' ? null : target.key));
  const cellsByLine = new Map(sheet.records.map(({ line, cells }) => [line, cells]));
  const rowsByLine = new Map<number, InvalidRow>();
  for (const { line, cellIndex, columnKey, messageKey, values } of errors) {
    const index = cellIndex ?? (columnKey ? keys.indexOf(columnKey) : -1);
    const row = rowsByLine.get(line) ?? { line, problems: [] };
    const cell = cellsByLine.get(line)?.[index];
    row.problems.push({ messageKey, values, header: sheet.headers[index], cell });
    rowsByLine.set(line, row);
  }
  return [...rowsByLine.values()].sort((first, second) => first.line - second.line);
}

/** Works out what importing would do. It writes nothing. */
export async function previewImport(
  orm: Orm,
  request: ImportRequest,
  context: FormatContext,
): Promise<ImportPreview> {
  const { format, sheet, mapping, answers } = request;
  const missingColumns = listMissingColumns(format.columns, mapping);
  const { rows, invalidRows, errors, questions } =
    missingColumns.length > 0
      ? { rows: [], invalidRows: [], errors: [], questions: [] }
      : parseRows(sheet, mapping, answers, context);
  const { errors: planErrors, ...plan } =
    rows.length > 0 ? await format.planImport(orm, rows, { ...context, invalidRows }) : EMPTY_PLAN;
  return {
    ...plan,
    invalidRows: groupErrors(request, [...errors, ...planErrors]),
    missingColumns,
    questions,
    rows,
  };
}

/** "Due date “31/02/2027”: This is not a date…" */
export function describeProblem(
  { messageKey, values, header, cell }: Problem,
  t: TFunction,
): string {
  const reason = t(messageKey, values ?? {});
  if (!header) return reason;
  if (!cell) return t('importExport.problem.inColumn', { header, reason });
  const text = cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell;
  return t('importExport.problem.inCell', { header, text, reason });
}

/** Returns undefined unless an ignored column holds values. */
export function describeIgnoredColumns(
  { sheet, mapping }: Pick<ImportRequest, 'sheet' | 'mapping'>,
  t: TFunction,
): string | undefined {
  const headers = sheet.headers.flatMap((header, index) =>
    mapping[index] === 'ignored' && findSampleValue(sheet, index)
      ? header || t('importExport.mapping.unnamed', { number: index + 1 })
      : [],
  );
  if (headers.length === 0) return undefined;
  return t('importExport.ignoredColumns', { count: headers.length, columns: headers.join(', ') });
}

export function describeMissingColumns(
  columns: Column[],
  language: Language,
  t: TFunction,
): string {
  return t('importExport.missingColumns', {
    count: columns.length,
    columns: columns.map(({ headers }) => headers[language][0]).join(', '),
  });
}
