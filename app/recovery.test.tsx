import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import migrations from '@/lib/database/migrations/bundle.json';
import { saveChanges } from '@/lib/sync/save-changes';
import {
  addCleanup,
  createTestDevice,
  insertRow,
  readOutbox,
  type TestDevice,
} from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';
import { createScanServices } from '@/tests/support/scan-services';

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function createDeviceWithUnsentWork() {
  const device = await createTestDevice();
  await saveChanges(device.workspace, (writer) => writer.create('locations', { name: 'Yard' }));
  return device;
}

describe('a crash in one screen', () => {
  /** Opens Scan on a phone whose camera view throws until `repairCamera` is called. */
  async function renderCrashedScreen() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    addCleanup(() => consoleError.mockRestore());
    let isBroken = true;
    const { camera } = createScanServices(() => ({ uri: '', width: 1, height: 1 }));
    function ScannerView() {
      if (isBroken) throw new Error('The camera view failed.');
      return null;
    }
    const services = { camera: { ...camera, ScannerView } };
    await renderApp(await createTestDevice(), { path: 'scan', services });
    await screen.findByText('This screen stopped working');
    return { repairCamera: () => (isBroken = false) };
  }

  test('leaves the other screens usable', async () => {
    await renderCrashedScreen();

    await fireEvent.press(screen.getByRole('tab', { name: 'More' }));

    expect(await screen.findByText('Settings')).toBeOnTheScreen();
  });

  test('Retry renders the screen again', async () => {
    const { repairCamera } = await renderCrashedScreen();
    repairCamera();

    await pressButton('Retry');

    expect(screen.queryByText('This screen stopped working')).toBeNull();
  });
});

describe('a failed migration', () => {
  async function renderFailedMigration() {
    const device = await createDeviceWithUnsentWork();
    const migrationCount = migrations.length;
    const repairMigration = () => (migrations.length = migrationCount);
    addCleanup(repairMigration);
    migrations.push('delete from outbox; this is not sql;');
    await renderApp(device);
    await screen.findByText('Your data could not be opened');
    return { device, repairMigration };
  }

  test('keeps the outbox', async () => {
    const { device } = await renderFailedMigration();

    expect(await readOutbox(device.workspace)).toHaveLength(1);
  });

  test('Retry opens the app once the cause is gone', async () => {
    const { repairMigration } = await renderFailedMigration();
    repairMigration();

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  /** SQLite reports a database at its `max_page_count` exactly as it reports a full disk. */
  async function saveOnFullDisk(device: TestDevice) {
    const { id } = await insertRow(device.workspace, 'equipment', { name: 'Feed pump' });
    await device.workspace.database.read((orm) => orm.run(sql`vacuum`));
    const { database } = device.services;
    async function open(name: string) {
      const connection = await database.open(name);
      await connection.executeScript('pragma max_page_count = 1');
      return connection;
    }
    await renderApp(device, {
      path: `edit-work?equipmentId=${id}`,
      services: { database: { ...database, open } },
    });
    await fireEvent.changeText(await screen.findByLabelText('Title'), 'Seal change');
    await fireEvent.changeText(screen.getByLabelText('Description'), 'Drain. '.repeat(2000));
    await pressButton('Create');
    await screen.findByText(/out of storage/);
  }

  test('keeps what the user typed', async () => {
    await saveOnFullDisk(await createDeviceWithUnsentWork());

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Seal change');
  });

  test('keeps the outbox', async () => {
    const device = await createDeviceWithUnsentWork();

    await saveOnFullDisk(device);

    expect(await readOutbox(device.workspace)).toHaveLength(1);
  });
});
