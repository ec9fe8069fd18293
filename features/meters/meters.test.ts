import { meterReadings } from '@/lib/database/tables/meters';
import type { Workspace } from '@/lib/workspace';
import CASES from '@/tests/cases/meter-readings.json';
import { createTestDevice, insertRow, readOutbox, USER_ID } from '@/tests/support/device';

import { deleteMeter, deleteReading, saveReading } from './mutations';
import { loadChartPoints, searchMeters } from './queries';
import {
  buildReadingSchema,
  ImplausibleValueError,
  type ReadingEntry,
  ReadingFieldError,
  type ReadingValues,
} from './rules';

const HOUR_MS = 3_600_000;
const FIRST_PAGE = { limit: 10, offset: 0 };

function getInstant(hourOffset: number) {
  return new Date(Date.UTC(2024, 0, 1) + hourOffset * HOUR_MS).toISOString();
}

async function setUpMeter(existingReadings: Partial<ReadingValues>[] = []) {
  const { workspace } = await createTestDevice();
  const equipment = await insertRow(workspace, 'equipment', {
    name: 'Feed pump',
    code: 'PMP-0042',
  });
  const meter = await insertRow(workspace, 'meters', { name: 'Hours', equipmentId: equipment.id });
  const readings = [];
  for (const values of existingReadings) {
    readings.push(
      await insertRow(workspace, 'meterReadings', {
        meterId: meter.id,
        userId: USER_ID,
        ...values,
      }),
    );
  }
  const addReading = (entry: Partial<ReadingEntry>) =>
    saveReading(workspace, meter.id, buildEntry(entry), null);
  return { workspace, meter, readings, addReading };
}

function buildEntry(entry: Partial<ReadingEntry>): ReadingEntry {
  const defaults = { value: 0, replaced: false, finalValue: null, takenAt: null };
  return { ...defaults, confirmedValue: null, ...entry };
}

async function readLastValue(workspace: Workspace) {
  const [meter] = await workspace.database.read((orm) => searchMeters(orm, '', FIRST_PAGE));
  return meter?.latest?.value;
}

describe('the order of readings', () => {
  test.each(CASES)('$name', async ({ readings, added, isAccepted, lastValue }) => {
    const { workspace, addReading } = await setUpMeter(readings);

    const outcome = await addReading(added).catch((error: unknown) => error);

    expect(outcome).toEqual(isAccepted ? expect.any(String) : expect.any(ReadingFieldError));
    expect(await readLastValue(workspace)).toBe(lastValue);
  });

  test('a reading in the future is refused', async () => {
    const { addReading } = await setUpMeter();

    await expect(addReading({ takenAt: '2999-01-01T00:00:00.000Z' })).rejects.toMatchObject({
      field: 'takenAt',
    });
  });

  describe('on a clock that is behind the latest reading', () => {
    const LATER_READING = { value: 1200, takenAt: '2999-01-01T00:00:00.000Z' };

    test('a higher value becomes the latest', async () => {
      const { workspace, addReading } = await setUpMeter([LATER_READING]);

      await addReading({ value: 1201 });

      expect(await readLastValue(workspace)).toBe(1201);
    });

    test('a lower value is refused', async () => {
      const { addReading } = await setUpMeter([LATER_READING]);

      await expect(addReading({ value: 1100 })).rejects.toMatchObject({
        messageKey: 'meters.valueTooLow',
      });
    });
  });
});

describe('plausibility', () => {
  const DAILY_READINGS = [1180, 1190, 1200].map((value, day) => ({
    value,
    takenAt: getInstant(24 * day),
  }));

  test.each([
    ['a busy day', DAILY_READINGS, { value: 1224, takenAt: getInstant(72) }],
    [
      'a second reading a minute later',
      DAILY_READINGS,
      { value: 1201, takenAt: getInstant(48.02) },
    ],
    [
      'usual usage after a long gap',
      DAILY_READINGS,
      { value: 4800, takenAt: getInstant(24 * 365) },
    ],
    [
      'any value after a first reading of 0',
      [{ value: 0, takenAt: getInstant(0) }],
      { value: 900 },
    ],
  ])('%s needs no confirmation', async (_name, readings, entry) => {
    const { addReading } = await setUpMeter(readings);

    await expect(addReading(entry)).resolves.toEqual(expect.any(String));
  });

  test.each([
    ['a jump far above usual usage', DAILY_READINGS, { value: 2100, takenAt: getInstant(72) }],
    ['an extra digit after one reading', DAILY_READINGS.slice(-1), { value: 12_100 }],
    [
      'an extra digit in a final value',
      DAILY_READINGS,
      { replaced: true, finalValue: 12_100, takenAt: getInstant(72) },
    ],
  ])('%s needs confirmation', async (_name, readings, entry) => {
    const { addReading } = await setUpMeter(readings);

    await expect(addReading(entry)).rejects.toThrow(ImplausibleValueError);
  });

  test('a confirmed value is saved', async () => {
    const { workspace, addReading } = await setUpMeter(DAILY_READINGS.slice(-1));

    await addReading({ value: 12_100, confirmedValue: 12_100 });

    expect(await readLastValue(workspace)).toBe(12_100);
  });
});

describe('a mistyped reading', () => {
  const READINGS = [
    { value: 1200, takenAt: getInstant(0) },
    { value: 12_100, takenAt: getInstant(24) },
  ];

  test('a correction changes the shown value and keeps the time', async () => {
    const { workspace, meter, readings } = await setUpMeter(READINGS);

    await saveReading(workspace, meter.id, buildEntry({ value: 1210 }), readings[1]!);

    expect(await readLastValue(workspace)).toBe(1210);
    const [entry] = await readOutbox(workspace);
    expect(entry?.payload).toEqual({ value: 1210, replaced: false, finalValue: null });
  });

  test('deleting it shows the previous value again', async () => {
    const { workspace, readings } = await setUpMeter(READINGS);

    await deleteReading(workspace, readings[1]!);

    expect(await readLastValue(workspace)).toBe(1200);
  });

  test('a replacement that later readings depend on cannot be deleted', async () => {
    const { workspace, readings } = await setUpMeter([
      { value: 1200, takenAt: getInstant(0) },
      { value: 0, takenAt: getInstant(1), replaced: true },
      { value: 2, takenAt: getInstant(3) },
    ]);

    await expect(deleteReading(workspace, readings[1]!)).rejects.toMatchObject({
      messageKey: 'meters.replacementInUse',
    });
  });
});

test('a meter that a plan follows cannot be deleted', async () => {
  const { workspace, meter } = await setUpMeter();
  const { id: meterId, equipmentId } = meter;
  await insertRow(workspace, 'preventivePlans', {
    title: 'Service',
    equipmentId,
    meterId,
    occurrenceId: 'occurrence',
    createdAt: getInstant(0),
  });

  await expect(deleteMeter(workspace, meterId)).rejects.toMatchObject({
    messageKey: 'meters.inUseByPlan',
  });
});

test('a meter is found by the code of its equipment', async () => {
  const { workspace, meter } = await setUpMeter();

  const matches = await workspace.database.read((orm) => searchMeters(orm, '0042', FIRST_PAGE));

  expect(matches).toMatchObject([{ id: meter.id, latest: null }]);
});

test('the form reads a decimal comma, and ignores a hidden final value', () => {
  const input = { ...buildEntry({}), value: '7,5', finalValue: 'not a number' };

  expect(buildReadingSchema('en').parse(input)).toMatchObject({ value: 7.5, finalValue: null });
});

describe('the chart', () => {
  test('10,000 readings become about 200 points that keep both ends and a replacement', async () => {
    const { workspace, meter } = await setUpMeter();
    const rows = Array.from({ length: 10_000 }, (_, index) => ({
      id: `reading-${index}`,
      rev: 1,
      updatedAt: getInstant(index),
      meterId: meter.id,
      userId: USER_ID,
      takenAt: getInstant(index),
      value: index < 6050 ? index + 10 : index - 6050,
    }));
    await workspace.database.write(async (orm) => {
      while (rows.length > 0) await orm.insert(meterReadings).values(rows.splice(0, 500));
    });

    const points = await workspace.database.read((orm) => loadChartPoints(orm, meter.id, null));

    const values = points.map(({ value }) => value);
    expect(values.length).toBeLessThanOrEqual(202);
    expect([values[0], values.at(-1)]).toEqual([10, 3949]);
    expect(values[values.indexOf(6059) + 1]).toBe(0);
  });

  test('a single reading is one point', async () => {
    const { workspace, meter } = await setUpMeter([{ value: 5, takenAt: getInstant(0) }]);

    const points = await workspace.database.read((orm) => loadChartPoints(orm, meter.id, null));

    expect(points.map(({ value }) => value)).toEqual([5]);
  });

  test('a period counts back from the latest reading', async () => {
    const { workspace, meter } = await setUpMeter(
      [0, 200, 210].map((day) => ({ value: day, takenAt: getInstant(24 * day) })),
    );

    const points = await workspace.database.read((orm) => loadChartPoints(orm, meter.id, 3));

    expect(points.map(({ value }) => value)).toEqual([200, 210]);
  });
});
