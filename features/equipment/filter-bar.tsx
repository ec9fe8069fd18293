import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chip, ChipBar } from '@/components/choice-group';
import { LocationPicker } from '@/features/locations';
import { useRecord } from '@/hooks/use-local-query';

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
  collection: 'locations' | 'equipment';
  label: string;
  value: string | null;
  onChange: (id: string | null) => void;
  renderPicker: (props: PickerProps) => ReactNode;
}

function RecordChip({
  collection,
  label,
  value,
  onChange,
  renderPicker,
}: RecordChipProps): ReactNode {
  const { t } = useTranslation();
  const { data: record } = useRecord(collection, value);
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(id: string | null): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={record?.name ?? label}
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
  return (
    <ChipBar>
      <RecordChip
        collection="locations"
        label={t('equipment.location')}
        value={filters.locationId}
        onChange={(locationId) => onChange({ locationId })}
        renderPicker={(props) => <LocationPicker {...props} queryKey={['allLocations']} />}
      />
      <RecordChip
        collection="equipment"
        label={t('equipment.parent')}
        value={filters.parentId}
        onChange={(parentId) => onChange({ parentId })}
        renderPicker={(props) => (
          <EquipmentPicker
            {...props}
            queryKey={['parentEquipment']}
            matchChoices={async () => hasChildren}
          />
        )}
      />
    </ChipBar>
  );
}
