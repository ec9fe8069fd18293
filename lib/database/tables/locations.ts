import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const locations = sqliteTable(
  'locations',
  {
    ...recordColumns,
    name: text().notNull(),
    parentId: text(),
    lat: real(),
    lng: real(),
  },
  (table) => [index('locations_parentId').on(table.parentId)],
);

export type Location = typeof locations.$inferSelect;

export const locationOptions: OptionsOf<'locations', Location> = {
  labelField: 'name',
  searchFields: ['name'],
  fieldGroups: [['lat', 'lng']],
  fields: {
    name: { kind: 'line', labelKey: 'locations.name' },
    parentId: { kind: 'reference', collection: 'locations', labelKey: 'locations.parent' },
    lat: { kind: 'custom', describe: String, labelKey: 'locations.latitude' },
    lng: { kind: 'custom', describe: String, labelKey: 'locations.longitude' },
  },
};
