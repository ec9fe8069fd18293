import { z } from 'zod';

import { requiredChoice, requiredText } from '@/lib/validation';
import type { Viewer } from '@/lib/viewer';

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
  criticality: z.enum(CRITICALITIES),
  characteristics: z.array(characteristicSchema).transform((rows) => rows.filter(({ key }) => key)),
});

export type EquipmentInput = z.input<typeof equipmentSchema>;
export type EquipmentValues = z.output<typeof equipmentSchema>;

/** A technician limited to some locations must put equipment in one of them. */
export function buildEquipmentSchema(viewer: Viewer): z.ZodType<EquipmentValues, EquipmentInput> {
  const isLimited = !viewer.isManager && viewer.user.locationIds !== null;
  return isLimited ? equipmentSchema.extend({ locationId: requiredChoice }) : equipmentSchema;
}
