import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertRow, readOutbox, USER_ID } from '@/tests/support/device';

import { saveHourlyRate, saveItemPrice } from './mutations';
import { findHourlyRate, findItemPrice } from './queries';
import { buildPriceSchema, derivePriceId } from './rules';

const NO_PRICES = { cost: null, salePrice: null };
const NO_ITEM_PRICES = { ...NO_PRICES, supplierId: null };

let workspace: Workspace;

beforeEach(async () => {
  ({ workspace } = await createTestDevice({ user: { role: 'manager' } }));
});

test('a blank price is unset, and 0 is a price', () => {
  const prices = buildPriceSchema('fr').parse({ cost: ' ', salePrice: '0,00' });

  expect(prices).toEqual({ cost: null, salePrice: 0 });
});

test.each(['-1', 'ten'])('a price of %s is refused', (cost) => {
  expect(buildPriceSchema('en').safeParse({ cost, salePrice: '' }).success).toBe(false);
});

test('a first price is an update, so that a colleague’s first price conflicts with it', async () => {
  const item = await insertRow(workspace, 'items', { name: 'Seal' });

  await saveItemPrice(workspace, item.id, { ...NO_ITEM_PRICES, cost: 12.5 }, NO_ITEM_PRICES);

  expect(await readOutbox(workspace)).toMatchObject([
    { docId: derivePriceId(item.id), payload: { itemId: item.id } },
    { payload: { cost: 12.5 }, baseValues: { cost: null } },
  ]);
});

test('saving keeps a price that arrived while the sheet was open', async () => {
  const { id: itemId } = await insertRow(workspace, 'items', { name: 'Seal' });
  await insertRow(workspace, 'itemPrices', { id: derivePriceId(itemId), itemId, salePrice: 20 });

  await saveItemPrice(workspace, itemId, { ...NO_ITEM_PRICES, cost: 12.5 }, NO_ITEM_PRICES);

  const price = await workspace.database.read((orm) => findItemPrice(orm, itemId));
  expect(price).toMatchObject({ cost: 12.5, salePrice: 20 });
});

test('each price that a person lacks is the default one', async () => {
  const [everyone, person] = [null, USER_ID].map((userId) => ({ userId, label: '' }));
  await saveHourlyRate(workspace, everyone!, { cost: 30, salePrice: 60 }, NO_PRICES);
  await saveHourlyRate(workspace, person!, { cost: null, salePrice: 0 }, NO_PRICES);

  const rate = await workspace.database.read((orm) => findHourlyRate(orm, USER_ID));

  expect(rate).toEqual({ cost: 30, salePrice: 0 });
});
