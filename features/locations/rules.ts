import { z } from 'zod';

import type { Coordinates } from '@/lib/device/scan';
import { buildNumberSchema, requiredText, withMessage } from '@/lib/validation';

/** About 10 cm on the ground. */
export const COORDINATE_DECIMALS = 6;
/** Map apps copy coordinates at a double's full precision. */
export const MAX_TYPED_DECIMALS = 17;
const EARTH_RADIUS_METRES = 6_371_000;

export interface LocationInput {
  name: string;
  parentId: string | null;
  lat: string;
  lng: string;
}

export interface LocationValues extends Pick<LocationInput, 'name' | 'parentId'> {
  lat: number | null;
  lng: number | null;
}

function buildDegreesSchema(
  language: string,
  axis: 'lat' | 'lng',
): z.ZodType<number | null, string> {
  const limit = axis === 'lat' ? 90 : 180;
  const degreesSchema = buildNumberSchema(language, MAX_TYPED_DECIMALS).refine(
    (degrees) => Math.abs(degrees) <= limit,
    withMessage(`locations.outOfRange.${axis}`),
  );
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(degreesSchema.nullable());
}

export function buildLocationSchema(language: string): z.ZodType<LocationValues, LocationInput> {
  const incomplete = withMessage('locations.incompleteCoordinates');
  return z
    .object({
      name: requiredText,
      parentId: z.string().nullable(),
      lat: buildDegreesSchema(language, 'lat'),
      lng: buildDegreesSchema(language, 'lng'),
    })
    .refine(({ lat, lng }) => lat !== null || lng === null, { path: ['lat'], ...incomplete })
    .refine(({ lat, lng }) => lng !== null || lat === null, { path: ['lng'], ...incomplete });
}

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceMetres(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(toRadians(degrees) / 2) ** 2;
  const latitudeFactor = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const ratio = haversine(to.lat - from.lat) + latitudeFactor * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(ratio)));
}
