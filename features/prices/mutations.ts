/**
 * A price row is created empty, then updated. Two devices derive the same id for it, and the
 * server ignores the second create, whereas a second update becomes a conflict note.
 */
import type { Payload } from '@/lib/api/types';
import { findRow, requireRow } from '@/lib/database/queries';
import type { ItemPrice } from '@/lib/database/tables/prices';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { derivePriceId, type Prices } from './rules';

export type ItemPriceValues = Pick<ItemPrice, 'cost' | 'salePrice' | 'supplierId'>;

/** `baseValues` are the values that the user saw. They default to the stored ones. */
export async function writeItemPrice(
  writer: ChangeWriter,
  itemId: string,
  values: Omit<Payload<'itemPrices'>, 'itemId'>,
  baseValues?: ItemPriceValues,
): Promise<void> {
  const id = derivePriceId(itemId);
  const { name: label } = await requireRow(writer.orm, 'items', itemId);
  if (!(await findRow(writer.orm, 'itemPrices', id))) {
    await writer.create('itemPrices', { itemId }, { id, label });
  }
  const row = await requireRow(writer.orm, 'itemPrices', id);
  await writer.update('itemPrices', { ...row, ...baseValues }, values, { label });
}

export function saveItemPrice(
  workspace: Workspace,
  itemId: string,
  values: ItemPriceValues,
  baseValues: ItemPriceValues,
): Promise<void> {
  return saveChanges(workspace, (writer) => writeItemPrice(writer, itemId, values, baseValues));
}

/** A null `userId` sets the organisation's default rate. */
export function saveHourlyRate(
  workspace: Workspace,
  { userId, label }: { userId: string | null; label: string },
  values: Prices,
  baseValues: Prices,
): Promise<void> {
  const id = derivePriceId(userId ?? workspace.account.organisationId);
  return saveChanges(workspace, async (writer) => {
    if (!(await findRow(writer.orm, 'hourlyRates', id))) {
      await writer.create('hourlyRates', { userId }, { id, label });
    }
    const row = await requireRow(writer.orm, 'hourlyRates', id);
    await writer.update('hourlyRates', { ...row, ...baseValues }, values, { label });
  });
}
