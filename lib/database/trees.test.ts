import cases from '@/tests/cases/trees.json';
import { createTestDevice, insertRow } from '@/tests/support/device';

import { equipment } from './tables/equipment';
import { locations } from './tables/locations';
import { refuseCycle } from './trees';

describe.each([
  ['equipment', equipment],
  ['locations', locations],
] as const)('in the tree of %s', (collection, table) => {
  test.each(cases.moves)('a move $name is allowed: $isAllowed', async (move) => {
    const { workspace } = await createTestDevice();
    for (const [id, parentId] of Object.entries(cases.parents)) {
      await insertRow(workspace, collection, { id, name: id, parentId });
    }

    const errorKey = await workspace.database
      .read((orm) => refuseCycle(orm, table, move.node, move.parent))
      .catch((error) => error.messageKey);

    expect(errorKey).toBe(move.isAllowed ? undefined : 'errors.tree_cycle');
  });
});
