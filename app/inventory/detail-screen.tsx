import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import {
  ItemHeading,
  ItemMenu,
  ItemStock,
  PrimaryItemButton,
  RecentMoves,
  useItemDetails,
} from '@/features/inventory';
import { ItemPriceSection } from '@/features/prices';
import { ConflictNotes } from '@/features/sync';
import { ItemOrders } from '@/features/trade';

import type { InventoryRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function ItemDetail({ id }: { id: string }): ReactNode {
  const query = useItemDetails(id);
  return (
    <RecordScreen query={query}>
      {(item) => (
        <Screen
          code={item.code}
          actions={<ItemMenu item={item} />}
          footer={<PrimaryItemButton item={item} />}
          isRefreshable
        >
          <ItemHeading item={item} />
          <ConflictNotes docId={id} />
          {item.levels.map((level) => (
            <ConflictNotes key={level.id} docId={level.id} />
          ))}
          <ItemStock item={item} />
          <ItemOrders itemId={id} />
          <ItemPriceSection item={item} />
          <RecentMoves itemId={id} />
        </Screen>
      )}
    </RecordScreen>
  );
}

export function ItemDetailScreen({ route }: ScreenProps<InventoryRoutes['ItemDetail']>): ReactNode {
  return <ItemDetail key={route.params.id} id={route.params.id} />;
}
