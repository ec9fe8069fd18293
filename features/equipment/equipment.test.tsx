import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import type { ScannerViewProps } from '@/lib/device/scan';
import { createTestDevice, insertRow, readRows, type TestDevice } from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';
import { createScanServices } from '@/tests/support/scan-services';

test('search ignores accents', async () => {
  const device = await createTestDevice();
  await insertRow(device.workspace, 'equipment', { name: 'Échangeur' });
  await insertRow(device.workspace, 'equipment', { name: 'Pump' });
  await renderApp(device, { path: 'equipment' });
  const pump = await screen.findByText('Pump');

  await fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'echangeur');

  await waitFor(() => expect(pump).not.toBeOnTheScreen());
  expect(screen.getByText('Échangeur')).toBeOnTheScreen();
});

test('a code that is in use is refused, naming the equipment that has it', async () => {
  const device = await createTestDevice();
  await insertRow(device.workspace, 'equipment', { name: 'Feed pump', code: 'PMP-0042' });
  await renderApp(device, { path: 'edit-equipment' });

  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Spare pump');
  await fireEvent.changeText(screen.getByLabelText('Code'), 'pmp-0042');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Feed pump already has this code.')).toBeOnTheScreen();
  expect(await readRows(device.workspace, 'equipment')).toHaveLength(1);
});

test('equipment that is missing can be added from a new intervention', async () => {
  await renderApp(await createTestDevice(), { path: 'edit-work' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Equipment: Choose' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Add equipment' }));
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Feed pump');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: 'Equipment: Feed pump' })).toBeOnTheScreen();
});

test('a manager adds a meter from its equipment', async () => {
  const device = await createTestDevice({ user: { role: 'manager' } });
  const pump = await insertRow(device.workspace, 'equipment', { name: 'Feed pump' });
  await renderApp(device, { path: `equipment/${pump.id}` });

  await fireEvent.press(await screen.findByRole('button', { name: 'Add meter' }));
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Running hours');
  await fireEvent.changeText(screen.getByLabelText('Unit'), 'h');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('No reading yet');
  expect(await readRows(device.workspace, 'meters')).toMatchObject([
    { equipmentId: pump.id, name: 'Running hours', unit: 'h' },
  ]);
});

test('Reading asks for the meter when the equipment has several', async () => {
  const device = await createTestDevice();
  const pump = await insertRow(device.workspace, 'equipment', { name: 'Feed pump' });
  const equipmentId = pump.id;
  await insertRow(device.workspace, 'meters', { equipmentId, name: 'Running hours', unit: 'h' });
  const starts = await insertRow(device.workspace, 'meters', {
    equipmentId,
    name: 'Starts',
    unit: '',
  });
  await renderApp(device, { path: `equipment/${pump.id}` });

  await fireEvent.press(await screen.findByRole('button', { name: 'Reading' }));
  await fireEvent.press(
    await within(await screen.findByLabelText('New reading')).findByText('Starts'),
  );
  await fireEvent.changeText(await screen.findByLabelText('Value'), '12');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () =>
    expect(await readRows(device.workspace, 'meterReadings')).toMatchObject([
      { meterId: starts.id, value: 12 },
    ]),
  );
});

test('a photo from the library opens in the viewer', async () => {
  const device = await createTestDevice();
  const pump = await insertRow(device.workspace, 'equipment', { name: 'Feed pump' });
  await renderApp(device, { path: `equipment/${pump.id}` });
  await fireEvent.press(await screen.findByRole('button', { name: 'Photo' }));
  await fireEvent.press(await screen.findByText('Choose from the library'));

  await fireEvent.press(await screen.findByRole('button', { name: 'Open photo 1' }));

  expect(await screen.findByRole('button', { name: 'Delete photo' })).toBeOnTheScreen();
});

describe('the Scan tab', () => {
  const ScannerView = (props: ScannerViewProps) => <View testID="camera" {...props} />;

  /** Resolves to a function that delivers one frame of the camera. */
  async function renderScanTab(device: TestDevice) {
    const camera = { ...createScanServices(jest.fn()).camera, ScannerView };
    await renderApp(device, { path: 'scan', services: { camera } });
    await screen.findByTestId('camera');
    return (code: string) => act(() => screen.getByTestId('camera').props.onScan(code));
  }

  test('releases the camera once a match has opened', async () => {
    const device = await createTestDevice();
    await insertRow(device.workspace, 'equipment', { name: 'Feed pump', code: 'PMP-0042' });
    const scan = await renderScanTab(device);

    await scan('PMP-0042');

    await screen.findByRole('heading', { name: 'Feed pump' });
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('offers a choice between several matches', async () => {
    const device = await createTestDevice();
    await insertRow(device.workspace, 'equipment', { name: 'Feed pump', code: 'PMP-0042' });
    await insertRow(device.workspace, 'items', { name: 'Spare pump', code: 'PMP-0042' });
    const scan = await renderScanTab(device);

    await scan('https://plant.example/PMP-0042');

    expect(await screen.findByText('Spare pump')).toBeOnTheScreen();
    expect(screen.getByText('Feed pump')).toBeOnTheScreen();
  });

  test('does not find an item while the stock module is off', async () => {
    const device = await createTestDevice({ organisation: { enabledModules: ['equipment'] } });
    await insertRow(device.workspace, 'items', { name: 'Seal', code: 'SEAL-35' });
    const scan = await renderScanTab(device);

    await scan('SEAL-35');

    expect(await screen.findByRole('button', { name: 'Search manually' })).toBeOnTheScreen();
  });

  test('handles a code that stays in view once', async () => {
    const device = await createTestDevice();
    const time = new Date();
    device.services.clock.now = () => time;
    const scan = await renderScanTab(device);
    await scan('FIRST');
    await fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

    await scan('FIRST');
    await scan('SECOND');

    expect(await screen.findByText('SECOND')).toBeOnTheScreen();
  });

  test('has no tag button without the NFC add-on', async () => {
    await renderScanTab(await createTestDevice());

    expect(screen.queryByRole('button', { name: 'Read tag' })).toBeNull();
  });
});

test('search leaves out a module that is off', async () => {
  const device = await createTestDevice({ organisation: { enabledModules: ['equipment'] } });
  await insertRow(device.workspace, 'equipment', { name: 'Feed pump' });
  await insertRow(device.workspace, 'items', { name: 'Pump seal' });
  await renderApp(device, { path: 'search' });

  await fireEvent.changeText(await screen.findByLabelText('Name, code or number'), 'pump');

  expect(await screen.findByText('Feed pump')).toBeOnTheScreen();
  expect(screen.queryByText('Pump seal')).toBeNull();
});
