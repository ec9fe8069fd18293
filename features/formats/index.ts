import { buildPartyFormat } from '@/features/commercial';
import { equipmentFormat } from '@/features/equipment';
import { interventionFormat } from '@/features/interventions';
import { itemFormat } from '@/features/inventory';
import { locationFormat } from '@/features/locations';
import { meterFormat, readingFormat } from '@/features/meters';
import { planFormat } from '@/features/preventives';
import { procedureFormat } from '@/features/procedures';
import type { ImportFormat } from '@/lib/csv/types';

/** In the order in which to import them: a format refers only to those before it. */
export const IMPORT_FORMATS: ImportFormat[] = [
  locationFormat,
  equipmentFormat,
  itemFormat,
  meterFormat,
  readingFormat,
  procedureFormat,
  planFormat,
  interventionFormat,
  buildPartyFormat('customer'),
  buildPartyFormat('supplier'),
];
