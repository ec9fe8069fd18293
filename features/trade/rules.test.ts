import type { TradeCollection, TradeStatus } from '@/lib/database/tables/trade';
import moneyCases from '@/tests/cases/money.json';
import statusCases from '@/tests/cases/trade-status.json';

import { buildBlankLine, buildTradeSchema, computeInputTotal, type LineInput } from './form/schema';
import { computeTotal, hasRoundingDifference, listNextStatuses } from './rules';

function buildLineInput(qty: string, unitPrice: string): LineInput {
  return { ...buildBlankLine('line'), description: 'Inspection', qty, unitPrice };
}

function parseForm(line: LineInput, dueDate: string | null = null) {
  return buildTradeSchema('en').safeParse({
    ...{ partyType: 'customer', partyId: 'customer', title: '', reference: '', notes: '' },
    ...{ date: '2026-01-12', dueDate, interventionId: null, lines: [line] },
  });
}

test.each(moneyCases)('the total of $name is $total', ({ lines, total }) => {
  expect(computeTotal(lines)).toBe(total);
});

test.each(Object.entries(statusCases))('%s follow the status flow of the server', (name, flow) => {
  const actualFlow = Object.keys(flow).map((status) => [
    status,
    listNextStatuses(name as TradeCollection, status as TradeStatus),
  ]);

  expect(Object.fromEntries(actualFlow)).toEqual(flow);
});

test('rounded amounts that do not add up to the total are reported', () => {
  const lines = [
    { qty: 2.5, unitPrice: 4.05 },
    { qty: 0.5, unitPrice: 2.01 },
  ];

  expect([lines, lines.slice(1)].map(hasRoundingDifference)).toEqual([true, false]);
});

test('a line takes decimal commas', () => {
  expect(parseForm(buildLineInput('2,5', '4,05')).data?.lines).toMatchObject([
    { qty: 2.5, unitPrice: 4.05 },
  ]);
});

test('a line may be free', () => {
  expect(parseForm(buildLineInput('1', '0')).data?.lines).toMatchObject([{ unitPrice: 0 }]);
});

test.each([
  ['0', '1', 'qty', 'inventory.aboveZero'],
  ['1,2,3', '1', 'qty', 'validation.number'],
  ['1', '-0.01', 'unitPrice', 'inventory.notNegative'],
  ['1', '1,200', 'unitPrice', 'validation.ambiguousNumber'],
  ['1', '', 'unitPrice', 'validation.required'],
])('"%s" × "%s" is refused on %s', (qty, unitPrice, field, message) => {
  expect(parseForm(buildLineInput(qty, unitPrice)).error?.issues).toMatchObject([
    { path: ['lines', 0, field], message },
  ]);
});

test('a due date before the date is refused', () => {
  expect(parseForm(buildLineInput('1', '1'), '2026-01-11').error?.issues).toMatchObject([
    { path: ['dueDate'] },
  ]);
});

test('the live total skips a line that is not valid yet', () => {
  const lines = [buildLineInput('2', '10,50'), buildLineInput('1,2,3', '5')];

  expect(computeInputTotal(lines, 'fr')).toBe(21);
});
