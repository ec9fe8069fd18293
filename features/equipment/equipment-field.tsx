import { type ReactNode, useState } from 'react';

import type { FieldProps } from '@/components/field';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { EquipmentPicker } from './equipment-picker';
import { matchEquipmentChoices } from './queries';

interface EquipmentFieldProps extends FieldProps {
  value: string | null;
  onChange: (equipmentId: string) => void;
  placeholder?: string;
  /** Makes the value optional. */
  onClear?: () => void;
  /** Leaves this equipment and its descendants out of the choices. */
  excludedRootId?: string;
}

export function EquipmentField({
  value,
  onChange,
  excludedRootId,
  ...fieldProps
}: EquipmentFieldProps): ReactNode {
  const viewer = useViewer();
  const { data: selected } = useRecord('equipment', value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={MODULE_ICONS.equipment}
        text={joinParts(selected?.name, selected?.code)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EquipmentPicker
          title={fieldProps.label}
          queryKey={['usableEquipment', viewer, excludedRootId]}
          condition={matchEquipmentChoices(viewer, excludedRootId)}
          selectedId={value}
          onPick={(id) => {
            onChange(id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
