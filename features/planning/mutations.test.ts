import { createTestDevice, insertIntervention, readOutbox, readRow } from '@/tests/support/device';
import { buildDates } from '@/tests/support/planning';

import { getSchedule } from './moves';
import { rescheduleJob } from './mutations';

describe('rescheduling', () => {
  const to = { assigneeIds: ['ben'], ...buildDates('13T09:00', '13T11:00') };

  test('undo returns the job to the tray, as planned work', async () => {
    const { workspace } = await createTestDevice();
    const work = await insertIntervention(workspace, { status: 'planned', assigneeIds: [] });
    const from = getSchedule(work);
    await rescheduleJob(workspace, work.id, { from, to });

    await rescheduleJob(workspace, work.id, { from: to, to: from });

    expect(await readRow(workspace, 'interventions', work.id)).toEqual(work);
  });

  test('the base values are the dates that the planner saw', async () => {
    const { workspace } = await createTestDevice();
    const seenDates = buildDates('11T09:00', '11T11:00');
    const work = await insertIntervention(workspace, buildDates('12T09:00', '12T11:00'));

    await rescheduleJob(workspace, work.id, { from: { ...getSchedule(work), ...seenDates }, to });

    expect((await readOutbox(workspace))[0]!.baseValues).toEqual(seenDates);
  });

  test('finished work cannot be moved', async () => {
    const { workspace } = await createTestDevice();
    const work = await insertIntervention(workspace, { status: 'done' });

    await expect(
      rescheduleJob(workspace, work.id, { from: getSchedule(work), to }),
    ).rejects.toMatchObject({
      messageKey: 'errors.work_locked',
    });
  });
});
