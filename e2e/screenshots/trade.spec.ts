import { addDays } from 'date-fns';

import { createPdf, pickFile } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { openSharedDocument } from '../support/printing';
import { buildScreenshotPath, captureScreen } from '../support/screenshots';
import { confirmAction, createTradeRecords, fillLine, getTotal } from '../support/trade';

test('a quote, from an empty list to its invoice', async ({
  openDevice,
  organisation,
  managerApi,
}) => {
  const { customer } = await createTradeRecords(managerApi);
  await managerApi.create('invoices', {
    ...{ partyId: customer.id, title: 'Boiler inspection', status: 'sent' },
    ...{ date: '2025-11-03', dueDate: '2025-12-03', reference: 'BDP-2291' },
    lines: [{ description: 'Annual inspection and certificate', qty: 1, unitPrice: 1480 }],
  });
  const device = await openDevice(organisation.manager);
  const { t } = device;
  await device.followLink('/quotes');
  await expect(device.getText(t('trade.quotes.empty'))).toBeVisible();
  await captureScreen(device, 'quotes', 'empty');

  await device.tap(t('trade.quotes.new'));
  await device.tap(t('common.save'));
  await captureScreen(device, 'quote-form', 'invalid');
  await device.tap(`${t('collections.customers')}: ${t('common.choose')}`);
  await device.getButton(customer.name).click();
  await device.getField(t('commercial.subject')).fill('Feed pump overhaul');
  await device.tap(t('trade.lines.addItem'));
  await device.getButton('Mechanical seal').click();
  await expect(getTotal(device)).toContainText('62');
  await device.tap(t('trade.lines.add'));
  await fillLine(device, 'Strip, clean and align', '6,5', '58');

  await device.tap(t('trade.lines.remove', { number: 1 }));
  await expect(getTotal(device)).toContainText('377');
  await device.tap(t('common.undo'));

  // The reopened form reads its draft after the last write to it, so the restart cannot precede that.
  await device.tap(t('common.back'));
  await device.tap(t('trade.quotes.new'));
  await expect(device.getText(t('common.draftRestored'))).toBeVisible();
  await device.page.reload();
  await expect(device.getText(t('common.draftRestored'))).toBeVisible();
  await expect(getTotal(device)).toContainText('439');
  await device.getButton(t('trade.lines.add')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'quote-form', 'lines');
  await device.tap(t('common.save'));
  await expect(device.getText('QUO-1001')).toBeVisible();
  await captureScreen(device, 'quote', 'draft');

  await device.tap(t('trade.actions.edit'));
  await device.getField(t('trade.lines.qty')).fill('7');
  await device.tap(t('common.save'));
  await expect(device.getButton(t('trade.actions.edit'))).toBeVisible();
  await expect(getTotal(device)).toContainText('468');
  await confirmAction(device, t('trade.actions.sent'));
  await confirmAction(device, t('trade.actions.accepted'));
  await expect(device.getButton(t('trade.actions.invoices'))).toBeVisible();
  await captureScreen(device, 'quote', 'accepted');
  await confirmAction(device, t('trade.actions.invoices'));
  await expect(device.getText('INV-1002')).toBeVisible();
  const { page } = await openSharedDocument(device, () => device.tap(t('trade.sharePdf')));
  await page.screenshot({ path: buildScreenshotPath('invoice', 'pdf') });
  await page.close();

  await device.openLink('/invoices');
  await expect(device.getButton('Boiler inspection')).toBeVisible();
  await captureScreen(device, 'invoices', 'list');
  await device.getButton('Boiler inspection').click();
  await expect(getTotal(device)).toBeVisible();
  await captureScreen(device, 'invoice', 'overdue');
});

test('an order, from low stock to a partial delivery', async ({
  openDevice,
  organisation,
  managerApi,
}) => {
  const { item } = await createTradeRecords(managerApi);
  const device = await openDevice(organisation.manager);
  const { t } = device;
  await device.followLink('/stock');
  await expect(device.getText(t('trade.reorder.notice', { count: 1 }))).toBeVisible();
  await captureScreen(device, 'stock', 'to-reorder');
  await device.app
    .getByRole('button', { name: t('trade.reorder.action'), exact: true })
    .first()
    .click();
  await expect(device.getText('Northern Seals')).toBeVisible();
  await captureScreen(device, 'reorder', 'list');

  await device.tap(t('trade.reorder.prepare'));
  await device.tap(t('trade.lines.add'));
  await fillLine(device, 'Express carriage', '1', '25');
  await captureScreen(device, 'order-form', 'from-low-stock');
  await device.tap(t('common.save'));
  await confirmAction(device, t('trade.actions.sent'));
  await device.tap(t('trade.actions.receive'));
  await device.getField('Mechanical seal').fill('5');
  await captureScreen(device, 'delivery', 'form');
  await device.tap(t('trade.receipt.confirm'));
  await expect(device.getText(t('trade.receipt.saved'))).toBeVisible();
  await captureScreen(device, 'delivery', 'receipt');
  await device.tap(t('common.done'));
  await captureScreen(device, 'order', 'partly-received');

  await device.followLink(`/items/${item.id}`);
  await device.getButton('PO-1001').scrollIntoViewIfNeeded();
  await captureScreen(device, 'item', 'on-order');
});

test('invoicing finished work', async ({ openDevice, organisation, managerApi }) => {
  const { customer, supplier, item, store, pump } = await createTradeRecords(managerApi);
  let work = await managerApi.create('interventions', {
    ...{ title: 'Replace seal', equipmentId: pump.id, customerId: customer.id },
    assigneeIds: [managerApi.userId],
  });
  const interventionId = work.id;
  await managerApi.create('stockMoves', {
    ...{ itemId: item.id, storeId: store.id, interventionId },
    ...{ kind: 'issue', qty: -1, at: new Date().toISOString() },
  });
  await managerApi.create('timeEntries', {
    interventionId,
    ...{ start: '2026-01-12T08:00:00.000Z', end: '2026-01-12T09:30:00.000Z' },
  });
  await managerApi.create('quotes', {
    ...{ partyType: 'supplier', partyId: supplier.id, interventionId, date: '2026-01-10' },
    lines: [{ description: 'Lap the seal faces', qty: 1, unitPrice: 210 }],
  });
  work = await managerApi.update('interventions', work, { status: 'in_progress' });
  work = await managerApi.update('interventions', work, { report: 'Seal replaced.' });
  await managerApi.update('interventions', work, { status: 'done' });
  const device = await openDevice(organisation.manager);
  const { t } = device;

  await device.followLink(`/work/${interventionId}`);
  await device.getButton(t('trade.work.invoice')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'intervention', 'commercial');
  await device.tap(t('trade.work.invoice'));
  await expect(getTotal(device)).toBeVisible();
  await captureScreen(device, 'intervention', 'invoice');
  await device.tap(t('trade.actions.invoices'));
  await expect(device.getText('INV-1001')).toBeVisible();
  await captureScreen(device, 'invoice', 'from-work');
  await device.tap(t('trade.actions.edit'));
  await expect(device.getButton(t('common.save'))).toBeVisible();
  await captureScreen(device, 'invoice-form', 'edit');
});

test('a contractor’s quote with a file, a conflict and a view grant', async ({
  openDevice,
  organisation,
  managerApi,
  technicianApi,
}) => {
  const { supplier } = await createTradeRecords(managerApi);
  const quote = await managerApi.create('quotes', {
    ...{ partyType: 'supplier', partyId: supplier.id, title: 'Seal repair', date: '2026-01-10' },
    lines: [{ description: 'Lap the seal faces', qty: 1, unitPrice: 210 }],
  });
  const device = await openDevice(organisation.manager);
  const { t } = device;
  await device.goOffline();
  await device.followLink(`/quotes/${quote.id}`);
  const file = {
    name: 'Offer.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(device, 1),
  };
  await pickFile(device, () => device.tap(t('commercial.attachments.add')), file);
  await expect(device.getText('Offer')).toBeVisible();
  await device.tap(t('trade.actions.edit'));
  await device.getField(t('trade.lines.unitPrice')).fill('195');
  await device.tap(t('common.save'));
  await expect(device.getButton(t('trade.actions.edit'))).toBeVisible();

  await managerApi.update('quotes', quote, { lines: [{ ...quote.lines[0]!, qty: 2 }] });
  await device.goOnline();
  await expect(getTotal(device)).toContainText('420');
  await captureScreen(device, 'quote', 'conflict');

  await managerApi.create('accessGrants', {
    ...{ toUserId: technicianApi.userId, scope: 'purchasing', right: 'view' },
    until: addDays(new Date(), 1).toISOString(),
  });
  const viewerDevice = await openDevice(organisation.technician);
  await viewerDevice.followLink(`/quotes/${quote.id}`);
  await expect(viewerDevice.getText(t('states.viewOnly'))).toBeVisible();
  await expect(viewerDevice.getText('Offer')).toBeVisible();
  await captureScreen(viewerDevice, 'quote', 'view-only');

  await viewerDevice.openLink('/access');
  await expect(viewerDevice.getText(t('access.sections.received'))).toBeVisible();
  await captureScreen(viewerDevice, 'access', 'received');
});
