import { isNotNull, sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiRecord, Schemas } from '@/lib/api/types';

import { defineListColumn, defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const equipment = sqliteTable(
  'equipment',
  {
    ...recordColumns,
    name: text().notNull(),
    code: defineTextColumn(),
    tagId: text(),
    locationId: text(),
    parentId: text(),
    criticality: text().$type<ApiRecord<'equipment'>['criticality']>().notNull().default('normal'),
    characteristics: defineListColumn<Schemas['Characteristic'][]>(),
    parts: defineListColumn<Schemas['EquipmentPart'][]>(),
    documentIds: defineListColumn<string[]>(),
  },
  (table) => [
    index('equipment_name').on(sql`${table.name} collate nocase`),
    index('equipment_code').on(sql`${table.code} collate nocase`),
    index('equipment_tagId')
      .on(sql`${table.tagId} collate nocase`)
      .where(isNotNull(table.tagId)),
    index('equipment_locationId').on(table.locationId, table.id),
    index('equipment_parentId').on(table.parentId),
    index('equipment_documented')
      .on(sql`${table.name} collate nocase`)
      .where(sql`${table.documentIds} != '[]'`),
  ],
);

export type Equipment = typeof equipment.$inferSelect;

export const equipmentOptions: OptionsOf<'equipment', Equipment> = {
  labelField: 'name',
  searchFields: ['name', 'code'],
  setFields: ['documentIds'],
  fields: {
    parts: { kind: 'itemQuantity', labelKey: 'equipment.tabs.parts' },
    documentIds: { kind: 'reference', collection: 'documents', labelKey: 'modules.documents' },
    name: { kind: 'line', labelKey: 'equipment.name' },
    code: { kind: 'line', labelKey: 'equipment.code' },
    tagId: { kind: 'line', labelKey: 'equipment.tag' },
    locationId: { kind: 'reference', collection: 'locations', labelKey: 'equipment.location' },
    parentId: { kind: 'reference', collection: 'equipment', labelKey: 'equipment.parent' },
    criticality: {
      kind: 'choice',
      keyPrefix: 'equipment.criticalities',
      labelKey: 'equipment.criticality',
    },
    characteristics: {
      kind: 'custom',
      describe: ({ key, value }: Schemas['Characteristic']) => `${key}: ${value}`,
      labelKey: 'equipment.characteristics',
    },
  },
};
