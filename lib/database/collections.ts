import type { ApiRecord, CollectionName } from '@/lib/api/types';

import type { CollectionOptions } from './options';
import { equipment, equipmentOptions } from './tables/equipment';
import {
  activities,
  interventionOptions,
  interventions,
  timeEntries,
  timeEntryOptions,
} from './tables/interventions';
import { locationOptions, locations } from './tables/locations';
import { notificationOptions, notifications } from './tables/notifications';
import {
  accessGrantOptions,
  accessGrants,
  organisationOptions,
  organisations,
  userOptions,
  users,
} from './tables/organisations';
import { photoOptions, photos } from './tables/photos';
import { procedureOptions, procedures } from './tables/procedures';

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
