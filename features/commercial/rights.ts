/** Who may see and change commercial records. The server enforces the same rights. */
import {
  type CommercialCollection,
  getCommercialModule,
  PARTY_MODULES,
  PARTY_TYPES,
  type PartyType,
} from '@/data/commercial';
import {
  canViewCommercial,
  hasGrant,
  isInAudience,
  isModuleEnabled,
  type Viewer,
} from '@/lib/viewer';

export { canViewCommercial };

/** With `partyId`, a `use` grant on that party counts too. */
export function canCreateCommercial(
  viewer: Viewer,
  collection: CommercialCollection,
  partyType: PartyType,
  partyId?: string | null,
): boolean {
  const module = getCommercialModule(collection, partyType);
  return (
    isModuleEnabled(viewer, module) &&
    isModuleEnabled(viewer, PARTY_MODULES[partyType]) &&
    (isInAudience(viewer, { module, role: 'manager' }) ||
      (!!partyId && hasGrant(viewer, partyId, 'use')))
  );
}

/** `row` is a quote, an invoice, an order or a contract. */
export function canUseCommercial(
  viewer: Viewer,
  collection: CommercialCollection,
  row: { id: string; partyType: PartyType; partyId?: string },
): boolean {
  return (
    canCreateCommercial(viewer, collection, row.partyType, row.partyId) ||
    (canViewCommercial(viewer, collection, row.partyType) && hasGrant(viewer, row.id, 'use'))
  );
}

/** Lists the party types whose records the user may see (`view`) or create (`use`). */
export function listPartyTypes(
  viewer: Viewer,
  collection: CommercialCollection,
  right: 'view' | 'use',
): PartyType[] {
  const hasRight = right === 'view' ? canViewCommercial : canCreateCommercial;
  return PARTY_TYPES.filter((partyType) => hasRight(viewer, collection, partyType));
}
