import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { FieldProps } from '@/components/field';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { EquipmentPicker } from './equipment-picker';
import { NewEquipmentSheet } from './new-equipment-sheet';
import { matchEquipmentChoices } from './queries';

interface EquipmentFieldProps extends FieldProps {
  value: string | null;
  onChange: (equipmentId: string) => void;
  placeholder?: string;
  /** Makes the value optional. */
  onClear?: () => void;
  /** Leaves this equipment and its descendants out of the choices. */
  excludedRootId?: string;
  /** Offers to create equipment that is not listed. */
  canAdd?: boolean;
}

export function EquipmentField({
  value,
  onChange,
  excludedRootId,
  canAdd = false,
  ...fieldProps
}: EquipmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { data: selected } = useRecord('equipment', value);
  const [sheet, setSheet] = useState<'pick' | 'create' | null>(null);

  function handleChoice(equipmentId: string): void {
    onChange(equipmentId);
    setSheet(null);
  }

  const addButton = (
    <Button icon="add" label={t('equipment.add')} onPress={() => setSheet('create')} />
  );
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={MODULE_ICONS.equipment}
        text={joinParts(selected?.name, selected?.code)}
        onPress={() => setSheet('pick')}
      />
      {sheet === 'pick' && (
        <EquipmentPicker
          title={fieldProps.label}
          queryKey={['usableEquipment', viewer, excludedRootId]}
          condition={matchEquipmentChoices(viewer, excludedRootId)}
          selectedId={value}
          onPick={handleChoice}
          onClose={() => setSheet(null)}
          footer={canAdd && addButton}
        />
      )}
      {sheet === 'create' && (
        <NewEquipmentSheet onCreated={handleChoice} onClose={() => setSheet('pick')} />
      )}
    </>
  );
}
