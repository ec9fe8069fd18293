import type { Column, ParsedRow } from '@/lib/csv/types';
import { UNIT_COLUMN } from '@/lib/import/columns';

export const EXPORTED_COLUMNS = [
  {
    key: 'name',
    kind: 'text',
    isRequired: true,
    headers: {
      en: ['Name', 'Item name', 'Part name', 'Item', 'Part', 'Description'],
      fr: ['Nom', 'Désignation', 'Libellé', 'Article', 'Pièce'],
    },
  },
  {
    key: 'code',
    kind: 'code',
    headers: {
      en: [
        'Code',
        'Item code',
        'Barcode',
        'Part number',
        'SKU',
        'Part no',
        'Item number',
        'Reference',
        'ID',
      ],
      fr: ['Code', 'Code article', 'Code-barres', 'Code-barre', 'Référence', 'Réf'],
    },
  },
  UNIT_COLUMN,
  {
    key: 'store',
    kind: 'text',
    headers: {
      en: ['Store', 'Storeroom', 'Warehouse', 'Location'],
      fr: ['Magasin', 'Dépôt', 'Entrepôt', 'Lieu'],
    },
  },
  {
    key: 'bin',
    kind: 'text',
    headers: {
      en: ['Bin', 'Bin location', 'Shelf', 'Area', 'Location'],
      fr: ['Casier', 'Étagère', 'Rayon', 'Emplacement'],
    },
  },
  {
    key: 'qty',
    kind: 'number',
    min: 0,
    headers: {
      en: [
        'Quantity',
        'Qty',
        'Quantity on hand',
        'On hand',
        'In stock',
        'Stock',
        'Qty on hand',
        'Quantity in stock',
        'Qty in stock',
        'Current stock',
        'Stock level',
      ],
      fr: [
        'Quantité',
        'Qté',
        'Quantité en stock',
        'En stock',
        'Qté en stock',
        'Qté stock',
        'Stock actuel',
      ],
    },
  },
  {
    key: 'minQty',
    kind: 'number',
    min: 0,
    headers: {
      en: [
        'Minimum',
        'Minimum quantity',
        'Min qty',
        'Min',
        'Minimum stock',
        'Reorder point',
        'Min quantity',
        'Minimum qty',
        'Min stock',
        'Reorder level',
      ],
      fr: [
        'Minimum',
        'Quantité minimale',
        'Qté min',
        'Stock minimum',
        'Stock mini',
        'Seuil',
        'Quantité minimum',
        'Qté mini',
        'Stock min',
        'Stock d’alerte',
        'Seuil d’alerte',
      ],
    },
  },
] as const satisfies Column[];

/** Prices are imported but not exported, because a stock list goes to people who may not see them. */
export const COLUMNS = [
  ...EXPORTED_COLUMNS,
  {
    key: 'cost',
    kind: 'number',
    min: 0,
    headers: {
      en: ['Cost', 'Unit cost', 'Purchase price', 'Unit price'],
      fr: ['Coût', 'Coût unitaire', 'Prix d’achat', 'Prix unitaire'],
    },
  },
  {
    key: 'salePrice',
    kind: 'number',
    min: 0,
    headers: { en: ['Sale price', 'Selling price'], fr: ['Prix de vente'] },
  },
] as const satisfies Column[];

export type ItemRow = ParsedRow<typeof COLUMNS>;
