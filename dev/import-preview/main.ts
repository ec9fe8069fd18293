/** Prints what the app's importer makes of a file, as `{rows, errors}`. Notes go to stderr. */
import { readFile } from 'node:fs/promises';

import { type Answers, CONVENTIONS } from '@/lib/csv/conventions';
import { assignTarget, type ColumnMapping, guessMapping } from '@/lib/csv/mapping';
import {
  describeIgnoredColumns,
  describeMissingColumns,
  describeProblem,
  type ImportPreview,
  previewImport,
} from '@/lib/csv/preview';
import { readFileBytes } from '@/lib/csv/refusals';
import { type CsvSheet, readSheet } from '@/lib/csv/sheet';
import type { Column, ParsedRow } from '@/lib/csv/types';
import { RuleError } from '@/lib/errors';
import { i18n } from '@/lib/i18n';
import type { TFunction } from 'i18next';

import { type Arguments, parseArguments, TOPIC_OPTIONS, USAGE } from './arguments';
import { withEmptyOrganisation } from './empty-organisation';

const EXIT_REFUSED = 1;
const EXIT_USAGE = 2;

function buildMapping(sheet: CsvSheet, { format, mappedKeys }: Arguments): ColumnMapping {
  let mapping = guessMapping(sheet, format);
  for (const [header, key] of mappedKeys) {
    const index = sheet.headers.indexOf(header);
    if (index === -1) throw new Error(`--map names the header "${header}", which the file lacks.`);
    const column = format.columns.find((candidate) => candidate.key === key);
    mapping = assignTarget(mapping, index, column ?? 'ignored');
  }
  return mapping;
}

/** Keys follow the order of `columns`, so that the output of two files can be compared. */
function formatRow(row: ParsedRow, columns: readonly Column[]): object {
  const { extras } = row;
  const values = Object.fromEntries(columns.map(({ key }) => [key, row.values[key]]));
  const characteristics = extras
    .filter(({ value }) => value !== '')
    .map(({ header, value }) => ({ key: header, value }));
  return extras.length > 0 ? { ...values, characteristics } : values;
}

function formatPreview(
  { rows, invalidRows }: ImportPreview,
  { format, hasLineNumbers }: Arguments,
  t: TFunction,
): object {
  const invalidLines = new Set(invalidRows.map(({ line }) => line));
  return {
    rows: rows
      .filter(({ line }) => !invalidLines.has(line))
      .map((row) => ({
        ...(hasLineNumbers && { line: row.line }),
        ...formatRow(row, format.columns),
      })),
    errors: invalidRows.flatMap(({ line, problems }) =>
      problems.map((problem) => ({
        line,
        column: problem.header ?? null,
        code: problem.messageKey.split('.').at(-1),
        message: describeProblem(problem, t),
      })),
    ),
  };
}

function printOpenQuestions({ questions }: ImportPreview, answers: Answers): void {
  for (const { topic, line, header, cell } of questions.filter((each) => !answers[each.topic])) {
    const options = CONVENTIONS[topic].map((value) => `--${TOPIC_OPTIONS[topic]} ${value}`);
    console.error(`Line ${line}: ${header} "${cell}" is ambiguous. Pass ${options.join(' or ')}.`);
  }
}

async function printPreview(args: Arguments, t: TFunction): Promise<void> {
  const { format, filePath, answers, encoding, locale } = args;
  const bytes = await readFileBytes(new Blob([await readFile(filePath)]));
  const sheet = readSheet(bytes, format.columns, encoding);
  const request = { format, sheet, mapping: buildMapping(sheet, args), answers };
  const preview = await withEmptyOrganisation(locale, ({ database }, context) =>
    database.read((orm) => previewImport(orm, request, context)),
  );
  if (preview.missingColumns.length > 0) {
    const problem = describeMissingColumns(preview.missingColumns, locale.language, t);
    const headers = sheet.headers.map((header) => `"${header}"`).join(', ');
    throw new Error(`${problem} Line ${sheet.headerLine} has the headers ${headers}. See --map.`);
  }
  printOpenQuestions(preview, answers);
  const ignoredColumnsNote = describeIgnoredColumns(request, t);
  if (ignoredColumnsNote) console.error(ignoredColumnsNote);
  for (const { messageKey, values } of preview.notes) console.error(t(messageKey, values ?? {}));
  console.log(JSON.stringify(formatPreview(preview, args, t), null, 2));
}

async function runCommand(): Promise<number> {
  let args: Arguments;
  try {
    args = parseArguments(process.argv.slice(2));
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    return EXIT_USAGE;
  }

  const t = i18n.getFixedT(args.locale.language);
  try {
    await printPreview(args, t);
    return 0;
  } catch (error) {
    const reason =
      error instanceof RuleError ? t(error.messageKey, error.values) : (error as Error).message;
    console.error(`${args.filePath}: ${reason}`);
    return EXIT_REFUSED;
  }
}

void runCommand().then((exitCode) => {
  process.exitCode = exitCode;
});
