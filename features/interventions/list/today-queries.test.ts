import { createTestDevice, insertIntervention, USER_ID } from '@/tests/support/device';

import { loadMyWork } from './today-queries';

test.each([2, 3, 4])('a page with a limit of %i counts all three jobs', async (limit) => {
  const { workspace } = await createTestDevice();
  for (const title of ['Leak', 'Noise', 'Wear']) await insertIntervention(workspace, { title });

  const page = await workspace.database.read((orm) => loadMyWork(orm, USER_ID, new Date(), limit));

  expect(page.totalCount).toBe(3);
});
