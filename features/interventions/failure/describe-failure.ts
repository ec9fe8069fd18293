import type { TFunction } from 'i18next';

import { FINISHED_STATUSES } from '@/data/statuses';
import type { Intervention } from '@/lib/database/tables/interventions';
import type { Formatter } from '@/lib/format';

import { getSpanMs } from '../time/rules';

export interface LabelledValue {
  label: string;
  value: string;
}

/** Lists the cause and the downtime. It is empty unless `work` is finished corrective work. */
export function describeFailure(
  work: Intervention,
  t: TFunction,
  { formatDuration, formatDayAndTime }: Pick<Formatter, 'formatDuration' | 'formatDayAndTime'>,
): LabelledValue[] {
  if (work.type !== 'corrective' || !FINISHED_STATUSES.includes(work.status)) return [];
  const { failureCause, downtimeStart: start, downtimeEnd: end } = work;
  const cause = {
    label: t('interventions.failureCause'),
    value: t(
      failureCause ? `interventions.failureCauses.${failureCause}` : 'interventions.unknownCause',
    ),
  };
  const label = t('interventions.downtime');
  if (!start || !end) return [cause, { label, value: t('interventions.didNotStop') }];
  return [
    cause,
    { label, value: formatDuration(getSpanMs({ start, end })) },
    { label: t('interventions.downtimeStart'), value: formatDayAndTime(start) },
    { label: t('interventions.downtimeEnd'), value: formatDayAndTime(end) },
  ];
}
