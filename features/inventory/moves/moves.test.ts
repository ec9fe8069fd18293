import { readOutbox } from '@/tests/support/device';
import { createInventory } from '@/tests/support/inventory';
import { expectRuleError } from '@/tests/support/rule-errors';

describe('an issue', () => {
  test('of more than the stock is blocked', async () => {
    const { issue } = await createInventory(2);

    await expectRuleError(issue(3), 'inventory.notEnough');
  });

  test('of 0.1 then 0.2 empties a stock of 0.3 exactly', async () => {
    const { issue, readQty } = await createInventory(0.3);

    await issue(0.1);
    await issue(0.2);

    expect(await readQty()).toBe(0);
  });

  test('with a count succeeds where the stock showed 0', async () => {
    const { issue, readQty } = await createInventory(0);

    await issue(1, 3);

    expect(await readQty()).toBe(2);
  });

  test('with a count below its quantity saves neither', async () => {
    const { workspace, issue } = await createInventory(0);

    await expectRuleError(issue(2, 1), 'inventory.countBelowIssue');

    expect(await readOutbox(workspace)).toEqual([]);
  });
});
