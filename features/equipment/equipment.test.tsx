import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, insertRow, readRows } from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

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
