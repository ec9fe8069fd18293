import { sql } from 'drizzle-orm';

import { createTestDevice } from '@/tests/support/device';

import { createRowidSet, matchRowidSet } from './rowid-set';

test.each([[[]], [[1]], [[2, 4]], [[1, 2, 3, 4, 5]]])(
  'the set of %j matches exactly those rowids',
  async (rowids) => {
    const { workspace } = await createTestDevice();

    const rows = await workspace.database.read((orm) =>
      orm.values(sql`select value from json_each('[1, 2, 3, 4, 5]')
        where ${matchRowidSet(sql`value`, createRowidSet(rowids))}`),
    );

    expect(rows.flat()).toEqual(rowids);
  },
);
