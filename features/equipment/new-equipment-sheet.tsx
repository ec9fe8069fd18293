import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormTextField } from '@/components/form';
import { SubmitSheet } from '@/components/submit-sheet';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { LocationField } from '@/features/locations';

import { saveEquipment } from './mutations';
import { buildEquipmentSchema, type EquipmentInput } from './rules';

const DEFAULT_VALUES: EquipmentInput = {
  name: '',
  code: '',
  locationId: null,
  parentId: null,
  criticality: 'normal',
  characteristics: [],
};

interface NewEquipmentSheetProps {
  onCreated: (equipmentId: string) => void;
  onClose: () => void;
}

/** Creates equipment from its name and location, without leaving the form that needs it. */
export function NewEquipmentSheet({ onCreated, onClose }: NewEquipmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildEquipmentSchema(viewer, null)),
    defaultValues: DEFAULT_VALUES,
  });
  const submit = handleSubmit(async (values) => {
    onCreated(await saveEquipment(workspace, values, null));
  });

  return (
    <SubmitSheet
      title={t('equipment.new')}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" autoFocus label={t('equipment.name')} />
      <FormField
        control={control}
        name="locationId"
        render={(field) => <LocationField label={t('equipment.location')} {...field} />}
      />
    </SubmitSheet>
  );
}
