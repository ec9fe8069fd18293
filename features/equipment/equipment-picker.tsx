import { and, eq, type SQL } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/picker-sheet';
import { ScanButton } from '@/components/scan-button';
import { MODULE_ICONS } from '@/data/modules';
import type { Orm } from '@/lib/database/database';
import { matchSearchText } from '@/lib/database/search';
import { equipment } from '@/lib/database/tables/equipment';

import { listEquipment } from './queries';

interface EquipmentPickerProps {
  title: string;
  /** Must hold every variable that `condition` uses. */
  queryKey: readonly unknown[];
  /** Limits both the list and what a scan may pick. */
  condition: SQL | undefined;
  selectedId: string | null;
  onPick: (id: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function EquipmentPicker({
  condition,
  selectedId,
  onPick,
  ...sheetProps
}: EquipmentPickerProps): ReactNode {
  const { t } = useTranslation();

  async function isChoice(orm: Orm, id: string): Promise<boolean> {
    return (await orm.$count(equipment, and(eq(equipment.id, id), condition))) > 0;
  }

  return (
    <PickerSheet
      {...sheetProps}
      searchLabel={t('equipment.search')}
      icon={MODULE_ICONS.equipment}
      emptyTitle={t('states.nothingToChoose')}
      search={(orm, searchText, page) =>
        listEquipment(orm, and(matchSearchText('equipment', searchText), condition), page)
      }
      describeItem={({ name, code, locationName }) => ({
        title: name,
        subtitle: locationName ?? undefined,
        code,
      })}
      selectedIds={[selectedId]}
      onPick={({ id }) => onPick(id)}
      searchAction={<ScanButton collection="equipment" isAllowed={isChoice} onPick={onPick} />}
    />
  );
}
