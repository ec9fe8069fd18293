import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IfModuleEnabled } from '@/components/if-module-enabled';
import { Row } from '@/components/layout';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { SideBySide } from '@/components/side-by-side';
import { TabStrip } from '@/components/tab-strip';
import { useViewer } from '@/contexts/workspace';
import type { ModuleName } from '@/data/modules';
import { EquipmentContracts } from '@/features/commercial';
import { EquipmentDocuments } from '@/features/documents';
import {
  Characteristics,
  type EquipmentDetails,
  EquipmentHeading,
  EquipmentMenu,
  LabelButton,
  Nomenclature,
  useEquipmentDetails,
} from '@/features/equipment';
import { EquipmentHistory, NewInterventionButton, OpenWorkBadges } from '@/features/interventions';
import { EquipmentParts } from '@/features/inventory';
import { EquipmentMeters, ReadingButton } from '@/features/meters';
import { AddPhotoButton, PhotoSection } from '@/features/photos';
import { EquipmentPlans, ServiceOverdueBadge, useServiceValues } from '@/features/preventives';
import { ConflictNotes } from '@/features/sync';
import type { Equipment } from '@/lib/database/tables/equipment';
import { isModuleEnabled } from '@/lib/viewer';

import type { EquipmentRoutes } from './routes';
import type { ScreenProps } from '../navigation/types';

const TABS = [
  { value: 'overview', module: 'equipment' },
  { value: 'parts', module: 'equipment' },
  { value: 'documents', module: 'documents' },
  { value: 'history', module: 'interventions' },
] as const satisfies { value: string; module: ModuleName }[];

type TabValue = (typeof TABS)[number]['value'];

function renderParts(equipment: Equipment, canEdit: boolean): ReactNode {
  return <EquipmentParts equipment={equipment} canEdit={canEdit} />;
}

function EquipmentView({ details }: { details: EquipmentDetails }): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const [chosenTab, setTab] = useState<TabValue>('overview');
  const serviceValues = useServiceValues(details.equipment.id);

  const { equipment, canUse } = details;
  const tabOptions = TABS.filter(({ module }) => isModuleEnabled(viewer, module)).map(
    ({ value }) => ({ value, label: t(`equipment.tabs.${value}`) }),
  );
  const tab = tabOptions.some(({ value }) => value === chosenTab) ? chosenTab : 'overview';
  const canCreateWork = canUse && isModuleEnabled(viewer, 'interventions');
  const photoParent = { type: 'equipment', id: equipment.id, label: equipment.name } as const;
  return (
    <Screen
      code={equipment.code}
      actions={
        <>
          <LabelButton equipment={equipment} />
          <EquipmentMenu details={details} />
        </>
      }
      footer={canCreateWork && <NewInterventionButton equipmentId={equipment.id} />}
      isRefreshable
      isFullWidth
    >
      <EquipmentHeading details={details}>
        <IfModuleEnabled module="interventions">
          <OpenWorkBadges equipmentId={equipment.id} />
        </IfModuleEnabled>
        <IfModuleEnabled module="preventives">
          <ServiceOverdueBadge equipmentId={equipment.id} />
        </IfModuleEnabled>
      </EquipmentHeading>
      <ConflictNotes docId={equipment.id} />
      <TabStrip options={tabOptions} value={tab} onChange={setTab} />
      {tab === 'overview' && (
        <SideBySide
          needsExtraWidth
          main={
            <>
              <IfModuleEnabled module="meters">
                <EquipmentMeters equipmentId={equipment.id} serviceValues={serviceValues} />
              </IfModuleEnabled>
              <Characteristics equipment={equipment} />
            </>
          }
          side={
            <>
              <Row gap="md" wraps>
                <IfModuleEnabled module="meters">
                  <ReadingButton equipmentId={equipment.id} canEdit={canUse} />
                </IfModuleEnabled>
                {canUse && (
                  <AddPhotoButton parent={photoParent} grow={1} label={t('photos.photo')} />
                )}
              </Row>
              <PhotoSection parent={photoParent} canEdit={canUse} hasAddButton={false} />
              <IfModuleEnabled module="preventives">
                <EquipmentPlans equipmentId={equipment.id} />
              </IfModuleEnabled>
              <EquipmentContracts equipmentId={equipment.id} />
            </>
          }
        />
      )}
      {tab === 'parts' && (
        <Nomenclature
          details={details}
          renderParts={isModuleEnabled(viewer, 'inventory') ? renderParts : undefined}
        />
      )}
      {tab === 'documents' && <EquipmentDocuments equipment={equipment} canEdit={canUse} />}
      {tab === 'history' && <EquipmentHistory equipmentId={equipment.id} />}
    </Screen>
  );
}

export function EquipmentDetail({ id }: { id: string }): ReactNode {
  const query = useEquipmentDetails(id);
  return (
    <RecordScreen query={query}>{(details) => <EquipmentView details={details} />}</RecordScreen>
  );
}

export function EquipmentDetailScreen({
  route,
}: ScreenProps<EquipmentRoutes['EquipmentDetail']>): ReactNode {
  return <EquipmentDetail key={route.params.id} id={route.params.id} />;
}
