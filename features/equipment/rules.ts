import { z } from 'zod';

import type { Equipment } from '@/lib/database/tables/equipment';
import { requiredText, withMessage } from '@/lib/validation';
import { hasGrant, type Viewer } from '@/lib/viewer';

export const CRITICALITIES = ['low', 'normal', 'high'] as const;

const characteristicSchema = z
  .object({ key: z.string().trim(), value: z.string().trim() })
  .refine(({ key, value }) => key !== '' || value === '', {
    path: ['key'],
    error: 'validation.required',
  });

const equipmentSchema = z.object({
  name: requiredText,
  code: z.string().trim(),
  locationId: z.string().nullable(),
  parentId: z.string().nullable(),
  criticality: z.enum(CRITICALITIES),
  characteristics: z.array(characteristicSchema).transform((rows) => rows.filter(({ key }) => key)),
});

export type EquipmentInput = z.input<typeof equipmentSchema>;
export type EquipmentValues = z.output<typeof equipmentSchema>;

/**
 * A technician limited to some locations must put equipment in one of them, unless it is a new
 * sub-assembly, which takes its parent's, or it had no location already.
 */
export function buildEquipmentSchema(
  viewer: Viewer,
  base: Equipment | null,
): z.ZodType<EquipmentValues, EquipmentInput> {
  const isLimited =
    !viewer.isManager && viewer.user.locationIds !== null && !hasGrant(viewer, 'equipment', 'use');
  if (!isLimited) return equipmentSchema;
  return equipmentSchema.refine(
    ({ locationId, parentId }) =>
      locationId !== null || (base ? base.locationId === null : parentId !== null),
    { path: ['locationId'], ...withMessage('validation.choose') },
  );
}
