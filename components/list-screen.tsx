import type { ReactNode } from 'react';

import { PagedList, type PagedListProps } from './paged-list';
import { Screen } from './screen';

export interface ListScreenProps<Item> extends Omit<PagedListProps<Item>, 'header' | 'footer'> {
  title: string;
  /** The search field and filters. It and `footer` are hidden while there are no records at all. */
  filterBar: ReactNode;
  footer: ReactNode;
  /** Shown in the header while the list has rows. */
  actions?: ReactNode;
  /** Shown above the rows, or above the empty state. */
  notice?: ReactNode;
}

/** A screen that is one filtered list. */
export function ListScreen<Item extends { id: string }>({
  title,
  filterBar,
  footer,
  actions,
  notice,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const { data, isPlaceholderData } = listProps.query;
  const isEmpty = data?.length === 0 && !listProps.onClearFilters && !isPlaceholderData;
  return (
    <Screen
      title={title}
      body="fill"
      actions={!!data?.length && actions}
      footer={!isEmpty && footer}
    >
      {!isEmpty && filterBar}
      {notice}
      <PagedList {...listProps} />
    </Screen>
  );
}
