export { ServiceOverdueBadge } from './service-overdue-badge';
export { EquipmentPlans } from './equipment-plans';
export { useServiceValues } from './use-service-values';
