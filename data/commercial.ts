import type { IconName } from './icons';
import type { ModuleName } from './modules';

export const PARTY_TYPES = ['customer', 'supplier'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

/** A record exists for a user only while the module of its party type is on. */
export const PARTY_MODULES = {
  customer: 'sales',
  supplier: 'purchasing',
} satisfies Record<PartyType, ModuleName>;

export const PARTY_ROUTES = {
  customer: { detail: 'CustomerDetail', form: 'CustomerForm' },
  supplier: { detail: 'SupplierDetail', form: 'SupplierForm' },
} as const;

export const COMMERCIAL_ICONS = {
  customers: 'business',
  suppliers: 'local-shipping',
  quotes: 'request-quote',
  invoices: 'receipt-long',
  orders: 'shopping-cart',
  contracts: 'handshake',
} satisfies Record<string, IconName>;

export type CommercialCollection = keyof typeof COMMERCIAL_ICONS;

export const COMMERCIAL_LIST_ROUTES = {
  customers: 'Customers',
  suppliers: 'Suppliers',
  quotes: 'Quotes',
  invoices: 'Invoices',
  orders: 'Orders',
  contracts: 'Contracts',
} as const;

export const COMMERCIAL_COLLECTIONS = Object.keys(COMMERCIAL_ICONS) as CommercialCollection[];

export function isCommercialCollection(name: string | null): name is CommercialCollection {
  return COMMERCIAL_COLLECTIONS.some((collection) => collection === name);
}

/** Returns the module whose grant covers the rows of `partyType` in `collection`. */
export function getCommercialModule(
  collection: CommercialCollection,
  partyType: PartyType,
): ModuleName {
  return collection === 'contracts' ? collection : PARTY_MODULES[partyType];
}
