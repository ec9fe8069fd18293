import { createTestDevice, insertIntervention } from '@/tests/support/device';

import { matchWorkFilters, NO_FILTERS } from './filters';
import { listInterventions } from '../queries';

const NOW = new Date(2026, 8, 10, 12);
const [EARLIER, TODAY, LATER] = [5, 10, 15].map((day) => new Date(2026, 8, day, 9).toISOString());

test.each([
  ['planned across today', { plannedStart: EARLIER, plannedEnd: LATER }, 1],
  ['with only a start, today', { plannedStart: TODAY }, 1],
  ['with only an end, today', { plannedEnd: TODAY }, 1],
  ['unplanned and created today', { createdAt: TODAY }, 1],
  ['created today and planned for later', { createdAt: TODAY, plannedStart: LATER }, 0],
  ['that ended earlier', { plannedStart: EARLIER, plannedEnd: EARLIER }, 0],
])('the filter "today", on work %s', async (_, dates, expectedCount) => {
  const { workspace } = await createTestDevice();
  const defaults = { createdAt: EARLIER, plannedStart: null, plannedEnd: null };
  await insertIntervention(workspace, { ...defaults, ...dates });

  const summaries = await workspace.database.read(async (orm) => {
    const condition = await matchWorkFilters(orm, { ...NO_FILTERS, period: 'today' }, NOW);
    return listInterventions(orm, condition, { limit: 10, offset: 0 });
  });

  expect(summaries).toHaveLength(expectedCount);
});
