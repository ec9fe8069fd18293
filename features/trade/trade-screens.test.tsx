import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { createTradeDevice } from '@/tests/support/trade';

test('Commercial lists the unpaid invoices and not the paid ones', async () => {
  const device = await createTradeDevice();
  await device.insertDocument('invoices', { number: 'INV-1001', status: 'paid' });
  await device.insertDocument('invoices', { number: 'INV-1002', status: 'sent' });

  await renderApp(device, { path: 'commercial' });

  expect(await screen.findByText(/INV-1002/)).toBeOnTheScreen();
  expect(screen.queryByText(/INV-1001/)).toBeNull();
});

test('"Show all" under the unpaid invoices leaves out the paid ones', async () => {
  const device = await createTradeDevice();
  await device.insertDocument('invoices', { number: 'INV-1001', status: 'paid' });
  for (const number of ['INV-1002', 'INV-1003', 'INV-1004', 'INV-1005']) {
    await device.insertDocument('invoices', { number, status: 'sent' });
  }
  await renderApp(device, { path: 'commercial' });

  await fireEvent.press(await screen.findByText('Show all'));

  expect(await screen.findByText('INV-1002')).toBeOnTheScreen();
  expect(screen.queryByText('INV-1001')).toBeNull();
});
