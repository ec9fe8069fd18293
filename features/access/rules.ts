import { endOfDay, parseISO } from 'date-fns';
import { z } from 'zod';

import { COMMERCIAL_ICONS, isCommercialCollection } from '@/data/commercial';
import type { IconName } from '@/data/icons';
import { type Audience, MODULE_ICONS, type ModuleName } from '@/data/modules';
import type { AccessGrant } from '@/lib/database/tables/organisations';
import { requiredChoice, withMessage } from '@/lib/validation';
import { hasGrant, isInAudience, type Viewer } from '@/lib/viewer';

export const RIGHTS = ['view', 'use'] as const;

export const SHAREABLE_COLLECTIONS = {
  equipment: { module: 'equipment', icon: MODULE_ICONS.equipment },
  interventions: { module: 'interventions', icon: MODULE_ICONS.interventions },
  locations: { module: 'equipment', icon: 'place' },
  customers: { commercial: 'customers', icon: COMMERCIAL_ICONS.customers },
  suppliers: { commercial: 'suppliers', icon: COMMERCIAL_ICONS.suppliers },
  quotes: { commercial: 'quotes', icon: COMMERCIAL_ICONS.quotes },
  invoices: { commercial: 'invoices', icon: COMMERCIAL_ICONS.invoices },
  orders: { commercial: 'orders', icon: COMMERCIAL_ICONS.orders },
  contracts: { commercial: 'contracts', icon: COMMERCIAL_ICONS.contracts },
} satisfies Record<string, Audience & { icon: IconName }>;

export type ShareableCollection = keyof typeof SHAREABLE_COLLECTIONS;
export type ScopeKind = ShareableCollection | 'module';

/** A technician with every location holds all that a grant on one of these gives. */
const LOCATION_SCOPED_MODULES = ['equipment', 'interventions', 'meters', 'documents'];
/** Everyone can view these without a grant. */
export const OPEN_MODULES = ['inventory', 'procedures'];

export function holdsModule(viewer: Viewer, module: string, right: AccessGrant['right']): boolean {
  return (
    viewer.isManager ||
    hasGrant(viewer, module, right) ||
    (viewer.user.locationIds === null && LOCATION_SCOPED_MODULES.includes(module))
  );
}

export function listShareableModules(viewer: Viewer): ModuleName[] {
  return viewer.organisation.enabledModules.filter(
    (module) => module !== 'importExport' && holdsModule(viewer, module, 'view'),
  );
}

export function listVisibleCollections(viewer: Viewer): ShareableCollection[] {
  return (Object.keys(SHAREABLE_COLLECTIONS) as ShareableCollection[]).filter((name) =>
    isInAudience(viewer, SHAREABLE_COLLECTIONS[name]),
  );
}

/** A commercial record is shared from its own screen, which passes its collection as `preset`. */
export function listScopeKinds(viewer: Viewer, preset?: ShareableCollection): ScopeKind[] {
  const collections = listVisibleCollections(viewer).filter(
    (name) => name === preset || !isCommercialCollection(name),
  );
  return listShareableModules(viewer).length > 0 ? [...collections, 'module'] : collections;
}

/** A grant includes the whole of its last day, in the device's time zone. */
export function getGrantEnd(lastDay: string): string {
  return endOfDay(parseISO(lastDay)).toISOString();
}

export interface GrantInput {
  kind: ScopeKind;
  /** A record id or a module name. */
  scope: string | null;
  toUserId: string | null;
  right: AccessGrant['right'];
  lastDay: string;
}

export interface GrantValues extends GrantInput {
  scope: string;
  toUserId: string;
}

export function buildGrantSchema(now: Date): z.ZodType<GrantValues, GrantInput> {
  return z.object({
    kind: z.custom<ScopeKind>(),
    scope: requiredChoice,
    toUserId: requiredChoice,
    right: z.enum(RIGHTS),
    lastDay: z
      .string()
      .refine((day) => getGrantEnd(day) > now.toISOString(), withMessage('access.dayIsPast')),
  });
}
