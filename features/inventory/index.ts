export { StoreCount } from './count/store-count';
export { ItemForm } from './items/item-form';
export { ItemHeading } from './items/item-heading';
export { ItemList } from './items/item-list';
export { ItemMenu } from './items/item-menu';
export { ItemPicker } from './items/item-picker';
export { ItemStock, PrimaryItemButton } from './items/item-stock';
export {
  filterItems,
  findDefaultStoreId,
  listItemsById,
  type StockedItem,
  useItemDetails,
} from './items/queries';
export { MoveHistory, RecentMoves } from './moves/move-history';
export { createMove } from './moves/mutations';
export { EquipmentParts } from './parts/equipment-parts';
export { PartsUsedSection } from './parts/parts-used-section';
export { listPartsUsed, listUsedParts } from './parts/queries';
export { sumQuantities } from './rules';
export { listStockLevels } from './stock-levels';
export { StorePicker } from './stores/store-field';
export { StoreList } from './stores/store-list';
export { useQuantityFormat } from './use-quantity-format';
export { itemFormat } from './spreadsheet/format';
