import { z } from 'zod';

import type { MeterReading } from '@/lib/database/tables/meters';
import { RuleError } from '@/lib/errors';
import { buildNumberSchema, requiredChoice, requiredText, withMessage } from '@/lib/validation';

/** An increase of this many times the usual one is more likely a typing error than usage. */
const IMPLAUSIBLE_FACTOR = 5;

export type ReadingValues = Pick<MeterReading, 'value' | 'takenAt' | 'replaced' | 'finalValue'>;

/** A rule that one field of the reading form breaks. */
export class ReadingFieldError extends RuleError {
  constructor(
    readonly field: 'value' | 'finalValue' | 'takenAt',
    ...ruleArguments: ConstructorParameters<typeof RuleError>
  ) {
    super(...ruleArguments);
  }
}

/** `value` is valid, but is saved only once the user has confirmed it. */
export class ImplausibleValueError extends RuleError {
  constructor(
    readonly value: number,
    readonly previous: MeterReading,
  ) {
    super('meters.implausibleTitle');
  }
}

/** Returns what the physical meter that gave the previous reading showed at `reading`. */
function getClosingValue(reading: ReadingValues): number | null {
  return reading.replaced ? reading.finalValue : reading.value;
}

export function isInOrder(earlier: ReadingValues, later: ReadingValues): boolean {
  const closingValue = getClosingValue(later);
  return closingValue === null || closingValue >= earlier.value;
}

/** Throws unless `reading` fits between the readings taken just before and just after it. */
export function checkOrder(
  previous: ReadingValues | undefined,
  reading: ReadingValues,
  next: ReadingValues | undefined,
): void {
  if (previous && !isInOrder(previous, reading)) {
    const values = { limit: previous.value };
    throw reading.replaced
      ? new ReadingFieldError('finalValue', 'meters.finalValueTooLow', values)
      : new ReadingFieldError('value', 'meters.valueTooLow', values);
  }
  if (next && !isInOrder(reading, next)) {
    const values = { limit: getClosingValue(next) ?? next.value };
    throw new ReadingFieldError('value', 'meters.valueTooHigh', values);
  }
}

function getElapsedMs(earlier: ReadingValues, later: ReadingValues): number {
  return Date.parse(later.takenAt) - Date.parse(earlier.takenAt);
}

/** Returns the highest plausible value at `reading`'s time. `history` is newest first. */
function getPlausibleLimit(history: ReadingValues[], reading: ReadingValues): number {
  const replacementIndex = history.findIndex(({ replaced }) => replaced);
  const intervalCount = replacementIndex < 0 ? history.length - 1 : replacementIndex;
  const [newest, oldest] = [history[0], history[intervalCount]];
  if (!newest || !oldest || newest.value === 0) return Infinity;

  const usage = newest.value - oldest.value;
  const durationMs = getElapsedMs(oldest, newest);
  if (usage <= 0 || durationMs === 0) return IMPLAUSIBLE_FACTOR * newest.value;
  // One usual interval's usage is always expected, so a second reading of the day is not suspect.
  const usageShare = Math.max(getElapsedMs(newest, reading) / durationMs, 1 / intervalCount);
  return newest.value + IMPLAUSIBLE_FACTOR * usage * usageShare;
}

/** Throws if `reading` is far above what `history`, newest first, leads one to expect. */
export function checkPlausibility(
  history: MeterReading[],
  reading: ReadingValues,
  confirmedValue: number | null,
): void {
  const [previous] = history;
  const value = getClosingValue(reading);
  if (!previous || value === null || value === confirmedValue) return;
  if (value > getPlausibleLimit(history, reading)) throw new ImplausibleValueError(value, previous);
}

export const meterSchema = z.object({
  equipmentId: requiredChoice,
  name: requiredText,
  unit: z.string().trim(),
});

export type MeterValues = z.output<typeof meterSchema>;

export interface ReadingInput {
  value: string;
  replaced: boolean;
  finalValue: string;
  /** Null stands for the moment of saving. */
  takenAt: string | null;
  /** The implausible value that the user has confirmed. */
  confirmedValue: number | null;
}

export type ReadingEntry = Omit<ReadingValues, 'takenAt'> &
  Pick<ReadingInput, 'takenAt' | 'confirmedValue'>;

export function buildReadingSchema(language: string): z.ZodType<ReadingEntry, ReadingInput> {
  const meterValue = buildNumberSchema(language).refine(
    (value) => value >= 0,
    withMessage('meters.negativeValue'),
  );
  return z.preprocess(
    ({ finalValue, ...input }: ReadingInput) => ({
      ...input,
      finalValue: (input.replaced && finalValue.trim()) || null,
    }),
    z.object({
      value: meterValue,
      replaced: z.boolean(),
      finalValue: meterValue.nullable(),
      takenAt: z.string().nullable(),
      confirmedValue: z.number().nullable(),
    }),
  );
}
