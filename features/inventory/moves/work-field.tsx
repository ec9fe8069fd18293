import { and, desc, eq, inArray, isNull, or } from 'drizzle-orm';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/picker-sheet';
import { SelectField } from '@/components/select-field';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { OPEN_STATUSES } from '@/data/statuses';
import { useLocalQuery, useRecord } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { hasMember, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { equipment } from '@/lib/database/tables/equipment';
import { type Intervention, interventions, timeEntries } from '@/lib/database/tables/interventions';
import { joinParts } from '@/lib/format';
import type { Viewer } from '@/lib/viewer';

interface WorkOption extends Pick<Intervention, 'id' | 'title' | 'number'> {
  equipmentName: string | null;
}

/** Lists the interventions on which `viewer` may record parts, those in progress first. */
function searchWork(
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

interface WorkFieldProps {
  value: string | null;
  onChange: (interventionId: string | null) => void;
}

export function WorkField({ value, onChange }: WorkFieldProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { data: selected } = useRecord('interventions', value);
  const [isOpen, setIsOpen] = useState(false);

  const label = t('collections.interventions');
  return (
    <>
      <SelectField
        label={label}
        icon={MODULE_ICONS.interventions}
        text={joinParts(selected?.title, selected?.number)}
        placeholder={t('common.none')}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          searchLabel={t('common.search')}
          icon={MODULE_ICONS.interventions}
          emptyTitle={t('inventory.noOpenWork')}
          queryKey={['workForParts', viewer]}
          search={(orm, searchText, page) => searchWork(orm, viewer, searchText, page)}
          describeItem={(work) => ({
            title: work.title,
            subtitle: work.equipmentName ?? undefined,
            code: work.number ?? undefined,
          })}
          selectedIds={[value]}
          onPick={({ id }) => {
            onChange(id);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
