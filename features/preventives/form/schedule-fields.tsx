import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { DateField } from '@/components/date-field';
import { FormField, FormTextField } from '@/components/form';
import { useViewer } from '@/contexts/workspace';
import { isModuleEnabled } from '@/lib/viewer';

import { CALENDARS } from '../calendar';
import { MeterField } from './meter-field';
import { hasIntervalDays, hasMeter, type PlanInput, type PlanValues, TRIGGERS } from './schema';

interface ScheduleFieldsProps {
  form: UseFormReturn<PlanInput, unknown, PlanValues>;
}

/** The fields that decide when a plan falls due. */
export function ScheduleFields({ form }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const areMetersEnabled = isModuleEnabled(useViewer(), 'meters');
  const { control } = form;
  const [trigger, equipmentId, lastDoneAt] = useWatch({
    control,
    name: ['trigger', 'equipmentId', 'lastDoneAt'],
  });

  const isCalendar = trigger === 'calendar';
  const showsMeter = areMetersEnabled && hasMeter(trigger);
  const triggerOptions = TRIGGERS.filter((value) => areMetersEnabled || !hasMeter(value)).map(
    (value) => ({ value, label: t(`preventives.triggers.${value}`) }),
  );
  return (
    <>
      <FormField
        control={control}
        name="trigger"
        render={(field) => (
          <ChoiceGroup
            label={t('preventives.form.trigger')}
            hint={t(`preventives.triggerHints.${trigger}`)}
            options={triggerOptions}
            {...field}
          />
        )}
      />
      {hasIntervalDays(trigger) && (
        <FormTextField
          control={control}
          name="intervalDays"
          variant="number"
          inputMode="numeric"
          label={t('preventives.fields.intervalDays')}
        />
      )}
      {showsMeter && (
        <>
          <FormField
            control={control}
            name="meterId"
            render={(field) => (
              <MeterField
                {...field}
                equipmentId={equipmentId}
                onChange={(meterId) => {
                  if (field.value && meterId !== field.value) form.setValue('lastDoneValue', '');
                  field.onChange(meterId);
                }}
              />
            )}
          />
          <FormTextField
            control={control}
            name="meterInterval"
            variant="number"
            label={t('preventives.fields.meterInterval')}
          />
        </>
      )}
      {isCalendar ? (
        <FormField
          control={control}
          name="calendar"
          render={(field) => (
            <ChoiceGroup
              label={t('preventives.fields.calendar')}
              options={CALENDARS.map((value) => ({
                value,
                label: t(`preventives.calendars.${value}`),
              }))}
              {...field}
            />
          )}
        />
      ) : (
        <FormField
          control={control}
          name="lastDoneAt"
          render={(field) => (
            <DateField
              label={t('preventives.fields.lastDoneAt')}
              hasTime
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        />
      )}
      {showsMeter && (
        <FormTextField
          control={control}
          name="lastDoneValue"
          variant="number"
          label={t('preventives.fields.lastDoneValue')}
          hint={t('preventives.form.lastDoneValueHint')}
        />
      )}
      {(isCalendar || !lastDoneAt) && (
        <FormField
          control={control}
          name="firstDueDate"
          render={(field) => (
            <DateField
              label={t('preventives.fields.firstDueDate')}
              hint={t(isCalendar ? 'preventives.form.calendarHint' : 'preventives.form.firstHint')}
              onClear={isCalendar ? undefined : () => field.onChange(null)}
              {...field}
            />
          )}
        />
      )}
    </>
  );
}
