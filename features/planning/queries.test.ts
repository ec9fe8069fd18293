import { FAKE_ACCOUNT } from '@/dev/stand-ins/auth';
import { loadViewer } from '@/lib/viewer';
import type { Workspace } from '@/lib/workspace';
import {
  buildUserFields,
  createTestDevice,
  insertIntervention,
  insertRow,
  USER_ID,
} from '@/tests/support/device';
import { buildDates, MONDAY } from '@/tests/support/planning';

import { listTrayJobs, loadWeek } from './queries';

describe('queries', () => {
  function readWeek(workspace: Workspace) {
    return workspace.database.read(async (orm) =>
      loadWeek(orm, (await loadViewer(orm, FAKE_ACCOUNT))!, MONDAY),
    );
  }

  test('a technician’s week has only their own row', async () => {
    const { workspace } = await createTestDevice();
    await insertRow(workspace, 'users', buildUserFields());

    expect((await readWeek(workspace)).rows.map((row) => row.person.id)).toEqual([USER_ID]);
  });

  test('a view grant shows the team', async () => {
    const { workspace } = await createTestDevice();
    const colleague = await insertRow(workspace, 'users', buildUserFields());
    await insertRow(workspace, 'accessGrants', {
      fromUserId: colleague.id,
      toUserId: USER_ID,
      scope: 'planning',
      right: 'view',
      until: '2999-01-01T00:00:00.000Z',
    });

    expect((await readWeek(workspace)).rows).toHaveLength(2);
  });

  test('the week includes work begun earlier, and leaves out cancelled work', async () => {
    const { workspace } = await createTestDevice();
    await insertIntervention(workspace, {
      title: 'Overhaul',
      ...buildDates('07T08:00', '11T12:00'),
    });
    await insertIntervention(workspace, {
      status: 'cancelled',
      ...buildDates('11T08:00', '11T09:00'),
    });

    const { bookings } = (await readWeek(workspace)).rows[0]!.cells[0]!;

    expect(bookings.map(({ job }) => job.title)).toEqual(['Overhaul']);
  });

  test('the tray holds open work that lacks a person or a date, most urgent first', async () => {
    const { workspace } = await createTestDevice({ user: { role: 'manager' } });
    const dates = buildDates('11T08:00', '11T09:00');
    await insertIntervention(workspace, {
      title: 'Nobody',
      status: 'planned',
      assigneeIds: [],
      ...dates,
    });
    await insertIntervention(workspace, { title: 'No date', priority: 1 });
    await insertIntervention(workspace, { title: 'Placed', ...dates });
    await insertIntervention(workspace, { title: 'Finished', status: 'done' });

    const jobs = await workspace.database.read(async (orm) =>
      listTrayJobs(orm, (await loadViewer(orm, FAKE_ACCOUNT))!, '', { limit: 10, offset: 0 }),
    );

    expect(jobs.map((job) => job.title)).toEqual(['No date', 'Nobody']);
  });
});
