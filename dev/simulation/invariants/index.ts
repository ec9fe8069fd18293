import { localFiles, outbox } from '@/lib/database/tables/device';
import { eq } from 'drizzle-orm';

import { checkEdits } from './edits';
import { checkFiles } from './files';
import { checkHistory, checkSingleApplication } from './history';
import { checkReplica } from './replicas';
import { loadServerRows } from './server-rows';
import { checkStock } from './stock';
import type { Device } from '../device';
import type { World } from '../world';

/** Returns no lines once the device has sent everything, and its last sync has succeeded. */
export async function describeUnsentWork({ name, orm, syncError }: Device): Promise<string[]> {
  const entryCount = await orm.$count(outbox, eq(outbox.state, 'queued'));
  const fileCount = await orm.$count(localFiles, eq(localFiles.state, 'pending'));
  if (entryCount === 0 && fileCount === 0 && !syncError) return [];
  return [`${name} has ${entryCount} entries and ${fileCount} files queued. Error: ${syncError}`];
}

export async function checkInvariants(world: World): Promise<void> {
  const rows = await loadServerRows(world.server);
  world.context.trace('server', () => `final rows ${JSON.stringify(rows)}`);
  checkHistory(rows, world.context.tally);
  await checkSingleApplication(world, rows);
  checkStock(rows, world.context.tally);
  checkFiles(world, rows);
  for (const device of world.devices) {
    await checkEdits(world, device, rows);
    await checkReplica(world.context, device, rows);
  }
}
