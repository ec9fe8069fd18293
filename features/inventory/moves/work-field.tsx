import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/picker-sheet';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { searchWork } from './work-queries';

interface WorkFieldProps {
  value: string | null;
  onChange: (interventionId: string | null) => void;
}

export function WorkField({ value, onChange }: WorkFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { data: selected } = useRecord('interventions', value);
  const [isOpen, setIsOpen] = useState(false);

  const label = t('collections.interventions');
  return (
    <>
      <SelectField
        label={label}
        icon={MODULE_ICONS.interventions}
        text={joinParts(selected?.title, selected?.number)}
        placeholder={t('common.none')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          searchLabel={t('common.search')}
          icon={MODULE_ICONS.interventions}
          emptyTitle={t('inventory.noOpenWork')}
          queryKey={['workForParts', viewer]}
          search={(orm, searchText, page) => searchWork(orm, viewer, searchText, page)}
          describeItem={(work) => ({
            title: work.title,
            subtitle: work.equipmentName ?? undefined,
            code: work.number ?? undefined,
          })}
          selectedIds={[value]}
          onPick={({ id }) => {
            onChange(id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
