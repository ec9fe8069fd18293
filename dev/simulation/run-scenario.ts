import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { updateUser } from '@/features/administration/mutations';
import { locations } from '@/lib/database/tables/locations';
import { users } from '@/lib/database/tables/organisations';
import { SYNC_INTERVAL_MS } from '@/lib/sync/engine';

import { SETUP_ACTION_NAMES } from './actions';
import { retryFailedUploads } from './actions/attention';
import type { RunContext } from './context';
import type { Device } from './device';
import { EVENTS, type EventName } from './events';
import { checkInvariants, describeUnsentWork } from './invariants';
import { Random } from './random';
import type { Scenario, Step } from './scenario';
import { Scheduler, SECOND_MS } from './scheduler';
import type { Stack } from './stack';
import type { Tally } from './tally';
import { World } from './world';

/** Every device syncs by itself at least once in a round. */
const ROUND_MS = SYNC_INTERVAL_MS + 30 * SECOND_MS;
const MAX_ROUND_COUNT = 6;

/** The administrator creates a small plant, and limits each technician to one location. */
async function setUpPlant(world: World, random: Random): Promise<void> {
  const [administrator] = world.devices as [Device];
  const { workspace, orm, phone } = administrator;
  assert(workspace);
  phone.network.setOnline(false);
  for (const name of SETUP_ACTION_NAMES) {
    assert(await world.tryAction(name, administrator, random), `Setup action ${name} failed.`);
  }
  const sites = await orm.select().from(locations).orderBy(locations.id);
  for (const user of await orm.select().from(users).orderBy(users.id)) {
    if (user.role === 'manager') continue;
    await updateUser(workspace, user, { locationIds: [random.pickOne(sites).id] });
  }
  phone.network.setOnline(true);
  for (const device of world.devices) await device.syncNow();
}

/** An action goes to the first device that offers it, starting from the step's own. */
async function runStep(world: World, { name, deviceIndex, seed }: Step): Promise<void> {
  const random = new Random(seed);
  const devices = [...world.devices.slice(deviceIndex), ...world.devices.slice(0, deviceIndex)];
  if (name in EVENTS) {
    const [device] = devices as [Device];
    world.context.trace(device.name, () => `event ${name}`);
    return EVENTS[name as EventName](world, device, random);
  }
  for (const device of devices) if (await world.tryAction(name, device, random)) return;
}

/** Stops injecting faults. Those under way, such as an offline spell, end by themselves. */
function stopFaults({ network, devices }: World): void {
  network.faultRate = 0;
  network.armedInterruption = undefined;
  for (const device of devices) device.killAfter(Infinity);
}

/**
 * Waits for a round in which nothing changes. Nobody taps "Sync now": users only retry the uploads
 * that the app has given up on.
 */
async function waitUntilSettled({ context, server, devices }: World): Promise<void> {
  let previousChangeNumber: number | undefined;
  let obstacles: string[] = [];
  for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount += 1) {
    await context.scheduler.sleep(ROUND_MS);
    const { value } = await server.control<{ value: number }>('change-number');
    obstacles = value === previousChangeNumber ? [] : ['The server is still changing.'];
    previousChangeNumber = value;
    for (const device of devices) {
      if (device.workspace) await retryFailedUploads(device.workspace);
      obstacles.push(...(await describeUnsentWork(device)));
    }
    if (obstacles.length === 0) return;
  }
  assert.fail(`Stall: ${obstacles.join('\n')}`);
}

async function playScenario(world: World, scenario: Scenario, random: Random): Promise<void> {
  const { scheduler } = world.context;
  await world.start(scenario.pageSize);
  await setUpPlant(world, random);
  world.network.faultRate = scenario.faultRate;
  for (const step of scenario.steps) {
    scheduler.runInBackground(runStep(world, step));
    await scheduler.sleep(step.gapMs);
  }
  stopFaults(world);
  await waitUntilSettled(world);
  await checkInvariants(world);
}

/** Throws if the run breaks an invariant. */
export async function runScenario(
  scenario: Scenario,
  { stack, tally, isTracing }: { stack: Stack; tally: Tally; isTracing: boolean },
): Promise<void> {
  const random = new Random(scenario.seed);
  const scheduler = new Scheduler(random.fork());
  const context: RunContext = {
    scheduler,
    tally,
    directory: mkdtempSync(path.join(tmpdir(), 'rivetlog-simulation-')),
    trace(source, describe) {
      if (isTracing) console.log(new Date(scheduler.getTimeMs()).toISOString(), source, describe());
    },
  };
  const world = new World(context, stack, random.fork());
  try {
    await scheduler.runUntil(playScenario(world, scenario, random.fork()));
  } finally {
    await world.stop().finally(() => scheduler.uninstall());
    rmSync(context.directory, { recursive: true });
  }
}
