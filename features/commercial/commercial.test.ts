import { createFormatter } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { renderDocument } from '@/lib/print/document';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertRow, readRows } from '@/tests/support/device';

import { buildContractDocument } from './contracts/print-document';
import {
  type ContractFilters,
  listContracts,
  loadContractDetails,
  matchContracts,
  NO_CONTRACT_FILTERS,
} from './contracts/queries';
import { buildContractSchema } from './contracts/rules';
import { formatMoney } from './money';
import { deleteParty } from './parties/mutations';

const TODAY = '2026-10-20';

let workspace: Workspace;

beforeEach(async () => {
  ({ workspace } = await createTestDevice({ user: { role: 'manager' } }));
  await insertRow(workspace, 'suppliers', { id: 'aerolis', name: 'Aérolis' });
});

function insertContract(title: string, start = '2026-01-01', end = '2027-12-31') {
  const party = { partyType: 'supplier', partyId: 'aerolis' } as const;
  return insertRow(workspace, 'contracts', { ...party, title, start, end });
}

function readContracts(filters: Partial<ContractFilters> = {}) {
  const condition = matchContracts({ ...NO_CONTRACT_FILTERS, ...filters }, TODAY);
  return workspace.database.read((orm) =>
    listContracts(orm, condition, TODAY, { limit: 10, offset: 0 }),
  );
}

test.each([
  ['2026-10-21', '2027-10-20', 'upcoming'],
  ['2026-10-20', '2026-11-20', 'active'],
  ['2026-01-01', '2026-11-19', 'ending'],
  ['2026-01-01', '2026-10-20', 'ending'],
  ['2026-01-01', '2026-10-19', 'ended'],
] as const)('a contract from %s to %s is %s', async (start, end, state) => {
  await insertContract('Servicing', start, end);

  expect(await readContracts({ state })).toMatchObject([{ state }]);
});

test('contracts in force come first, the soonest to end at the top', async () => {
  await insertContract('Ended', '2026-01-01', '2026-10-19');
  await insertContract('Late', '2026-01-01', '2027-06-01');
  await insertContract('Soon', '2026-01-01', '2026-11-01');

  expect((await readContracts()).map(({ title }) => title)).toEqual(['Soon', 'Late', 'Ended']);
});

test.each([
  ['aerolis', 1],
  ['servic', 1],
  ['boiler', 0],
])('searching contracts for "%s" finds %i', async (searchText, expectedCount) => {
  await insertContract('Servicing');

  expect(await readContracts({ searchText })).toHaveLength(expectedCount);
});

test.each([{ end: '2025-12-31' }, { noticeDays: '366' }, { noticeDays: '1.5' }, { partyId: null }])(
  'the contract form refuses %j',
  (values) => {
    const party = { partyType: 'supplier', partyId: 'aerolis' };
    const term = { start: '2026-01-01', end: '2026-01-01', noticeDays: '0' };
    const input = { ...party, ...term, title: 'A', reference: '', notes: '', equipmentIds: [] };

    const { error } = buildContractSchema('en').safeParse({ ...input, ...values });

    expect(error?.issues.map(({ path }) => path)).toEqual([Object.keys(values)]);
  },
);

test('markup in a contract stays text in its PDF', async () => {
  const { id } = await insertContract('<img src=x>');
  const contract = await workspace.database.read((orm) => loadContractDetails(orm, id, TODAY));
  const formatter = createFormatter('en', i18n.t, new Date(TODAY));
  const context = { t: i18n.t, formatter, language: 'en', organisationName: 'Plant' };

  const markup = renderDocument(buildContractDocument(contract!, context));

  expect(markup).toContain('Aérolis');
  expect(markup).toContain('img src=x');
  expect(markup).not.toContain('<img');
});

test('a supplier with a contract is not deleted', async () => {
  await insertContract('Servicing');
  const [supplier] = await readRows(workspace, 'suppliers');

  await expect(deleteParty(workspace, 'supplier', supplier!)).rejects.toThrow('partyInUse');
});

test.each([
  [24, '€24.00'],
  [0.125, '€0.125'],
])('%d shows as %s', (amount, expectedText) => {
  expect(formatMoney(amount, 'EUR', 'en')).toBe(expectedText);
});
