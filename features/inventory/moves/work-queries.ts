/** The interventions that parts can be issued to. */
import { and, desc, eq, inArray, isNull, or } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { OPEN_STATUSES } from '@/data/statuses';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { hasMember, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { equipment } from '@/lib/database/tables/equipment';
import { type Intervention, interventions, timeEntries } from '@/lib/database/tables/interventions';
import type { Viewer } from '@/lib/viewer';

interface WorkOption extends Pick<Intervention, 'id' | 'title' | 'number'> {
  equipmentName: string | null;
}

/** Lists the interventions on which `viewer` may record parts, those in progress first. */
export function searchWork(
  orm: Orm,
  viewer: Viewer,
  searchText: string,
  page: Page,
): Promise<WorkOption[]> {
  const userId = viewer.user.id;
  const isInvolved = viewer.isManager
    ? undefined
    : or(hasMember(interventions.assigneeIds, userId), eq(interventions.createdById, userId));
  const isUnlocked = inArray(interventions.status, [...OPEN_STATUSES, 'done']);
  return orm
    .select({
      id: interventions.id,
      title: interventions.title,
      number: interventions.number,
      equipmentName: equipment.name,
    })
    .from(interventions)
    .leftJoin(equipment, eq(equipment.id, interventions.equipmentId))
    .where(and(isUnlocked, isInvolved, matchSearchText('interventions', searchText)))
    .orderBy(desc(eq(interventions.status, 'in_progress')), desc(interventions.createdAt))
    .limit(page.limit)
    .offset(page.offset);
}

/** Returns the intervention on which the user's timer is running. */
export function useRunningWorkId(): string | null {
  const userId = useViewer().user.id;
  const { data } = useLocalQuery(['runningWorkId', userId], (orm) =>
    orm
      .select({ id: interventions.id })
      .from(timeEntries)
      .innerJoin(interventions, eq(interventions.id, timeEntries.interventionId))
      .where(
        and(
          eq(timeEntries.userId, userId),
          isNull(timeEntries.end),
          eq(interventions.status, 'in_progress'),
        ),
      ),
  );
  return data?.[0]?.id ?? null;
}
