import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, insertRow, USER_ID } from '@/tests/support/device';
import { renderApp } from '@/tests/support/render-app';

test('an item that no store holds offers a manager Receive instead of Issue', async () => {
  const device = await createTestDevice({ user: { role: 'manager' } });
  const item = await insertRow(device.workspace, 'items', { name: 'Seal' });

  await renderApp(device, { path: `items/${item.id}` });

  expect(await screen.findByRole('button', { name: 'Receive' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Issue' })).toBeNull();
});

test('a common unit fills in the unit', async () => {
  await renderApp(await createTestDevice({ user: { role: 'manager' } }), { path: 'edit-item' });

  await fireEvent.press(await screen.findByRole('radio', { name: 'Litres' }));

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('L');
});

test("the history shows a move in its item's unit", async () => {
  const device = await createTestDevice();
  const item = await insertRow(device.workspace, 'items', { name: 'Oil', unit: 'L' });
  const store = await insertRow(device.workspace, 'stores', { name: 'Main store' });
  await insertRow(device.workspace, 'stockMoves', {
    itemId: item.id,
    storeId: store.id,
    userId: USER_ID,
    kind: 'issue',
    qty: -1.5,
    at: '2026-01-05T09:00:00.000Z',
  });

  await renderApp(device, { path: 'stock-moves' });

  expect(await screen.findByText('−1.5 L')).toBeOnTheScreen();
});
