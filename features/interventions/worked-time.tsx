import type { ReactNode } from 'react';

import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { formatStopwatch } from '@/lib/format';

import type { InterventionSummary } from './queries';
import { isRunning, sumWorkedMs } from './rules';

/** The time spent: a ticking stopwatch while a timer runs, and a duration otherwise. */
export function useWorkedTime({
  intervention,
  timeEntries,
}: Pick<InterventionSummary, 'intervention' | 'timeEntries'>): string | undefined {
  const { formatDuration } = useFormatter();
  const hasRunningTimer = timeEntries.some((entry) => isRunning(entry, intervention));
  const now = useNow(hasRunningTimer ? 1000 : undefined);

  if (timeEntries.length === 0) return undefined;
  const workedMs = sumWorkedMs(timeEntries, intervention, now);
  return hasRunningTimer ? formatStopwatch(workedMs) : formatDuration(workedMs);
}

/** A component of its own, so that each tick renders nothing else. */
export function WorkedTime(props: Parameters<typeof useWorkedTime>[0]): ReactNode {
  return <Text variant="code">{useWorkedTime(props)}</Text>;
}
