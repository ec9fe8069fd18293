import type { Column } from '@/lib/csv/types';
import { defineChoice, LOCATION_COLUMN } from '@/lib/import/columns';

export const COLUMNS = [
  {
    key: 'name',
    kind: 'text',
    isRequired: true,
    headers: {
      en: ['Name', 'Equipment name', 'Asset name', 'Equipment', 'Asset', 'Machine'],
      fr: ['Nom', 'Nom de l’équipement', 'Désignation', 'Libellé', 'Équipement', 'Matériel'],
    },
  },
  {
    key: 'code',
    kind: 'code',
    headers: {
      en: ['Code', 'Equipment code', 'Asset code', 'Barcode', 'QR code', 'Asset tag', 'Tag', 'ID'],
      fr: ['Code', 'Code équipement', 'Code-barres', 'Code-barre', 'Repère', 'Référence'],
    },
  },
  LOCATION_COLUMN,
  {
    key: 'parent',
    kind: 'text',
    headers: {
      en: ['Part of', 'Parent', 'Parent equipment', 'Parent asset', 'Parent name'],
      fr: ['Fait partie de', 'Équipement parent', 'Équipement père', 'Ensemble'],
    },
  },
  {
    key: 'parentCode',
    kind: 'code',
    headers: {
      en: ['Parent code', 'Parent barcode', 'Parent ID'],
      fr: ['Code parent', 'Code du parent', 'Code père'],
    },
  },
  {
    key: 'criticality',
    kind: 'choice',
    headers: { en: ['Criticality'], fr: ['Criticité'] },
    choices: [
      defineChoice('low', 'equipment.criticalities.low', { en: ['C'], fr: ['Faible', 'Basse'] }),
      defineChoice('normal', 'equipment.criticalities.normal', {
        en: ['Medium', 'B'],
        fr: ['Moyenne'],
      }),
      defineChoice('high', 'equipment.criticalities.high', {
        en: ['High', 'A'],
        fr: ['Haute', 'Élevée', 'Forte'],
      }),
    ],
  },
] as const satisfies Column[];
