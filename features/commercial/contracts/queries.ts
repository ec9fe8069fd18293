import { and, eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm';

import type { PartyType } from '@/data/commercial';
import type { Orm } from '@/lib/database/database';
import { ignoreCase, isAnyOf, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type Contract, contracts } from '@/lib/database/tables/contracts';
import { type Equipment, equipment } from '@/lib/database/tables/equipment';
import { customers, suppliers } from '@/lib/database/tables/parties';

import type { ContractState } from './rules';

export interface ContractFilters {
  searchText: string;
  state: ContractState | null;
  partyType: PartyType | null;
}

export const NO_CONTRACT_FILTERS: ContractFilters = {
  searchText: '',
  state: null,
  partyType: null,
};

export type ContractSummary = Contract & { partyName: string; state: ContractState };
export type CoveredEquipment = Pick<Equipment, 'id' | 'name' | 'code'>;
export type ContractDetails = ContractSummary & { equipment: CoveredEquipment[] };

/** A contract includes its last day. */
function selectState(today: string): SQL<ContractState> {
  return sql`case
    when ${contracts.end} < ${today} then 'ended'
    when ${contracts.start} > ${today} then 'upcoming'
    when julianday(${contracts.end}) - julianday(${today}) <= ${contracts.noticeDays} then 'ending'
    else 'active' end`;
}

/** Matches the subject and the reference, or the name of the party. */
function matchContractText(searchText: string): SQL | undefined {
  const hasText = matchSearchText('contracts', searchText);
  if (!hasText) return undefined;
  return or(
    hasText,
    sql`${contracts.partyId} in (
      select id from ${customers} where ${matchSearchText('customers', searchText)}
      union all select id from ${suppliers} where ${matchSearchText('suppliers', searchText)})`,
  );
}

export function matchContracts(filters: ContractFilters, today: string): SQL | undefined {
  const { searchText, state, partyType } = filters;
  return and(
    matchContractText(searchText),
    state ? eq(selectState(today), state) : undefined,
    partyType ? eq(contracts.partyType, partyType) : undefined,
  );
}

/** Lists the contracts in force, the soonest to end first, then the ended ones, latest first. */
export function listContracts(
  orm: Orm,
  condition: SQL | undefined,
  today: string,
  page: Page,
): Promise<ContractSummary[]> {
  return orm
    .select({
      ...getTableColumns(contracts),
      partyName: sql<string>`coalesce(${customers.name}, ${suppliers.name}, '')`,
      state: selectState(today),
    })
    .from(contracts)
    .leftJoin(customers, eq(customers.id, contracts.partyId))
    .leftJoin(suppliers, eq(suppliers.id, contracts.partyId))
    .where(condition)
    .orderBy(
      sql`${contracts.end} < ${today}`,
      sql`abs(julianday(${contracts.end}) - julianday(${today}))`,
      contracts.id,
    )
    .limit(page.limit)
    .offset(page.offset);
}

export function listCoveredEquipment(orm: Orm, ids: string[]): Promise<CoveredEquipment[]> {
  return orm
    .select({ id: equipment.id, name: equipment.name, code: equipment.code })
    .from(equipment)
    .where(isAnyOf(equipment.id, ids))
    .orderBy(ignoreCase(equipment.name));
}

export async function loadContractDetails(
  orm: Orm,
  id: string,
  today: string,
): Promise<ContractDetails | null> {
  const [contract] = await listContracts(orm, eq(contracts.id, id), today, { limit: 1, offset: 0 });
  if (!contract) return null;
  return { ...contract, equipment: await listCoveredEquipment(orm, contract.equipmentIds) };
}
