import type { ReactNode } from 'react';

import { MoveHistory } from '@/features/inventory';

import type { InventoryRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function StockMovesScreen({
  route: { params = {} },
}: ScreenProps<InventoryRoutes['StockMoves']>): ReactNode {
  return <MoveHistory itemId={params.itemId} />;
}
