import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { replyWithError } from '@/dev/stand-ins/replies';
import { delayReply } from '@/dev/stand-ins/server';
import { searchRecords } from '@/lib/database/search';
import { locations } from '@/lib/database/tables/locations';
import { createTestDevice, readRow, readRows } from '@/tests/support/device';
import { createSyncedDevice, pullPage, type SyncedDevice } from '@/tests/support/sync';

import { downloadPage, SLICE_SIZE, storePage } from './pull';
import { saveChanges } from './save-changes';
import { loadSyncState } from './state';
import { synchronizeRecords } from './synchronize';

/** Two slices, with room in the page for other records. */
const LARGE_PAGE_SIZE = 2 * SLICE_SIZE - 100;

function addServerLocations({ server }: SyncedDevice, count: number) {
  const ids = Array.from({ length: count }, () => randomUUID());
  for (const id of ids) server.sync.storeRecord('locations', { id, name: 'Bay' });
  return ids;
}

/** Stores the next page, and calls `interrupt` once its first slice is committed. */
async function interruptPage(device: SyncedDevice, interrupt: () => Promise<unknown>) {
  const { workspace } = device;
  const storing = storePage(workspace, await downloadPage(workspace));
  while ((await workspace.database.read((orm) => orm.$count(locations))) === 0);
  await Promise.allSettled([interrupt(), storing]);
  return storing;
}

describe('a large page', () => {
  test('lets a waiting save go before its last slice', async () => {
    const device = await createSyncedDevice();
    addServerLocations(device, LARGE_PAGE_SIZE);
    let rowCountAtSave = 0;

    await interruptPage(device, () =>
      saveChanges(device.workspace, async ({ orm }) => {
        rowCountAtSave = await orm.$count(locations);
      }),
    );

    expect(rowCountAtSave).toBeLessThan(LARGE_PAGE_SIZE);
    expect(await readRows(device.workspace, 'locations')).toHaveLength(LARGE_PAGE_SIZE);
  });

  test('leaves a save between its slices fully durable', async () => {
    const device = await createSyncedDevice();
    addServerLocations(device, LARGE_PAGE_SIZE);
    let setting;

    await interruptPage(device, () =>
      saveChanges(device.workspace, async ({ orm }) => {
        setting = await orm.get(sql`pragma synchronous`);
      }),
    );

    expect(setting).toEqual([2]);
  });

  test('keeps the old cursor if a later slice fails', async () => {
    const device = await createSyncedDevice();
    const { cursor } = await device.workspace.database.read(loadSyncState);
    addServerLocations(device, LARGE_PAGE_SIZE);
    device.server.sync.storeRecord('locations', { id: randomUUID(), name: null as never });

    await expect(interruptPage(device, async () => {})).rejects.toThrow();

    expect(await device.workspace.database.read(loadSyncState)).toMatchObject({ cursor });
  });

  test('that failed leaves no row that the next download does not deliver', async () => {
    const device = await createSyncedDevice();
    const [hiddenId = ''] = addServerLocations(device, LARGE_PAGE_SIZE);
    const invalidId = randomUUID();
    device.server.sync.storeRecord('locations', { id: invalidId, name: null as never });
    device.server.sync.changeScope();
    await pullPage(device.workspace);
    await expect(interruptPage(device, async () => {})).rejects.toThrow();
    [hiddenId, invalidId].forEach((id) => device.server.sync.hideRecord(id));

    await device.sync();

    expect(await readRow(device.workspace, 'locations', hiddenId)).toBeNull();
  });
});

test('a reset deletes the undelivered rows of every slice', async () => {
  const device = await createSyncedDevice();
  const [keptId, ...hiddenIds] = addServerLocations(device, 2 * SLICE_SIZE + 1);
  await device.sync();
  hiddenIds.forEach((id) => device.server.sync.hideRecord(id));
  device.server.sync.changeScope();

  await device.sync();

  expect(await readRows(device.workspace, 'locations')).toMatchObject([{ id: keptId }]);
});

test('a reset deletes the undelivered rows of epoch 0', async () => {
  const { server, workspace } = await createTestDevice();
  const id = randomUUID();
  server.sync.storeRecord('locations', { id, name: 'Bay' });
  await synchronizeRecords(workspace);
  server.sync.hideRecord(id);
  server.sync.changeScope();

  await synchronizeRecords(workspace);

  expect(await readRows(workspace, 'locations')).toEqual([]);
});

test('one page inserts, changes an indexed field and changes another field', async () => {
  const device = await createSyncedDevice();
  const { server, workspace } = device;
  const [movedId = '', renamedId = ''] = addServerLocations(device, 2);
  await device.sync();
  server.sync.storeRecord('locations', { id: movedId, name: 'Dock', parentId: renamedId });
  server.sync.storeRecord('locations', { id: renamedId, name: 'Dock 🏭 "é"' });
  server.sync.storeRecord('locations', { id: randomUUID(), name: 'Dock, new' });

  await device.sync();

  const rows = await workspace.database.read((orm) =>
    searchRecords(orm, 'locations', 'dock', { limit: 10, offset: 0 }),
  );
  expect(rows).toMatchObject([
    { name: 'Dock', parentId: renamedId },
    { name: 'Dock 🏭 "é"', parentId: null },
    { name: 'Dock, new' },
  ]);
});

test('the next page is requested before the current one is stored', async () => {
  const device = await createSyncedDevice();
  addServerLocations(device, 2);
  device.server.sync.pageSize = 1;
  device.server.requestedPaths.length = 0;
  const requestCounts: number[] = [];
  device.workspace.database.subscribe((changedTables) => {
    if (changedTables.has('locations')) requestCounts.push(device.server.requestedPaths.length);
  });

  await device.sync();

  expect(requestCounts).toEqual([2, 2]);
});

/** Answers pulls without a turn of the event loop, so each page arrives while the last is stored. */
function answerPullsAtOnce({ server, services }: SyncedDevice, beforePull = () => {}) {
  server.sync.pageSize = 1;
  services.fetch = async (url) => {
    beforePull();
    const cursor = new URL(url).searchParams.get('since');
    const body = new TextEncoder().encode(JSON.stringify(server.sync.pull(cursor)));
    return { ok: true, status: 200, arrayBuffer: async () => body.buffer } as Response;
  };
}

test('pages that have already arrived share a commit, except the first and the last', async () => {
  const device = await createSyncedDevice();
  addServerLocations(device, 5);
  answerPullsAtOnce(device);
  let commitCount = 0;
  device.workspace.database.subscribe((changedTables) => {
    if (changedTables.has('locations')) commitCount += 1;
  });

  await device.sync();

  expect(commitCount).toBe(3);
  expect(await readRows(device.workspace, 'locations')).toHaveLength(5);
});

test('a reset that arrives during a shared commit is applied', async () => {
  const device = await createSyncedDevice();
  const [hiddenId = ''] = addServerLocations(device, 5);
  let pullCount = 0;
  answerPullsAtOnce(device, () => {
    pullCount += 1;
    if (pullCount !== 4) return;
    device.server.sync.hideRecord(hiddenId);
    device.server.sync.changeScope();
  });

  await device.sync();

  expect(await readRows(device.workspace, 'locations')).toHaveLength(4);
});

test('a page that was read before a push does not undo the pushed edit', async () => {
  const device = await createSyncedDevice();
  const { server, workspace, workId } = device;
  addServerLocations(device, 1);
  server.sync.storeRecord('interventions', { id: workId, title: 'Theirs' });
  addServerLocations(device, 1);
  server.sync.pageSize = 1;
  server.injectFault(
    '/sync/pull',
    delayReply(() => device.editWork({ report: 'Mine' })),
  );
  const reports: Promise<string>[] = [];
  workspace.database.subscribe(() => reports.push(device.readWork().then(({ report }) => report)));

  await device.sync();

  expect(new Set(await Promise.all(reports))).toEqual(new Set(['Mine']));
});

test("a refused pull throws the server's error code", async () => {
  const { server, sync } = await createSyncedDevice();
  server.injectFault('/sync/pull', async () => replyWithError(403, 'forbidden'));

  await expect(sync()).rejects.toMatchObject({ status: 403, code: 'forbidden' });
});

test.each(['<html>Wi-Fi sign-in</html>', '{"status":"ok"}', ''])(
  'the reply %j fails the sync, and changes nothing',
  async (body) => {
    const { server, workspace, sync } = await createSyncedDevice();
    const state = await workspace.database.read(loadSyncState);
    server.injectFault('/sync/pull', async () => new Response(body));

    await expect(sync()).rejects.toThrow();

    expect(await workspace.database.read(loadSyncState)).toEqual(state);
  },
);
