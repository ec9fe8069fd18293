import { fireEvent, screen } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createTestDevice, insertRow } from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

beforeAll(() => {
  jest.mocked(useSafeAreaFrame).mockReturnValue({ x: 0, y: 0, width: 1180, height: 820 });
});

async function renderEquipmentList(names: string[]) {
  const device = await createTestDevice();
  for (const name of names) await insertRow(device.workspace, 'equipment', { name });
  await renderApp(device, { path: 'equipment' });
}

test('an empty list has no detail pane', async () => {
  await renderEquipmentList([]);

  await screen.findByText('No equipment yet');

  expect(screen.queryByText(/^Choose/)).toBeNull();
});

test('a list opens with its first record beside it', async () => {
  await renderEquipmentList(['Pump', 'Boiler']);

  expect(await screen.findByRole('heading', { name: 'Boiler' })).toBeOnTheScreen();
});

test('a search without results keeps the open record', async () => {
  await renderEquipmentList(['Boiler']);
  await screen.findByRole('heading', { name: 'Boiler' });

  await fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'zeppelin');

  await screen.findByText('Nothing matches');
  expect(screen.getByRole('heading', { name: 'Boiler' })).toBeOnTheScreen();
});
