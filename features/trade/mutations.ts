import isEqual from 'fast-deep-equal';
import { v5 as deriveUuid } from 'uuid';

import type { CollectionName, Payload } from '@/lib/api/types';
import { getDateInZone } from '@/lib/calendar-dates';
import type { Orm } from '@/lib/database/database';
import { findRow, requireRow } from '@/lib/database/queries';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import type { TradeCollection, TradeDocument, TradeStatus } from '@/lib/database/tables/trade';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import { getCurrentInstant, type Workspace } from '@/lib/workspace';

import { checkLineLimits, computeTotal, listNextStatuses } from './rules';

export type TradeValues = Pick<TradeDocument, 'partyType' | 'partyId' | 'date' | 'lines'> &
  Omit<Payload<TradeCollection>, 'lines'>;

export async function getToday(workspace: Workspace, orm: Orm): Promise<string> {
  const { timeZone } = await requireRow(orm, 'organisations', workspace.account.organisationId);
  return getDateInZone(getCurrentInstant(workspace), timeZone);
}

/**
 * Returns the first id derived from `sourceId` and `name` that no row of the device has. Offline
 * devices that know the same rows derive the same id, and the server keeps one record for both.
 */
export async function deriveUnusedId(
  orm: Orm,
  collection: CollectionName,
  sourceId: string,
  name: string,
): Promise<string> {
  for (let index = 0; ; index += 1) {
    const id = deriveUuid(`${name}:${index}`, sourceId);
    if (!(await findRow(orm, collection, id))) return id;
  }
}

/** Names a change on the Sync screen, where a record may have no number yet. */
async function getChangeLabel(
  orm: Orm,
  { number, partyType, partyId }: Pick<TradeDocument, 'number' | 'partyType' | 'partyId'>,
): Promise<string> {
  return number ?? (await requireRow(orm, PARTY_COLLECTIONS[partyType], partyId)).name;
}

export async function createDocument(
  writer: ChangeWriter,
  collection: TradeCollection,
  values: TradeValues,
  id?: string,
): Promise<string> {
  checkLineLimits(values.lines);
  return writer.create(collection, values, {
    id,
    label: await getChangeLabel(writer.orm, { ...values, number: null }),
    localValues: { total: computeTotal(values.lines) },
  });
}

export async function updateDocument(
  writer: ChangeWriter,
  collection: TradeCollection,
  base: TradeDocument,
  values: Payload<TradeCollection>,
  localValues?: Partial<TradeDocument>,
): Promise<void> {
  const label = await getChangeLabel(writer.orm, await requireRow(writer.orm, collection, base.id));
  await writer.update(collection, base, values, { label, localValues });
}

/** Creates a draft when `base` is null. Resolves to its id. */
export function saveTradeDocument(
  workspace: Workspace,
  collection: TradeCollection,
  values: TradeValues,
  base: TradeDocument | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (!base) return createDocument(writer, collection, values);

    const { status } = await requireRow(writer.orm, collection, base.id);
    if (status !== 'draft') throw new RuleError('trade.onlyDrafts');
    checkLineLimits(values.lines);
    // Unchanged lines are not sent, so a colleague's newer lines keep their own total.
    const localValues = isEqual(values.lines, base.lines)
      ? {}
      : { total: computeTotal(values.lines) };
    await updateDocument(writer, collection, base, values, localValues);
    return base.id;
  });
}

export function changeTradeStatus(
  workspace: Workspace,
  collection: TradeCollection,
  id: string,
  status: TradeStatus,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const document = await requireRow(writer.orm, collection, id);
    if (!listNextStatuses(collection, document.status).includes(status)) {
      throw new RuleError('errors.invalid_transition');
    }
    if (status === 'sent' && document.lines.length === 0) {
      throw new RuleError('errors.lines_required');
    }
    await updateDocument(writer, collection, document, { status });
  });
}

/** Unlike the other fields, the link stays editable after the draft. */
export function linkIntervention(
  workspace: Workspace,
  collection: TradeCollection,
  id: string,
  interventionId: string | null,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const document = await requireRow(writer.orm, collection, id);
    await updateDocument(writer, collection, document, { interventionId });
  });
}
