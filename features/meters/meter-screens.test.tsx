import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, insertRow, USER_ID } from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

test('a meter preset fills in the name and the unit', async () => {
  await renderApp(await createTestDevice({ user: { role: 'manager' } }), { path: 'edit-meter' });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Energy' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Energy used');
  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('kWh');
});

test('a meter preset keeps a typed name', async () => {
  await renderApp(await createTestDevice({ user: { role: 'manager' } }), { path: 'edit-meter' });
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Oven supply');

  await fireEvent.press(screen.getByRole('radio', { name: 'Energy' }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oven supply');
});

test('a meter that was replaced while its service was overdue shows no threshold', async () => {
  const device = await createTestDevice();
  const { workspace } = device;
  const { id: equipmentId } = await insertRow(workspace, 'equipment', { name: 'Feed pump' });
  const { id: meterId } = await insertRow(workspace, 'meters', { equipmentId, name: 'Hours' });
  await insertRow(workspace, 'preventivePlans', {
    title: 'Service',
    equipmentId,
    occurrenceId: randomUUID(),
    createdAt: '2026-01-01T09:00:00.000Z',
    meterId,
    meterInterval: 500,
    lastDoneValue: 650,
  });
  await insertRow(workspace, 'meterReadings', {
    meterId,
    userId: USER_ID,
    takenAt: '2026-02-01T09:00:00.000Z',
    value: 0,
    replaced: true,
    finalValue: 1200,
  });

  await renderApp(device, { path: `meters/${meterId}` });

  await screen.findByText('Service overdue since before the meter was replaced');
  expect(screen.queryByText(/^Service at/)).toBeNull();
});
