import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/record-screen';
import { ResponseDetail, useResponseDetails } from '@/features/questionnaires';

import type { QuestionnaireRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function ResponseScreen({
  route: { params },
}: ScreenProps<QuestionnaireRoutes['QuestionnaireResponse']>): ReactNode {
  const query = useResponseDetails(params.id);
  return (
    <RecordScreen query={query}>
      {(details) => <ResponseDetail key={params.id} {...details} />}
    </RecordScreen>
  );
}
