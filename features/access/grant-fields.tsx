import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/menu';
import { PickerSheet } from '@/components/picker-sheet';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS, type ModuleName } from '@/data/modules';
import { UserPicker } from '@/features/users';
import { useRecord } from '@/hooks/use-local-query';
import { useUserNames } from '@/hooks/use-user-names';
import type { Row } from '@/lib/database/collections';
import { getRecordLabel } from '@/lib/database/queries';
import { searchRecords } from '@/lib/database/search';
import { joinParts } from '@/lib/format';

import { listShareableModules, SHAREABLE_COLLECTIONS, type ShareableCollection } from './rules';

interface GrantFieldProps {
  value: string | null;
  onChange: (value: string) => void;
  error: string | undefined;
}

function getRecordCode(row: Row): string | undefined {
  if ('number' in row && 'equipmentId' in row) return row.number ?? undefined;
  return 'code' in row ? row.code : undefined;
}

export function SharedRecordField({
  collection,
  value,
  onChange,
  error,
}: GrantFieldProps & { collection: ShareableCollection }): ReactNode {
  const { t } = useTranslation();
  const { data: record } = useRecord(collection, value);
  const [isOpen, setIsOpen] = useState(false);

  const label = t(`collections.${collection}`);
  const { icon } = SHAREABLE_COLLECTIONS[collection];
  return (
    <>
      <SelectField
        label={label}
        isLabelHidden
        icon={icon}
        text={record ? joinParts(getRecordLabel(collection, record), getRecordCode(record)) : ''}
        hint={t(`access.includes.${collection}`)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          searchLabel={t('common.search')}
          icon={icon}
          emptyTitle={t('states.nothingToChoose')}
          queryKey={['sharedRecordPicker', collection]}
          search={(orm, searchText, page) => searchRecords(orm, collection, searchText, page)}
          describeItem={(row) => ({
            title: getRecordLabel(collection, row),
            code: getRecordCode(row),
          })}
          selectedIds={[value]}
          onPick={(row) => {
            onChange(row.id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ModuleField({ value, onChange, error }: GrantFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const [isOpen, setIsOpen] = useState(false);

  const module = value as ModuleName | null;
  const includesPrices = module === 'sales' || module === 'purchasing';
  return (
    <>
      <SelectField
        label={t('access.module')}
        isLabelHidden
        icon={module ? MODULE_ICONS[module] : 'apps'}
        text={module ? t(`modules.${module}`) : ''}
        hint={t(includesPrices ? 'access.includes.pricedModule' : 'access.includes.module')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('access.module')}
          items={listShareableModules(viewer).map((name) => ({
            label: t(`modules.${name}`),
            icon: MODULE_ICONS[name],
            onPress: () => onChange(name),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ColleagueField({ value, onChange, error }: GrantFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const getUserName = useUserNames();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('access.colleague')}
        icon="person"
        text={value ? getUserName(value) : ''}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UserPicker
          title={t('access.colleague')}
          selectedIds={value ? [value] : []}
          excludedId={viewer.user.id}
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
