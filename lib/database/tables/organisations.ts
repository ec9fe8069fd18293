import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ModuleName } from '@/data/modules';
import type { ApiRecord } from '@/lib/api/types';

import { defineBooleanColumn, defineJsonColumn, defineListColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const organisations = sqliteTable('organisations', {
  ...recordColumns,
  code: text().notNull(),
  name: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  enabledModules: defineListColumn<ModuleName[]>(),
  isNfcEnabled: defineBooleanColumn(),
});

export const users = sqliteTable('users', {
  ...recordColumns,
  email: text().notNull(),
  displayName: text().notNull(),
  role: text().$type<ApiRecord<'users'>['role']>().notNull(),
  isAdmin: defineBooleanColumn(),
  isActive: defineBooleanColumn(),
  locale: text().$type<ApiRecord<'users'>['locale']>().notNull(),
  weeklyHours: real().notNull().default(35),
  locationIds: defineJsonColumn<string[]>(),
  /** Null once the user has a password. */
  invitedAt: text(),
});

export const accessGrants = sqliteTable(
  'accessGrants',
  {
    ...recordColumns,
    fromUserId: text().notNull(),
    toUserId: text().notNull(),
    scope: text().notNull(),
    scopeCollection: text(),
    right: text().$type<ApiRecord<'accessGrants'>['right']>().notNull(),
    until: text().notNull(),
    isEnded: defineBooleanColumn(),
  },
  (table) => [index('accessGrants_toUserId').on(table.toUserId)],
);

export type Organisation = typeof organisations.$inferSelect;
export type User = typeof users.$inferSelect;
export type AccessGrant = typeof accessGrants.$inferSelect;

export const organisationOptions: OptionsOf<'organisations', Organisation> = {
  labelField: 'name',
  setFields: ['enabledModules'],
  fields: {
    name: { kind: 'line', labelKey: 'administration.organisationName' },
    timeZone: { kind: 'line', labelKey: 'administration.timeZone' },
    currency: { kind: 'line', labelKey: 'administration.currency' },
    enabledModules: { kind: 'choice', keyPrefix: 'modules', labelKey: 'administration.modules' },
    isNfcEnabled: { kind: 'boolean', labelKey: 'administration.nfc' },
  },
};

export const userOptions: OptionsOf<'users', User> = {
  labelField: 'displayName',
  searchFields: ['displayName', 'email'],
  fields: {
    displayName: { kind: 'line', labelKey: 'administration.displayName' },
    email: { kind: 'line', labelKey: 'administration.email' },
    invitedAt: { kind: 'instant', labelKey: 'administration.invitedAt' },
    role: { kind: 'choice', keyPrefix: 'roles', labelKey: 'administration.role' },
    isAdmin: { kind: 'boolean', labelKey: 'roles.administrator' },
    weeklyHours: { kind: 'number', labelKey: 'administration.weeklyHours' },
    isActive: { kind: 'boolean', labelKey: 'administration.isActive' },
    locale: { kind: 'choice', keyPrefix: 'settings.languages', labelKey: 'settings.language' },
    locationIds: {
      kind: 'reference',
      collection: 'locations',
      labelKey: 'administration.locations',
    },
  },
};

export const accessGrantOptions: OptionsOf<'accessGrants', AccessGrant> = {
  fields: {
    toUserId: { kind: 'reference', collection: 'users', labelKey: 'access.colleague' },
    scope: null,
    right: { kind: 'choice', keyPrefix: 'access.rights', labelKey: 'access.right' },
    until: { kind: 'instant', labelKey: 'access.until' },
    isEnded: { kind: 'boolean', labelKey: 'access.isEnded' },
  },
};
