/** Creates a record in every writable collection. */
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { saveRecordWithFile } from '@/lib/media/files';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import { v5 as deriveUuid } from 'uuid';

import { addCommercialRecords } from './commercial';
import type { Device } from './devices';

const CHAT_NAMESPACE = '6d0f6c1e-3b0a-4f5e-9a57-0c8e2f41b7d3';
const AWKWARD_TEXT = 'L’échangeur "n° 2" fuit\n\tO\'Brien \\ 100 % 🔧';
const QUESTION = {
  id: 'noise',
  type: 'text' as const,
  label: 'Noise?',
  required: true,
  options: [],
  acceptableAnswers: [],
  min: null,
  max: null,
  unit: '',
};

export interface RecordIds {
  equipmentId: string;
  interventionId: string;
  itemId: string;
  storeId: string;
}

async function addStock(
  writer: ChangeWriter,
  label: string,
): Promise<Pick<RecordIds, 'itemId' | 'storeId'>> {
  const itemId = await writer.create('items', { name: `Joint ${label}`, code: '0042', unit: 'm' });
  const storeId = await writer.create('stores', { name: `Store ${label}` });
  await writer.create(
    'stocks',
    { itemId, storeId, minQty: 0.5, bin: 'A-1' },
    { id: deriveUuid(storeId, itemId) },
  );
  await writer.create(
    'stockMoves',
    { itemId, storeId, kind: 'count', qty: 7.1234, at: writer.now },
    { localValues: { userId: writer.userId } },
  );
  return { itemId, storeId };
}

async function addPeople(writer: ChangeWriter, label: string, scope: string): Promise<void> {
  const { userId, now } = writer;
  const toUserId = await writer.create('users', {
    email: `${label}@example.org`,
    displayName: `Léa ${label}`,
    role: 'technician',
    locale: 'fr',
  });
  await writer.create('absences', { userId: toUserId, start: '2026-11-01', end: '2026-11-02' });
  await writer.create(
    'accessGrants',
    { toUserId, scope, right: 'view', until: '2999-01-01T00:00:00.000Z' },
    { localValues: { fromUserId: userId } },
  );
  const threadId = await writer.create(
    'chatThreads',
    { name: `Shift ${label}`, memberIds: [userId, toUserId] },
    { localValues: { createdById: userId } },
  );
  await writer.create(
    'chatMessages',
    { threadId, text: AWKWARD_TEXT },
    { localValues: { userId, sentAt: now, position: 1 } },
  );
  await writer.create(
    'chatReadMarks',
    { threadId, position: 1 },
    { id: deriveUuid(`${threadId}/${userId}`, CHAT_NAMESPACE), localValues: { userId } },
  );
}

async function addWork(writer: ChangeWriter, label: string, equipmentId: string): Promise<string> {
  const { userId, now } = writer;
  const steps = [{ id: 'lock-out', text: 'Lock out', required: true }];
  const procedureId = await writer.create('procedures', { name: `Greasing ${label}`, steps });
  const questionnaire = {
    title: `Check ${label}`,
    questions: [QUESTION],
  };
  const questionnaireId = await writer.create('questionnaires', {
    ...questionnaire,
    status: 'published',
  });
  const interventionId = await writer.create(
    'interventions',
    {
      title: `Replace seal ${label}`,
      description: AWKWARD_TEXT,
      status: 'assigned',
      assigneeIds: [userId],
      plannedStart: now,
      plannedEnd: now,
      ...{ equipmentId, procedureId, steps, questionnaireId },
    },
    { localValues: { createdById: userId, createdAt: now } },
  );
  await writer.create(
    'timeEntries',
    { interventionId, start: now, end: now },
    { localValues: { userId } },
  );
  const answers = [{ questionId: 'noise', value: 'None' }];
  await writer.create(
    'questionnaireResponses',
    { ...questionnaire, questionnaireId, interventionId, answers },
    { localValues: { userId } },
  );
  await writer.create(
    'preventivePlans',
    { title: `Grease ${label}`, equipmentId, procedureId, intervalDays: 7 },
    { localValues: { createdAt: now, occurrenceId: randomUUID() } },
  );
  return interventionId;
}

async function addPlant(writer: ChangeWriter, label: string): Promise<RecordIds> {
  const stockIds = await addStock(writer, label);
  const locationId = await writer.create('locations', {
    name: `Hall ${label}`,
    lat: 48.8,
    lng: 2.3,
  });
  const equipmentId = await writer.create('equipment', {
    name: `Échangeur ${label}`,
    code: `PMP-${label}`,
    locationId,
    characteristics: [{ key: 'Power', value: '7.5 kW' }],
    parts: [{ itemId: stockIds.itemId, qty: 2 }],
  });
  const meterId = await writer.create('meters', { equipmentId, name: `Hours ${label}`, unit: 'h' });
  await writer.create(
    'meterReadings',
    { meterId, value: 1200.5, takenAt: writer.now },
    { localValues: { userId: writer.userId } },
  );
  await addPeople(writer, label, equipmentId);
  return { ...stockIds, equipmentId, interventionId: await addWork(writer, label, equipmentId) };
}

async function addFiles(
  device: Device,
  label: string,
  interventionId: string,
  contractId: string,
): Promise<void> {
  // The server goes by content, and a PDF keeps the fixture in plain text.
  const filePath = path.join(device.directory, 'picked');
  writeFileSync(filePath, `%PDF-1.4\n% ${label}\n%%EOF\n`);
  const uri = pathToFileURL(filePath).href;
  await saveRecordWithFile(
    device.workspace,
    { uri, extension: 'jpg', collection: 'photos' },
    (writer, { fileKey }) =>
      writer.create(
        'photos',
        { parentType: 'interventions', parentId: interventionId, fileKey },
        { localValues: { userId: writer.userId, takenAt: writer.now } },
      ),
  );
  await saveRecordWithFile(
    device.workspace,
    { uri, extension: 'pdf', collection: 'documents' },
    (writer, file) =>
      writer.create(
        'documents',
        { ...file, name: `Manual ${label}`, mime: 'application/pdf' },
        { localValues: { userId: writer.userId } },
      ),
  );
  await saveRecordWithFile(
    device.workspace,
    { uri, extension: 'pdf', collection: 'attachments' },
    (writer, file) =>
      writer.create('attachments', {
        ...file,
        parentType: 'contracts',
        parentId: contractId,
        name: `Terms ${label}`,
        mime: 'application/pdf',
      }),
  );
}

/** `label` is one lower-case word, which ends each record's name. */
export async function addRecords(device: Device, label: string): Promise<RecordIds> {
  const ids = await saveChanges(device.workspace, (writer) => addPlant(writer, label));
  const contractId = await saveChanges(device.workspace, (writer) =>
    addCommercialRecords(writer, label, ids.itemId),
  );
  await addFiles(device, label, ids.interventionId, contractId);
  return ids;
}
