import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadTokens } from '@/lib/api/tokens';
import { users } from '@/lib/database/tables/organisations';
import { saveChanges } from '@/lib/sync/save-changes';
import { loadViewer } from '@/lib/viewer';
import { openWorkspace, type Workspace } from '@/lib/workspace';
import { restoreProfiles } from '@/stores/profiles';
import {
  addCleanup,
  buildUserFields,
  createTestDevice,
  createTestServices,
  insertIntervention,
  insertRow,
  ORGANISATION_ID,
  readOutbox,
  readRow,
  type TestDevice,
  USER_ID,
} from '@/tests/support/device';
import { renderApp, renderSignedOutApp } from '@/tests/support/render-app';

import { savePin } from './switch-user/pin';

async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function enterPin(pin: string) {
  for (const digit of pin) await pressButton(digit);
}

function setOnline(device: TestDevice) {
  return act(async () => device.services.network.setOnline(true));
}

function saveUnsentWork(workspace: Workspace) {
  return saveChanges(workspace, (writer) => writer.create('locations', { name: 'Boiler house' }));
}

function listDatabaseFiles({ directory }: TestDevice) {
  return readdirSync(directory).filter((name) => name.endsWith('.db'));
}

async function givePin(workspace: Workspace, pin: string) {
  const viewer = await workspace.database.read((orm) => loadViewer(orm, workspace.account));
  await savePin(workspace.services, viewer!, pin);
}

/** Gives the user the PIN 1111, and adds Awa Diallo, who has the PIN 2222 and no tokens. */
async function shareDevice(device: TestDevice) {
  const account = { organisationId: ORGANISATION_ID, userId: randomUUID() };
  const workspace = await openWorkspace(device.services, account);
  addCleanup(() => workspace.database.close());
  const organisation = await readRow(device.workspace, 'organisations', ORGANISATION_ID);
  await insertRow(workspace, 'organisations', organisation!);
  const fields = buildUserFields({ displayName: 'Awa Diallo' });
  await insertRow(workspace, 'users', { ...fields, id: account.userId });
  await restoreProfiles(device.services.secureStorage);
  await givePin(device.workspace, '1111');
  await givePin(workspace, '2222');
  return workspace;
}

describe('sign-in', () => {
  async function submitCode(testServices: ReturnType<typeof createTestServices>) {
    await renderSignedOutApp(testServices);
    await fireEvent.changeText(await screen.findByLabelText('Organisation code'), 'demo');
    await pressButton('Sign in');
  }

  test('one user goes straight to Today, which names them', async () => {
    await submitCode(createTestServices());

    expect(await screen.findByTestId('current-user')).toHaveTextContent(/Sam Okafor/);
  });

  test('a server below the minimum version is refused', async () => {
    const testServices = createTestServices();
    testServices.server.auth.serverVersion = '0.9.0';

    await submitCode(testServices);

    expect(await screen.findByText('Account version not supported')).toBeOnTheScreen();
  });

  test('an expired session keeps the outbox, which is sent after signing in again', async () => {
    const device = await createTestDevice();
    const locationId = await saveUnsentWork(device.workspace);
    device.server.auth.expireAccessToken();
    device.server.auth.refusesRefresh = true;
    await renderApp(device);
    await setOnline(device);
    await screen.findByText(/Your session has ended/);

    await pressButton('Sign in');

    await waitFor(() => expect(device.server.sync.getRecord(locationId)).toBeDefined());
  });
});

describe('sign-out', () => {
  test('unsent work is listed before anything is deleted', async () => {
    const device = await createTestDevice();
    await saveUnsentWork(device.workspace);
    await renderApp(device, { path: 'settings' });

    await pressButton('Sign out');

    expect(await screen.findByText('1 record not sent')).toBeOnTheScreen();
    expect(await readOutbox(device.workspace)).toHaveLength(1);
  });

  test('confirming deletes the database and the tokens', async () => {
    const device = await createTestDevice();
    await saveUnsentWork(device.workspace);
    await renderApp(device, { path: 'settings' });

    await pressButton('Sign out');
    await pressButton('Delete it and sign out');

    await waitFor(() => expect(listDatabaseFiles(device)).toEqual([]));
    expect(await loadTokens(device.services, device.workspace.account)).toBeNull();
  });

  test('a failed storage write leaves the user signed in and syncing', async () => {
    const device = await createTestDevice();
    const locationId = await saveUnsentWork(device.workspace);
    await renderApp(device, { path: 'settings' });
    await pressButton('Sign out');
    jest.spyOn(device.services.secureStorage, 'set').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Delete it and sign out');
    await screen.findByText(/This device is out of storage/);
    await setOnline(device);

    await waitFor(() => expect(device.server.sync.getRecord(locationId)).toBeDefined());
  });

  test('the first sync also warns of unsent work', async () => {
    const device = await createTestDevice();
    await saveUnsentWork(device.workspace);
    await device.workspace.database.write((orm) => orm.delete(users));
    await renderApp(device);
    await screen.findByText('The download stopped');

    await pressButton('Sign out');

    expect(await screen.findByText('1 record not sent')).toBeOnTheScreen();
  });
});

describe('a shared device', () => {
  test("one user never sees another's data", async () => {
    const device = await createTestDevice();
    await insertIntervention(device.workspace, { title: 'Replace seal', status: 'in_progress' });
    await shareDevice(device);
    await renderApp(device);
    await screen.findByText('Replace seal');

    await pressButton('Switch user');
    await pressButton(/Awa Diallo/);
    await enterPin('2222');

    expect(await screen.findByTestId('current-user')).toHaveTextContent(/Awa Diallo/);
    expect(screen.queryByText('Replace seal', { includeHiddenElements: true })).toBeNull();
  });

  test('the link that launched the app does not open for the next user', async () => {
    const device = await createTestDevice();
    await shareDevice(device);
    await renderApp(device, { path: 'more' });

    await pressButton(/Switch user/);
    await pressButton(/Awa Diallo/);
    await enterPin('2222');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('changing a PIN needs the current one', async () => {
    const device = await createTestDevice();
    await shareDevice(device);
    await renderApp(device, { path: 'settings' });

    await pressButton(/Change your PIN/);
    await enterPin('9999');

    expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  test('the outbox of a user who switched away is sent', async () => {
    const device = await createTestDevice();
    const locationId = await saveUnsentWork(device.workspace);
    await shareDevice(device);
    await renderApp(device);
    await pressButton('Switch user');
    await screen.findByText('1 saved to send');

    await setOnline(device);

    await waitFor(() => expect(device.server.sync.getRecord(locationId)).toBeDefined());
  });

  /** Ends on the screen that Awa Diallo's name opens, after her session expired in the background. */
  async function openExpiredColleague(device: TestDevice) {
    await renderApp(device);
    await screen.findByTestId('current-user');
    await setOnline(device);
    await pressButton('Switch user');
    await screen.findByText('Needs their password');
    await pressButton(/Awa Diallo/);
  }

  test('an expired user with unsent work cannot be removed', async () => {
    const device = await createTestDevice();
    const colleagueWorkspace = await shareDevice(device);
    await saveUnsentWork(colleagueWorkspace);
    await openExpiredColleague(device);

    await pressButton('Remove from this device');
    await pressButton('Remove from this device');

    expect(await screen.findByText(/work that was never sent/)).toBeOnTheScreen();
    expect(await readOutbox(colleagueWorkspace)).toHaveLength(1);
  });

  test("removing an expired user deletes only that user's database", async () => {
    const device = await createTestDevice();
    await shareDevice(device);
    await openExpiredColleague(device);

    await pressButton('Remove from this device');
    await pressButton('Remove from this device');

    await screen.findByText('Who is working?');
    expect(listDatabaseFiles(device)).toEqual([expect.stringContaining(USER_ID)]);
  });
});

test("choosing a language changes the account's", async () => {
  const device = await createTestDevice();
  await renderApp(device, { path: 'settings' });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));

  await waitFor(async () =>
    expect(await readRow(device.workspace, 'users', USER_ID)).toMatchObject({ locale: 'fr' }),
  );
});
