import { and, type SQL } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from '@/components/picker-sheet';
import { matchSearchText } from '@/lib/database/search';

import { listLocations } from './queries';

interface LocationPickerProps {
  title: string;
  /** Must hold every variable that `condition` depends on. */
  queryKey: readonly unknown[];
  /** Limits the choices. */
  condition?: SQL;
  selectedId: string | null;
  onPick: (id: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function LocationPicker({
  condition,
  selectedId,
  onPick,
  ...sheetProps
}: LocationPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerSheet
      {...sheetProps}
      searchLabel={t('locations.search')}
      icon="place"
      emptyTitle={t('locations.empty')}
      search={(orm, searchText, page) =>
        listLocations(orm, and(matchSearchText('locations', searchText), condition), page)
      }
      describeItem={(location) => ({ title: location.name, subtitle: location.parentPath })}
      selectedIds={[selectedId]}
      onPick={(location) => onPick(location.id)}
    />
  );
}
