/** The subject ids that name a cost: of everything, of a site, or of one machine. */
const COST_SUBJECT = /^cost(?:-(site|machine)-(.+))?$/;

export const TOTAL_COST_SUBJECT = 'cost';

export interface CostSubject {
  siteId?: string;
  equipmentId?: string;
}

export function getCostSubjectId(kind: 'site' | 'machine', id: string): string {
  return `cost-${kind}-${id}`;
}

export function parseCostSubject(subjectId: string): CostSubject | null {
  const match = COST_SUBJECT.exec(subjectId);
  if (!match) return null;
  const [, kind, id] = match;
  return kind === 'site' ? { siteId: id } : { equipmentId: id };
}
