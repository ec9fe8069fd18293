import type { ScreenDefinitions } from '../navigation/types';

export interface InventoryRoutes {
  Inventory: undefined;
  ItemDetail: { id: string };
}

export const INVENTORY_SCREENS: ScreenDefinitions<InventoryRoutes> = {
  Inventory: { component: () => null },
  ItemDetail: { component: () => null },
};
