import type { ReactNode } from 'react';

import type { PagedQuery } from '@/hooks/use-local-query';

import { ListHeader, PagedList } from './paged-list';
import { Screen } from './screen';
import { SearchField } from './text-field';

interface SearchListScreenProps<Item> {
  title: string;
  searchLabel: string;
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Replaces the search field and the footer while there are no records at all. */
  emptyState: ReactNode;
  footer: ReactNode;
  /** Shown in the header while the list has rows. */
  actions?: ReactNode;
}

/** A screen that is one searchable list. */
export function SearchListScreen<Item extends { id: string }>({
  title,
  searchLabel,
  searchText,
  onChangeSearchText,
  footer,
  actions,
  ...listProps
}: SearchListScreenProps<Item>): ReactNode {
  const { data, isPlaceholderData } = listProps.query;
  const isEmpty = data?.length === 0 && !searchText && !isPlaceholderData;
  return (
    <Screen
      title={title}
      body="fill"
      actions={!!data?.length && actions}
      footer={!isEmpty && footer}
    >
      {!isEmpty && (
        <ListHeader>
          <SearchField label={searchLabel} value={searchText} onChangeText={onChangeSearchText} />
        </ListHeader>
      )}
      <PagedList
        {...listProps}
        gap="sm"
        onClearFilters={searchText ? () => onChangeSearchText('') : undefined}
      />
    </Screen>
  );
}
