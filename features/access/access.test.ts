import { randomUUID } from 'node:crypto';

import type { Row } from '@/lib/database/collections';
import { loadViewer } from '@/lib/viewer';
import {
  buildUserFields,
  createTestDevice,
  insertRow,
  ORGANISATION_ID,
  readRow,
  USER_ID,
} from '@/tests/support/device';

import { isAlreadyHeld } from './holdings';
import { createGrant } from './mutations';
import { listGrants } from './queries';
import { getGrantEnd, type GrantValues, listShareableModules } from './rules';

const LAST_DAY = '2099-06-15';

/** Neither the user nor their colleague has any location. */
async function createSharing(organisation?: Partial<Row<'organisations'>>) {
  const { workspace } = await createTestDevice({ user: { locationIds: [] }, organisation });
  const { read } = workspace.database;
  const site = await insertRow(workspace, 'locations', { name: 'South' });
  const fan = await insertRow(workspace, 'equipment', { name: 'Fan', locationId: site.id });
  const addColleague = (locationIds: string[]) =>
    insertRow(workspace, 'users', buildUserFields({ locationIds }));
  const colleague = await addColleague([]);
  const values: GrantValues = {
    kind: 'equipment',
    scope: fan.id,
    toUserId: colleague.id,
    right: 'view',
    lastDay: LAST_DAY,
  };
  const getViewer = async () => (await read((orm) => loadViewer(orm, workspace.account)))!;
  return {
    workspace,
    site,
    colleague,
    addColleague,
    addGrant: (overrides: Partial<Row<'accessGrants'>> = {}) =>
      insertRow(workspace, 'accessGrants', {
        fromUserId: randomUUID(),
        toUserId: USER_ID,
        scope: fan.id,
        scopeCollection: 'equipment',
        right: 'view',
        until: getGrantEnd(LAST_DAY),
        ...overrides,
      }),
    share: async (overrides?: Partial<GrantValues>) =>
      createGrant(workspace, await getViewer(), { ...values, ...overrides }),
    isHeld: (overrides?: Partial<GrantValues>) =>
      read((orm) => isAlreadyHeld(orm, ORGANISATION_ID, { ...values, ...overrides })),
    list: async (now = new Date().toISOString()) => {
      const viewer = await getViewer();
      return read((orm) => listGrants(orm, viewer, now, { limit: 40, offset: 0 }));
    },
  };
}

test('a grant can be passed on with the same right and end', async () => {
  const { workspace, addGrant, share } = await createSharing();
  await addGrant();

  const id = await share();

  expect(await readRow(workspace, 'accessGrants', id)).toMatchObject({ fromUserId: USER_ID });
});

test.each([
  ['a stronger right', { right: 'use' }, 'access.exceedsOwnRight'],
  ['a later end', { lastDay: '2099-06-16' }, 'access.exceedsOwnEnd'],
  ['a wider scope', { kind: 'module', scope: 'equipment' }, 'access.exceedsOwnRight'],
] as const)('a grant cannot be passed on with %s', async (_name, overrides, messageKey) => {
  const { addGrant, share } = await createSharing();
  await addGrant();

  await expect(share(overrides)).rejects.toMatchObject({ messageKey });
});

test('the sales module alone cannot pass on a customer, which includes its contracts', async () => {
  const { workspace, addGrant, share } = await createSharing();
  const customer = await insertRow(workspace, 'customers', { name: 'Dairy' });
  await addGrant({ scope: 'sales', scopeCollection: null });

  await expect(share({ kind: 'customers', scope: customer.id })).rejects.toMatchObject({
    messageKey: 'access.exceedsOwnRight',
  });
});

test('a colleague already holds the equipment of their locations', async () => {
  const { site, addColleague, isHeld } = await createSharing();

  const { id: toUserId } = await addColleague([site.id]);

  expect(await isHeld({ toUserId })).toBe(true);
});

test.each([
  [{}, true],
  [{ right: 'use' }, false],
  [{ lastDay: '2099-06-16' }, false],
] as const)("a colleague's view grant covers %j: %s", async (overrides, expected) => {
  const { colleague, addGrant, isHeld } = await createSharing();

  await addGrant({ toUserId: colleague.id });

  expect(await isHeld(overrides)).toBe(expected);
});

test('import and export cannot be shared', async () => {
  const { workspace } = await createTestDevice({
    user: { role: 'manager' },
    organisation: { enabledModules: ['inventory', 'sales', 'importExport'] },
  });

  const viewer = await workspace.database.read((orm) => loadViewer(orm, workspace.account));

  expect(listShareableModules(viewer!)).toEqual(['inventory', 'sales']);
});

test('received grants are listed before given ones', async () => {
  const { colleague, addGrant, list } = await createSharing();
  await addGrant({ fromUserId: USER_ID, toUserId: colleague.id });
  await addGrant();

  expect(await list()).toMatchObject([
    { section: 'received', recordName: 'Fan' },
    { section: 'given', recordName: 'Fan' },
  ]);
});

test('a grant past its end is not listed', async () => {
  const { addGrant, list } = await createSharing();
  await addGrant();

  expect(await list('2099-06-17T12:00:00.000Z')).toEqual([]);
});

test('a grant on a disabled module is not listed', async () => {
  const { addGrant, list } = await createSharing({ enabledModules: ['equipment'] });
  await addGrant({ scope: 'planning', scopeCollection: null });

  expect(await list()).toEqual([]);
});
