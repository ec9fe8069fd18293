import type { Status } from '@/data/statuses';
import cases from '@/tests/cases/status.json';

import { buildFailureSchema, type FailureInput } from './failure/schema';
import { findCompletionError, findTransitionError } from './rules';
import { buildSpanSchema } from './time/rules';

const getNow = () => new Date('2026-11-01T12:00:00.000Z');
const formatHour = (hour: number) => new Date(Date.UTC(2026, 10, 1, hour)).toISOString();

describe.each(cases.transitions)(
  'from $from to $to',
  ({ from, to, technicianError, managerError }) => {
    test(`a technician gets ${technicianError ?? 'no error'}`, () => {
      expect(findTransitionError(from as Status, to as Status, false)).toBe(technicianError);
    });

    test(`a manager gets ${managerError ?? 'no error'}`, () => {
      expect(findTransitionError(from as Status, to as Status, true)).toBe(managerError);
    });
  },
);

test.each(cases.completions)(
  'completing with $name gives $error',
  ({ stepsDone, report, error }) => {
    expect(findCompletionError({ steps: cases.steps, stepsDone, report })).toBe(error);
  },
);

test.each([
  { startHour: 10, endHour: 9, path: ['end'], message: 'validation.endBeforeStart' },
  { startHour: 10, endHour: 13, path: ['end'], message: 'interventions.time.inFuture' },
  { startHour: 13, endHour: 14, path: ['start'], message: 'interventions.time.inFuture' },
])(
  'at noon, a span from $startHour to $endHour gives $message',
  ({ startHour, endHour, ...issue }) => {
    const result = buildSpanSchema(getNow).safeParse({
      start: formatHour(startHour),
      end: formatHour(endHour),
    });

    expect(result.error?.issues).toMatchObject([issue]);
  },
);

describe('a failure with reversed times', () => {
  const input: FailureInput = {
    hasStopped: true,
    start: formatHour(10),
    end: formatHour(9),
    failureCause: '',
  };

  test('is refused if the machine stopped', () => {
    expect(buildFailureSchema(getNow).safeParse(input).success).toBe(false);
  });

  test('has no downtime if the machine did not stop', () => {
    const failure = buildFailureSchema(getNow).parse({ ...input, hasStopped: false });

    expect(failure).toMatchObject({ downtimeStart: null, downtimeEnd: null });
  });
});
