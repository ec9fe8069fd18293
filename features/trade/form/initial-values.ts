/** Loads what the form starts with. */
import { findItemPrice } from '@/features/prices';
import type { Orm } from '@/lib/database/database';
import { findRow } from '@/lib/database/queries';
import type { Item } from '@/lib/database/tables/inventory';
import type { PartyType } from '@/lib/database/tables/parties';
import type { TradeCollection, TradeDocument } from '@/lib/database/tables/trade';

import { buildBlankLine, convertLineToInput, type LineValues, type TradeInput } from './schema';
import { loadTradeDetails } from '../queries';
import { listReorderNeeds, loadItemNeed } from '../reorder/queries';

export interface TradeFormParams {
  /** The draft to edit. Without it, the form creates one from the other parameters. */
  id?: string;
  copyOfId?: string;
  partyType?: PartyType;
  partyId?: string;
  interventionId?: string;
  /** Orders this item from its usual supplier. */
  itemId?: string;
  /** Orders the low items whose usual supplier is `partyId` or, without it, those that have none. */
  source?: 'lowStock';
}

interface FormContext {
  today: string;
  language: string;
  defaultPartyType: PartyType;
  createUuid: () => string;
}

export interface InitialValues {
  base: TradeDocument | null;
  values: TradeInput;
}

/** A customer is charged the item's sale price, and a supplier is paid its cost. */
export async function buildItemLine(
  orm: Orm,
  item: Item,
  partyType: PartyType,
  qty: number,
): Promise<Omit<LineValues, 'id'>> {
  const price = await findItemPrice(orm, item.id);
  const unitPrice = (partyType === 'customer' ? price?.salePrice : price?.cost) ?? null;
  return { description: item.name, itemId: item.id, qty, unitPrice };
}

async function buildNewValues(
  orm: Orm,
  params: TradeFormParams,
  { today, language, defaultPartyType, createUuid }: FormContext,
): Promise<TradeInput> {
  const { itemId, source, interventionId } = params;
  const itemNeed = itemId ? await loadItemNeed(orm, itemId) : null;
  const lowNeeds = source === 'lowStock' ? await listReorderNeeds(orm) : [];
  const needs = itemNeed
    ? [itemNeed]
    : lowNeeds.filter(({ supplier }) => supplier?.id === params.partyId);
  const lines = [];
  for (const { item, suggestedQty } of needs) {
    const line = await buildItemLine(orm, item, 'supplier', suggestedQty || 1);
    lines.push(convertLineToInput({ ...line, id: createUuid() }, language));
  }
  const work = interventionId ? await findRow(orm, 'interventions', interventionId) : null;
  const partyType = params.partyType ?? defaultPartyType;
  const workCustomerId = partyType === 'customer' ? work?.customerId : null;
  return {
    partyType,
    partyId: params.partyId ?? itemNeed?.supplier?.id ?? workCustomerId ?? null,
    title: work?.title ?? '',
    reference: '',
    notes: '',
    date: today,
    dueDate: null,
    interventionId: work?.id ?? null,
    lines: lines.length > 0 ? lines : [buildBlankLine(createUuid())],
  };
}

/** Resolves to null when the record to edit or to copy is gone. */
export async function loadInitialValues(
  orm: Orm,
  collection: TradeCollection,
  params: TradeFormParams,
  context: FormContext,
): Promise<InitialValues | null> {
  const sourceId = params.id ?? params.copyOfId;
  if (!sourceId) return { base: null, values: await buildNewValues(orm, params, context) };

  const source = await loadTradeDetails(orm, collection, sourceId);
  if (!source) return null;
  const { partyType, partyId, title, reference, notes, date, dueDate, interventionId } = source;
  const lines = source.lines.map((line) => convertLineToInput(line, context.language));
  const content = { partyType, partyId, title, notes, lines };
  if (params.id) {
    const base = await findRow(orm, collection, params.id);
    return { base, values: { ...content, reference, date, dueDate, interventionId } };
  }
  return { base: null, values: { ...(await buildNewValues(orm, {}, context)), ...content } };
}
