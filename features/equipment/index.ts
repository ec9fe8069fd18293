export { Characteristics } from './characteristics';
export { EquipmentField } from './equipment-field';
export { EquipmentForm } from './equipment-form';
export { EquipmentHeading } from './equipment-heading';
export { EquipmentList } from './equipment-list';
export { EquipmentMenu } from './equipment-menu';
export { canUseEquipment, type EquipmentDetails, useEquipmentDetails } from './queries';
