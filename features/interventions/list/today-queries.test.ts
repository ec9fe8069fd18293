import { createTestDevice, insertIntervention, USER_ID } from '@/tests/support/device';

import { loadMyWork, loadTeamWork } from './today-queries';

test.each([2, 3, 4])('a page with a limit of %i counts all three jobs', async (limit) => {
  const { workspace } = await createTestDevice();
  for (const title of ['Leak', 'Noise', 'Wear']) await insertIntervention(workspace, { title });

  const page = await workspace.database.read((orm) => loadMyWork(orm, USER_ID, new Date(), limit));

  expect(page.totalCount).toBe(3);
});

test.each([
  ['a colleague’s work', { assigneeIds: ['colleague'] }, 1],
  ['the user’s own work', { assigneeIds: [USER_ID, 'colleague'] }, 0],
  ['unassigned work', { assigneeIds: [], status: 'planned' as const }, 0],
  ['work of a later day', { assigneeIds: ['colleague'], plannedStart: '2027-01-14T08:00:00Z' }, 0],
])('the team’s work of the day, given %s', async (_name, values, expectedCount) => {
  const { workspace } = await createTestDevice();
  await insertIntervention(workspace, values);
  const day = new Date('2027-01-12T12:00:00Z');

  const page = await workspace.database.read((orm) => loadTeamWork(orm, USER_ID, day, 3));

  expect(page.totalCount).toBe(expectedCount);
});
