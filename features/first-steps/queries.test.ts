import { syncState } from '@/lib/database/tables/device';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertIntervention, USER_ID } from '@/tests/support/device';

import { loadFirstStepsProgress } from './queries';

function loadProgress(workspace: Workspace) {
  return workspace.database.read((orm) => loadFirstStepsProgress(orm, USER_ID));
}

test('a new organisation has every step ahead', async () => {
  const { workspace } = await createTestDevice();

  expect(await loadProgress(workspace)).toEqual({ hasColleague: false });
});

test('open work is the job to finish', async () => {
  const { workspace } = await createTestDevice();
  const work = await insertIntervention(workspace);

  expect(await loadProgress(workspace)).toMatchObject({ openWorkId: work.id });
});

test('finished work ends the guide', async () => {
  const { workspace } = await createTestDevice();
  await insertIntervention(workspace, { status: 'done' });

  expect(await loadProgress(workspace)).toBeNull();
});

test('the guide waits until the history has downloaded', async () => {
  const { workspace } = await createTestDevice();
  await workspace.database.write((orm) => orm.update(syncState).set({ isDownloading: true }));

  expect(await loadProgress(workspace)).toBeNull();
});
