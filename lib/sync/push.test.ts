import { delayReply, failWithStatus, type Fault, loseReply } from '@/dev/stand-ins/server';
import { SessionExpiredError } from '@/lib/api/errors';
import { readOutbox, readRow, readRows } from '@/tests/support/device';
import { createSyncedDevice } from '@/tests/support/sync';

import { PUSH_BATCH_SIZE, pushOutbox } from './push';
import { saveChanges } from './save-changes';

const showCaptivePortal: Fault = async () => new Response('<html>Log in to Wi-Fi</html>');
const replyWithForeignJson: Fault = async () => new Response('{"status":"ok"}');

test.each([
  ['a 503', failWithStatus(503)],
  ['a 429', failWithStatus(429)],
  ['a lost reply', loseReply],
  ['a captive portal', showCaptivePortal],
  ["a proxy's JSON", replyWithForeignJson],
])('%s leaves entries queued and counts an attempt', async (_name, fault) => {
  const { workspace, server, createLocation, sync } = await createSyncedDevice();
  await createLocation('Yard');
  server.injectFault('/sync/push', fault);

  await expect(sync()).rejects.toThrow();

  expect(await readOutbox(workspace)).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

test('after a lost reply, the entry is sent again under the same id', async () => {
  const { server, createLocation, sync } = await createSyncedDevice();
  await createLocation('Yard');
  server.injectFault('/sync/push', loseReply);
  await expect(sync()).rejects.toThrow();

  await sync();

  const [first, second] = server.sync.receivedEntries;
  expect(second).toEqual(first);
});

test('a large outbox goes in batches, in order', async () => {
  const { workspace, server, sync } = await createSyncedDevice();
  const names = Array.from({ length: 2 * PUSH_BATCH_SIZE + 1 }, (_, index) => `Bay ${index}`);
  await saveChanges(workspace, async (writer) => {
    for (const name of names) await writer.create('locations', { name });
  });

  await sync();

  expect(server.sync.receivedEntries).toMatchObject(names.map((name) => ({ payload: { name } })));
  expect(server.requestedPaths.filter((path) => path === '/sync/push')).toHaveLength(3);
});

test.each([400, 413])('a %d halves the batch down to the one refused entry', async (status) => {
  const { workspace, server, createLocation, sync } = await createSyncedDevice();
  for (const name of ['A', 'B', 'Refused', 'C', 'D']) await createLocation(name);
  const refuseOne: Fault = (respond, init) =>
    String(init.body).includes('Refused') ? failWithStatus(status)(respond, init) : respond();
  server.injectFault('/sync/push', refuseOne, Infinity);

  await sync();

  const states = (await readOutbox(workspace)).map((entry) => entry.state);
  expect(states).toEqual([
    'acknowledged',
    'acknowledged',
    'rejected',
    'acknowledged',
    'acknowledged',
  ]);
});

test("a refused edit gives way to the server's value", async () => {
  const { server, editWork, readWork, sync } = await createSyncedDevice();
  await editWork({ title: 'Too large' });
  server.injectFault('/sync/push', failWithStatus(413));

  await sync();

  expect((await readWork()).title).toBe('Replace seal');
});

test('a report edited while its push is in flight is sent too, on the right base', async () => {
  const { server, editWork, sync } = await createSyncedDevice();
  await editWork({ report: 'First' });
  server.injectFault(
    '/sync/push',
    delayReply(() => editWork({ report: 'Second' })),
  );

  await sync();

  expect(server.sync.receivedEntries).toMatchObject([
    { payload: { report: 'First' }, baseValues: { report: '' } },
    { payload: { report: 'Second' }, baseValues: { report: 'First' } },
  ]);
});

test("a result's record does not hide the edits that are still queued", async () => {
  const { server, editWork, readWork, sync } = await createSyncedDevice();
  await editWork({ report: 'First' });
  server.injectFault(
    '/sync/push',
    delayReply(() => editWork({ report: 'Second' })),
  );
  server.injectFault('/sync/push', failWithStatus(503));

  await expect(sync()).rejects.toThrow();

  expect((await readWork()).report).toBe('Second');
});

test('a null record deletes the row', async () => {
  const { workspace, server, workId, editWork, readWork } = await createSyncedDevice();
  await editWork({ report: 'Mine' });
  server.sync.hideRecord(workId);
  server.sync.cannedOutcome = () => ({ status: 'ok' });

  await pushOutbox(workspace);

  expect(await readWork()).toBeNull();
});

test('a record that is created, pushed and deleted is gone after a pull', async () => {
  const { workspace, server, createLocation, sync } = await createSyncedDevice();
  const id = await createLocation('Yard');
  await pushOutbox(workspace);
  const row = (await readRow(workspace, 'locations', id))!;
  await saveChanges(workspace, (writer) => writer.delete('locations', row));

  await sync();

  expect(await readRows(workspace, 'locations')).toEqual([]);
  expect(server.sync.getRecord(id)?.deleted).toBe(true);
});

test('an expired access token is refreshed without the user', async () => {
  const { server, createLocation, countPending, sync } = await createSyncedDevice();
  await createLocation('Yard');
  server.auth.expireAccessToken();

  await sync();

  expect(await countPending()).toBe(0);
});

test('a refused refresh ends the session and keeps the outbox', async () => {
  const { server, createLocation, countPending, sync } = await createSyncedDevice();
  await createLocation('Yard');
  server.auth.expireAccessToken();
  server.auth.refusesRefresh = true;

  await expect(sync()).rejects.toThrow(SessionExpiredError);

  expect(await countPending()).toBe(1);
});

test.each([400, 503])(
  'a refresh that fails with %d neither ends the session nor rejects work',
  async (status) => {
    const { server, createLocation, countPending, sync } = await createSyncedDevice();
    await createLocation('Yard');
    server.auth.expireAccessToken();
    server.injectFault('/auth/token', failWithStatus(status));

    await expect(sync()).rejects.not.toThrow(SessionExpiredError);

    expect(await countPending()).toBe(1);
  },
);
