import assert from 'node:assert/strict';

import type { ApiRecord } from '@/lib/api/types';

import type { ServerRows } from './server-rows';
import type { Tally } from '../tally';

type Move = ApiRecord<'stockMoves'>;

/** Quantities have four decimals, so these units make the arithmetic exact. */
function convertToUnits(qty: number): number {
  return Math.round(qty * 10_000);
}

function sumChanges(moves: Move[], storeId: string): number {
  return moves.reduce(
    (sum, { qty, toStoreId }) => sum + convertToUnits(toStoreId === storeId ? -qty : qty),
    0,
  );
}

/** The latest count plus the moves after it. A late count that gives less than 0 is held at 0. */
function computeUnits(moves: Move[], storeId: string): number {
  const orderedMoves = moves.toSorted(
    (first, second) =>
      first.at.localeCompare(second.at) || first.creationNumber - second.creationNumber,
  );
  const count = orderedMoves.findLast(({ kind }) => kind === 'count');
  if (!count) return sumChanges(moves, storeId);
  const laterMoves = orderedMoves.slice(orderedMoves.indexOf(count) + 1);
  const arrivedBefore = laterMoves.filter((move) => move.creationNumber < count.creationNumber);
  const arrivedAfter = laterMoves.filter((move) => move.creationNumber > count.creationNumber);
  return (
    Math.max(0, convertToUnits(count.qty) + sumChanges(arrivedBefore, storeId)) +
    sumChanges(arrivedAfter, storeId)
  );
}

export function checkStock({ stocks, stockMoves }: ServerRows, tally: Tally): void {
  const movesWithoutStock = new Set<Move>(stockMoves);
  for (const { id, itemId, storeId, qty } of stocks) {
    const moves = stockMoves.filter(
      (move) => move.itemId === itemId && [move.storeId, move.toStoreId].includes(storeId),
    );
    moves.forEach((move) => movesWithoutStock.delete(move));
    assert(
      qty >= 0 && convertToUnits(qty) === computeUnits(moves, storeId),
      `Stock ${id} holds ${qty}, which differs from its moves: ${JSON.stringify(moves)}`,
    );
    tally.add('Compared', 'stocks with their moves');
  }
  assert.deepEqual([...movesWithoutStock], []);
}
