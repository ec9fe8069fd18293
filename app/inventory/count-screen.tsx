import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { StoreCount } from '@/features/inventory';
import { useRecord } from '@/hooks/use-local-query';

import type { InventoryRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function StockCountScreen({ route }: ScreenProps<InventoryRoutes['StockCount']>): ReactNode {
  const query = useRecord('stores', route.params.storeId);
  return (
    <RecordScreen query={query}>
      {(store) => <StoreCount key={store.id} store={store} />}
    </RecordScreen>
  );
}
