import { createTradeDevice } from '@/tests/support/trade';

import { loadBalance } from './queries';

const TODAY = '2026-02-01';

test('a balance sums the sent invoices of its party type', async () => {
  const { insertDocument, read } = await createTradeDevice();
  await insertDocument('invoices', { status: 'sent', total: 0.1 });
  await insertDocument('invoices', { status: 'sent', total: 0.2 });
  await insertDocument('invoices', { status: 'draft', total: 5 });
  await insertDocument('invoices', { status: 'paid', total: 5 });
  await insertDocument('invoices', { status: 'sent', total: 5, partyType: 'supplier' });

  const balance = await read((orm) => loadBalance(orm, 'customer', TODAY));

  expect(balance).toEqual({ amount: 0.3, invoiceCount: 2, overdueCount: 0 });
});

test('an invoice is overdue from the day after its due date', async () => {
  const { insertDocument, read } = await createTradeDevice();
  await insertDocument('invoices', { status: 'sent', dueDate: '2026-01-31' });
  await insertDocument('invoices', { status: 'sent', dueDate: TODAY });

  const balance = await read((orm) => loadBalance(orm, 'customer', TODAY));

  expect(balance.overdueCount).toBe(1);
});
