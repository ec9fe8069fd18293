/** Leaves a phone with outbox entries in every state, a conflict note, a draft and unsent files. */
import assert from 'node:assert/strict';

import type { Payload } from '@/lib/api/types';
import { saveDraft } from '@/lib/database/drafts';
import { requireRow } from '@/lib/database/queries';
import { notifications } from '@/lib/database/tables/notifications';
import { recentScans } from '@/lib/database/tables/recent-scans';
import { uploadPendingFiles } from '@/lib/media/uploads';
import { pushOutbox } from '@/lib/sync/push';
import { saveChanges } from '@/lib/sync/save-changes';
import { synchronizeRecords } from '@/lib/sync/synchronize';

import { addHourlyRate } from './commercial';
import type { Device } from './devices';
import { addRecords, type RecordIds } from './records';

async function syncDevice({ workspace }: Device): Promise<void> {
  await synchronizeRecords(workspace);
  await uploadPendingFiles(workspace);
}

function editWork(device: Device, ids: RecordIds, values: Payload<'interventions'>): Promise<void> {
  return saveChanges(device.workspace, async (writer) => {
    const work = await requireRow(writer.orm, 'interventions', ids.interventionId);
    await writer.update('interventions', work, values);
  });
}

function issueParts(device: Device, ids: RecordIds, quantity: number): Promise<string> {
  const { itemId, storeId, interventionId } = ids;
  return saveChanges(device.workspace, (writer) =>
    writer.create(
      'stockMoves',
      { itemId, storeId, interventionId, kind: 'issue', qty: -quantity, at: writer.now },
      { localValues: { userId: writer.userId } },
    ),
  );
}

async function pushAndLoseReply(device: Device): Promise<void> {
  device.transport.fetch = async (url, init) => {
    await fetch(url, init);
    throw new TypeError('The reply was lost.');
  };
  await assert.rejects(pushOutbox(device.workspace));
}

function addUnsentEdits(device: Device, ids: RecordIds): Promise<void> {
  return saveChanges(device.workspace, async (writer) => {
    const { orm } = writer;
    const equipment = await requireRow(orm, 'equipment', ids.equipmentId);
    await writer.update('equipment', equipment, { criticality: 'high' });
    const [notification] = await orm.select().from(notifications);
    assert.ok(notification);
    await writer.update('notifications', notification, { read: true });
    const locationId = await writer.create('locations', { name: 'Mistake' });
    await writer.delete('locations', await requireRow(orm, 'locations', locationId));
    await orm.insert(recentScans).values({ docId: ids.equipmentId, scannedAt: writer.now });
    const values = { name: 'Unfinished yard', parentId: null, lat: '', lng: '' };
    await saveDraft(orm, 'locations/new/', { values, base: null });
  });
}

export async function runScenario(phone: Device, colleague: Device): Promise<void> {
  await syncDevice(phone);
  await saveChanges(phone.workspace, addHourlyRate);
  const ids = await addRecords(phone, 'synced');
  await syncDevice(phone);
  await syncDevice(colleague);

  await editWork(colleague, ids, { report: 'Seal is worn' });
  await syncDevice(colleague);
  await editWork(phone, ids, { report: 'Seal is cracked' });
  await issueParts(phone, ids, 100);
  await syncDevice(phone);

  await issueParts(phone, ids, 2);
  await pushAndLoseReply(phone);

  await addRecords(phone, 'queued');
  await editWork(phone, ids, { status: 'in_progress' });
  await editWork(phone, ids, { stepsDone: ['lock-out'] });
  await editWork(phone, ids, { report: 'Seal replaced' });
  await editWork(phone, ids, { status: 'done' });
  await addUnsentEdits(phone, ids);
}
