import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ListHeader } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { useViewer } from '@/contexts/workspace';
import { isOpen } from '@/features/interventions';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { useUserNames } from '@/hooks/use-user-names';
import { formatIsoDate } from '@/lib/calendar-dates';
import { joinParts } from '@/lib/format';

import { BoardContext } from './board-context';
import { type Job, listWeekDays } from './bookings';
import { createDragController } from './drag/controller';
import { DragArea } from './drag/drag-area';
import { JobTile } from './job-tile';
import { Tray } from './layouts/tray';
import { type DropTarget, type JobCard, planMove } from './moves';
import { countTrayJobs } from './queries';
import { canEditPlanning, canViewTeam } from './rights';
import { AssignSheet } from './sheets/assign-sheet';
import { MoveSheet } from './sheets/move-sheet';
import { TraySheet } from './sheets/tray-sheet';
import { useBoardLayout } from './use-board-layout';
import { useRescheduler } from './use-rescheduler';
import type { Cell } from './week';
import { WeekSwitcher } from './week-switcher';
import { WeekView } from './week-view';

type OpenSheet = { kind: 'tray' } | { kind: 'assign'; cell: Cell } | { kind: 'move'; job: Job };

export function PlanningBoard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const now = useNow();
  const formatter = useFormatter();
  const getUserName = useUserNames();
  const { fitsGrid, fitsSideColumns } = useBoardLayout();
  const { reschedule, showError } = useRescheduler();
  const today = formatIsoDate(now);
  const [selectedDay, setSelectedDay] = useState(today);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [dragController] = useState(createDragController);
  const { data: trayCount = 0 } = useLocalQuery(['trayCount', viewer], (orm) =>
    countTrayJobs(orm, viewer),
  );

  const canPlan = canEditPlanning(viewer);

  function openJob(job: Job): void {
    const isMovable = canPlan && isOpen(job.status);
    setSheet(isMovable ? { kind: 'move', job } : null);
    if (!isMovable) navigation.navigate('InterventionDetail', { id: job.id });
  }

  function openCard({ job }: JobCard): void {
    const isDragging = dragController.store.getState().source !== null;
    if (!isDragging) openJob(job);
  }

  function handleDrop(card: JobCard, target: DropTarget): Promise<void> {
    return reschedule(card.job, planMove(card, target, now)).catch(showError);
  }

  const closeSheet = (): void => setSheet(null);
  const openCell = (cell: Cell): void => setSheet({ kind: 'assign', cell });
  const isTeamView = canViewTeam(viewer);
  const hasTrayPane = isTeamView && fitsSideColumns;
  const trayTitle = joinParts(
    t(isTeamView ? 'planning.unassigned' : 'planning.undated'),
    String(trayCount),
  );
  const switcher = <WeekSwitcher selectedDay={selectedDay} onSelectDay={setSelectedDay} />;
  const actions = (
    <>
      {!listWeekDays(selectedDay).includes(today) && (
        <IconButton
          icon="today"
          label={t('planning.thisWeek')}
          onPress={() => setSelectedDay(today)}
        />
      )}
      {fitsGrid && switcher}
    </>
  );
  const trayButton = !hasTrayPane && trayCount > 0 && (
    <Button
      variant={canPlan ? 'primary' : 'secondary'}
      icon="inbox"
      label={trayTitle}
      onPress={() => setSheet({ kind: 'tray' })}
    />
  );
  return (
    <BoardContext value={{ now, today, formatter, canPlan, getUserName, openCard, openCell }}>
      <Screen
        title={t(isTeamView ? 'modules.planning' : 'planning.myWeek')}
        body="fill"
        isFullWidth={isTeamView}
        actions={actions}
        footer={trayButton}
      >
        {!fitsGrid && <ListHeader>{switcher}</ListHeader>}
        <DragArea
          controller={dragController}
          isEnabled={canPlan}
          renderLiftedCard={(card) => <JobTile card={card} />}
          onDrop={handleDrop}
        >
          <WeekView
            selectedDay={selectedDay}
            onSelectDay={setSelectedDay}
            tray={hasTrayPane && <Tray title={trayTitle} />}
          />
        </DragArea>
      </Screen>
      {sheet?.kind === 'tray' && (
        <TraySheet title={trayTitle} onPick={openJob} onClose={closeSheet} />
      )}
      {sheet?.kind === 'assign' && <AssignSheet cell={sheet.cell} onClose={closeSheet} />}
      {sheet?.kind === 'move' && (
        <MoveSheet job={sheet.job} initialDay={selectedDay} onClose={closeSheet} />
      )}
    </BoardContext>
  );
}
