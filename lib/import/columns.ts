/** Columns that several formats share, and columns built from the app's own translations. */
import type { ParseKeys } from 'i18next';

import type { Choice, Column, Names } from '@/lib/csv/types';
import { i18n } from '@/lib/i18n';

/** For a cell that holds several names, such as a location's path. */
export const MAX_LIST_TEXT_LENGTH = 2000;

type Aliases = Partial<Record<keyof Names, readonly string[]>>;

export function translateNames(key: ParseKeys, { en = [], fr = [] }: Aliases = {}): Names {
  return { en: [i18n.t(key, { lng: 'en' }), ...en], fr: [i18n.t(key, { lng: 'fr' }), ...fr] };
}

export function defineChoice<Value extends Choice['value']>(
  value: Value,
  key: ParseKeys,
  aliases?: Aliases,
): { value: Value; names: Names } {
  return { value, names: translateNames(key, aliases) };
}

/** A column that is only exported, under the header that `labelKey` translates to. */
export function defineExportColumn(
  key: string,
  kind: Exclude<Column['kind'], 'choice'>,
  labelKey: ParseKeys,
): Column {
  return { key, kind, headers: translateNames(labelKey) };
}

/** Like `defineExportColumn`. The text of a value is the translation of `<keyPrefix>.<value>`. */
export function defineExportChoiceColumn(
  key: string,
  labelKey: ParseKeys,
  keyPrefix: string,
  values: readonly Choice['value'][],
): Column {
  const choices = values.map((value) => defineChoice(value, `${keyPrefix}.${value}` as ParseKeys));
  return { key, kind: 'choice', headers: translateNames(labelKey), choices };
}

export const LOCATION_COLUMN = {
  key: 'location',
  kind: 'text',
  maxLength: MAX_LIST_TEXT_LENGTH,
  headers: {
    en: ['Location', 'Location name', 'Site'],
    fr: ['Emplacement', 'Localisation', 'Lieu'],
  },
} as const satisfies Column;

/** How a row of another collection names its machine. */
export const EQUIPMENT_COLUMNS = [
  {
    key: 'equipment',
    kind: 'text',
    headers: {
      en: ['Equipment', 'Equipment name', 'Asset', 'Asset name', 'Machine'],
      fr: ['Équipement', 'Nom de l’équipement', 'Matériel'],
    },
  },
  {
    key: 'equipmentCode',
    kind: 'code',
    headers: {
      en: ['Equipment code', 'Asset code', 'Asset barcode', 'Asset tag', 'Machine code'],
      fr: ['Code équipement', 'Code de l’équipement', 'Code machine', 'Repère'],
    },
  },
  LOCATION_COLUMN,
] as const satisfies Column[];

export const UNIT_COLUMN = {
  key: 'unit',
  kind: 'text',
  headers: { en: ['Unit', 'Unit of measure', 'UOM'], fr: ['Unité', 'Unité de mesure'] },
} as const satisfies Column;

export const PROCEDURE_COLUMN = {
  key: 'procedure',
  kind: 'text',
  headers: { en: ['Procedure', 'Checklist'], fr: ['Procédure', 'Gamme', 'Mode opératoire'] },
} as const satisfies Column;

export const ASSIGNEE_HEADERS: Names = {
  en: ['Assigned to', 'Assignee', 'Assignees', 'Technician', 'Primary user'],
  fr: ['Affecté à', 'Affectée à', 'Assigné à', 'Technicien', 'Intervenant', 'Intervenants'],
};
