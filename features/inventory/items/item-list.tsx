import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chip, ChipBar } from '@/components/choice-group';
import { FilterChip } from '@/components/filter-chip';
import { IconButton } from '@/components/icon-button';
import { ImportButton } from '@/components/import-button';
import { ListCard } from '@/components/list-row';
import { MenuButton, type MenuItems } from '@/components/menu';
import { ListHeader, PagedList } from '@/components/paged-list';
import { ScanButton } from '@/components/scan-button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { SearchField } from '@/components/text-field';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useExport } from '@/hooks/use-export';
import { useLocalQuery, usePagedQuery } from '@/hooks/use-local-query';
import { ignoreCase } from '@/lib/database/queries';
import { stores } from '@/lib/database/tables/inventory';
import { joinParts } from '@/lib/format';

import { filterItems, type ItemFilters, NO_FILTERS, type StockedItem } from './queries';
import { StockBadges } from './stock-badges';
import { OpenCountNotices, StartCountButton } from '../count/count-entry-points';
import { canManageInventory } from '../rules';
import { exportItems } from '../spreadsheet/format';
import { findLevel } from '../stock-levels';
import { useQuantityFormat } from '../use-quantity-format';

const STATUSES = ['low', 'recount'] as const;

interface FilterBarProps {
  filters: ItemFilters;
  onChange: (filters: ItemFilters) => void;
  onScan: (itemId: string) => void;
}

function FilterBar({ filters, onChange, onScan }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { data: storeOptions = [] } = useLocalQuery(['storeOptions'], (orm) =>
    orm
      .select({ value: stores.id, label: stores.name })
      .from(stores)
      .orderBy(ignoreCase(stores.name)),
  );

  return (
    <ListHeader>
      <SearchField
        label={t('inventory.search')}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ ...filters, searchText })}
        trailing={<ScanButton collection="items" onPick={onScan} />}
      />
      <ChipBar>
        <FilterChip
          label={t('collections.stores')}
          options={[{ value: null, label: t('inventory.allStores') }, ...storeOptions]}
          value={filters.storeId}
          onChange={(storeId) => onChange({ ...filters, storeId })}
        />
        {STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            aria-checked={filters.status === status}
            label={t(`inventory.statuses.${status}`)}
            isActive={filters.status === status}
            onPress={() =>
              onChange({ ...filters, status: filters.status === status ? null : status })
            }
          />
        ))}
      </ChipBar>
    </ListHeader>
  );
}

interface ItemCardProps {
  item: StockedItem;
  /** Limits the card to one store's stock. */
  storeId: string | null;
  isSelected: boolean;
  onPress: () => void;
}

function ItemCard({ item, storeId, ...props }: ItemCardProps): ReactNode {
  const { formatQuantity } = useQuantityFormat();

  const storeLevel = findLevel(item.levels, storeId);
  const levels = storeLevel ? [storeLevel] : item.levels;
  return (
    <ListCard
      title={item.name}
      subtitle={joinParts(item.code, ...levels.map(({ bin }) => bin))}
      code={formatQuantity(storeLevel?.qty ?? item.availableQty, item.unit)}
      {...props}
    >
      <StockBadges levels={levels} />
    </ListCard>
  );
}

interface ItemListProps extends ListSelection {
  /** Shown above the items. */
  notice?: ReactNode;
}

export function ItemList({ selectedId, onOpen, notice }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManageInventory(useViewer());
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePagedQuery(['itemList', filters], (orm, page) =>
    filterItems(orm, filters, page),
  );
  const exportItem = useExport({
    title: t('modules.inventory'),
    load: (orm) => exportItems(orm, filters),
  });

  const isFiltered = Object.values(filters).some(Boolean);
  const isEmpty = query.data?.length === 0 && !isFiltered && !query.isPlaceholderData;
  const addProps = {
    icon: 'add',
    label: t('inventory.addItem'),
    onPress: () => navigation.navigate('ItemForm', {}),
  } as const;
  const menuItems: MenuItems = [
    {
      label: t('inventory.history'),
      icon: 'history',
      onPress: () => navigation.navigate('StockMoves', {}),
    },
    canManage && {
      label: t('inventory.stores'),
      icon: 'warehouse',
      onPress: () => navigation.navigate('Stores'),
    },
    !isEmpty && exportItem,
  ];
  const actions = (
    <>
      {canManage && !isEmpty && <IconButton {...addProps} />}
      <MenuButton items={menuItems} />
    </>
  );
  return (
    <Screen
      title={t('modules.inventory')}
      body="fill"
      actions={actions}
      footer={!isEmpty && <StartCountButton />}
    >
      {!isEmpty && <FilterBar filters={filters} onChange={setFilters} onScan={onOpen} />}
      <OpenCountNotices />
      {notice}
      <PagedList
        query={query}
        gap="sm"
        renderItem={(item) => (
          <ItemCard
            item={item}
            storeId={filters.storeId}
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={MODULE_ICONS.inventory}
            tagIcon="qr-code-2"
            title={t('inventory.empty')}
            hint={t(canManage ? 'inventory.emptyHint' : 'inventory.emptyTechnicianHint')}
          >
            {canManage && <Button variant="primary" {...addProps} />}
            <ImportButton collection="items" />
          </EmptyState>
        }
        onClearFilters={isFiltered ? () => setFilters(NO_FILTERS) : undefined}
      />
    </Screen>
  );
}
