import { equipmentFormat } from '@/features/equipment';
import { locationFormat } from '@/features/locations';
import type { ImportFormat } from '@/lib/csv/types';

/** In the order in which to import them: a format refers only to those before it. */
export const IMPORT_FORMATS: ImportFormat[] = [locationFormat, equipmentFormat];
