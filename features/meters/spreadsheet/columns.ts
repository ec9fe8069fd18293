import type { Column } from '@/lib/csv/types';
import { EQUIPMENT_COLUMNS, UNIT_COLUMN } from '@/lib/import/columns';

const NAME_COLUMN = {
  key: 'name',
  kind: 'text',
  headers: { en: ['Meter', 'Meter name', 'Name'], fr: ['Compteur', 'Nom du compteur', 'Nom'] },
} as const satisfies Column;

const VALUE_COLUMN = {
  key: 'value',
  kind: 'number',
  min: 0,
  headers: {
    en: ['Value', 'Reading', 'Last reading', 'Last value', 'Current value'],
    fr: ['Valeur', 'Relevé', 'Dernier relevé', 'Dernière valeur', 'Index'],
  },
} as const satisfies Column;

const TAKEN_AT_COLUMN = {
  key: 'takenAt',
  kind: 'dateTime',
  headers: {
    en: ['Taken on', 'Taken at', 'Reading date', 'Date'],
    fr: ['Relevé le', 'Date du relevé'],
  },
} as const satisfies Column;

/** A meter, with its latest reading if it has one. */
export const METER_COLUMNS = [
  ...EQUIPMENT_COLUMNS,
  { ...NAME_COLUMN, isRequired: true },
  UNIT_COLUMN,
  VALUE_COLUMN,
  TAKEN_AT_COLUMN,
] as const satisfies Column[];

export const READING_COLUMNS = [
  ...EQUIPMENT_COLUMNS,
  NAME_COLUMN,
  UNIT_COLUMN,
  { ...VALUE_COLUMN, isRequired: true },
  { ...TAKEN_AT_COLUMN, isRequired: true },
  {
    key: 'replaced',
    kind: 'boolean',
    headers: { en: ['Meter replaced', 'Replaced'], fr: ['Compteur remplacé', 'Remplacé'] },
  },
  {
    key: 'finalValue',
    kind: 'number',
    min: 0,
    headers: { en: ['Final value', 'Old meter’s final value'], fr: ['Valeur finale'] },
  },
] as const satisfies Column[];
