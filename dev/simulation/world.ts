import type { Payload } from '@/lib/api/types';
import { RuleError } from '@/lib/errors';
import { loadViewer } from '@/lib/viewer';

import { ACTIONS } from './actions';
import { Actor, UnavailableError } from './actor';
import type { RunContext } from './context';
import { Device } from './device';
import { Network } from './network';
import type { Random } from './random';
import { SimulatedServer } from './server';
import type { Stack } from './stack';

const USERS: Payload<'users'>[] = [
  { displayName: 'admin', role: 'manager', isAdmin: true },
  { displayName: 'manager', role: 'manager' },
  { displayName: 'north', role: 'technician' },
  { displayName: 'south', role: 'technician' },
];
/** The last user has two devices. */
const USER_INDEXES_BY_DEVICE = { admin: 0, manager: 1, north: 2, south: 3, southTablet: 3 };

/** One organisation, its devices, and the network between them and the server. */
export class World {
  readonly server: SimulatedServer;
  readonly network: Network;
  readonly devices: Device[] = [];
  backupTimeMs = -Infinity;
  /** True while a request is paused, or about to be. */
  isPausing = false;

  constructor(
    readonly context: RunContext,
    readonly stack: Stack,
    private readonly random: Random,
  ) {
    this.server = new SimulatedServer(context, stack, random.fork());
    this.network = new Network(context, this.server);
  }

  async start(pageSize: number): Promise<void> {
    const { context, server, network } = this;
    const users = USERS.map((user) => ({
      ...user,
      email: `${user.displayName}@simulation.example`,
    }));
    const { organisationId, userIds } = await server.control<{
      organisationId: string;
      userIds: string[];
    }>('organisation', { users, pageSize });
    for (const [name, userIndex] of Object.entries(USER_INDEXES_BY_DEVICE)) {
      const account = { organisationId, userId: userIds[userIndex] ?? '' };
      const device = new Device(context, {
        name,
        account,
        random: this.random.fork(),
        network,
        server,
      });
      this.devices.push(device);
      await device.start();
    }
  }

  async stop(): Promise<void> {
    for (const device of this.devices) await device.stop();
    await this.server.clear();
  }

  /** Resolves to false if the app does not offer the action there, or refuses it with a rule. */
  async tryAction(name: string, device: Device, random: Random): Promise<boolean> {
    const action = ACTIONS.get(name);
    if (!action) throw new Error(`No action is named ${name}.`);
    const { workspace } = device;
    const viewer = await workspace?.database.read((orm) => loadViewer(orm, device.account));
    if (!workspace || !viewer) return false;

    const actor = new Actor(device, workspace, viewer, random, this.context.scheduler);
    try {
      await action(actor);
    } catch (error) {
      if (error instanceof UnavailableError || error instanceof RuleError) return false;
      throw error;
    }
    device.confirmedTexts.push(...actor.createdTexts);
    this.context.trace(device.name, () => `did ${name}`);
    return true;
  }
}
