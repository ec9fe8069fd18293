import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';

import type { ApiRecord, ErrorCode, Payload } from '@/lib/api/types';
import { conflictNotes, localFiles } from '@/lib/database/tables/device';
import { saveRecordWithFile } from '@/lib/media/files';
import { countPendingRecords } from '@/lib/sync/pending';
import { downloadPage, type PullProgress, storePage } from '@/lib/sync/pull';
import { saveChanges } from '@/lib/sync/save-changes';
import { synchronizeRecords } from '@/lib/sync/synchronize';
import type { Workspace } from '@/lib/workspace';

import { createTestDevice, insertIntervention, readRow, type TestDevice, USER_ID } from './device';

/** A device and a stand-in server that share one intervention. */
export async function createSyncedDevice() {
  const device = await createTestDevice();
  const { server, workspace } = device;
  // The device's own defaults give the stand-in a complete record to start from.
  const template = await insertIntervention(workspace, { equipmentId: randomUUID() });
  server.sync.defaults.interventions = template as unknown as ApiRecord<'interventions'>;
  server.sync.defaults.locations = { parentId: null, lat: null, lng: null };
  server.sync.defaults.photos = { userId: USER_ID, takenAt: template.createdAt };
  const workId = template.id;
  server.sync.storeRecord('interventions', { id: workId });
  await synchronizeRecords(workspace);

  const readWork = async () => (await readRow(workspace, 'interventions', workId))!;
  return {
    ...device,
    workId,
    readWork,
    sync: () => synchronizeRecords(workspace),
    countPending: () => workspace.database.read(countPendingRecords),
    readNotes: () => workspace.database.read((orm) => orm.select().from(conflictNotes)),
    readFiles: () => workspace.database.read((orm) => orm.select().from(localFiles)),

    async editWork(values: Payload<'interventions'>) {
      const base = await readWork();
      await saveChanges(workspace, (writer) => writer.update('interventions', base, values));
    },

    createLocation: (name: string, parentId: string | null = null) =>
      saveChanges(workspace, (writer) => writer.create('locations', { name, parentId })),
  };
}

export type SyncedDevice = Awaited<ReturnType<typeof createSyncedDevice>>;

/** Pulls one page without pushing first. */
export async function pullPage(workspace: Workspace): Promise<PullProgress> {
  return storePage(workspace, await downloadPage(workspace));
}

export function rejectEntries({ server }: TestDevice, code: ErrorCode = 'forbidden') {
  server.sync.cannedOutcome = () => ({ status: 'rejected', error: { code, message: 'Refused.' } });
}

export function conflictOn({ server }: TestDevice, ...conflictFields: string[]) {
  server.sync.cannedOutcome = () => ({ status: 'conflict', conflictFields });
}

export function acceptEntries({ server }: TestDevice) {
  server.sync.cannedOutcome = () => undefined;
}

/** Resolves to the photo's row. */
export async function addTestPhoto({ workspace, createCacheFile }: TestDevice, parentId: string) {
  const source = { uri: createCacheFile(), extension: 'jpg', collection: 'photos' } as const;
  const id = await saveRecordWithFile(workspace, source, (writer, { fileKey }) =>
    writer.create(
      'photos',
      { parentType: 'interventions', parentId, fileKey },
      { localValues: { userId: writer.userId, takenAt: writer.now } },
    ),
  );
  return (await readRow(workspace, 'photos', id))!;
}

/** Advances the device's clock by `dayCount` days, with a sync after each. */
export async function syncDaily({ services, sync }: SyncedDevice, dayCount: number) {
  const start = services.clock.now();
  for (let day = 1; day <= dayCount; day += 1) {
    services.clock.now = () => addDays(start, day);
    await sync();
  }
}
