import { zodResolver } from '@hookform/resolvers/zod';
import { min } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { DateField } from '@/components/date-field';
import { FormField } from '@/components/form';
import { SubmitSheet } from '@/components/submit-sheet';
import { useServices } from '@/contexts/services';
import { useFormatter } from '@/hooks/use-formatter';
import type { Intervention } from '@/lib/database/tables/interventions';

import { buildFailureSchema, type Failure, FAILURE_CAUSES, type FailureInput } from './schema';
import type { InterventionSummary } from '../queries';
import { getSpanMs } from '../time/rules';

/** Unless downtime was recorded, it is proposed as lasting from the first timer to completion. */
function buildDefaultValues(
  { intervention, timeEntries }: InterventionSummary,
  now: Date,
): FailureInput {
  const end = intervention.downtimeEnd ?? intervention.completedAt ?? now.toISOString();
  const firstStart = min([timeEntries[0]?.start ?? end, end]).toISOString();
  return {
    hasStopped: intervention.downtimeStart !== null,
    start: intervention.downtimeStart ?? firstStart,
    end,
    failureCause: intervention.failureCause,
  };
}

interface FailureSheetProps {
  summary: InterventionSummary;
  submitLabel: string;
  /** `base` is the intervention as it was when the sheet opened. */
  onSubmit: (base: Intervention, failure: Failure) => Promise<unknown>;
  onClose: () => void;
}

export function FailureSheet({
  summary,
  submitLabel,
  onSubmit,
  onClose,
}: FailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDuration } = useFormatter();
  const [base] = useState(summary.intervention);
  const { control, handleSubmit } = useForm<FailureInput, unknown, Failure>({
    resolver: zodResolver(buildFailureSchema(clock.now)),
    defaultValues: buildDefaultValues(summary, clock.now()),
  });
  const [hasStopped, start, end] = useWatch({ control, name: ['hasStopped', 'start', 'end'] });

  const title = t('interventions.stopQuestion');
  const duration = formatDuration(getSpanMs({ start, end }));
  return (
    <SubmitSheet
      title={title}
      onClose={onClose}
      submitLabel={submitLabel}
      onSubmit={handleSubmit((failure) => onSubmit(base, failure).then(onClose))}
    >
      <FormField
        control={control}
        name="hasStopped"
        render={(field) => (
          <ChoiceGroup
            label={title}
            isLabelHidden
            options={[
              { value: false, label: t('common.no') },
              { value: true, label: t('common.yes') },
            ]}
            {...field}
          />
        )}
      />
      {hasStopped && (
        <>
          <FormField
            control={control}
            name="start"
            render={(field) => (
              <DateField label={t('interventions.downtimeStart')} hasTime {...field} />
            )}
          />
          <FormField
            control={control}
            name="end"
            render={(field) => (
              <DateField
                label={t('interventions.downtimeEnd')}
                hint={t('interventions.stoppedFor', { duration })}
                hasTime
                {...field}
              />
            )}
          />
        </>
      )}
      <FormField
        control={control}
        name="failureCause"
        render={(field) => (
          <ChoiceGroup<Failure['failureCause']>
            label={t('interventions.failureCause')}
            options={[
              ...FAILURE_CAUSES.map((value) => ({
                value,
                label: t(`interventions.failureCauses.${value}`),
              })),
              { value: '', label: t('interventions.unknownCause') },
            ]}
            {...field}
          />
        )}
      />
    </SubmitSheet>
  );
}
