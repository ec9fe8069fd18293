import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { InterventionForm } from '@/features/interventions';
import { QuestionnaireField } from '@/features/questionnaires';
import { useRecord } from '@/hooks/use-local-query';

import type { InterventionRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function InterventionFormScreen({
  route: { params = {} },
}: ScreenProps<InterventionRoutes['InterventionForm']>): ReactNode {
  const { id, ...presets } = params;
  const query = useRecord('interventions', id);

  if (!id)
    return (
      <InterventionForm
        intervention={null}
        presets={presets}
        QuestionnaireField={QuestionnaireField}
      />
    );
  return (
    <RecordScreen query={query}>
      {(intervention) => (
        <InterventionForm intervention={intervention} QuestionnaireField={QuestionnaireField} />
      )}
    </RecordScreen>
  );
}
