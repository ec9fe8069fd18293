/** The steps of a scenario that are not a user's work: faults, and what happens around them. */
import type { Device } from './device';
import type { Random } from './random';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './scheduler';
import type { World } from './world';

/** With the clock offsets, this stays within the 30 days for which devices keep their work. */
const MAX_BACKUP_AGE_MS = 15 * DAY_MS;
const CLOCK_OFFSETS_MS = [3 * SECOND_MS, 10 * MINUTE_MS, 2 * HOUR_MS, 5 * DAY_MS];

type Event = (world: World, device: Device, random: Random) => Promise<void>;

/** A push runs from a dozen statements to hundreds. */
function pickStatementCount(random: Random): number | null {
  return random.pickOne([null, random.getInteger(0, 12), random.getInteger(6, 40), 10_000]);
}

export const EVENTS = {
  /** As after a live update, or "Sync now". */
  sync: (_world, device) => device.syncNow(),

  async goOffline({ context }, device, random) {
    const { network } = device.phone;
    if (!(await network.isOnline())) return;
    context.tally.add('Faults', 'offline spell');
    network.setOnline(false);
    await context.scheduler.sleep(random.getInteger(SECOND_MS, 2 * MINUTE_MS));
    network.setOnline(true);
  },

  /** Tokens and grants expire, and every device that is offline stays so for as long. */
  async skipTime({ context, devices }, _device, random) {
    const durationMs = random.pickOne([HOUR_MS, HOUR_MS, DAY_MS, DAY_MS, 3 * DAY_MS, 100 * DAY_MS]);
    context.scheduler.skipTime(durationMs);
    for (const { phone } of devices) {
      if (durationMs >= DAY_MS && !(await phone.network.isOnline())) {
        context.tally.add('Faults', 'offline for 1 to 100 days');
      }
    }
  },

  async setClock({ context }, device, random) {
    context.tally.add('Faults', 'wrong clock');
    device.clockOffsetMs = random.pickOne(CLOCK_OFFSETS_MS) * random.pickOne([-1, 1]);
  },

  async killApp(_world, device, random) {
    device.killAfter(random.getInteger(0, random.pickOne([30, 300])));
  },

  async killServer({ context, network }, _device, random) {
    network.armedInterruption ??= {
      kind: 'kill',
      route: '/sync/push',
      statementCount: pickStatementCount(random),
      onStart: () => context.tally.add('Faults', 'server killed in a push'),
    };
  },

  /** Holds a request inside its transaction while the other devices push and pull. */
  async pauseRequest(world, _device, random) {
    const { context, network, server, devices } = world;
    if (world.isPausing || network.armedInterruption) return;
    world.isPausing = true;
    const route = random.pickOne(['/sync/push', '/sync/push', '/sync/pull']);
    const statementCount = pickStatementCount(random) ?? 10_000;
    await new Promise<void>((onStart) => {
      network.armedInterruption = { kind: 'pause', route, statementCount, onStart };
    });
    context.tally.add('Faults', `concurrent requests during ${route}`);
    const durationMs = random.pickOne([3, 8, 15, 70]) * SECOND_MS;
    await context.scheduler.sleep(durationMs / 2);
    for (const device of devices) if (random.getBoolean()) void device.syncNow();
    await context.scheduler.sleep(durationMs / 2);
    await server.resume();
    world.isPausing = false;
  },

  revokeSessions: ({ server }, device) => server.control('revoke-sessions', device.account),

  runJobs: ({ server }) => server.control('jobs'),

  /** Takes a backup, or restores the one that an earlier step took. */
  async backUpOrRestore(world) {
    const { scheduler, tally } = world.context;
    if (scheduler.getTimeMs() - world.backupTimeMs > MAX_BACKUP_AGE_MS) {
      world.backupTimeMs = scheduler.getTimeMs();
      return world.server.saveBackup();
    }
    tally.add('Faults', 'backup restored');
    await world.server.restoreBackup();
  },
} satisfies Record<string, Event>;

export type EventName = keyof typeof EVENTS;

export const EVENT_WEIGHTS: Record<EventName, number> = {
  sync: 10,
  goOffline: 10,
  skipTime: 3,
  setClock: 4,
  killApp: 8,
  killServer: 2,
  pauseRequest: 5,
  revokeSessions: 1,
  runJobs: 2,
  backUpOrRestore: 3,
};
