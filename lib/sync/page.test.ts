import { createTestDevice } from '@/tests/support/device';

import { parsePage } from './page';

const ENVELOPE = {
  removedIds: { locations: ['yard'] },
  cursor: '{"quoted"}',
  hasMore: true,
  progress: 0.25,
  requiresReset: false,
  generation: '12',
};

async function parseResponse(response: object) {
  const { workspace } = await createTestDevice();
  const body = new TextEncoder().encode(JSON.stringify(response));
  return workspace.database.read((orm) => parsePage(orm, body));
}

test('the fields around the changes keep their values and types', async () => {
  const page = { ...ENVELOPE, changes: {} };

  expect(await parseResponse(page)).toEqual(page);
});

test("each collection's records are counted", async () => {
  const changes = { locations: [{ id: 'bay' }, { id: 'dock' }], items: [] };

  expect(await parseResponse({ ...ENVELOPE, changes })).toMatchObject({
    changes: { locations: { count: 2 }, items: { count: 0 } },
  });
});
