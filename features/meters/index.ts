export { EquipmentMeters } from './equipment-meters';
