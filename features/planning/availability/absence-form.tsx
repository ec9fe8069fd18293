import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DateField } from '@/components/date-field';
import { FormField, FormScreen } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { User } from '@/lib/database/tables/organisations';
import type { Absence } from '@/lib/database/tables/planning';

import type { Day } from '../bookings';
import { describeDayRange } from '../describe';
import { deleteAbsence, saveAbsence } from '../mutations';
import { ABSENCE_REASONS, absenceSchema } from './schemas';

interface AbsenceFormProps {
  person: User;
  /** Null creates an absence. */
  absence: Absence | null;
}

export function AbsenceForm({ person, absence }: AbsenceFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const now = useNow();
  const [isDeleting, setIsDeleting] = useState(false);
  const draft = useDraftForm({
    draftKey: `absences/${person.id}/${absence?.id ?? 'new'}`,
    schema: absenceSchema,
    base: absence,
    defaultValues: {
      reason: absence?.reason ?? 'leave',
      start: absence?.start ?? null,
      end: absence?.end ?? null,
    },
    save: (workspace, values, base) => saveAbsence(workspace, person, values, base),
    onSaved: () => navigation.goBack(),
  });
  const { control, getValues, setValue } = draft.form;
  const [reason, firstDay, lastDay] = useWatch({ control, name: ['reason', 'start', 'end'] });

  function changeStart(start: Day): void {
    setValue('start', start, { shouldValidate: true });
    if ((getValues('end') ?? '') < start) setValue('end', start, { shouldValidate: true });
  }

  const reasons = ABSENCE_REASONS.map((value) => ({
    value,
    label: t(`planning.reasons.${value}`),
  }));
  return (
    <FormScreen title={t('collections.absences')} draft={draft}>
      <Text variant="heading" role="heading">
        {person.displayName}
      </Text>
      <FormPreview
        icon="event-busy"
        label={t('collections.absences')}
        name={t(`planning.reasons.${reason}`)}
        subtitle={
          firstDay && lastDay
            ? describeDayRange(firstDay, lastDay, formatter, now)
            : t('planning.chooseDays')
        }
      />
      {absence && <ConflictNotes docId={absence.id} />}
      <FormField
        control={control}
        name="reason"
        render={(field) => (
          <ChoiceGroup label={t('planning.reason')} options={reasons} {...field} />
        )}
      />
      <FormField
        control={control}
        name="start"
        render={(field) => (
          <DateField label={t('planning.firstDay')} {...field} onChange={changeStart} />
        )}
      />
      <FormField
        control={control}
        name="end"
        render={(field) => <DateField label={t('planning.lastDay')} {...field} />}
      />
      {absence && (
        <Button icon="delete" label={t('common.delete')} onPress={() => setIsDeleting(true)} />
      )}
      {absence && isDeleting && (
        <ConfirmSheet
          title={t('planning.deleteAbsenceTitle')}
          message={t('planning.deleteAbsenceMessage', { name: person.displayName })}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            deleteAbsence(workspace, person, absence).then(() => navigation.goBack())
          }
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
