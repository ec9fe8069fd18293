import { COMMERCIAL_ICONS, PARTY_MODULES, type PartyType } from '@/data/commercial';
import type {
  Column,
  ExportTable,
  FormatContext,
  ImportFormat,
  ImportPlan,
  ParsedRow,
} from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { ALL_ROWS } from '@/lib/database/queries';
import { PARTY_COLLECTIONS, PARTY_TABLES } from '@/lib/database/tables/parties';
import { CellError } from '@/lib/import/errors';
import { buildKey, loadByText, TextIndex } from '@/lib/import/lookup';
import { RowMatcher } from '@/lib/import/matcher';
import { ImportPlanner } from '@/lib/import/planner';

import { listParties } from './queries';
import { partySchema } from './rules';

const COLUMNS = [
  {
    key: 'name',
    kind: 'text',
    isRequired: true,
    headers: {
      en: ['Name', 'Company', 'Company name', 'Customer', 'Supplier', 'Vendor'],
      fr: ['Nom', 'Raison sociale', 'Société', 'Entreprise', 'Client', 'Fournisseur'],
    },
  },
  {
    key: 'contact',
    kind: 'text',
    headers: {
      en: ['Contact', 'Contact name', 'Contact person'],
      fr: ['Contact', 'Nom du contact', 'Interlocuteur'],
    },
  },
  {
    key: 'email',
    kind: 'text',
    headers: {
      en: ['Email', 'Email address', 'Mail'],
      fr: ['E-mail', 'Adresse e-mail', 'Courriel'],
    },
  },
  {
    key: 'phone',
    kind: 'code',
    headers: { en: ['Phone', 'Phone number', 'Tel', 'Mobile'], fr: ['Téléphone', 'Portable'] },
  },
  {
    key: 'address',
    kind: 'paragraph',
    headers: { en: ['Address', 'Postal address'], fr: ['Adresse', 'Adresse postale'] },
  },
  {
    key: 'notes',
    kind: 'paragraph',
    headers: {
      en: ['Notes', 'Comments', 'Description'],
      fr: ['Notes', 'Commentaires', 'Remarques'],
    },
  },
] as const satisfies Column[];

async function planParties(
  orm: Orm,
  partyType: PartyType,
  rows: ParsedRow<typeof COLUMNS>[],
  context: FormatContext,
): Promise<ImportPlan> {
  const collection = PARTY_COLLECTIONS[partyType];
  const planner = new ImportPlanner(COLUMNS, context);
  const names = rows.map(({ values }) => values.name);
  const records = await loadByText(orm, collection, [PARTY_TABLES[partyType].name], names);
  const recordsByName = new TextIndex(records, ({ name }) => name);
  const matcher = new RowMatcher();

  return planner.planRows(rows, ({ line, values }) => {
    const base = matcher.match({
      line,
      key: buildKey(values.name),
      candidates: recordsByName.find(values.name),
      isUnchanged: (party) => !planner.hasChanges(party, values),
    });
    const saved = planner.save(collection, base, values);
    if (!partySchema.shape.email.safeParse(saved.changes.email ?? '').success) {
      throw new CellError('email', 'commercial.invalidEmail');
    }
    return { ...saved, label: values.name, detail: values.contact ?? undefined };
  });
}

export async function exportParties(
  orm: Orm,
  partyType: PartyType,
  searchText: string,
): Promise<ExportTable> {
  const parties = await listParties(orm, partyType, searchText, ALL_ROWS);
  return { columns: COLUMNS, rows: parties.map((values) => ({ values })) };
}

export function buildPartyFormat(partyType: PartyType): ImportFormat<typeof COLUMNS> {
  const collection = PARTY_COLLECTIONS[partyType];
  return {
    name: collection,
    labelKey: `formats.labels.${collection}`,
    icon: COMMERCIAL_ICONS[collection],
    module: PARTY_MODULES[partyType],
    columns: COLUMNS,
    planImport: (orm, rows, context) => planParties(orm, partyType, rows, context),
    loadExport: (orm) => exportParties(orm, partyType, ''),
  };
}
