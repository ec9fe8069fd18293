import type { WritableCollectionName } from '@/lib/api/types';

import * as administration from './administration';
import { attention } from './attention';
import * as collaboration from './collaboration';
import * as commercial from './commercial';
import * as inventory from './inventory';
import * as plant from './plant';
import { interventions, preventivePlans, procedures, timeEntries } from './work';
import type { Action, Actions } from '../actor';

/** A writable collection without actions does not compile. */
const ACTIONS_BY_COLLECTION: Record<WritableCollectionName, Actions> = {
  ...administration,
  ...collaboration,
  ...commercial,
  ...inventory,
  ...plant,
  interventions,
  preventivePlans,
  procedures,
  timeEntries,
};

export const WRITABLE_COLLECTIONS = Object.keys(ACTIONS_BY_COLLECTION);

/** By names such as `interventions.start`. */
export const ACTIONS = new Map<string, Action>(
  Object.entries({ ...ACTIONS_BY_COLLECTION, attention }).flatMap(([group, actions]) =>
    Object.entries(actions).map(([name, action]) => [`${group}.${name}`, action] as const),
  ),
);

/** What the administrator does before the faults begin, so that every action has records to use. */
export const SETUP_ACTION_NAMES = Object.entries({
  'locations.create': 4,
  'equipment.create': 5,
  'procedures.create': 1,
  'interventions.create': 4,
  'meters.create': 1,
  'preventivePlans.create': 1,
  'items.create': 2,
  'stores.create': 2,
  'stockMoves.receive': 2,
  'questionnaires.create': 1,
  'questionnaires.publish': 1,
  'chatThreads.create': 1,
  'customers.create': 1,
  'suppliers.create': 1,
  'quotes.create': 1,
  'orders.create': 1,
  'contracts.create': 1,
}).flatMap(([name, count]) => Array<string>(count).fill(name));
