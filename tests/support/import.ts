import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MODULE_ICONS } from '@/data/modules';
import { IMPORT_FORMATS } from '@/features/formats';
import type { CollectionName } from '@/lib/api/types';
import { applyImport } from '@/lib/csv/apply';
import { guessMapping } from '@/lib/csv/mapping';
import { readSheet } from '@/lib/csv/sheet';
import type { FormatContext } from '@/lib/csv/types';
import { writeCsv } from '@/lib/csv/write';
import type { Row } from '@/lib/database/collections';
import { i18n } from '@/lib/i18n';

import { createTestDevice, insertRow, readOutbox, readRows, USER_ID } from './device';

export const NOW = '2027-01-10T10:00:00.000Z';

export function readFixture(name: string) {
  return readFileSync(path.join(__dirname, '../fixtures/import', `${name}.csv`), 'utf8');
}

function getFormat(name: string) {
  return IMPORT_FORMATS.find((format) => format.name === name)!;
}

/** An administrator's device in Europe/Paris, which imports and exports as the screens do. */
export async function createImporter(overrides: Partial<FormatContext> = {}) {
  const { workspace } = await createTestDevice({ user: { role: 'manager', isAdmin: true } });
  const context: FormatContext = {
    language: 'en',
    timeZone: 'Europe/Paris',
    userId: USER_ID,
    now: NOW,
    enabledModules: Object.keys(MODULE_ICONS),
    createUuid: randomUUID,
    ...overrides,
  };

  /** `errors` holds a `<line> <last part of the message key>` for each problem. */
  async function importCsv(name: string, ...lines: string[]) {
    const format = getFormat(name);
    const sheet = readSheet(Buffer.from(lines.join('\n')), format.columns);
    const request = { format, sheet, mapping: guessMapping(sheet, format), answers: {} };
    const summary = await applyImport(workspace, request, context, () => undefined);
    return {
      ...summary,
      errors: summary.invalidRows.flatMap(({ line, problems }) =>
        problems.map(({ messageKey }) => `${line} ${messageKey.split('.').at(-1)}`),
      ),
      notes: summary.notes.map(({ messageKey, values }) => i18n.t(messageKey, values ?? {})),
    };
  }

  async function exportCsv(name: string) {
    const table = await workspace.database.read((orm) => getFormat(name).loadExport(orm, context));
    return writeCsv(table, context);
  }

  /** Lists the exported rows, each as the values of `keys`. */
  async function exportRows(name: string, ...keys: string[]) {
    const table = await workspace.database.read((orm) => getFormat(name).loadExport(orm, context));
    return table.rows.map(({ values }) => keys.map((key) => values[key] ?? null));
  }

  return {
    workspace,
    context,
    importCsv,
    exportCsv,
    exportRows,
    insert: <Name extends CollectionName>(collection: Name, values: Partial<Row<Name>>) =>
      insertRow(workspace, collection, values),
    list: <Name extends CollectionName>(collection: Name) => readRows(workspace, collection),
    listEntries: () => readOutbox(workspace),
  };
}

export type Importer = Awaited<ReturnType<typeof createImporter>>;
