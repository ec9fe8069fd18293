/** Records that derive from another. Their ids are derived too, so that each is created once. */
import type { TFunction } from 'i18next';

import { MAX_LINE_LENGTH, MAX_PARAGRAPH_LENGTH } from '@/constants/limits';
import { FINISHED_STATUSES } from '@/data/statuses';
import { createIntervention } from '@/features/interventions';
import type { Orm } from '@/lib/database/database';
import { requireRow } from '@/lib/database/queries';
import type { TradeCollection } from '@/lib/database/tables/trade';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { type Conversion, hasCustomerInvoice, listConversions } from './rules';
import { listWorkLines } from './work-lines';
import { createDocument, deriveUnusedId, getToday, updateDocument } from '../mutations';
import { listWorkDocuments, requireTradeDetails, type TradeDetails } from '../queries';

interface Source {
  collection: TradeCollection;
  id: string;
}

function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

async function loadSource(orm: Orm, source: Source, target: Conversion): Promise<TradeDetails> {
  const details = await requireTradeDetails(orm, source.collection, source.id);
  if (!listConversions(details).includes(target)) throw new RuleError('trade.notConvertible');
  return details;
}

/** Copies a quote or an order into a draft of `target`. Resolves to the draft's id. */
export function convertDocument(
  workspace: Workspace,
  source: Source,
  target: 'invoices' | 'orders',
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const details = await loadSource(writer.orm, source, target);
    const { id, collection, partyType, partyId, title, reference, intervention, lines } = details;
    const values = {
      partyType,
      partyId,
      title,
      // A supplier's invoice has a number of its own, which differs from that of their quote.
      reference: partyType === 'supplier' && target === 'invoices' ? '' : reference,
      date: await getToday(workspace, writer.orm),
      lines: lines.map(({ item: _item, ...line }) => ({ ...line, receivedQty: 0 })),
      interventionId: intervention?.id ?? null,
      ...(collection === 'quotes' ? { quoteId: id } : { orderId: id }),
    };
    const draftId = await deriveUnusedId(writer.orm, target, id, target);
    return createDocument(writer, target, values, draftId);
  });
}

/** Creates the job of an accepted quote, without its prices. Resolves to the job's id. */
export function convertQuoteToWork(
  workspace: Workspace,
  quoteId: string,
  { title, equipmentId }: { title: string; equipmentId: string },
  formatNumber: (value: number) => string,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { orm } = writer;
    const quote = await loadSource(orm, { collection: 'quotes', id: quoteId }, 'interventions');
    const lineTexts = quote.lines.map((line) => `${formatNumber(line.qty)} × ${line.description}`);
    const values = {
      title,
      equipmentId,
      description: truncateText(lineTexts.join('\n'), MAX_PARAGRAPH_LENGTH),
      customerId: quote.partyType === 'customer' ? quote.partyId : null,
    };
    // The quote keeps the id of a deleted job, which the server would not create again.
    const name = `interventions:${quote.interventionId ?? ''}`;
    const interventionId = await deriveUnusedId(orm, 'interventions', quoteId, name);
    await createIntervention(writer, values, interventionId);
    for (const document of [quote, ...quote.related]) {
      if (document.interventionId !== quote.interventionId) continue;
      await updateDocument(writer, document.collection, document, { interventionId });
    }
    return interventionId;
  });
}

/** Creates a draft invoice of a finished job's time and parts. Resolves to its id. */
export function invoiceWork(
  workspace: Workspace,
  interventionId: string,
  customerId: string,
  t: TFunction,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { orm } = writer;
    const work = await requireRow(orm, 'interventions', interventionId);
    if (!FINISHED_STATUSES.includes(work.status)) throw new RuleError('trade.work.notFinished');
    if (hasCustomerInvoice(await listWorkDocuments(orm, interventionId))) {
      throw new RuleError('trade.work.alreadyInvoiced');
    }
    const lines = (await listWorkLines(orm, work, t)).map((line) => ({
      ...line,
      id: workspace.services.crypto.createUuid(),
      description: truncateText(line.description, MAX_LINE_LENGTH),
      unitPrice: line.unitPrice ?? 0,
      receivedQty: 0,
    }));
    const values = {
      partyType: 'customer' as const,
      partyId: customerId,
      title: work.title,
      date: await getToday(workspace, orm),
      lines,
      interventionId,
    };
    const id = await deriveUnusedId(orm, 'invoices', interventionId, 'invoices');
    return createDocument(writer, 'invoices', values, id);
  });
}
