import type { ApiUser } from '../support/api-user';
import { expect, test } from '../support/fixtures';
import { createStockedItem } from '../support/inventory';

const SEAL = { name: 'Mechanical seal', code: 'SEAL-35' };

function createMainStore(managerApi: ApiUser) {
  return managerApi.create('stores', { name: 'Main store' });
}

async function listQuantities(managerApi: ApiUser) {
  return (await managerApi.list('stocks')).map(({ qty }) => qty);
}

test('acceptance 8: an issue above the stock is blocked, and emptying it notifies the manager', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const store = await createMainStore(managerApi);
  const item = await createStockedItem(managerApi, store.id, { ...SEAL, qty: 2, minQty: 1 });
  const phone = await openDevice(organisation.technician);
  await phone.goOffline();
  await phone.openLink(`/items/${item.id}`);

  await phone.tap('Issue');
  await phone.getField('Quantity').fill('3');
  await phone.tap('Issue');
  await expect(phone.getSheet().getByRole('alert')).toContainText('this store has 2 on record');
  await phone.getField('Quantity').fill('2');
  await phone.tap('Issue');

  await expect(phone.app.getByTestId('availability').getByText('0', { exact: true })).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(() => managerApi.list('notifications'))
    .toMatchObject([{ kind: 'low_stock', refType: 'items', refId: item.id }]);
  expect(await listQuantities(managerApi)).toEqual([0]);
});

test('a last part that a colleague issued first awaits a recount, then joins the job', async ({
  organisation,
  managerApi,
  technicianApi,
  openDevice,
}) => {
  const store = await createMainStore(managerApi);
  const item = await createStockedItem(managerApi, store.id, { ...SEAL, qty: 1 });
  const pump = await managerApi.create('equipment', { name: 'Feed pump' });
  const work = await managerApi.create('interventions', {
    title: 'Replace seal',
    equipmentId: pump.id,
    assigneeIds: [technicianApi.userId],
  });
  const phone = await openDevice(organisation.technician);
  await phone.goOffline();
  const at = new Date().toISOString();
  await managerApi.create('stockMoves', {
    kind: 'issue',
    itemId: item.id,
    storeId: store.id,
    qty: -1,
    at,
  });
  await phone.openLink(`/work/${work.id}`);
  await phone.tap('Add part');
  await phone.getButton(SEAL.name).click();
  await phone.tap('Issue');
  await expect(phone.getText('Main store · 0 left')).toBeVisible();

  await phone.goOnline();
  await expect(phone.getText('Awaiting a recount')).toBeVisible();
  expect(await managerApi.list('notifications')).toMatchObject([{ kind: 'recount' }]);

  await phone.getButton('Awaiting a recount').click();
  await phone.getField('Quantity left').fill('3');
  await phone.tap('Save count');
  await expect(phone.getText('Main store · 3 left')).toBeVisible();
  await expect
    .poll(() => managerApi.list('stockMoves'))
    .toContainEqual(expect.objectContaining({ interventionId: work.id, qty: -1 }));
  expect(await listQuantities(managerApi)).toEqual([3]);
});

test('a store count made offline survives a restart, and reaches the server', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const store = await createMainStore(managerApi);
  await createStockedItem(managerApi, store.id, { ...SEAL, qty: 5 });
  await createStockedItem(managerApi, store.id, { name: 'V-belt', code: 'BELT-12', qty: 2 });
  const phone = await openDevice(organisation.technician);
  await phone.goOffline();
  await phone.openLink(`/count/${store.id}`);

  await phone.tap('Scan item');
  await phone.getSheet().getByRole('textbox').fill(SEAL.code);
  await phone.getSheet().getByRole('textbox').press('Enter');
  await phone.getField('Quantity counted').fill('3,5');
  await phone.tap('Next');
  await expect(phone.getText('1 of 2')).toBeVisible();
  await phone.openLink('/stock');
  await phone.tap('Resume');
  await phone.tap('Review');
  await expect(phone.getText('Counted 3.5 · expected 5')).toBeVisible();
  await phone.tap('Finish count');
  await expect(phone.getText(/^0 of 1 sent/)).toBeVisible();
  await phone.goOnline();

  await expect(phone.getText('1 of 1 sent')).toBeVisible();
  expect((await listQuantities(managerApi)).sort()).toEqual([2, 3.5]);
});

test('a manager sets up an item and its first store offline', async ({
  organisation,
  managerApi,
  openDevice,
}) => {
  const phone = await openDevice(organisation.manager);
  await phone.goOffline();
  await phone.openLink('/stock');

  await phone.tap('Add item');
  await phone.getField('Name').fill(SEAL.name);
  await phone.tap('Save');
  await phone.tap('Receive');
  await phone.getButton('Store: Choose').click();
  await phone.tap('New store');
  await phone.getField('Name').fill('Main store');
  await phone.tap('Save');
  await expect(phone.getButton('Store: Main store')).toBeVisible();
  await phone.getField('Quantity').fill('4');
  await phone.tap('Receive');
  await expect(phone.getSheet()).toBeHidden();
  await phone.getButton('Main store').click();
  await phone.getButton('Bin and minimum').click();
  await phone.getField('Bin').fill('A1');
  await phone.getField('Minimum').fill('2');
  await phone.tap('Save');
  await phone.goOnline();

  await expect
    .poll(() => managerApi.list('stocks'))
    .toMatchObject([{ qty: 4, minQty: 2, bin: 'A1' }]);
});
