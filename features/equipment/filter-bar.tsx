import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chip, ChipBar } from '@/components/choice-group';
import { Text } from '@/components/text';
import { LocationPicker } from '@/features/locations';
import { useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { EquipmentPicker } from './equipment-picker';
import type { EquipmentFilters } from './filters';
import { hasChildren } from './queries';

interface PickerProps {
  title: string;
  selectedId: string | null;
  onPick: (id: string) => void;
  onClose: () => void;
  footer: ReactNode;
}

interface RecordChipProps {
  label: string;
  value: string | null;
  onChange: (id: string | null) => void;
  renderPicker: (props: PickerProps) => ReactNode;
}

function RecordChip({ label, value, onChange, renderPicker }: RecordChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(id: string | null): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={label}
        isActive={value !== null}
        trailingIcon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      {isOpen &&
        renderPicker({
          title: label,
          selectedId: value,
          onPick: handlePick,
          onClose: () => setIsOpen(false),
          footer: value !== null && (
            <Button label={t('equipment.removeFilter')} onPress={() => handlePick(null)} />
          ),
        })}
    </>
  );
}

interface FilterBarProps {
  filters: EquipmentFilters;
  onChange: (changes: Partial<EquipmentFilters>) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { data: location } = useRecord('locations', filters.locationId);
  const { data: parent } = useRecord('equipment', filters.parentId);

  // The names stay out of the chips, whose labels are in capitals.
  const summary = joinParts(
    location && t('equipment.filteredByLocation', { name: location.name }),
    parent && t('equipment.filteredByParent', { name: parent.name }),
  );
  return (
    <>
      <ChipBar>
        <RecordChip
          label={t('equipment.location')}
          value={filters.locationId}
          onChange={(locationId) => onChange({ locationId })}
          renderPicker={(props) => <LocationPicker {...props} queryKey={['allLocations']} />}
        />
        <RecordChip
          label={t('equipment.parent')}
          value={filters.parentId}
          onChange={(parentId) => onChange({ parentId })}
          renderPicker={(props) => (
            <EquipmentPicker {...props} queryKey={['parentEquipment']} condition={hasChildren} />
          )}
        />
      </ChipBar>
      {!!summary && <Text variant="secondary">{summary}</Text>}
    </>
  );
}
