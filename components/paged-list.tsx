import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, use, useEffect, useInsertionEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, type Spacing } from '@/constants/tokens';
import { ListPaneContext } from '@/contexts/list-pane';
import { loadNextPage, type PagedQuery } from '@/hooks/use-local-query';

import { Button } from './button';
import { Column } from './layout';
import { ListCell } from './list-cell';
import { EmptyState, QueryView } from './states';
import { SyncRefreshControl } from './sync-refresh-control';

/** Holds the search field and filters above a `PagedList`. */
export function ListHeader({ children }: { children: ReactNode }): ReactNode {
  return <Column style={styles.header}>{children}</Column>;
}

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Shown when there are no items and no filter. */
  emptyState: ReactNode;
  /** Pass it while a search or filter is active. An empty list then offers to clear them. */
  onClearFilters?: () => void;
  gap?: Spacing;
  /** These scroll with the items. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list with its loading, empty, no-results and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  onClearFilters,
  gap = 'md',
  header,
  footer,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const listPane = use(ListPaneContext);

  const isEmpty = query.data?.length === 0 && !onClearFilters && !query.isPlaceholderData;
  const firstId = isEmpty || query.isError ? null : query.data?.[0]?.id;
  useLayoutEffect(() => {
    if (firstId !== undefined) listPane?.reportFirstId(firstId);
  }, [listPane, firstId]);

  const listRef = useRef<FlashListRef<Item>>(null);
  const isFiltered = onClearFilters !== undefined;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isFiltered]);

  // `query` is a new object at each render. A handler that captured it would render the list too.
  // FlashList can call the handler from a layout effect, which an insertion effect precedes.
  const queryRef = useRef(query);
  useInsertionEffect(() => {
    queryRef.current = query;
  });

  const items = query.isSuccess ? query.data : undefined;
  if (items?.length) {
    return (
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={[styles.item, { paddingBottom: SPACING[gap] }]}>
            {renderItem(item, index)}
          </View>
        )}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
        onEndReached={() => loadNextPage(queryRef.current)}
        // By default, a row added at the top would stay scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<SyncRefreshControl />}
      />
    );
  }

  const noResultsState = onClearFilters && (
    <EmptyState icon="search-off" title={t('states.noResults')} hint={t('states.noResultsHint')}>
      <Button label={t('states.clearFilters')} onPress={onClearFilters} />
    </EmptyState>
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.stateContent}
    >
      {header}
      <QueryView query={query}>{() => noResultsState ?? emptyState}</QueryView>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  item: { paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  stateContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});
