import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { SideBySide } from '@/components/side-by-side';
import { useViewer } from '@/contexts/workspace';
import { ChatButton } from '@/features/chat';
import { CustomerSection } from '@/features/commercial';
import { InterventionDocuments } from '@/features/documents';
import {
  ActivitySection,
  Checklist,
  FailureSection,
  type InterventionDetails,
  InterventionHeading,
  InterventionMenu,
  LinkedWork,
  type ReportHandle,
  ReportSection,
  ShareReportButton,
  SignatureSection,
  TeamSection,
  TimeSection,
  useInterventionDetails,
  useReportSharing,
  WorkActions,
} from '@/features/interventions';
import { listPartsUsed, PartsUsedSection } from '@/features/inventory';
import { PhotoSection } from '@/features/photos';
import { InterventionQuestionnaire } from '@/features/questionnaires';
import { ConflictNotes } from '@/features/sync';
import { WorkTradeSection } from '@/features/trade';
import { isModuleEnabled } from '@/lib/viewer';

import type { InterventionRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

function InterventionView({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const { intervention, rights } = details;
  const reportRef = useRef<ReportHandle>(null);
  const flushReport = async (): Promise<void> => reportRef.current?.flush();
  const listParts = isModuleEnabled(useViewer(), 'inventory') ? listPartsUsed : null;
  const shareReport = useReportSharing(intervention.id, flushReport, listParts);

  return (
    <Screen
      code={intervention.number ?? t('interventions.unnumbered')}
      actions={
        <>
          <IfModuleEnabled module="chat">
            <ChatButton intervention={intervention} />
          </IfModuleEnabled>
          <ShareReportButton onPress={shareReport} />
          <InterventionMenu details={details} onShareReport={shareReport} />
        </>
      }
      footer={
        rights.nextStep && (
          <WorkActions
            details={details}
            flushReport={flushReport}
            onReportMissing={() => reportRef.current?.focus()}
          />
        )
      }
      isRefreshable
      isFullWidth
    >
      <SideBySide
        needsExtraWidth
        main={
          <>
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
            <ReportSection details={details} ref={reportRef} />
          </>
        }
        side={
          <>
            <FailureSection details={details} />
            <SignatureSection details={details} />
            <IfModuleEnabled module="documents">
              <InterventionDocuments intervention={intervention} canEdit={rights.canAttach} />
            </IfModuleEnabled>
            <TeamSection details={details} />
            <TimeSection details={details} />
            <WorkTradeSection intervention={intervention} />
            <CustomerSection intervention={intervention} />
            <LinkedWork intervention={intervention} />
            <ActivitySection intervention={intervention} />
          </>
        }
      />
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
