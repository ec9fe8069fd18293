import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states';
import { SyncRefreshControl } from '@/components/sync-refresh-control';

import { DragViewport } from './drag/zones';
import type { StaffRow } from './week';

interface StaffListProps {
  rows: StaffRow[];
  renderRow: (row: StaffRow) => ReactElement;
}

/** A virtualised list of people, which scrolls when a card is dragged near its edges. */
export function StaffList({ rows, renderRow }: StaffListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<StaffRow>>(null);

  function scrollBy(distance: number): void {
    const list = listRef.current;
    const offset = Math.max(0, (list?.getAbsoluteLastScrollOffset() ?? 0) + distance);
    list?.scrollToOffset({ offset, animated: false });
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={t('states.noResults')}
        hint={t('states.noResultsHint')}
      />
    );
  }
  return (
    <DragViewport scrollBy={scrollBy}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.person.id}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<SyncRefreshControl />}
      />
    </DragViewport>
  );
}
