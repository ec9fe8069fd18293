import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Column } from '@/components/layout';
import { ListGroup, ListRow } from '@/components/list-row';
import { PickerSheet } from '@/components/picker-sheet';
import { ScanButton } from '@/components/scan-button';
import { FieldButton } from '@/components/text-field';
import { MODULE_ICONS } from '@/data/modules';
import { useLocalQuery } from '@/hooks/use-local-query';
import { searchRecords } from '@/lib/database/search';
import type { Equipment } from '@/lib/database/tables/equipment';

import { listCoveredEquipment } from './queries';

interface CoveredEquipmentFieldProps {
  value: string[];
  onChange: (equipmentIds: string[]) => void;
}

export function CoveredEquipmentField({ value, onChange }: CoveredEquipmentFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: rows = [] } = useLocalQuery(
    ['coveredEquipment', value],
    (orm) => listCoveredEquipment(orm, value),
    { keepsPreviousData: true },
  );

  const addId = (id: string): void => onChange([...new Set([...value, id])]);
  const removeId = (id: string): void => onChange(value.filter((otherId) => otherId !== id));
  const closePicker = (): void => setIsOpen(false);
  const label = t('contracts.equipment');
  return (
    <Field label={label}>
      <Column gap="sm">
        {rows.length > 0 && (
          <ListGroup>
            {rows.map(({ id, name, code }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={code}
                trailing={
                  <FieldButton
                    icon="close"
                    label={t('contracts.removeEquipment', { name })}
                    onPress={() => removeId(id)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
        <Button
          variant="dashed"
          icon="add"
          label={t('contracts.addEquipment')}
          onPress={() => setIsOpen(true)}
        />
      </Column>
      {isOpen && (
        <PickerSheet
          title={label}
          searchLabel={t('equipment.search')}
          icon={MODULE_ICONS.equipment}
          emptyTitle={t('states.nothingToChoose')}
          queryKey={['recordPicker', 'equipment']}
          search={(orm, searchText, page) =>
            searchRecords(orm, 'equipment', searchText, page) as Promise<Equipment[]>
          }
          describeItem={({ name, code }) => ({ title: name, code })}
          selectedIds={value}
          onPick={({ id }) => (value.includes(id) ? removeId(id) : addId(id))}
          searchAction={<ScanButton collection="equipment" onPick={addId} />}
          onClose={closePicker}
          footer={<Button variant="primary" label={t('common.done')} onPress={closePicker} />}
        />
      )}
    </Field>
  );
}
