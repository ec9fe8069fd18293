import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormScreen, FormTextField } from '@/components/form';
import { FormPreview } from '@/components/form-preview';
import { IfModuleEnabled } from '@/components/if-module-enabled';
import { RecordField } from '@/components/record-field';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { EquipmentField } from '@/features/equipment';
import { QuestionnaireField } from '@/features/questionnaires';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useRecord } from '@/hooks/use-local-query';
import type { PreventivePlan } from '@/lib/database/tables/preventives';

import { savePlan } from '../mutations';
import { AssigneeField } from './assignee-field';
import { ScheduleFields } from './schedule-fields';
import { buildPlanInput, buildPlanSchema } from './schema';

interface PlanFormProps {
  /** Null creates a plan. */
  plan: PreventivePlan | null;
  /** The equipment that a new plan starts with. */
  equipmentId?: string;
}

export function PlanForm({ plan, equipmentId }: PlanFormProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const draft = useDraftForm({
    draftKey: `preventivePlans/${plan?.id ?? `new/${equipmentId ?? ''}`}`,
    schema: buildPlanSchema(i18n.language, workspace.services.clock.now),
    base: plan,
    defaultValues: buildPlanInput(plan, equipmentId, i18n.language),
    save: savePlan,
    onSaved: (id) =>
      navigation.dispatch(
        plan ? StackActions.pop() : StackActions.replace('PreventiveDetail', { id }),
      ),
  });
  const { form } = draft;
  const { control } = form;
  const [title, chosenEquipmentId] = useWatch({ control, name: ['title', 'equipmentId'] });
  const { data: equipment } = useRecord('equipment', chosenEquipmentId);

  return (
    <FormScreen title={t(plan ? 'preventives.edit' : 'preventives.new')} draft={draft}>
      <FormPreview
        icon={MODULE_ICONS.preventives}
        label={t('collections.preventivePlans')}
        code={equipment?.code}
        name={title}
        subtitle={equipment?.name ?? t('preventives.form.noEquipment')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('preventives.fields.title')}
        placeholder={t('preventives.form.titleExample')}
      />
      {!plan && (
        <FormField
          control={control}
          name="equipmentId"
          render={(field) => (
            <EquipmentField
              {...field}
              label={t('collections.equipment')}
              canAdd
              onChange={(id) => {
                if (id !== field.value) form.setValue('meterId', null);
                field.onChange(id);
              }}
            />
          )}
        />
      )}
      <ScheduleFields form={form} />
      <FormTextField
        control={control}
        name="leadDays"
        variant="number"
        inputMode="numeric"
        label={t('preventives.fields.leadDays')}
        hint={t('preventives.form.leadDaysHint')}
      />
      <FormTextField
        control={control}
        name="durationMinutes"
        variant="number"
        inputMode="numeric"
        label={t('preventives.fields.durationMinutes')}
      />
      <FormField
        control={control}
        name="assigneeId"
        render={(field) => <AssigneeField {...field} />}
      />
      <IfModuleEnabled module="procedures">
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
      </IfModuleEnabled>
      <IfModuleEnabled module="questionnaires">
        <FormField
          control={control}
          name="questionnaireId"
          render={(field) => <QuestionnaireField {...field} />}
        />
      </IfModuleEnabled>
    </FormScreen>
  );
}
