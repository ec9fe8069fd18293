import type { Orm } from '@/lib/database/database';

export interface PartUsed {
  name: string;
  code: string;
  unit: string;
  quantity: number;
}

export async function listPartsUsed(orm: Orm, interventionId: string): Promise<PartUsed[]> {
  return [];
}
