import { eq, isNull, or } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { findRow, ignoreCase, type Page } from '@/lib/database/queries';
import { users } from '@/lib/database/tables/organisations';
import { hourlyRates, type ItemPrice } from '@/lib/database/tables/prices';

import { derivePriceId, type Prices } from './rules';

export function findItemPrice(orm: Orm, itemId: string): Promise<ItemPrice | null> {
  return findRow(orm, 'itemPrices', derivePriceId(itemId));
}

/** Each price that the user has no value for is the organisation's default. */
export async function findHourlyRate(orm: Orm, userId: string): Promise<Prices> {
  const rates = await orm
    .select()
    .from(hourlyRates)
    .where(or(eq(hourlyRates.userId, userId), isNull(hourlyRates.userId)));
  const ownRate = rates.find((rate) => rate.userId !== null);
  const defaultRate = rates.find((rate) => rate.userId === null);
  return {
    cost: ownRate?.cost ?? defaultRate?.cost ?? null,
    salePrice: ownRate?.salePrice ?? defaultRate?.salePrice ?? null,
  };
}

/** Lists the active users, each with their own rate. */
export function listUserRates(
  orm: Orm,
  page: Page,
): Promise<(Prices & { id: string; name: string })[]> {
  const { cost, salePrice } = hourlyRates;
  return orm
    .select({ id: users.id, name: users.displayName, cost, salePrice })
    .from(users)
    .leftJoin(hourlyRates, eq(hourlyRates.userId, users.id))
    .where(eq(users.isActive, true))
    .orderBy(ignoreCase(users.displayName), users.id)
    .limit(page.limit)
    .offset(page.offset);
}
