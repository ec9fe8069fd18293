/** What maintenance cost in a period. SQLite sums it in one statement, in whole cents. */
import { inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { OPEN_STATUSES } from '@/data/statuses';
import type { Orm } from '@/lib/database/database';
import type { Page } from '@/lib/database/queries';
import { matchRowidSet, type RowidSet } from '@/lib/database/rowid-set';
import { equipment } from '@/lib/database/tables/equipment';
import { interventions, timeEntries } from '@/lib/database/tables/interventions';
import { stockMoves } from '@/lib/database/tables/inventory';
import { locations } from '@/lib/database/tables/locations';
import { hourlyRates, itemPrices } from '@/lib/database/tables/prices';
import { invoices, orders } from '@/lib/database/tables/trade';

import { selectHours } from '../durations';
import { loadLocationWork, matchRange, type Scope } from '../scope';

export const COST_KINDS = ['labour', 'parts', 'contractors'] as const;

export type Amounts = Record<(typeof COST_KINDS)[number] | 'total', number>;

export interface CostRow extends Amounts {
  /** Empty, like `name`, for the equipment that has no location. */
  id: string;
  name: string;
  code: string;
}

export interface Costs extends Amounts {
  /** True when some time or parts count for nothing because they have no cost. */
  isIncomplete: boolean;
  /** A site is a location without a parent. */
  sites: CostRow[];
  /** One page of the equipment or, for a scope with `equipmentId`, of its interventions. */
  rows: CostRow[];
}

export type CostScope = Pick<Scope, 'period' | 'locationId'> & { equipmentId?: string };

/** Matches the rows of one machine's work, which are then found by intervention and not by date. */
function matchMachineWork(workId: SQLWrapper, { equipmentId }: CostScope): SQL {
  if (!equipmentId) return sql`+${workId} is not null`;
  return sql`${workId} in (select id from ${interventions} where "equipmentId" = ${equipmentId})`;
}

/** Labour, parts and contractors each select `workId, labour, parts, contractors, isUnpriced`. */
function selectLabour(scope: CostScope): SQL {
  // A colleague's timer stays open on the device until the server ends it.
  // A timer that is still running has no end, and so no cost yet.
  const end = sql`coalesce(${timeEntries.end}, (select ${interventions.completedAt}
    from ${interventions} where ${interventions.id} = ${timeEntries.interventionId}))`;
  const rate = sql`coalesce(${hourlyRates.cost},
    (select cost from ${hourlyRates} where "userId" is null))`;
  return sql`select ${timeEntries.interventionId}, ${selectHours(timeEntries.start, end)} * ${rate},
      0, 0, ${rate} is null
    from ${timeEntries} left join ${hourlyRates} on ${hourlyRates.userId} = ${timeEntries.userId}
    where ${matchRange(timeEntries.start, scope.period)}
      and ${matchMachineWork(timeEntries.interventionId, scope)}`;
}

/** Only issues and returns name an intervention. */
function selectParts(scope: CostScope): SQL {
  return sql`select ${stockMoves.interventionId}, 0, -${stockMoves.qty} * ${itemPrices.cost},
      0, ${itemPrices.cost} is null
    from ${stockMoves} left join ${itemPrices} on ${itemPrices.itemId} = ${stockMoves.itemId}
    where ${matchRange(stockMoves.at, scope.period)}
      and ${matchMachineWork(stockMoves.interventionId, scope)}`;
}

/** Lines of stock items are left out: they count as parts, once issued. */
function sumServiceLines(lines: SQL): SQL {
  return sql`(select total((value ->> 'qty') * (value ->> 'unitPrice')) from jsonb_each(${lines})
    where value ->> 'itemId' is null)`;
}

/**
 * An order counts until an invoice replaces it. While the job is open, an invoice made from the
 * order can be a deposit, so the rest of the order still counts.
 */
function selectContractors(scope: CostScope): SQL {
  const { period } = scope;
  const isInPeriod = sql`date >= ${period.startDate} and date < ${period.endDate}`;
  // Each unary plus keeps SQLite on the more selective index.
  const isIssued = sql`"partyType" = 'supplier' and +status in ('sent', 'paid')`;
  const ownInvoices = sql`${invoices} invoice where ${isIssued} and "orderId" = purchase.id`;
  const invoiceAmount = sumServiceLines(sql`invoice.lines`);
  const isWorkOpen = sql`exists (select 1 from ${interventions}
    where id = purchase."interventionId" and ${inArray(interventions.status, OPEN_STATUSES)})`;
  const invoiceWorkId = sql`coalesce("interventionId",
    (select "interventionId" from ${orders} where id = invoice."orderId"))`;
  return sql`select ${invoiceWorkId}, 0, 0, ${invoiceAmount}, false
    from ${invoices} invoice
    where ${isIssued} and ${isInPeriod} and ${matchMachineWork(invoiceWorkId, scope)}
    union all
    select "interventionId", 0, 0, max(0, ${sumServiceLines(sql`purchase.lines`)}
      - (select total(${invoiceAmount}) from ${ownInvoices})), false
    from ${orders} purchase
    where "partyType" = 'supplier' and status in ('sent', 'accepted') and ${isInPeriod}
      and ${matchMachineWork(sql`purchase."interventionId"`, scope)}
      and (not exists (select 1 from ${ownInvoices}) or ${isWorkOpen})
      and not exists (select 1 from ${invoices} where ${isIssued} and +"orderId" is null
        and "interventionId" = purchase."interventionId" and +"partyId" = purchase."partyId")`;
}

/**
 * Rounding to a millionth of a cent first removes the binary error that would put half a cent just
 * below the half. `round(x, 6)` would do so through text, which is slow.
 */
function sumCents(amount: SQL): SQL {
  return sql`round(round(total(${amount}) * 1e8) / 1e6)`;
}

function selectCosts(scope: CostScope, page: Page, locationWork: RowidSet | null): SQL {
  const { equipmentId } = scope;
  const isInLocation = locationWork ? matchRowidSet(sql`work.rowid`, locationWork) : sql`true`;
  const rowLabels = equipmentId
    ? sql`title as name, coalesce(number, '') as code from page join ${interventions} using (id)`
    : sql`name, code from page join ${equipment} using (id)`;
  const rowId = equipmentId ? sql`work.id` : sql`work."equipmentId"`;
  return sql`with recursive
    entries("workId", labour, parts, contractors, "isUnpriced") as (
      ${selectLabour(scope)} union all ${selectParts(scope)} union all ${selectContractors(scope)}),
    sums as (
      select ${rowId} as id, ${sumCents(sql`labour`)} as labour,
        ${sumCents(sql`parts`)} as parts, ${sumCents(sql`contractors`)} as contractors,
        max("isUnpriced") as "isUnpriced"
      from entries cross join ${interventions} work on work.id = "workId"
      where ${isInLocation} group by 1),
    sites("locationId", "siteRowid") as (
      select id, rowid from ${locations} where "parentId" is null
      union select child.id, "siteRowid"
      from ${locations} child join sites on child."parentId" = sites."locationId"),
    costs as materialized (
      select sums.*, "siteRowid" from sums
      cross join ${equipment} machine on machine.id = ${equipmentId ?? sql`sums.id`}
      left join sites using ("locationId")),
    page as (
      select * from costs where labour + parts + contractors != 0
      order by labour + parts + contractors desc, id limit ${page.limit} offset ${page.offset})
    select true, labour, parts, contractors, "isUnpriced",
      coalesce(site.id, ''), coalesce(site.name, ''), ''
    from (
      select "siteRowid", total(labour) as labour, total(parts) as parts,
        total(contractors) as contractors, max("isUnpriced") as "isUnpriced"
      from costs group by "siteRowid")
    left join ${locations} site on site.rowid = "siteRowid"
    union all
    select false, labour, page.parts, contractors, false, id, ${rowLabels}`;
}

type Cents = [labour: number, parts: number, contractors: number];
type ResultRow = [
  isSite: number,
  ...cents: Cents,
  isUnpriced: number,
  id: string,
  name: string,
  code: string,
];

function convertCents([labour, parts, contractors]: Cents): Amounts {
  return {
    labour: labour / 100,
    parts: parts / 100,
    contractors: contractors / 100,
    total: (labour + parts + contractors) / 100,
  };
}

function listCostRows(results: ResultRow[]): CostRow[] {
  return results
    .map(([, labour, parts, contractors, , id, name, code]) => ({
      id,
      name,
      code,
      ...convertCents([labour, parts, contractors]),
    }))
    .filter(({ total }) => total !== 0)
    .sort((left, right) => right.total - left.total || left.id.localeCompare(right.id));
}

export async function loadCosts(orm: Orm, scope: CostScope, page: Page): Promise<Costs> {
  const locationWork = scope.locationId ? await loadLocationWork(orm, scope.locationId) : null;
  const results = await orm.values<ResultRow>(selectCosts(scope, page, locationWork));
  const siteResults = results.filter(([isSite]) => isSite);
  const sumColumn = (index: 1 | 2 | 3): number =>
    siteResults.reduce((sum, result) => sum + result[index], 0);
  return {
    ...convertCents([sumColumn(1), sumColumn(2), sumColumn(3)]),
    isIncomplete: siteResults.some(([, , , , isUnpriced]) => isUnpriced),
    sites: listCostRows(siteResults),
    rows: listCostRows(results.filter(([isSite]) => !isSite)),
  };
}
