import type { PartyType } from '@/data/commercial';
import { canCreateCommercial } from '@/features/commercial';
import { addAttachment, deleteAttachment } from '@/features/commercial/attachments/mutations';
import { deleteContract, saveContract } from '@/features/commercial/contracts/mutations';
import type { ContractValues } from '@/features/commercial/contracts/rules';
import { deleteParty, saveParty, setWorkCustomer } from '@/features/commercial/parties/mutations';
import { saveHourlyRate, writeItemPrice } from '@/features/prices/mutations';
import { convertDocument, convertQuoteToWork } from '@/features/trade/conversions/mutations';
import {
  changeTradeStatus,
  linkIntervention,
  saveTradeDocument,
  type TradeValues,
} from '@/features/trade/mutations';
import { receiveOrder } from '@/features/trade/receiving/mutations';
import { listNextStatuses } from '@/features/trade/rules';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import type { TradeCollection } from '@/lib/database/tables/trade';
import { saveChanges } from '@/lib/sync/save-changes';

import { type Actions, type Actor, restrictToManagers } from '../actor';

function buildPartyActions(partyType: PartyType): Actions {
  const collection = PARTY_COLLECTIONS[partyType];
  return {
    async create(actor) {
      actor.require(canCreateCommercial(actor.viewer, collection, partyType));
      await saveParty(actor.workspace, partyType, { name: actor.createText() }, null);
    },
    async edit(actor) {
      const values = { [actor.random.pickOne(['name', 'notes'])]: actor.createText() };
      await saveParty(actor.workspace, partyType, values, await actor.openForm(collection));
    },
    delete: async (actor) =>
      deleteParty(actor.workspace, partyType, await actor.openForm(collection)),
  };
}

export const suppliers = buildPartyActions('supplier');

export const customers: Actions = {
  ...buildPartyActions('customer'),
  async linkWork(actor) {
    const customerId = await actor.pickId('customers');
    await setWorkCustomer(actor.workspace, await actor.openForm('interventions'), customerId);
  },
};

async function pickParty(
  actor: Actor,
  partyType: PartyType = actor.random.pickOne(['customer', 'supplier']),
): Promise<{ partyType: PartyType; partyId: string }> {
  return { partyType, partyId: await actor.pickId(PARTY_COLLECTIONS[partyType]) };
}

function pickAmount(actor: Actor): number {
  return actor.random.getInteger(1, 9999) / 100;
}

async function buildDocument(actor: Actor, partyType?: PartyType): Promise<TradeValues> {
  const lines = [await actor.pickOptionalId('items'), null].map((itemId) => ({
    id: actor.random.createUuid(),
    description: actor.createText(),
    itemId,
    qty: actor.random.getInteger(1, 4),
    unitPrice: pickAmount(actor),
    receivedQty: 0,
  }));
  return {
    ...(await pickParty(actor, partyType)),
    title: actor.createText(),
    date: actor.getDate(0),
    lines,
  };
}

function buildTradeActions(collection: TradeCollection): Actions {
  return {
    create: async (actor) =>
      saveTradeDocument(actor.workspace, collection, await buildDocument(actor), null),
    async edit(actor) {
      const base = await actor.openForm(collection, ({ status }) => status === 'draft');
      await saveTradeDocument(
        actor.workspace,
        collection,
        await buildDocument(actor, base.partyType),
        base,
      );
    },
    async changeStatus(actor) {
      const { id, status } = await actor.pickRow(collection);
      const nextStatuses = listNextStatuses(collection, status);
      actor.require(nextStatuses.length > 0);
      await changeTradeStatus(actor.workspace, collection, id, actor.random.pickOne(nextStatuses));
    },
    async linkWork(actor) {
      const interventionId = await actor.pickOptionalId('interventions');
      await linkIntervention(
        actor.workspace,
        collection,
        await actor.pickId(collection),
        interventionId,
      );
    },
  };
}

/** Picks a document, which it sends and accepts first where that remains to do. */
async function pickAcceptedId(actor: Actor, collection: 'quotes' | 'orders'): Promise<string> {
  const { id, status } = await actor.pickRow(collection);
  if (status === 'draft') await changeTradeStatus(actor.workspace, collection, id, 'sent');
  if (status !== 'accepted') await changeTradeStatus(actor.workspace, collection, id, 'accepted');
  return id;
}

export const quotes: Actions = {
  ...buildTradeActions('quotes'),
  async convert(actor) {
    const source = { collection: 'quotes', id: await pickAcceptedId(actor, 'quotes') } as const;
    await convertDocument(actor.workspace, source, actor.random.pickOne(['invoices', 'orders']));
  },
  async convertToWork(actor) {
    const values = { title: actor.createText(), equipmentId: await actor.pickId('equipment') };
    await convertQuoteToWork(
      actor.workspace,
      await pickAcceptedId(actor, 'quotes'),
      values,
      String,
    );
  },
};

export const invoices = buildTradeActions('invoices');

export const orders: Actions = {
  ...buildTradeActions('orders'),
  async convert(actor) {
    const source = { collection: 'orders', id: await pickAcceptedId(actor, 'orders') } as const;
    await convertDocument(actor.workspace, source, 'invoices');
  },
  async receive(actor) {
    const orderId = await pickAcceptedId(actor, 'orders');
    const { lines, partyType } = await actor.pickRow('orders', ({ id }) => id === orderId);
    actor.require(partyType === 'supplier');
    const quantities = { [actor.random.pickOne(lines).id]: 1 };
    await receiveOrder(actor.workspace, orderId, {
      storeId: await actor.pickId('stores'),
      quantities,
    });
  },
};

async function buildContract(actor: Actor, partyType?: PartyType): Promise<ContractValues> {
  return {
    ...(await pickParty(actor, partyType)),
    title: actor.createText(),
    reference: '',
    notes: '',
    start: actor.getDate(0),
    end: actor.getDate(actor.random.getInteger(1, 60)),
    noticeDays: 30,
    equipmentIds: await actor.pickIds('equipment'),
  };
}

export const contracts: Actions = {
  create: async (actor) => saveContract(actor.workspace, await buildContract(actor), null),
  async edit(actor) {
    const base = await actor.openForm('contracts');
    await saveContract(actor.workspace, await buildContract(actor, base.partyType), base);
  },
  delete: async (actor) => deleteContract(actor.workspace, await actor.openForm('contracts')),
};

export const attachments: Actions = {
  async create(actor) {
    const parentType = actor.random.pickOne(['quotes', 'invoices', 'orders', 'contracts']);
    const parent = { parentType, parentId: await actor.pickId(parentType) };
    await addAttachment(actor.workspace, actor.createFile(), parent);
  },
  delete: async (actor) => deleteAttachment(actor.workspace, await actor.pickRow('attachments')),
};

export const itemPrices = restrictToManagers(null, {
  async edit(actor) {
    const itemId = await actor.pickId('items');
    const values = { cost: pickAmount(actor), supplierId: await actor.pickOptionalId('suppliers') };
    await saveChanges(actor.workspace, (writer) => writeItemPrice(writer, itemId, values));
  },
});

export const hourlyRates = restrictToManagers(null, {
  async edit(actor) {
    const userId = await actor.pickOptionalId('users');
    const [rate] = await actor.listRows('hourlyRates', (row) => row.userId === userId);
    const base = { cost: rate?.cost ?? null, salePrice: rate?.salePrice ?? null };
    await saveHourlyRate(
      actor.workspace,
      { userId, label: '' },
      { ...base, cost: pickAmount(actor) },
      base,
    );
  },
});
