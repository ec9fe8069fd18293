import { finishCount, saveCountLine } from '@/features/inventory/count/mutations';
import { deleteItem, saveItem, saveStockSettings } from '@/features/inventory/items/mutations';
import {
  countStock,
  issueStock,
  receiveStock,
  returnStock,
  transferStock,
} from '@/features/inventory/moves/mutations';
import { recountAndResend, removeReportedIssue } from '@/features/inventory/parts/mutations';
import { listUsedParts } from '@/features/inventory/parts/queries';
import { getStockQty } from '@/features/inventory/stock-levels';
import { deleteStore, saveStore } from '@/features/inventory/stores/mutations';

import { pickOwnWork } from './work';
import { type Actions, type Actor, requireValue, restrictToManagers } from '../actor';

export const items = restrictToManagers('inventory', {
  create: (actor) =>
    saveItem(
      actor.workspace,
      { name: actor.createText(), code: actor.createText(), unit: '' },
      null,
    ),
  async edit(actor) {
    const base = await actor.openForm('items');
    await saveItem(actor.workspace, { name: actor.createText(), code: base.code, unit: 'l' }, base);
  },
  delete: async (actor) => deleteItem(actor.workspace, await actor.openForm('items')),
});

async function buildStore(actor: Actor): Promise<{ name: string; locationId: string | null }> {
  return { name: actor.createText(), locationId: await actor.pickOptionalId('locations') };
}

export const stores = restrictToManagers('inventory', {
  create: async (actor) => saveStore(actor.workspace, await buildStore(actor), null),
  edit: async (actor) =>
    saveStore(actor.workspace, await buildStore(actor), await actor.openForm('stores')),
  delete: async (actor) => deleteStore(actor.workspace, await actor.openForm('stores')),
});

interface StockKey {
  itemId: string;
  storeId: string;
}

/** Prefers existing stocks, so that devices compete for them. */
async function pickStock(actor: Actor): Promise<StockKey> {
  const existingStocks = await actor.listRows('stocks');
  if (existingStocks.length === 0 || actor.random.getBoolean(0.2)) {
    return { itemId: await actor.pickId('items'), storeId: await actor.pickId('stores') };
  }
  const { itemId, storeId } = actor.random.pickOne(existingStocks);
  return { itemId, storeId };
}

export const stocks = restrictToManagers('inventory', {
  async edit(actor) {
    const key = await pickStock(actor);
    const [stock] = await actor.listRows(
      'stocks',
      ({ itemId, storeId }) => itemId === key.itemId && storeId === key.storeId,
    );
    const base = { minQty: stock?.minQty ?? 0, bin: stock?.bin ?? '' };
    const values = { minQty: actor.random.getInteger(0, 5), bin: actor.createText() };
    await saveStockSettings(actor.workspace, key, values, base);
  },
});

/** Tenths have no exact binary form, so they expose arithmetic that is not decimal. */
async function buildMove(actor: Actor): Promise<StockKey & { qty: number }> {
  return { ...(await pickStock(actor)), qty: actor.random.getInteger(1, 60) / 10 };
}

export const stockMoves: Actions = {
  count: async (actor) => countStock(actor.workspace, await buildMove(actor)),
  async issue(actor) {
    const interventionId = actor.random.getBoolean(0.8) ? (await pickOwnWork(actor)).id : null;
    const { itemId, storeId, qty } = await buildMove(actor);
    const stockQty = await actor.workspace.database.read((orm) =>
      getStockQty(orm, itemId, storeId),
    );
    const values = { itemId, storeId, interventionId, qty: Math.min(qty, stockQty) || qty };
    await issueStock(actor.workspace, values, stockQty === 0 ? qty : undefined);
  },
  async return(actor) {
    const { itemId, storeId, interventionId, qty } = await actor.pickRow(
      'stockMoves',
      (move) => move.kind === 'issue' && move.userId === actor.userId,
    );
    await returnStock(actor.workspace, {
      itemId,
      storeId,
      interventionId: requireValue(interventionId),
      qty: -qty,
    });
  },
  async countStore(actor) {
    const line = await buildMove(actor);
    await saveCountLine(actor.workspace, line);
    await actor.pause();
    if (actor.random.getBoolean())
      await issueStock(actor.workspace, { ...line, qty: 0.1, interventionId: null });
    await actor.pause();
    await finishCount(actor.workspace, line.storeId);
  },
  async recount(actor) {
    const { id } = await pickOwnWork(actor);
    const parts = await actor.workspace.database.read((orm) => listUsedParts(orm, id));
    const part = requireValue(parts.find(({ refusedIssue }) => refusedIssue));
    await recountAndResend(
      actor.workspace,
      part,
      requireValue(part.refusedIssue),
      actor.random.getInteger(0, 3),
    );
  },
  ...restrictToManagers('inventory', {
    receive: async (actor) => receiveStock(actor.workspace, await buildMove(actor)),
    async transfer(actor) {
      const values = { ...(await buildMove(actor)), toStoreId: await actor.pickId('stores') };
      await transferStock(actor.workspace, values);
    },
  }),
};

export const refusedIssues: Actions = {
  async delete(actor) {
    await removeReportedIssue(actor.workspace, await actor.pickRow('refusedIssues'), '');
  },
};
