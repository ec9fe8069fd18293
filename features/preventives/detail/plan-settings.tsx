import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ValueRow } from '@/components/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecord } from '@/hooks/use-local-query';
import { useUserNames } from '@/hooks/use-user-names';

import { formatUsage } from '../describe-plan';
import type { PlanSummary } from '../summary';

export function PlanSettings({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getUserName = useUserNames();
  const { plan, meter, expectedDate, dueDate, state } = summary;
  const { data: procedure } = useRecord('procedures', plan.procedureId);
  const { data: questionnaire } = useRecord('questionnaires', plan.questionnaireId);

  const lastDone = [
    plan.lastDoneAt && formatter.formatDate(plan.lastDoneAt),
    meter && plan.lastDoneValue !== null && formatUsage(plan.lastDoneValue, summary, formatter),
  ]
    .filter(Boolean)
    .join('\n');
  const estimatedDate = state === 'upcoming' && expectedDate !== dueDate && expectedDate;
  const generation =
    plan.leadDays > 0
      ? t('preventives.daysAhead', { count: plan.leadDays })
      : t('preventives.whenDue');
  return (
    <ListGroup>
      <ValueRow
        label={t('preventives.fields.lastDoneAt')}
        value={lastDone || t('preventives.never')}
      />
      {plan.skippedAt !== null && (
        <ValueRow label={t('preventives.skipped')} value={formatter.formatDate(plan.skippedAt)} />
      )}
      {meter && meter.lastValue !== null && (
        <ValueRow label={meter.name} value={formatUsage(meter.lastValue, summary, formatter)} />
      )}
      {!!estimatedDate && (
        <ValueRow label={t('preventives.expected')} value={formatter.formatDate(estimatedDate)} />
      )}
      <ValueRow label={t('preventives.autoGeneration')} value={generation} />
      <ValueRow
        label={t('preventives.fields.assignee')}
        value={plan.assigneeId ? getUserName(plan.assigneeId) : t('preventives.unassigned')}
      />
      <ValueRow
        label={t('preventives.duration')}
        value={formatter.formatDuration(plan.durationMinutes * millisecondsInMinute)}
      />
      {procedure && <ValueRow label={t('collections.procedures')} value={procedure.name} />}
      {questionnaire && (
        <ValueRow label={t('collections.questionnaires')} value={questionnaire.title} />
      )}
    </ListGroup>
  );
}
