import type { ApiRecord, CollectionName } from '@/lib/api/types';

import type { CollectionOptions } from './options';
import { attachmentOptions, attachments } from './tables/attachments';
import {
  chatThreads,
  chatThreadOptions,
  chatMessages,
  chatMessageOptions,
  chatReadMarks,
  chatReadMarkOptions,
} from './tables/chat';
import { contractOptions, contracts } from './tables/contracts';
import { documents, documentOptions } from './tables/documents';
import { equipment, equipmentOptions } from './tables/equipment';
import {
  activities,
  interventionOptions,
  interventions,
  timeEntries,
  timeEntryOptions,
} from './tables/interventions';
import {
  items,
  itemOptions,
  stores,
  storeOptions,
  stocks,
  stockOptions,
  stockMoves,
  stockMoveOptions,
  refusedIssues,
} from './tables/inventory';
import { locationOptions, locations } from './tables/locations';
import { meters, meterOptions, meterReadings, meterReadingOptions } from './tables/meters';
import { notificationOptions, notifications } from './tables/notifications';
import {
  accessGrantOptions,
  accessGrants,
  organisationOptions,
  organisations,
  userOptions,
  users,
} from './tables/organisations';
import { customers, partyOptions, suppliers } from './tables/parties';
import { photoOptions, photos } from './tables/photos';
import { absences, absenceOptions } from './tables/planning';
import { preventivePlans, preventivePlanOptions } from './tables/preventives';
import { hourlyRateOptions, hourlyRates, itemPriceOptions, itemPrices } from './tables/prices';
import { procedureOptions, procedures } from './tables/procedures';
import {
  questionnaires,
  questionnaireOptions,
  questionnaireResponses,
  questionnaireResponseOptions,
} from './tables/questionnaires';
import { invoices, orders, quotes, tradeOptions } from './tables/trade';

const COLLECTIONS = {
  accessGrants: { table: accessGrants, options: accessGrantOptions },
  activities: { table: activities, options: { fields: {} } },
  equipment: { table: equipment, options: equipmentOptions },
  interventions: { table: interventions, options: interventionOptions },
  locations: { table: locations, options: locationOptions },
  notifications: { table: notifications, options: notificationOptions },
  organisations: { table: organisations, options: organisationOptions },
  photos: { table: photos, options: photoOptions },
  procedures: { table: procedures, options: procedureOptions },
  timeEntries: { table: timeEntries, options: timeEntryOptions },
  items: { table: items, options: itemOptions },
  stores: { table: stores, options: storeOptions },
  stocks: { table: stocks, options: stockOptions },
  stockMoves: { table: stockMoves, options: stockMoveOptions },
  refusedIssues: { table: refusedIssues, options: { fields: {} } },
  meters: { table: meters, options: meterOptions },
  meterReadings: { table: meterReadings, options: meterReadingOptions },
  documents: { table: documents, options: documentOptions },
  preventivePlans: { table: preventivePlans, options: preventivePlanOptions },
  questionnaires: { table: questionnaires, options: questionnaireOptions },
  questionnaireResponses: { table: questionnaireResponses, options: questionnaireResponseOptions },
  absences: { table: absences, options: absenceOptions },
  chatThreads: { table: chatThreads, options: chatThreadOptions },
  chatMessages: { table: chatMessages, options: chatMessageOptions },
  chatReadMarks: { table: chatReadMarks, options: chatReadMarkOptions },
  customers: { table: customers, options: partyOptions },
  suppliers: { table: suppliers, options: partyOptions },
  quotes: { table: quotes, options: tradeOptions },
  invoices: { table: invoices, options: tradeOptions },
  orders: { table: orders, options: tradeOptions },
  contracts: { table: contracts, options: contractOptions },
  attachments: { table: attachments, options: attachmentOptions },
  itemPrices: { table: itemPrices, options: itemPriceOptions },
  hourlyRates: { table: hourlyRates, options: hourlyRateOptions },
  users: { table: users, options: userOptions },
};

export type RecordTable = (typeof COLLECTIONS)[CollectionName]['table'];
export type Row<Name extends CollectionName = CollectionName> =
  (typeof COLLECTIONS)[Name]['table']['$inferSelect'];

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function getTable(name: CollectionName): RecordTable {
  return COLLECTIONS[name].table;
}

export function getCollectionOptions(name: CollectionName): CollectionOptions {
  return COLLECTIONS[name].options;
}

/** Consecutive edits of free text share an outbox entry, and its conflicts offer "Keep both". */
export function isFreeText(name: CollectionName, field: string): boolean {
  return getCollectionOptions(name).fields[field]?.kind === 'paragraph';
}

/** Returns `field` together with the fields that it is grouped with. */
export function getFieldGroup(name: CollectionName, field: string): string[] {
  return getCollectionOptions(name).fieldGroups?.find((group) => group.includes(field)) ?? [field];
}

type MatchesApi<Name extends CollectionName> =
  Omit<ApiRecord<Name>, 'deleted'> extends Omit<Row<Name>, 'epoch'>
    ? Exclude<keyof ApiRecord<Name>, 'deleted'> extends keyof Row<Name>
      ? true
      : false
    : false;
type AssertAllTrue<Checks extends Record<CollectionName, true>> = Checks;

/** Fails to compile when a table and the generated API type of its collection disagree. */
export type TablesMatchApi = AssertAllTrue<{ [Name in CollectionName]: MatchesApi<Name> }>;
