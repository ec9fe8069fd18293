import { StoreList } from '@/features/inventory';

import { StockCountScreen } from './count-screen';
import { ItemDetailScreen } from './detail-screen';
import { ItemFormScreen } from './form-screen';
import { StockMovesScreen } from './history-screen';
import { InventoryScreen } from './list-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface InventoryRoutes {
  Inventory: undefined;
  ItemDetail: { id: string };
  /** Without `id`, the form creates an item. */
  ItemForm: { id?: string };
  /** Without `itemId`, the history covers every item. */
  StockMoves: { itemId?: string };
  StockCount: { storeId: string };
  Stores: undefined;
}

const EVERYONE = { module: 'inventory' } as const;
const MANAGERS = { module: 'inventory', role: 'manager' } as const;

export const INVENTORY_SCREENS: ScreenDefinitions<InventoryRoutes> = {
  Inventory: { ...EVERYONE, component: InventoryScreen, path: 'stock' },
  ItemDetail: { ...EVERYONE, component: ItemDetailScreen, path: 'items/:id' },
  ItemForm: { ...MANAGERS, component: ItemFormScreen, path: 'edit-item' },
  StockMoves: { ...EVERYONE, component: StockMovesScreen, path: 'stock-moves' },
  StockCount: { ...EVERYONE, component: StockCountScreen, path: 'count/:storeId' },
  Stores: { ...MANAGERS, component: StoreList, path: 'stores' },
};
