import type { ReactNode } from 'react';

import { ListScreen, type ListScreenProps } from './list-screen';
import { ListHeader } from './paged-list';
import { SearchField } from './text-field';

interface SearchListScreenProps<Item> extends Omit<
  ListScreenProps<Item>,
  'filterBar' | 'gap' | 'onClearFilters'
> {
  searchLabel: string;
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

/** A list screen whose only filter is a search field. */
export function SearchListScreen<Item extends { id: string }>({
  searchLabel,
  searchText,
  onChangeSearchText,
  ...screenProps
}: SearchListScreenProps<Item>): ReactNode {
  return (
    <ListScreen
      {...screenProps}
      gap="sm"
      filterBar={
        <ListHeader>
          <SearchField label={searchLabel} value={searchText} onChangeText={onChangeSearchText} />
        </ListHeader>
      }
      onClearFilters={searchText ? () => onChangeSearchText('') : undefined}
    />
  );
}
