/** Works out whether someone holds a right, from the records that this device has. */
import { and, eq } from 'drizzle-orm';

import { canUseCommercial } from '@/features/commercial';
import { canUseEquipment } from '@/features/equipment';
import { matchUsableLocation } from '@/features/locations';
import type { Orm } from '@/lib/database/database';
import { findRow } from '@/lib/database/queries';
import { locations } from '@/lib/database/tables/locations';
import { hasGrant, loadViewer, type Viewer } from '@/lib/viewer';

import { getGrantEnd, type GrantValues, holdsModule, OPEN_MODULES } from './rules';

type Access = Pick<GrantValues, 'kind' | 'scope' | 'right'>;

export async function holdsAccess(
  orm: Orm,
  viewer: Viewer,
  { kind, scope, right }: Access,
  until: string,
): Promise<boolean> {
  // The helpers below ask about `use`, so every grant that suffices is presented as one.
  const grants = viewer.grants
    .filter((grant) => grant.until >= until && (grant.right === 'use' || right === 'view'))
    .map((grant) => ({ ...grant, right: 'use' as const }));
  const holder = { ...viewer, grants };

  if (holder.isManager || hasGrant(holder, scope, 'use')) return true;
  switch (kind) {
    case 'module':
      return holdsModule(holder, scope, 'use');
    case 'equipment':
      return canUseEquipment(orm, holder, scope);
    case 'locations': {
      const isHeld = and(eq(locations.id, scope), matchUsableLocation(locations.id, holder));
      return (await orm.$count(locations, isHeld)) > 0;
    }
    case 'interventions': {
      if (hasGrant(holder, 'interventions', 'use')) return true;
      const intervention = await findRow(orm, 'interventions', scope);
      return intervention !== null && canUseEquipment(orm, holder, intervention.equipmentId);
    }
    case 'customers':
    case 'suppliers': {
      // A grant on a party also opens its contracts.
      const modules = [kind === 'customers' ? 'sales' : 'purchasing', 'contracts'];
      return modules.every((module) => hasGrant(holder, module, 'use'));
    }
    default: {
      const row = await findRow(orm, kind, scope);
      return row !== null && canUseCommercial(holder, kind, row);
    }
  }
}

/** A technician's device lacks the grants between other people, so it can miss some access. */
export async function isAlreadyHeld(
  orm: Orm,
  organisationId: string,
  values: GrantValues,
): Promise<boolean> {
  if (values.right === 'view' && OPEN_MODULES.includes(values.scope)) return true;
  const colleague = await loadViewer(orm, { organisationId, userId: values.toUserId });
  return colleague !== null && holdsAccess(orm, colleague, values, getGrantEnd(values.lastDay));
}
