import { COMMERCIAL_COLLECTIONS } from '@/data/commercial';
import type { ModuleName } from '@/data/modules';
import type { AccessGrant } from '@/lib/database/tables/organisations';
import { isInAudience, type Viewer } from '@/lib/viewer';

import { canUseCommercial, canViewCommercial, listPartyTypes } from './rights';

const ALL_MODULES: ModuleName[] = ['sales', 'purchasing', 'contracts'];
const QUOTE = { id: 'quote', partyType: 'customer', partyId: 'dairy' } as const;

function buildViewer(grant: Partial<AccessGrant> | null, enabledModules = ALL_MODULES) {
  const grants = grant ? [{ right: 'view', scopeCollection: null, ...grant }] : [];
  return { isManager: false, organisation: { enabledModules }, grants } as Viewer;
}

function buildManager(enabledModules: ModuleName[]) {
  return { ...buildViewer(null, enabledModules), isManager: true };
}

function listVisibleCollections(viewer: Viewer) {
  return COMMERCIAL_COLLECTIONS.filter((name) => canViewCommercial(viewer, name)).join(' ');
}

test.each([
  [null, ''],
  [{ scope: 'sales' }, 'customers quotes invoices orders'],
  [{ scope: 'contracts' }, 'customers suppliers contracts'],
  [{ scope: 'dairy', scopeCollection: 'customers' }, 'customers quotes invoices orders contracts'],
  [{ scope: 'quote', scopeCollection: 'quotes' }, 'customers suppliers quotes'],
  [{ scope: 'pump', scopeCollection: 'equipment' }, ''],
])('a technician with the grant %j sees "%s"', (grant, expectedCollections) => {
  expect(listVisibleCollections(buildViewer(grant))).toBe(expectedCollections);
});

test.each([
  [{ scope: 'sales', right: 'view' }, false],
  [{ scope: 'sales', right: 'use' }, true],
  [{ scope: 'purchasing', right: 'use' }, false],
  [{ scope: 'dairy', scopeCollection: 'customers', right: 'use' }, true],
  [{ scope: 'quote', scopeCollection: 'quotes', right: 'use' }, true],
  [{ scope: 'other', scopeCollection: 'quotes', right: 'use' }, false],
] as const)('with the grant %j, changing a customer’s quote is %s', (grant, isAllowed) => {
  expect(canUseCommercial(buildViewer(grant), 'quotes', QUOTE)).toBe(isAllowed);
});

test('a manager has only the side whose module is on', () => {
  const manager = buildManager(['purchasing', 'contracts']);

  expect(listPartyTypes(manager, 'contracts', 'use')).toEqual(['supplier']);
});

test('contracts alone open nothing, since they need a party', () => {
  expect(isInAudience(buildManager(['contracts']), { commercial: 'any' })).toBe(false);
});
