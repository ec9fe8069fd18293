import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import {
  PlanAction,
  PlanHeading,
  PlanHistory,
  PlanMenu,
  PlanSettings,
  usePlanDetails,
} from '@/features/preventives';
import { ConflictNotes } from '@/features/sync';

import type { PreventiveRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

export function PreventiveDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePlanDetails(id);
  return (
    <RecordScreen query={query}>
      {(details) => (
        <Screen
          title={t('preventives.plan')}
          actions={<PlanMenu plan={details.plan} />}
          footer={(details.canGenerate || !!details.openWork) && <PlanAction summary={details} />}
          isRefreshable
        >
          <PlanHeading summary={details} />
          <ConflictNotes docId={id} />
          <PlanSettings summary={details} />
          <PlanHistory planId={id} />
        </Screen>
      )}
    </RecordScreen>
  );
}

export function PreventiveDetailScreen({
  route,
}: ScreenProps<PreventiveRoutes['PreventiveDetail']>): ReactNode {
  return <PreventiveDetail key={route.params.id} id={route.params.id} />;
}
