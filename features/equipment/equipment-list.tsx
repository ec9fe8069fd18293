import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { ImportButton } from '@/components/import-button';
import { ListCard } from '@/components/list-row';
import { ListScreen } from '@/components/list-screen';
import { ListHeader } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { SearchField } from '@/components/text-field';
import type { ListSelection } from '@/components/two-panes';
import { MODULE_ICONS } from '@/data/modules';
import { usePagedQuery } from '@/hooks/use-local-query';

import { FilterBar } from './filter-bar';
import { type EquipmentFilters, matchEquipmentFilters, NO_FILTERS } from './filters';
import { PrintListButton } from './labels/print-list-button';
import { listEquipment } from './queries';
import { exportEquipment } from './spreadsheet/format';

export function EquipmentList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePagedQuery(['equipmentList', filters], (orm, page) =>
    listEquipment(orm, matchEquipmentFilters(filters), page),
  );

  function updateFilters(changes: Partial<EquipmentFilters>): void {
    setFilters((current) => ({ ...current, ...changes }));
  }

  const isFiltered = !isEqual(filters, NO_FILTERS);
  const addButton = (
    <Button
      variant="primary"
      icon="add"
      label={t('equipment.add')}
      onPress={() => navigation.navigate('EquipmentForm', {})}
    />
  );
  const actions = (
    <>
      <ExportButton
        title={t('modules.equipment')}
        load={(orm) => exportEquipment(orm, matchEquipmentFilters(filters))}
      />
      <PrintListButton filters={filters} />
    </>
  );
  return (
    <ListScreen
      title={t('tabs.Equipment')}
      actions={actions}
      footer={addButton}
      filterBar={
        <ListHeader>
          <SearchField
            label={t('equipment.search')}
            value={filters.searchText}
            onChangeText={(searchText) => updateFilters({ searchText })}
          />
          <FilterBar filters={filters} onChange={updateFilters} />
        </ListHeader>
      }
      query={query}
      gap="sm"
      renderItem={(item) => (
        <ListCard
          icon={MODULE_ICONS.equipment}
          title={item.name}
          subtitle={item.locationName ?? undefined}
          code={item.code}
          isSelected={item.id === selectedId}
          onPress={() => onOpen(item.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={MODULE_ICONS.equipment}
          tagIcon="qr-code-2"
          title={t('equipment.empty')}
          hint={t('equipment.emptyHint')}
        >
          {addButton}
          <ImportButton collection="equipment" />
        </EmptyState>
      }
      onClearFilters={isFiltered ? () => setFilters(NO_FILTERS) : undefined}
    />
  );
}
