import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout';
import { ListHeader } from '@/components/paged-list';
import { QueryView } from '@/components/states';
import { SearchField } from '@/components/text-field';
import { SPACING } from '@/constants/tokens';
import { useViewer } from '@/contexts/workspace';
import { useLocalQuery } from '@/hooks/use-local-query';

import { type Day, listWeekDays } from './bookings';
import { Agenda } from './layouts/agenda';
import { DayView } from './layouts/day-view';
import { WeekGrid } from './layouts/week-grid';
import { listMatchingUserIds, loadWeek } from './queries';
import { canViewTeam } from './rights';
import { useBoardLayout } from './use-board-layout';

/** A larger team gets a search field. */
const MAX_UNSEARCHED_ROW_COUNT = 8;

interface WeekViewProps {
  selectedDay: Day;
  onSelectDay: (day: Day) => void;
  /** Shown beside the grid. */
  tray: ReactNode;
}

/** Loads the week, and picks the layout that suits the user and the screen. */
export function WeekView({ tray, ...dayProps }: WeekViewProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { fitsGrid } = useBoardLayout();
  const [searchText, setSearchText] = useState('');
  const monday = listWeekDays(dayProps.selectedDay)[0]!;
  const query = useLocalQuery(
    ['planningWeek', viewer, monday],
    (orm) => loadWeek(orm, viewer, monday),
    {
      keepsPreviousData: true,
    },
  );
  const { data: matchingIds } = useLocalQuery(
    ['planningSearch', searchText],
    (orm) => listMatchingUserIds(orm, searchText),
    { keepsPreviousData: true },
  );

  const week = query.data;
  if (!week || query.error) {
    return (
      <Column padding="lg" isFlexible>
        <QueryView query={query}>{() => null}</QueryView>
      </Column>
    );
  }
  if (!canViewTeam(viewer)) return week.rows.map((row) => <Agenda key={row.person.id} row={row} />);

  const rows = week.rows.filter(({ person }) => matchingIds?.includes(person.id) ?? true);
  return (
    <>
      {(week.rows.length > MAX_UNSEARCHED_ROW_COUNT || searchText !== '') && (
        <ListHeader>
          <SearchField
            label={t('common.searchPeople')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </ListHeader>
      )}
      {fitsGrid ? (
        <Row gap="md" align="stretch" isFlexible style={styles.panes}>
          <WeekGrid days={week.days} rows={rows} />
          {tray}
        </Row>
      ) : (
        <DayView days={week.days} rows={rows} {...dayProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
