import { useEquipmentPlans } from './queries';

/**
 * By meter id, the reading at which the next service is due. It is negative if the meter was
 * replaced while the service was overdue.
 */
export function useServiceValues(equipmentId: string): Record<string, number> {
  const { data: summaries = [] } = useEquipmentPlans(equipmentId);

  const values: Record<string, number> = {};
  for (const { plan, dueValue } of summaries) {
    if (plan.meterId === null || dueValue === null) continue;
    values[plan.meterId] = Math.min(values[plan.meterId] ?? Infinity, dueValue);
  }
  return values;
}
