import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createTestDevice,
  insertIntervention,
  insertRow,
  type TestDevice,
} from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

async function createPumpWork() {
  const device = await createTestDevice({ user: { role: 'manager' } });
  const pump = await insertRow(device.workspace, 'equipment', { name: 'Old pump' });
  const work = await insertIntervention(device.workspace, { equipmentId: pump.id });
  return { device, pump, work };
}

async function receiveRename({ server, services }: TestDevice, pump: object) {
  server.sync.storeRecord('equipment', { ...pump, name: 'New pump' } as never);
  await act(async () => services.network.setOnline(true));
  await screen.findAllByText('New pump');
}

async function openEditForm() {
  await fireEvent.press(await screen.findByRole('button', { name: /More/ }));
  await fireEvent.press(await screen.findByText('Edit'));
  return screen.findByLabelText('Name');
}

test('a form starts from the current record, although a covered screen holds an older one', async () => {
  const { device, pump, work } = await createPumpWork();
  await renderApp(device, { path: `work/${work.id}` });
  await fireEvent.press(await screen.findByText('Old pump'));
  await screen.findByRole('heading', { name: 'Old pump' });
  await receiveRename(device, pump);

  expect(await openEditForm()).toHaveDisplayValue('New pump');
});

test('a form that is opened again starts from the current record', async () => {
  const { device, pump } = await createPumpWork();
  await renderApp(device, { path: `equipment/${pump.id}` });
  await openEditForm();
  await fireEvent.press(screen.getByRole('button', { name: /Back|Close/ }));
  await receiveRename(device, pump);

  expect(await openEditForm()).toHaveDisplayValue('New pump');
});
