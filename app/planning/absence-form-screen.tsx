import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { AbsenceForm } from '@/features/planning';
import { useRecord } from '@/hooks/use-local-query';

import type { PlanningRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function AbsenceFormScreen({
  route: { params },
}: ScreenProps<PlanningRoutes['AbsenceForm']>): ReactNode {
  const personQuery = useRecord('users', params.userId);
  const absenceQuery = useRecord('absences', params.id);
  return (
    <RecordScreen query={personQuery}>
      {(person) =>
        params.id ? (
          <RecordScreen query={absenceQuery}>
            {(absence) => <AbsenceForm person={person} absence={absence} />}
          </RecordScreen>
        ) : (
          <AbsenceForm person={person} absence={null} />
        )
      }
    </RecordScreen>
  );
}
