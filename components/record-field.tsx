import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/data/icons';
import { useRecord } from '@/hooks/use-local-query';
import type { CollectionName } from '@/lib/api/types';
import { getRecordLabel } from '@/lib/database/queries';
import { searchRecords } from '@/lib/database/search';

import type { FieldProps } from './field';
import { PickerSheet } from './picker-sheet';
import { ScanButton } from './scan-button';
import { SelectField } from './select-field';

interface RecordFieldProps extends FieldProps {
  collection: CollectionName;
  value: string | null;
  onChange: (id: string) => void;
  icon?: IconName;
  placeholder?: string;
  /** Makes the value optional. */
  onClear?: () => void;
}

/** Picks any record of a collection by its label. */
export function RecordField({
  collection,
  value,
  onChange,
  icon = 'search',
  ...fieldProps
}: RecordFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: record } = useRecord(collection, value);
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(id: string): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={icon}
        text={record ? getRecordLabel(collection, record) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          searchLabel={t('common.search')}
          icon={icon}
          emptyTitle={t('states.nothingToChoose')}
          queryKey={['recordPicker', collection]}
          search={(orm, searchText, page) => searchRecords(orm, collection, searchText, page)}
          describeItem={(row) => ({ title: getRecordLabel(collection, row) })}
          selectedIds={[value]}
          onPick={(row) => handlePick(row.id)}
          searchAction={
            (collection === 'equipment' || collection === 'items') && (
              <ScanButton collection={collection} onPick={handlePick} />
            )
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
