import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/paged-list';
import { ScanSheet } from '@/components/scan-button';
import { EmptyState } from '@/components/states';
import { useLocalQuery, usePagedQuery } from '@/hooks/use-local-query';

import { CountCard } from './count-card';
import { CountLineSheet } from './count-line-sheet';
import { type CountView, filterCountRows, loadCountLines } from './queries';
import { PickedItem } from '../items/item-picker';

const EMPTY_ICONS = {
  uncounted: 'done-all',
  counted: 'qr-code-scanner',
  differences: 'done-all',
} as const;

interface CountListProps {
  storeId: string;
  view: CountView;
  searchText: string;
  onClearSearch: () => void;
  isScanning: boolean;
  onScanningChange: (isScanning: boolean) => void;
}

/** The items of one view of a count, and the sheets that count them one after the other. */
export function CountList({
  storeId,
  view,
  searchText,
  onClearSearch,
  isScanning,
  onScanningChange,
}: CountListProps): ReactNode {
  const { t } = useTranslation();
  const [current, setCurrent] = useState<{ itemId: string; isScanned: boolean } | null>(null);
  const { data: lines } = useLocalQuery(['countLines', storeId], (orm) =>
    loadCountLines(orm, storeId),
  );
  const query = usePagedQuery(['countRows', storeId, view, searchText], (orm, page) =>
    filterCountRows(orm, { storeId, view, searchText }, page),
  );

  const rows = query.data ?? [];
  const isWalkingList = view === 'uncounted' && !searchText && current?.isScanned === false;
  const nextRow = isWalkingList
    ? rows[rows.findIndex(({ id }) => id === current.itemId) + 1]
    : undefined;
  const closeSheet = (): void => setCurrent(null);

  /** Opens the camera again after a scanned item, and the next row after a tapped one. */
  function openNextItem(): void {
    onScanningChange(current?.isScanned ?? false);
    setCurrent(nextRow ? { itemId: nextRow.id, isScanned: false } : null);
  }

  return (
    <>
      <PagedList
        query={query}
        gap="sm"
        renderItem={(row) => (
          <CountCard row={row} onPress={() => setCurrent({ itemId: row.id, isScanned: false })} />
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[view]}
            title={t(`inventory.count.empty.${view}`)}
            hint={t(`inventory.count.emptyHints.${view}`)}
          />
        }
        onClearFilters={searchText ? onClearSearch : undefined}
      />
      {isScanning && (
        <ScanSheet
          collection="items"
          onPick={(itemId) => setCurrent({ itemId, isScanned: true })}
          onClose={() => onScanningChange(false)}
        />
      )}
      {current && lines && (
        <PickedItem key={current.itemId} itemId={current.itemId} onClose={closeSheet}>
          {(item) => (
            <CountLineSheet
              storeId={storeId}
              item={item}
              countedQty={lines.find(({ itemId }) => itemId === item.id)?.qty ?? null}
              submitLabel={t(current.isScanned || nextRow ? 'inventory.count.next' : 'common.save')}
              onSaved={openNextItem}
              onClose={closeSheet}
            />
          )}
        </PickedItem>
      )}
    </>
  );
}
