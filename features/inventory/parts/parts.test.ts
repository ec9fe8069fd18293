import { pushOutbox } from '@/lib/sync/push';
import { listRejectedGroups } from '@/lib/sync/rejected';
import { insertRow, USER_ID } from '@/tests/support/device';
import { createInventory } from '@/tests/support/inventory';
import { expectRuleError } from '@/tests/support/rule-errors';

import { recountAndResend } from './mutations';
import { listPartsUsed, listUsedParts } from './queries';
import { issueStock, receiveStock, returnStock } from '../moves/mutations';

describe('the parts of a job', () => {
  test('total each item over its stores, less returns', async () => {
    const { workspace, ids, van, work, issue, read } = await createInventory(5);
    const fromVan = { ...ids, storeId: van.id, qty: 1 };
    await receiveStock(workspace, fromVan);
    await issueStock(workspace, { ...fromVan, interventionId: work.id });
    await issue(3);

    await returnStock(workspace, { ...ids, qty: 0.5, interventionId: work.id });

    expect(await read((orm) => listPartsUsed(orm, work.id))).toEqual([
      { name: 'Seal', code: 'SEAL-35', unit: '', quantity: 3.5 },
    ]);
  });

  test('omit a part that was returned in full', async () => {
    const { workspace, ids, work, issue, read } = await createInventory(5);
    await issue(2);

    await returnStock(workspace, { ...ids, qty: 2, interventionId: work.id });

    expect(await read((orm) => listUsedParts(orm, work.id))).toEqual([]);
  });

  test('cannot return more than was issued', async () => {
    const { workspace, ids, work, issue } = await createInventory(5);
    await issue(2);

    const attempt = returnStock(workspace, { ...ids, qty: 3, interventionId: work.id });

    await expectRuleError(attempt, 'errors.excessive_return');
  });
});

describe('an issue that the server refuses', () => {
  async function createRefusedIssue() {
    const inventory = await createInventory(1);
    const { server, workspace, work, read } = inventory;
    await inventory.issue(1);
    server.sync.cannedOutcome = () => ({
      status: 'rejected',
      error: { code: 'insufficient_stock', message: '' },
    });
    await pushOutbox(workspace);
    const [part] = await read((orm) => listUsedParts(orm, work.id));
    return { ...inventory, part: part! };
  }

  test('stays on the job, awaiting a recount', async () => {
    const { part } = await createRefusedIssue();

    expect(part).toMatchObject({ qty: 1, refusedIssue: { isRecounted: false } });
  });

  test('shows on the job from another device too, and once on its own', async () => {
    const { workspace, ids, work, part, read } = await createRefusedIssue();
    const refusal = { ...ids, interventionId: work.id, at: part.refusedIssue!.at, userId: USER_ID };
    const ownMoveId = part.refusedIssue!.entry.docId;
    await insertRow(workspace, 'refusedIssues', { ...refusal, moveId: ownMoveId, qty: 1 });
    await insertRow(workspace, 'refusedIssues', { ...refusal, moveId: 'another move', qty: 3 });

    expect(await read((orm) => listUsedParts(orm, work.id))).toMatchObject([
      { qty: 1, refusedIssue: {} },
      { qty: 3, reportedIssue: { moveId: 'another move' } },
    ]);
  });

  test('is queued again after a recount, which it leaves unchanged', async () => {
    const { workspace, part, read, readQty } = await createRefusedIssue();

    await recountAndResend(workspace, part, part.refusedIssue!, 4);

    expect(await read(listRejectedGroups)).toEqual([]);
    expect(await readQty()).toBe(4);
  });
});
