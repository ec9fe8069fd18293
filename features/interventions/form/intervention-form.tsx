import { StackActions, useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns';
import type { ComponentType, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/choice-group';
import { DateField } from '@/components/date-field';
import { FormField, FormScreen, FormTextField } from '@/components/form';
import { RecordField } from '@/components/record-field';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { PRIORITIES, UNSTARTED_STATUSES } from '@/data/statuses';
import { EquipmentField } from '@/features/equipment';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { Intervention } from '@/lib/database/tables/interventions';
import { isModuleEnabled, type Viewer } from '@/lib/viewer';

import { saveIntervention } from '../mutations';
import { canPlanWork } from '../rights';
import { AssigneesField } from './assignees-field';
import { INTERVENTION_TYPES, type InterventionInput, interventionSchema } from './schema';

/** Values that another screen fills in for a new intervention. */
export type InterventionPresets = Partial<InterventionInput>;

function buildDefaultValues(source: InterventionPresets, viewer: Viewer): InterventionInput {
  return {
    title: source.title ?? '',
    equipmentId: source.equipmentId ?? null,
    description: source.description ?? '',
    type: source.type ?? 'corrective',
    priority: source.priority ?? 3,
    assigneeIds: source.assigneeIds ?? (viewer.isManager ? [] : [viewer.user.id]),
    plannedStart: source.plannedStart ?? null,
    plannedEnd: source.plannedEnd ?? null,
    procedureId: source.procedureId ?? null,
    questionnaireId: source.questionnaireId ?? null,
    followUpOfId: source.followUpOfId ?? null,
  };
}

/** The procedure and the questionnaire are chosen before the work starts. */
function canChooseInstructions(viewer: Viewer, intervention: Intervention | null): boolean {
  if (!intervention) return true;
  const isOwner = viewer.isManager || intervention.createdById === viewer.user.id;
  return isOwner && UNSTARTED_STATUSES.includes(intervention.status);
}

interface InterventionFormProps {
  /** Null creates an intervention. */
  intervention: Intervention | null;
  presets?: InterventionPresets;
  /** Passed in because the questionnaires feature imports this one. */
  QuestionnaireField: ComponentType<{
    value: string | null;
    onChange: (id: string | null) => void;
    error?: string;
  }>;
}

export function InterventionForm({
  intervention,
  presets = {},
  QuestionnaireField,
}: InterventionFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const draft = useDraftForm({
    draftKey: `interventions/${intervention?.id ?? JSON.stringify(presets)}`,
    schema: interventionSchema,
    base: intervention,
    defaultValues: buildDefaultValues(intervention ?? presets, viewer),
    save: saveIntervention,
    onSaved: (id) =>
      navigation.dispatch(
        intervention ? StackActions.pop() : StackActions.replace('InterventionDetail', { id }),
      ),
  });
  const { control } = draft.form;
  const plannedStart = useWatch({ control, name: 'plannedStart' });

  const showsInstructions = canChooseInstructions(viewer, intervention);
  return (
    <FormScreen
      title={t(intervention ? 'interventions.edit' : 'interventions.new')}
      submitLabel={intervention ? undefined : t('interventions.create')}
      draft={draft}
    >
      <FormTextField
        control={control}
        name="title"
        autoFocus={!intervention && !presets.title}
        label={t('interventions.title')}
        placeholder={t('interventions.titleExample')}
      />
      <FormField
        control={control}
        name="equipmentId"
        render={(field) => <EquipmentField label={t('collections.equipment')} canAdd {...field} />}
      />
      <FormField
        control={control}
        name="priority"
        render={(field) => (
          <ChoiceGroup
            label={t('interventions.priority')}
            options={PRIORITIES.map((value) => ({ value, label: t(`priorities.${value}`) }))}
            {...field}
          />
        )}
      />
      {(!intervention || canPlanWork(viewer)) && (
        <FormField
          control={control}
          name="assigneeIds"
          render={(field) => <AssigneesField {...field} />}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        variant="paragraph"
        label={t('interventions.description')}
      />
      <FormField
        control={control}
        name="type"
        render={(field) => (
          <ChoiceGroup
            label={t('interventions.type')}
            options={INTERVENTION_TYPES.map((value) => ({
              value,
              label: t(`interventions.types.${value}`),
            }))}
            {...field}
          />
        )}
      />
      {(['plannedStart', 'plannedEnd'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          render={(field) => (
            <DateField
              label={t(`interventions.${name}`)}
              hasTime
              initialValue={plannedStart ? addHours(plannedStart, 1) : undefined}
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        />
      ))}
      {showsInstructions && isModuleEnabled(viewer, 'procedures') && (
        <FormField
          control={control}
          name="procedureId"
          render={(field) => (
            <RecordField
              collection="procedures"
              icon={MODULE_ICONS.procedures}
              label={t('collections.procedures')}
              placeholder={t('common.none')}
              onClear={() => field.onChange(null)}
              {...field}
            />
          )}
        />
      )}
      {showsInstructions && isModuleEnabled(viewer, 'questionnaires') && (
        <FormField
          control={control}
          name="questionnaireId"
          render={(field) => <QuestionnaireField {...field} />}
        />
      )}
    </FormScreen>
  );
}
