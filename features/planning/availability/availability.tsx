import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { NoPermissionState, QueryView } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { formatIsoDate } from '@/lib/calendar-dates';
import type { User } from '@/lib/database/tables/organisations';
import type { Absence } from '@/lib/database/tables/planning';
import { joinParts } from '@/lib/format';

import { HOUR_MS } from '../bookings';
import { describeDayRange } from '../describe';
import { listAbsences } from '../queries';
import { canEditPlanning, canViewTeam } from '../rights';
import { AbsenceCalendar } from './absence-calendar';
import { HoursSheet } from './hours-sheet';

function AbsenceSections({ userId, canPlan }: { userId: string; canPlan: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const query = useLocalQuery(['absences', userId], (orm) => listAbsences(orm, userId));

  function renderRow({ id, start, end, reason }: Absence): ReactNode {
    const count = differenceInCalendarDays(parseISO(end), parseISO(start)) + 1;
    return (
      <ListRow
        key={id}
        icon="event-busy"
        title={describeDayRange(start, end, formatter, now)}
        subtitle={joinParts(t(`planning.reasons.${reason}`), t('planning.dayCount', { count }))}
        onPress={canPlan ? () => navigation.navigate('AbsenceForm', { userId, id }) : undefined}
      />
    );
  }

  function renderSections(absences: Absence[]): ReactNode {
    const today = formatIsoDate(now);
    const upcoming = absences.filter(({ end }) => end >= today).reverse();
    const past = absences.filter(({ end }) => end < today);
    return (
      <>
        <AbsenceCalendar absences={absences} now={now} />
        <Section title={t('planning.absences')}>
          <ListGroup>
            {upcoming.length === 0 && <HintRow text={t('planning.noAbsences')} />}
            {upcoming.map(renderRow)}
          </ListGroup>
        </Section>
        {past.length > 0 && (
          <Section title={t('planning.pastAbsences')}>
            <ListGroup>{past.map(renderRow)}</ListGroup>
          </Section>
        )}
      </>
    );
  }

  return <QueryView query={query}>{renderSections}</QueryView>;
}

/** A person's weekly hours and absences. */
export function Availability({ person }: { person: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { formatDuration } = useFormatter();
  const [isEditingHours, setIsEditingHours] = useState(false);

  if (person.id !== viewer.user.id && !canViewTeam(viewer)) {
    return (
      <Screen>
        <NoPermissionState />
      </Screen>
    );
  }
  const canPlan = canEditPlanning(viewer);
  const addButton = canPlan && (
    <Button
      variant="primary"
      icon="add"
      label={t('planning.addAbsence')}
      onPress={() => navigation.navigate('AbsenceForm', { userId: person.id })}
    />
  );
  return (
    <Screen title={t('planning.availability')} footer={addButton} isRefreshable>
      <ListGroup>
        <ListRow
          leading={<Avatar name={person.displayName} />}
          title={person.displayName}
          titleVariant="cardTitle"
          subtitle={t(`roles.${person.role}`)}
        />
        <ListRow
          icon="schedule"
          title={t('planning.weeklyHours')}
          code={formatDuration(person.weeklyHours * HOUR_MS)}
          onPress={canPlan ? () => setIsEditingHours(true) : undefined}
        />
      </ListGroup>
      <ConflictNotes docId={person.id} />
      <AbsenceSections userId={person.id} canPlan={canPlan} />
      {isEditingHours && <HoursSheet person={person} onClose={() => setIsEditingHours(false)} />}
    </Screen>
  );
}
