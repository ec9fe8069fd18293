import type { Answers } from '@/lib/csv/conventions';
import { guessMapping } from '@/lib/csv/mapping';
import { parseRows } from '@/lib/csv/rows';
import { readSheet } from '@/lib/csv/sheet';
import type { Column, CsvLocale } from '@/lib/csv/types';

/** A column of every kind. */
export const COLUMNS: Column[] = [
  { key: 'name', kind: 'text', isRequired: true, headers: { en: ['Name'], fr: ['Désignation'] } },
  { key: 'code', kind: 'code', headers: { en: ['Code', 'Barcode', 'ID'], fr: ['Référence'] } },
  { key: 'quantity', kind: 'number', min: 0, headers: { en: ['Quantity'], fr: ['Quantité'] } },
  { key: 'offset', kind: 'number', headers: { en: ['Offset'], fr: ['Écart'] } },
  { key: 'dueDate', kind: 'date', headers: { en: ['Due date'], fr: ['Échéance'] } },
  { key: 'start', kind: 'dateTime', headers: { en: ['Start'], fr: ['Début'] } },
  { key: 'isSpare', kind: 'boolean', headers: { en: ['Spare'], fr: ['Rechange'] } },
  { key: 'notes', kind: 'paragraph', headers: { en: ['Notes'], fr: ['Remarques'] } },
  {
    key: 'priority',
    kind: 'choice',
    headers: { en: ['Priority'], fr: ['Priorité'] },
    choices: [
      { value: 1, names: { en: ['High', '1'], fr: ['Élevée'] } },
      { value: 2, names: { en: ['Low', '2'], fr: ['Basse'] } },
    ],
  },
];

export const LOCALE: CsvLocale = { language: 'en', timeZone: 'Europe/Paris' };

/** Reads a file with `COLUMNS`. A string is encoded as UTF-8. */
export function readCsv(content: string | Uint8Array, answers: Answers = {}) {
  const sheet = readSheet(typeof content === 'string' ? Buffer.from(content) : content, COLUMNS);
  const mapping = guessMapping(sheet, { columns: COLUMNS, keepsUnknownColumns: true });
  const parsed = parseRows(sheet, mapping, answers, LOCALE);
  return { ...parsed, sheet, mapping, values: parsed.rows.map((row) => row.values) };
}

/** Reads `cells` as the column `header`, one a row. */
export function readColumn(header: string, cells: string[], answers?: Answers) {
  const lines = cells.map((cell) => `Pump;${cell}`);
  const result = readCsv([`Name;${header}`, ...lines].join('\n'), answers);
  return {
    values: result.values.map((values) => Object.values(values)[1]),
    errorCodes: result.errors.map(({ messageKey }) => messageKey.split('.').at(-1)),
    questions: result.questions,
  };
}
