import { randomUUID } from 'node:crypto';

import { subHours } from 'date-fns';

import type { Intervention } from '@/lib/database/tables/interventions';
import type { Workspace } from '@/lib/workspace';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readOutbox,
  readRow,
  readRows,
  USER_ID,
} from '@/tests/support/device';

import { addTimeEntry, correctTimeEntry, deleteTimeEntry } from './mutations';

const COLLEAGUE_ID = randomUUID();
const NOW = new Date();

let workspace: Workspace;

const formatHoursAgo = (hours: number) => subHours(NOW, hours).toISOString();
const buildSpan = (startHoursAgo: number, endHoursAgo: number) => ({
  start: formatHoursAgo(startHoursAgo),
  end: formatHoursAgo(endHoursAgo),
});

beforeEach(async () => {
  ({ workspace } = await createTestDevice());
});

describe('editing time', () => {
  async function insertWorkWithTime(values: Partial<Intervention> = {}) {
    const { id } = await insertIntervention(workspace, values);
    return insertRow(workspace, 'timeEntries', {
      interventionId: id,
      userId: USER_ID,
      ...buildSpan(4, 2),
    });
  }

  test('adds an entry right after another', async () => {
    const { interventionId } = await insertWorkWithTime();

    const id = await addTimeEntry(workspace, interventionId, buildSpan(2, 1));

    expect(await readRow(workspace, 'timeEntries', id)).toMatchObject({
      userId: USER_ID,
      ...buildSpan(2, 1),
    });
  });

  test('is told on which job an added entry overlaps their time', async () => {
    await insertWorkWithTime({ title: 'Grease bearings' });
    const { id } = await insertIntervention(workspace);

    await expect(addTimeEntry(workspace, id, buildSpan(3, 1))).rejects.toMatchObject({
      values: { title: 'Grease bearings' },
    });
  });

  test("adds an entry that overlaps a colleague's", async () => {
    const { id } = await insertIntervention(workspace);
    await insertRow(workspace, 'timeEntries', {
      interventionId: id,
      userId: COLLEAGUE_ID,
      ...buildSpan(4, 2),
    });

    await addTimeEntry(workspace, id, buildSpan(3, 1));

    expect(await readRows(workspace, 'timeEntries')).toHaveLength(2);
  });

  test('sends only the end that they corrected', async () => {
    await correctTimeEntry(workspace, await insertWorkWithTime(), buildSpan(4, 3));

    const payloads = (await readOutbox(workspace)).map((entry) => entry.payload);
    expect(payloads).toEqual([{ end: formatHoursAgo(3) }]);
  });

  test('deletes an entry', async () => {
    await deleteTimeEntry(workspace, await insertWorkWithTime());

    expect(await readRows(workspace, 'timeEntries')).toEqual([]);
  });

  test('cannot change validated work', async () => {
    const entry = await insertWorkWithTime({ status: 'validated' });

    await expect(deleteTimeEntry(workspace, entry)).rejects.toMatchObject({
      messageKey: 'errors.work_locked',
    });
  });
});
