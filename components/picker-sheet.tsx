import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/data/icons';
import { usePagedQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import type { Page } from '@/lib/database/queries';

import { Icon } from './icon';
import { ListCard, type ListRowProps } from './list-row';
import { ListHeader, PagedList } from './paged-list';
import { Sheet } from './sheet';
import { EmptyState } from './states';
import { SearchField } from './text-field';

interface PickerListProps<Item> {
  searchLabel: string;
  icon: IconName;
  /** Shown when there is nothing to choose from. */
  emptyTitle: string;
  /** Must hold every variable that `search` uses, apart from its arguments. */
  queryKey: readonly unknown[];
  search: (orm: Orm, searchText: string, page: Page) => Promise<Item[]>;
  describeItem: (item: Item) => Pick<ListRowProps, 'title' | 'subtitle' | 'code' | 'leading'>;
  selectedIds?: readonly (string | null)[];
  onPick: (item: Item) => void;
  /** Shown inside the search field, such as a scan button. */
  searchAction?: ReactNode;
}

function PickerList<Item extends { id: string }>({
  searchLabel,
  icon,
  emptyTitle,
  queryKey,
  search,
  describeItem,
  selectedIds = [],
  onPick,
  searchAction,
}: PickerListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery([...queryKey, searchText], (orm, page) =>
    search(orm, searchText, page),
  );

  function renderItem(item: Item): ReactNode {
    const isSelected = selectedIds.includes(item.id);
    return (
      <ListCard
        {...describeItem(item)}
        isSelected={isSelected}
        trailing={isSelected ? <Icon name="check" color="link" /> : null}
        onPress={() => onPick(item)}
      />
    );
  }

  return (
    <>
      <ListHeader>
        <SearchField
          label={searchLabel}
          value={searchText}
          onChangeText={setSearchText}
          trailing={searchAction}
        />
      </ListHeader>
      <PagedList
        query={query}
        renderItem={renderItem}
        gap="sm"
        emptyState={
          <EmptyState icon={icon} title={emptyTitle} hint={t('states.nothingToChooseHint')} />
        }
        onClearFilters={searchText ? () => setSearchText('') : undefined}
      />
    </>
  );
}

interface PickerSheetProps<Item> extends PickerListProps<Item> {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** A searchable sheet from which the user picks records. */
export function PickerSheet<Item extends { id: string }>({
  title,
  onClose,
  footer,
  ...listProps
}: PickerSheetProps<Item>): ReactNode {
  return (
    <Sheet title={title} body="fill" onClose={onClose} footer={footer}>
      <PickerList {...listProps} />
    </Sheet>
  );
}
