import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/contexts/workspace';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import { describeError } from '@/lib/describe-error';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import type { Job } from './bookings';
import { getSchedule, type Schedule } from './moves';
import { rescheduleJob } from './mutations';

export interface Rescheduler {
  /** Saves the schedule, and offers to undo it. */
  reschedule: (job: Job, schedule: Schedule) => Promise<void>;
  /** For a change that has no form in which to show why it failed. */
  showError: (error: unknown) => void;
}

export function useRescheduler(): Rescheduler {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatPattern } = useFormatter();
  const getUserName = useUserNames();

  function showError(error: unknown): void {
    showToast(describeError(error, t));
  }

  function describeResult(title: string, { assigneeIds, plannedStart }: Schedule): string {
    if (assigneeIds.length === 0) return t('planning.unassignedJob', { title });
    const destination = joinParts(
      assigneeIds.map((id) => getUserName(id)).join(', '),
      plannedStart && formatPattern(plannedStart, 'EEE d MMM HH:mm'),
    );
    return t('planning.movedJob', { title, destination });
  }

  async function reschedule(job: Job, to: Schedule): Promise<void> {
    const from = getSchedule(job);
    if (isEqual(from, to)) return;
    await rescheduleJob(workspace, job.id, { from, to });
    showToast(describeResult(job.title, to), {
      label: t('common.undo'),
      onPress: () => void rescheduleJob(workspace, job.id, { from: to, to: from }).catch(showError),
    });
  }

  return { reschedule, showError };
}
