import type { Row } from '@/lib/database/collections';
import type { ConflictNote } from '@/lib/database/tables/device';

import { getNoteKind } from './rules';

test.each([
  [{ report: 'Mine' }, null, 'gone'],
  [{ report: 'Mine' }, { status: 'done' }, 'value'],
  [{ report: 'Mine' }, { status: 'validated' }, 'locked'],
  [{ stepsDone: [] }, { status: 'done' }, 'locked'],
  [{ status: 'done' }, { status: 'cancelled' }, 'status'],
  [{ deleted: true }, { status: 'planned' }, 'deletion'],
])('a note of %j on %j is of kind %s', (mine, row, expectedKind) => {
  const note = { collection: 'interventions', mine } as unknown as ConflictNote;

  expect(getNoteKind(note, row as Row | null)).toBe(expectedKind);
});
