import { screen } from '@testing-library/react-native';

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
