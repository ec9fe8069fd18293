import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Row } from '@/lib/database/collections';
import { conflictNotes } from '@/lib/database/tables/device';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readRows,
  type TestDevice,
  USER_ID,
} from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';
import { rejectEntries } from '@/tests/support/sync';

function insertNotification({ workspace }: TestDevice, values?: Partial<Row<'notifications'>>) {
  return insertRow(workspace, 'notifications', {
    userId: USER_ID,
    kind: 'assignment',
    refType: 'interventions',
    refId: randomUUID(),
    label: 'Replace seal',
    createdAt: new Date().toISOString(),
    ...values,
  });
}

function insertGrant({ workspace }: TestDevice, values?: Partial<Row<'accessGrants'>>) {
  return insertRow(workspace, 'accessGrants', {
    fromUserId: USER_ID,
    toUserId: randomUUID(),
    scope: 'inventory',
    right: 'use',
    until: '2099-01-01T00:00:00.000Z',
    ...values,
  });
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

test('a notification whose record was deleted says that it is gone', async () => {
  const device = await createTestDevice();
  await insertNotification(device);
  await renderApp(device, { path: 'notifications' });

  await pressButton(/Assigned to you/);

  expect(await screen.findByText('This record is gone')).toBeOnTheScreen();
});

test('"Mark all as read" marks every notification', async () => {
  const device = await createTestDevice();
  await insertNotification(device);
  await insertNotification(device, { kind: 'work_validated' });
  await renderApp(device, { path: 'notifications' });

  await pressButton('Mark all as read');

  await waitFor(async () =>
    expect(await readRows(device.workspace, 'notifications')).toMatchObject([
      { read: true },
      { read: true },
    ]),
  );
});

test("a module grant's notification names the module in the reader's words", async () => {
  const device = await createTestDevice();
  const grant = await insertGrant(device);
  await insertNotification(device, {
    kind: 'access_granted',
    refType: 'accessGrants',
    refId: grant.id,
    label: '',
  });

  await renderApp(device, { path: 'notifications' });

  expect(await screen.findByRole('button', { name: /shared with you.*Stock/ })).toBeOnTheScreen();
});

test("a record grant's notification opens the record", async () => {
  const device = await createTestDevice();
  const fan = await insertRow(device.workspace, 'equipment', { name: 'Fan', code: 'FAN-0007' });
  const grant = await insertGrant(device, { scope: fan.id, scopeCollection: 'equipment' });
  await insertNotification(device, {
    kind: 'access_granted',
    refType: 'accessGrants',
    refId: grant.id,
  });
  await renderApp(device, { path: 'notifications' });

  await pressButton(/shared with you/);

  expect(await screen.findAllByText('FAN-0007')).not.toEqual([]);
});

test('a revoked grant leaves the list', async () => {
  const device = await createTestDevice();
  await insertGrant(device);
  await renderApp(device, { path: 'access' });

  await pressButton('Revoke');
  await screen.findByText('Revoke this access?');
  await pressButton('Revoke');

  expect(await screen.findByText('Nothing is shared')).toBeOnTheScreen();
});

test('a message written offline shows as waiting, and empties the field', async () => {
  const device = await createTestDevice();
  const { id } = await insertIntervention(device.workspace);
  await renderApp(device, { path: `work/${id}/chat` });

  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Valve is shut');
  await pressButton('Send');

  expect(await screen.findByText(/Waiting for a network/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

describe('a rejected message', () => {
  /** The first message also creates the thread, which the server rejects with the messages. */
  async function openRejectedMessages(texts: string[]) {
    const device = await createTestDevice();
    const { id } = await insertIntervention(device.workspace);
    rejectEntries(device);
    await renderApp(device, { path: `work/${id}/chat` });
    for (const text of texts) {
      await fireEvent.changeText(await screen.findByLabelText('Message'), text);
      await pressButton('Send');
      await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
    }
    await act(async () => device.services.network.setOnline(true));
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: 'Discard' })).toHaveLength(texts.length),
    );
    await act(async () => device.services.network.setOnline(false));
  }

  test('is queued again by Retry', async () => {
    await openRejectedMessages(['Valve is shut']);

    await pressButton('Retry');

    expect(await screen.findByText(/Waiting for a network/)).toBeOnTheScreen();
  });

  test('is discarded without the other rejected messages', async () => {
    await openRejectedMessages(['Valve is shut', 'Wrong chat']);

    await pressButton('Discard');
    await pressButton('Discard for good');

    await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(1));
    expect(screen.getByTestId('message')).toHaveTextContent(/Valve is shut/);
  });
});

test('a new group opens on its conversation', async () => {
  const device = await createTestDevice();
  await renderApp(device, { path: 'edit-group' });

  await fireEvent.changeText(await screen.findByLabelText('Group name'), 'Night shift');
  await pressButton('Choose people');
  await pressButton('Done');
  await pressButton('Create group');

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

test("a group's form shows the name that lost a conflict", async () => {
  const device = await createTestDevice();
  const group = await insertRow(device.workspace, 'chatThreads', {
    name: 'Night shift',
    memberIds: [USER_ID],
    createdById: USER_ID,
  });
  await device.workspace.database.write(async (orm) => {
    await orm.insert(conflictNotes).values({
      id: randomUUID(),
      collection: 'chatThreads',
      docId: group.id,
      label: group.name,
      mine: { name: 'Late shift' },
      baseValues: { name: 'Shift' },
      editedAt: new Date().toISOString(),
    });
  });

  await renderApp(device, { path: `edit-group?id=${group.id}` });

  expect(await screen.findByText(/Late shift/)).toBeOnTheScreen();
});
