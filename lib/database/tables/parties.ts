import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PartyType } from '@/data/commercial';

import { defineTextColumn, recordColumns } from '../columns';
import type { FieldDescriptor, OptionsOf } from '../options';

export type { PartyType };

function definePartyTable(name: string) {
  return sqliteTable(
    name,
    {
      ...recordColumns,
      name: text().notNull(),
      contact: defineTextColumn(),
      email: defineTextColumn(),
      phone: defineTextColumn(),
      address: defineTextColumn(),
      notes: defineTextColumn(),
    },
    (table) => [index(`${name}_name`).on(sql`${table.name} collate nocase`)],
  );
}

export const customers = definePartyTable('customers');
export const suppliers = definePartyTable('suppliers');

export type Party = typeof customers.$inferSelect;

export const PARTY_TABLES = { customer: customers, supplier: suppliers };
export const PARTY_COLLECTIONS = { customer: 'customers', supplier: 'suppliers' } as const;

export const partyOptions: OptionsOf<'customers', Party> = {
  labelField: 'name',
  searchFields: ['name', 'contact', 'email'],
  fields: {
    name: { kind: 'line', labelKey: 'commercial.name' },
    contact: { kind: 'line', labelKey: 'commercial.contact' },
    email: { kind: 'line', labelKey: 'commercial.email' },
    phone: { kind: 'line', labelKey: 'commercial.phone' },
    address: { kind: 'paragraph', labelKey: 'commercial.address' },
    notes: { kind: 'paragraph', labelKey: 'commercial.notes' },
  },
};

/** The columns of a record that concerns one customer or one supplier. */
export const agreementColumns = {
  ...recordColumns,
  partyType: text().$type<PartyType>().notNull(),
  partyId: text().notNull(),
  title: defineTextColumn(),
  /** The other party's number for the record. */
  reference: defineTextColumn(),
  notes: defineTextColumn(),
};

export const agreementFields = {
  partyType: null,
  partyId: { kind: 'party', labelKey: 'commercial.party' },
  title: { kind: 'line', labelKey: 'commercial.subject' },
  reference: { kind: 'line', labelKey: 'commercial.reference' },
  notes: { kind: 'paragraph', labelKey: 'commercial.notes' },
} satisfies Record<string, FieldDescriptor | null>;
