import path from 'node:path';
import { parseArgs } from 'node:util';

import { IMPORT_FORMATS } from '@/features/formats';
import { type Answers, CONVENTIONS, type Topic } from '@/lib/csv/conventions';
import { type Encoding, ENCODINGS } from '@/lib/csv/encoding';
import type { CsvLocale, ImportFormat } from '@/lib/csv/types';

export const TOPIC_OPTIONS = {
  dateOrder: 'date-order',
  decimalSeparator: 'decimal-separator',
} as const satisfies Record<Topic, string>;

const FORMAT_NAMES = IMPORT_FORMATS.map(({ name }) => name);

export const USAGE = `Usage: npm run --silent import:preview -- <collection> <file> [options]

  <collection>         ${FORMAT_NAMES.join(', ')}
  --date-order         ${CONVENTIONS.dateOrder.join(' or ')}, for a date such as 03/04/2027
  --decimal-separator  ${CONVENTIONS.decimalSeparator.join(' or ')}, for a number such as 1,234
  --encoding           ${ENCODINGS.join(', ')} (default: detected)
  --map <header>=<key> Reads a header as the column <key>, or as "ignored". Repeatable
  --line-numbers       Adds each row's line in the file to rows
  --time-zone          The organisation's IANA time zone (default: UTC)
  --language           en or fr, for messages (default: en)`;

export interface Arguments {
  format: ImportFormat;
  filePath: string;
  answers: Answers;
  encoding: Encoding | undefined;
  /** Column keys, by header. */
  mappedKeys: Map<string, string>;
  hasLineNumbers: boolean;
  locale: CsvLocale;
}

function parseChoice<Value extends string>(
  name: string,
  text: string | undefined,
  choices: readonly Value[],
): Value | undefined {
  const value = choices.find((choice) => choice === text);
  if (text !== undefined && !value) {
    throw new Error(`${name} must be one of ${choices.join(', ')}, not "${text}".`);
  }
  return value;
}

function parseMapOption(text: string, format: ImportFormat): [string, string] {
  const [, header, key] = /^(.+)=([^=]+)$/.exec(text) ?? [];
  if (!header || !key) throw new Error(`--map must be <header>=<key>, not "${text}".`);
  parseChoice('The key of --map', key, [...format.columns.map((column) => column.key), 'ignored']);
  return [header, key];
}

/** Throws an error that names the invalid argument. */
export function parseArguments(args: string[]): Arguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
      encoding: { type: 'string' },
      map: { type: 'string', multiple: true, default: [] },
      'line-numbers': { type: 'boolean', default: false },
      'time-zone': { type: 'string', default: 'UTC' },
      language: { type: 'string' },
    },
  });
  const [name, file] = positionals;
  parseChoice('<collection>', name, FORMAT_NAMES);
  const format = IMPORT_FORMATS.find((candidate) => candidate.name === name);
  if (!format || !file || positionals.length > 2) {
    throw new Error(`Expected <collection> and <file>, got ${positionals.length} arguments.`);
  }

  const parseAnswer = (topic: Topic): Answers[Topic] =>
    parseChoice(`--${TOPIC_OPTIONS[topic]}`, values[TOPIC_OPTIONS[topic]], CONVENTIONS[topic]);
  return {
    format,
    // npm runs a script in its package's directory, and names the caller's in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '.', file),
    answers: {
      dateOrder: parseAnswer('dateOrder'),
      decimalSeparator: parseAnswer('decimalSeparator'),
    },
    encoding: parseChoice('--encoding', values.encoding, ENCODINGS),
    mappedKeys: new Map(values.map.map((text) => parseMapOption(text, format))),
    hasLineNumbers: values['line-numbers'],
    locale: {
      language: parseChoice('--language', values.language, ['en', 'fr'] as const) ?? 'en',
      // The constructor throws a RangeError for an unknown zone.
      timeZone: new Intl.DateTimeFormat('en', { timeZone: values['time-zone'] }).resolvedOptions()
        .timeZone,
    },
  };
}
