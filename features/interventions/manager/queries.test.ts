import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns';

import type { Intervention } from '@/lib/database/tables/interventions';
import type { Workspace } from '@/lib/workspace';
import {
  buildUserFields,
  createTestDevice,
  insertIntervention,
  insertRow,
  USER_ID,
} from '@/tests/support/device';

import { countQueues, listQueue } from './queries';

const COLLEAGUE_ID = randomUUID();
const NOW = new Date();

let workspace: Workspace;

const formatHoursAgo = (hours: number) => subHours(NOW, hours).toISOString();

describe('a manager', () => {
  beforeEach(async () => {
    ({ workspace } = await createTestDevice({ user: { role: 'manager' } }));
  });

  test.each<[string, Partial<Intervention>, string[]]>([
    [
      "a technician's unassigned work",
      { status: 'planned', createdById: COLLEAGUE_ID },
      ['requests'],
    ],
    ["a manager's unassigned work", { status: 'planned', createdById: USER_ID }, ['unassigned']],
    ['generated work', { status: 'planned', preventivePlanId: randomUUID() }, ['unassigned']],
    ['late work', { plannedEnd: formatHoursAgo(1) }, ['overdue']],
    ['work done late', { status: 'done', plannedEnd: formatHoursAgo(1) }, ['toValidate']],
    ['assigned work', { createdById: COLLEAGUE_ID }, []],
  ])('finds %s in its queue', async (_name, values, expectedQueues) => {
    await insertRow(workspace, 'users', { id: COLLEAGUE_ID, ...buildUserFields() });
    await insertIntervention(workspace, values);

    const counts = await workspace.database.read((orm) => countQueues(orm, NOW));

    expect(counts.filter(({ workCount }) => workCount > 0).map(({ queue }) => queue)).toEqual(
      expectedQueues,
    );
  });

  test('is warned of done work whose report has another version', async () => {
    const { id } = await insertIntervention(workspace, { status: 'done' });
    await insertRow(workspace, 'activities', {
      recordId: id,
      recordRev: 2,
      action: 'conflict',
      editedAt: formatHoursAgo(1),
      changes: {},
      lostValues: { report: 'Another version.' },
    });

    const items = await workspace.database.read((orm) =>
      listQueue(orm, 'toValidate', NOW, { limit: 10, offset: 0 }),
    );

    expect(items).toMatchObject([{ id, hasLostVersion: true }]);
  });
});
