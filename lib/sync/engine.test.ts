import { failWithStatus, type Fault } from '@/dev/stand-ins/server';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/http';
import { addCleanup, readOutbox } from '@/tests/support/device';
import { addTestPhoto, createSyncedDevice } from '@/tests/support/sync';

import { getRetryDelayMs } from './backoff';
import { startSyncEngine, SYNC_INTERVAL_MS, TEXT_EDIT_DELAY_MS, WRITE_DELAY_MS } from './engine';

const FIRST_RETRY_MS = 2000;

const neverAnswer: Fault = (_respond, { signal }) =>
  new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));

const neverFinishBody: Fault = async () => new Response(new ReadableStream());

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

async function startEngine() {
  const device = await createSyncedDevice();
  const listener = { onStatusChange: jest.fn(), onSessionExpired: jest.fn() };
  const engine = startSyncEngine(device.workspace, listener);
  addCleanup(engine.stop);
  await engine.syncNow();
  device.server.requestedPaths.length = 0;
  listener.onStatusChange.mockClear();
  return { ...device, engine, listener };
}

test('a write is sent shortly afterwards', async () => {
  const { createLocation, countPending } = await startEngine();

  await createLocation('Yard');
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS + 1);

  expect(await countPending()).toBe(0);
});

test('typing is sent in one entry after a longer delay', async () => {
  const { server, editWork } = await startEngine();

  await editWork({ report: 'Seal' });
  await jest.advanceTimersByTimeAsync(TEXT_EDIT_DELAY_MS / 2);
  await editWork({ report: 'Seal replaced' });
  await jest.advanceTimersByTimeAsync(TEXT_EDIT_DELAY_MS);

  expect(server.sync.receivedEntries).toMatchObject([{ payload: { report: 'Seal replaced' } }]);
});

test('an idle app pulls once every five minutes', async () => {
  const { server } = await startEngine();

  await jest.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS + 1);

  expect(server.requestedPaths).toEqual(['/sync/pull', '/sync/pull']);
});

test('a scheduled sync runs after its delay', async () => {
  const { server, engine } = await startEngine();

  engine.scheduleSync(10_000);
  await jest.advanceTimersByTimeAsync(10_001);

  expect(server.requestedPaths).toEqual(['/sync/pull']);
});

test('the sync of a write replaces a scheduled one', async () => {
  const { server, engine, createLocation } = await startEngine();

  engine.scheduleSync(10_000);
  await createLocation('Yard');
  await jest.advanceTimersByTimeAsync(10_001);

  expect(server.requestedPaths).toEqual(['/sync/push', '/sync/pull']);
});

test('a sync that began earlier does not replace a scheduled one', async () => {
  const { server, engine } = await startEngine();
  server.injectFault('/sync/pull', (respond) => {
    engine.scheduleSync(10_000);
    return respond();
  });

  await engine.syncNow();
  await jest.advanceTimersByTimeAsync(10_001);

  expect(server.requestedPaths).toEqual(['/sync/pull', '/sync/pull']);
});

test('nothing is attempted while offline', async () => {
  const { workspace, services, createLocation } = await startEngine();
  services.network.setOnline(false);

  await createLocation('Yard');
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);

  expect(await readOutbox(workspace)).toMatchObject([{ attempts: 0, isSent: false }]);
});

test('reconnecting sends the outbox', async () => {
  const { services, createLocation, countPending } = await startEngine();
  services.network.setOnline(false);
  await createLocation('Yard');
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS + 1);

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(await countPending()).toBe(0);
});

test('three entries and one 503 drain without the user', async () => {
  const { server, createLocation, countPending } = await startEngine();
  server.injectFault('/sync/push', failWithStatus(503));

  for (const name of ['A', 'B', 'C']) await createLocation(name);
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS + FIRST_RETRY_MS + 1);

  expect(await countPending()).toBe(0);
});

test.each([
  ['without an answer', neverAnswer],
  ['whose response body never ends', neverFinishBody],
])('a request %s times out and is retried', async (_name, fault) => {
  const { server, createLocation, countPending } = await startEngine();
  server.injectFault('/sync/push', fault);

  await createLocation('Yard');
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS + REQUEST_TIMEOUT_MS + FIRST_RETRY_MS + 1);

  expect(await countPending()).toBe(0);
});

test('a file is uploaded while the pull is still unanswered', async () => {
  const device = await startEngine();
  device.server.injectFault('/sync/pull', neverAnswer);
  const upload = new Promise((resolve) => {
    device.server.injectFault('/media', (respond, { method }) => {
      resolve(method);
      return respond();
    });
  });

  await addTestPhoto(device, device.workId);
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS + 1);

  expect(await upload).toBe('POST');
});

test('one sync runs at a time, and simultaneous requests share it', async () => {
  const { server, engine } = await startEngine();

  await Promise.all([engine.syncNow(), engine.syncNow(), engine.syncNow()]);

  expect(server.requestedPaths).toEqual(['/sync/pull']);
});

test('the status says syncing for as long as a sync runs', async () => {
  const { engine, listener } = await startEngine();

  await engine.syncNow();

  const values = listener.onStatusChange.mock.calls.map(([status]) => status.isSyncing);
  expect(values.filter((value) => value !== undefined)).toEqual([true, false]);
});

test('a refused refresh is reported as an expired session', async () => {
  const { server, engine, listener } = await startEngine();
  server.auth.expireAccessToken();
  server.auth.refusesRefresh = true;

  await engine.syncNow();

  expect(listener.onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a stopped engine makes no more requests', async () => {
  const { server, engine, createLocation } = await startEngine();

  engine.stop();
  await createLocation('Yard');
  await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS + 1);

  expect(server.requestedPaths).toEqual([]);
});

test.each([
  [1, 2000],
  [3, 8000],
  [50, 300_000],
])(
  'after %d failures the delay is between half of %d ms and all of it',
  (failureCount, ceilingMs) => {
    const delayMs = getRetryDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(ceilingMs / 2);
    expect(delayMs).toBeLessThanOrEqual(ceilingMs);
  },
);
