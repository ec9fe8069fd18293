import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { ChatButton } from '@/features/chat';
import { InterventionDocuments } from '@/features/documents';
import {
  ActivitySection,
  Checklist,
  type InterventionDetails,
  InterventionHeading,
  InterventionMenu,
  ReportSection,
  TeamSection,
  useInterventionDetails,
  useReportEditor,
  WorkActions,
} from '@/features/interventions';
import { PartsUsedSection } from '@/features/inventory';
import { PhotoSection } from '@/features/photos';
import { InterventionQuestionnaire } from '@/features/questionnaires';
import { ConflictNotes } from '@/features/sync';

import type { InterventionRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

function InterventionView({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const { intervention, rights } = details;
  const reportEditor = useReportEditor(intervention);

  return (
    <Screen
      code={intervention.number ?? t('interventions.unnumbered')}
      actions={
        <>
          <IfModuleEnabled module="chat">
            <ChatButton intervention={intervention} />
          </IfModuleEnabled>
          <InterventionMenu details={details} />
        </>
      }
      footer={rights.nextStep && <WorkActions details={details} reportEditor={reportEditor} />}
      isRefreshable
    >
      <InterventionHeading details={details} />
      <ConflictNotes docId={intervention.id} />
      <Checklist details={details} />
      <IfModuleEnabled module="questionnaires">
        <InterventionQuestionnaire intervention={intervention} canWork={rights.canAttach} />
      </IfModuleEnabled>
      <IfModuleEnabled module="inventory">
        <PartsUsedSection intervention={intervention} canEdit={rights.canAttach} />
      </IfModuleEnabled>
      <PhotoSection
        parent={{ type: 'interventions', id: intervention.id, label: intervention.title }}
        canEdit={rights.canAttach}
      />
      <ReportSection details={details} editor={reportEditor} />
      <IfModuleEnabled module="documents">
        <InterventionDocuments intervention={intervention} canEdit={rights.canAttach} />
      </IfModuleEnabled>
      <TeamSection details={details} />
      <ActivitySection intervention={intervention} />
    </Screen>
  );
}

export function InterventionDetail({ id }: { id: string }): ReactNode {
  const query = useInterventionDetails(id);
  return (
    <RecordScreen query={query}>{(details) => <InterventionView details={details} />}</RecordScreen>
  );
}

export function InterventionDetailScreen({
  route,
}: ScreenProps<InterventionRoutes['InterventionDetail']>): ReactNode {
  return <InterventionDetail key={route.params.id} id={route.params.id} />;
}
