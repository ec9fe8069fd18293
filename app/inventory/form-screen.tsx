import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { ItemForm } from '@/features/inventory';
import { useRecord } from '@/hooks/use-local-query';

import type { InventoryRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function ItemFormScreen({
  route: { params = {} },
}: ScreenProps<InventoryRoutes['ItemForm']>): ReactNode {
  const query = useRecord('items', params.id);

  if (!params.id) return <ItemForm item={null} />;
  return <RecordScreen query={query}>{(item) => <ItemForm item={item} />}</RecordScreen>;
}
