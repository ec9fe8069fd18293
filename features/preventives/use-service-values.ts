/** By meter id, the reading at which the next service is due. */
export function useServiceValues(equipmentId: string): Record<string, number> {
  return {};
}
