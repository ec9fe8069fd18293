import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MODULE_ICONS } from '@/data/modules';
import type { CsvLocale, FormatContext } from '@/lib/csv/types';
import { openWorkspace, type Workspace } from '@/lib/workspace';

import { createNodeServices } from '../node/services';

/** Runs `callback` on a temporary database without records, with every module enabled. */
export async function withEmptyOrganisation<Result>(
  locale: CsvLocale,
  callback: (workspace: Workspace, context: FormatContext) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rivetlog-import-'));
  const services = createNodeServices(directory, 'https://server.invalid', () => {
    throw new Error('An import must not use the network.');
  });
  const account = { organisationId: randomUUID(), userId: randomUUID() };
  const workspace = await openWorkspace(services, account);
  try {
    return await callback(workspace, {
      ...locale,
      userId: account.userId,
      now: services.clock.now().toISOString(),
      enabledModules: Object.keys(MODULE_ICONS),
      createUuid: randomUUID,
    });
  } finally {
    await workspace.database.close();
    await rm(directory, { recursive: true });
  }
}
