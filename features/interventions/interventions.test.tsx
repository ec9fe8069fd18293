import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { addPhoto } from '@/features/photos';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readRow,
  readRows,
  type TestDevice,
  USER_ID,
} from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

import { renderSignature } from './signature/drawing';

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Shares the work's report, and resolves to the HTML that was rendered to the PDF. */
async function shareReport(device: TestDevice, id: string) {
  const shareFile = jest.fn(async (_file: { uri: string }) => undefined);
  await renderApp(device, {
    path: `work/${id}`,
    services: { sharing: { shareFile, shareText: jest.fn() } },
  });
  await pressButton('More actions');
  await fireEvent.press(await screen.findByText('Share the PDF report'));
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return readFileSync(fileURLToPath(shareFile.mock.calls[0]![0].uri), 'utf8');
}

test('a half-written report is stored without leaving the field, so a kill loses nothing', async () => {
  const device = await createTestDevice();
  const { id } = await insertIntervention(device.workspace);
  await renderApp(device, { path: `work/${id}` });
  const field = await screen.findByLabelText('Report');

  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, 'The seal was');

  await screen.findByText('Saved');
  expect(await readRow(device.workspace, 'interventions', id)).toMatchObject({
    report: 'The seal was',
  });
});

test('Complete with an empty report focuses the report field', async () => {
  const device = await createTestDevice();
  const { id } = await insertIntervention(device.workspace);
  await renderApp(device, { path: `work/${id}` });
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();

  for (const name of ['Start', 'Complete']) await pressButton(name);

  await screen.findByText('Write the report first.');
  expect(focus.mock.contexts).toMatchObject([{ props: { 'aria-label': 'Report' } }]);
});

test.each([
  { type: 'corrective', buttons: ['Complete', 'Finish'] },
  { type: 'preventive', buttons: ['Complete'] },
] as const)('$type work is done, without downtime, after $buttons', async ({ type, buttons }) => {
  const device = await createTestDevice();
  const { id } = await insertIntervention(device.workspace, { type, report: 'Fixed.' });
  await renderApp(device, { path: `work/${id}` });

  for (const name of ['Start', ...buttons]) await pressButton(name);

  await waitFor(async () =>
    expect(await readRow(device.workspace, 'interventions', id)).toMatchObject({
      status: 'done',
      downtimeStart: null,
    }),
  );
});

test('the author of an unsent priority 1 job is told that nobody knows of it', async () => {
  const device = await createTestDevice();
  const { id } = await insertIntervention(device.workspace, { priority: 1, number: null });

  await renderApp(device, { path: `work/${id}` });

  expect(await screen.findByText(/nobody has been told/)).toBeOnTheScreen();
});

test('a follow-up is on the same equipment and links to its source', async () => {
  const device = await createTestDevice();
  const { id, equipmentId } = await insertIntervention(device.workspace, { status: 'done' });
  await renderApp(device, { path: `work/${id}` });

  await pressButton('More actions');
  await fireEvent.press(await screen.findByText('Create a follow-up'));
  await pressButton('Create');

  await screen.findByText('Original work · Done');
  expect(await readRows(device.workspace, 'interventions')).toContainEqual(
    expect.objectContaining({ followUpOfId: id, equipmentId }),
  );
});

test('markup in what users typed stays text in the PDF', async () => {
  const device = await createTestDevice();
  const text = '=SUM(A1) <img src=x>';
  const { id } = await insertIntervention(device.workspace, {
    title: text,
    description: text,
    report: text,
    signerName: text,
    steps: [{ id: 'step', text, required: true }],
  });

  const markup = await shareReport(device, id);

  expect(markup).toContain('<h1>=SUM(A1) &lt;img src=x&gt;</h1>');
  expect(markup).not.toContain('<img');
});

test('the PDF embeds a photo taken offline', async () => {
  const device = await createTestDevice();
  const { id } = await insertIntervention(device.workspace);
  const image = { uri: device.createCacheFile('gauge'), width: 4, height: 3 };
  await addPhoto(
    device.workspace,
    { resize: async ({ uri }) => uri },
    { type: 'interventions', id, label: '' },
    image,
  );

  expect(await shareReport(device, id)).toContain(`data:image/jpeg;base64,${btoa('gauge')}`);
});

test('the PDF lists the parts used', async () => {
  const device = await createTestDevice();
  const { workspace } = device;
  const { id } = await insertIntervention(workspace);
  const item = await insertRow(workspace, 'items', { name: 'Gear oil', unit: 'L' });
  const store = await insertRow(workspace, 'stores', { name: 'Main store' });
  await insertRow(workspace, 'stockMoves', {
    interventionId: id,
    itemId: item.id,
    storeId: store.id,
    kind: 'issue',
    qty: -1.5,
    at: new Date().toISOString(),
    userId: USER_ID,
  });

  expect(await shareReport(device, id)).toMatch(/Gear oil.*1\.5 L/s);
});

test('a manager sees a colleague’s part that awaits a recount, and can remove it', async () => {
  const device = await createTestDevice({ user: { role: 'manager' } });
  const { workspace } = device;
  const { id, createdAt: at } = await insertIntervention(workspace, { status: 'done' });
  const item = await insertRow(workspace, 'items', { name: 'Gear oil' });
  const ids = { moveId: randomUUID(), storeId: randomUUID(), userId: randomUUID() };
  await insertRow(workspace, 'refusedIssues', {
    ...ids,
    interventionId: id,
    itemId: item.id,
    qty: 2,
    at,
  });
  await renderApp(device, { path: `work/${id}` });

  await fireEvent.press(await screen.findByText('Awaiting a recount'));
  await fireEvent.press(await screen.findByText('Remove from this job'));
  await screen.findByText(/Remove it only if the part was not used/);
  await pressButton('Remove from this job');

  await waitFor(() => expect(screen.queryByText('Awaiting a recount')).toBeNull());
});

test('the PDF says how many photos an offline device lacks', async () => {
  const device = await createTestDevice();
  const { id } = await insertIntervention(device.workspace, { assigneeIds: [] });
  await insertRow(device.workspace, 'photos', {
    parentType: 'interventions',
    parentId: id,
    fileKey: randomUUID(),
    userId: USER_ID,
    takenAt: new Date().toISOString(),
  });

  expect(await shareReport(device, id)).toContain('1 photo was not on this device');
});

test('a signature drawn in a corner of the pad is centred in its image', () => {
  const { uri, width, height } = renderSignature([
    [
      { x: 5, y: 5 },
      { x: 45, y: 5 },
    ],
  ]);

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(uri.split(',')[1]!));

  const centreRed = image?.readPixels()?.[4 * (width * (height / 2) + width / 2)];
  expect(centreRed).toBeLessThan(50);
});
