import { randomUUID } from 'node:crypto';

import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { Row } from '@/lib/database/collections';
import type { PdfViewProps, PickedFile } from '@/lib/device/document';
import { downloadOpenWorkFiles } from '@/lib/media/prefetch';
import { uploadPendingFiles } from '@/lib/media/uploads';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readOutbox,
  readRow,
  readRows,
  type TestDevice,
} from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

import { addDocument, attachDocument, deleteDocument, detachDocument } from './mutations';

function buildPickedFile(device: TestDevice, overrides: Partial<PickedFile> = {}): PickedFile {
  const uri = device.createCacheFile('%PDF-1.4');
  return { uri, name: 'Pump manual.PDF', mime: 'application/pdf', size: 8, ...overrides };
}

/** Stores a colleague's document, whose file is on the server only. */
async function insertDocument(device: TestDevice, values: Partial<Row<'documents'>> = {}) {
  const fileKey = randomUUID();
  await device.server.media.storeFile(fileKey, '%PDF-1.4');
  return insertRow(device.workspace, 'documents', {
    name: 'Manual',
    mime: 'application/pdf',
    size: 8,
    userId: randomUUID(),
    fileKey,
    ...values,
  });
}

function listDownloadedKeys({ server }: TestDevice) {
  return server.requestedPaths
    .filter((path) => path.startsWith('/media/'))
    .map((path) => path.replace('/media/', ''));
}

describe('adding a document', () => {
  test('it is named after its file and attached to the equipment', async () => {
    const device = await createTestDevice();
    const { workspace } = device;
    const pump = await insertRow(workspace, 'equipment', { name: 'Pump' });

    const id = await addDocument(workspace, buildPickedFile(device), {
      type: 'equipment',
      id: pump.id,
    });

    expect(await readRow(workspace, 'documents', id)).toMatchObject({
      name: 'Pump manual',
      size: 8,
    });
    expect((await readRow(workspace, 'equipment', pump.id))?.documentIds).toEqual([id]);
  });

  test.each([
    ['another type', { mime: 'image/heic' }, 'errors.unsupported_file_type'],
    ['no type', { mime: undefined }, 'errors.unsupported_file_type'],
    ['more than 50 MB', { size: 50_000_001 }, 'documents.tooLarge'],
  ])('a file of %s is refused', async (_name, overrides, messageKey) => {
    const device = await createTestDevice();

    await expect(
      addDocument(device.workspace, buildPickedFile(device, overrides)),
    ).rejects.toMatchObject({ messageKey });
  });

  test('a file of unknown size is measured once it is copied', async () => {
    const device = await createTestDevice();
    const file = buildPickedFile(device, { uri: device.createCacheFile(''), size: undefined });

    await expect(addDocument(device.workspace, file)).rejects.toMatchObject({
      messageKey: 'documents.emptyFile',
    });
  });
});

test('attaching a document twice queues one change', async () => {
  const device = await createTestDevice();
  const document = await insertDocument(device);
  const { equipmentId: id } = await insertIntervention(device.workspace);

  await attachDocument(device.workspace, document.id, { type: 'equipment', id });
  await attachDocument(device.workspace, document.id, { type: 'equipment', id });

  expect(await readOutbox(device.workspace)).toHaveLength(1);
});

test('detaching from one intervention leaves the others', async () => {
  const device = await createTestDevice();
  const { id } = await insertDocument(device, { interventionIds: ['first', 'second'] });

  await detachDocument(device.workspace, id, { type: 'interventions', id: 'first' });

  expect((await readRow(device.workspace, 'documents', id))?.interventionIds).toEqual(['second']);
});

test('the file of a deleted document is not uploaded', async () => {
  const device = await createTestDevice();
  const id = await addDocument(device.workspace, buildPickedFile(device));
  const document = (await readRow(device.workspace, 'documents', id))!;

  await deleteDocument(device.workspace, document);
  await uploadPendingFiles(device.workspace);

  expect(device.server.media.hasFile(document.fileKey)).toBe(false);
});

test('a document of validated work cannot be deleted', async () => {
  const device = await createTestDevice();
  const work = await insertIntervention(device.workspace, { status: 'validated' });
  const document = await insertDocument(device, { interventionIds: [work.id] });

  await expect(deleteDocument(device.workspace, document)).rejects.toMatchObject({
    messageKey: 'documents.heldByValidatedWork',
  });
});

describe('automatic downloads', () => {
  test('the documents of open work and of its equipment download once, smallest first', async () => {
    const device = await createTestDevice();
    const { workspace } = device;
    const manual = await insertDocument(device, { size: 900 });
    const pump = await insertRow(workspace, 'equipment', {
      name: 'Pump',
      documentIds: [manual.id],
    });
    const work = await insertIntervention(workspace, { equipmentId: pump.id });
    const permit = await insertDocument(device, { interventionIds: [work.id] });

    await downloadOpenWorkFiles(workspace);
    await downloadOpenWorkFiles(workspace);

    expect(listDownloadedKeys(device)).toEqual([permit.fileKey, manual.fileKey]);
  });

  test('the documents of finished work and of colleagues’ work do not download', async () => {
    const device = await createTestDevice();
    const finished = await insertIntervention(device.workspace, { status: 'done' });
    const foreign = await insertIntervention(device.workspace, { assigneeIds: [randomUUID()] });
    await insertDocument(device, { interventionIds: [finished.id, foreign.id] });

    await downloadOpenWorkFiles(device.workspace);

    expect(listDownloadedKeys(device)).toEqual([]);
  });
});

describe('the screens', () => {
  test('a full disk is explained, and leaves no document behind', async () => {
    const device = await createTestDevice();
    const files = {
      ...device.services.files,
      copyIn: () => Promise.reject(new Error('ENOSPC: no space left on device')),
    };
    const documentPicker = { pickFile: async () => buildPickedFile(device) };
    await renderApp(device, { path: 'documents', services: { files, documentPicker } });
    await screen.findByText('No documents yet');

    await userEvent.press(screen.getByRole('button', { name: 'Upload a file' }));

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await readRows(device.workspace, 'documents')).toEqual([]);
  });

  test('a document of the library is attached to equipment', async () => {
    const device = await createTestDevice();
    await insertDocument(device);
    const pump = await insertRow(device.workspace, 'equipment', { name: 'Pump' });
    await renderApp(device, { path: `equipment/${pump.id}` });

    await fireEvent.press(await screen.findByRole('tab', { name: 'Documents' }));
    await fireEvent.press(await screen.findByRole('button', { name: 'Add document' }));
    await fireEvent.press(await screen.findByText('Choose an existing document'));
    await fireEvent.press(await screen.findByText('Manual'));

    expect(await screen.findByRole('button', { name: 'Detach Manual' })).toBeOnTheScreen();
  });

  test('its uploader renames a document', async () => {
    const device = await createTestDevice();
    const id = await addDocument(device.workspace, buildPickedFile(device));
    await renderApp(device, { path: `documents/${id}` });

    await fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
    await fireEvent.press(await screen.findByText('Rename'));
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Wiring diagram');
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('heading', { name: 'Wiring diagram' })).toBeOnTheScreen();
  });

  test('a download shows the fraction that has arrived', async () => {
    const device = await createTestDevice();
    const { id } = await insertDocument(device);
    const files: typeof device.services.files = {
      ...device.services.files,
      download: ({ onProgress }) => new Promise(() => onProgress?.(0.4)),
    };

    await renderApp(device, { path: `documents/${id}`, services: { files } });

    expect(await screen.findByText('Downloading · 40%')).toBeOnTheScreen();
  });

  test('a document that is not on the device says so offline', async () => {
    const device = await createTestDevice();
    const { id } = await insertDocument(device);

    await renderApp(device, { path: `documents/${id}` });

    expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
  });

  test('a damaged PDF can still be shared', async () => {
    const device = await createTestDevice();
    const id = await addDocument(device.workspace, buildPickedFile(device));
    const shareFile = jest.fn(async () => undefined);
    function FailingPdfView({ onError }: PdfViewProps) {
      useEffect(() => onError(), [onError]);
      return null;
    }
    const services = { PdfView: FailingPdfView, sharing: { shareFile, shareText: jest.fn() } };
    await renderApp(device, { path: `documents/${id}`, services });
    await screen.findByText('This file cannot be shown');

    await userEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'Pump manual.pdf', mime: 'application/pdf' }),
    );
  });
});
