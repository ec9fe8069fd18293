export { PartsUsedSection } from './parts-used-section';
export { EquipmentParts } from './equipment-parts';
export { listPartsUsed, type PartUsed } from './parts-used';
