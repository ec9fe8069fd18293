import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/field';
import { PickerSheet } from '@/components/picker-sheet';
import { ScanButton } from '@/components/scan-button';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { canUseEquipment, searchUsableEquipment } from './queries';

interface EquipmentFieldProps extends FieldProps {
  value: string | null;
  onChange: (equipmentId: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

export function EquipmentField({ value, onChange, ...fieldProps }: EquipmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { data: selected } = useRecord('equipment', value);
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(equipmentId: string): void {
    onChange(equipmentId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={MODULE_ICONS.equipment}
        text={joinParts(selected?.name, selected?.code)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          searchLabel={t('equipment.search')}
          icon={MODULE_ICONS.equipment}
          emptyTitle={t('equipment.empty')}
          queryKey={['usableEquipment', viewer]}
          search={(orm, searchText, page) => searchUsableEquipment(orm, viewer, searchText, page)}
          describeItem={({ name, code, locationName }) => ({
            title: name,
            subtitle: locationName ?? undefined,
            code,
          })}
          selectedIds={[value]}
          onPick={({ id }) => handlePick(id)}
          searchAction={
            <ScanButton
              collection="equipment"
              isAllowed={(orm, id) => canUseEquipment(orm, viewer, id)}
              onPick={handlePick}
            />
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
