import type { ParseKeys } from 'i18next';
import { z } from 'zod';

export interface Span {
  start: string;
  /** Null while a timer runs. */
  end: string | null;
}

export function getSpanMs({ start, end }: { start: string; end: string }): number {
  return Math.max(0, Date.parse(end) - Date.parse(start));
}

/** Reports a span that is reversed or that reaches into the future. */
export function addSpanIssue({ start, end }: Span, now: Date, context: z.RefinementCtx): void {
  function addIssue(field: keyof Span, message: ParseKeys): void {
    context.addIssue({ code: 'custom', path: [field], message });
  }

  const currentInstant = now.toISOString();
  if (start > currentInstant) addIssue('start', 'interventions.time.inFuture');
  else if (end && end > currentInstant) addIssue('end', 'interventions.time.inFuture');
  else if (end && end < start) addIssue('end', 'validation.endBeforeStart');
}

export function buildSpanSchema(getNow: () => Date): z.ZodType<Span, Span> {
  return z
    .object({ start: z.string(), end: z.string().nullable() })
    .superRefine((span, context) => addSpanIssue(span, getNow(), context));
}
