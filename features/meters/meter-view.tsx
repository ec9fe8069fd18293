import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HintRow, ListCard, ListGroup } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { TabStrip } from '@/components/tab-strip';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { ConflictNotes } from '@/features/sync';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useUserNames } from '@/hooks/use-user-names';
import type { MeterReading } from '@/lib/database/tables/meters';

import { MeterCard } from './meter-card';
import { MeterMenu } from './meter-menu';
import { listReadings, type MeterDetails } from './queries';
import { ReadingActions, ReadingRow } from './reading-row';

const PERIODS = [
  { monthCount: 3, labelKey: 'meters.periods.quarter' },
  { monthCount: 12, labelKey: 'meters.periods.year' },
  { monthCount: null, labelKey: 'meters.periods.all' },
] as const;

interface MeterViewProps {
  details: MeterDetails;
  /** The value at which the next service is due. */
  serviceValue: number | undefined;
}

export function MeterView({ details, serviceValue }: MeterViewProps): ReactNode {
  const { meter, canAddReading } = details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useViewer();
  const getUserName = useUserNames();
  const [monthCount, setMonthCount] = useState<number | null>(12);
  const [selectedReading, setSelectedReading] = useState<MeterReading | null>(null);
  const query = usePagedQuery(['meterReadings', meter.id], (orm, page) =>
    listReadings(orm, meter.id, page),
  );

  const header = (
    <>
      <ListCard
        icon={MODULE_ICONS.equipment}
        title={meter.equipmentName}
        code={meter.equipmentCode}
        onPress={() => navigation.navigate('EquipmentDetail', { id: meter.equipmentId })}
      />
      {!canAddReading && <Notice icon="visibility" message={t('states.viewOnly')} />}
      <ConflictNotes docId={meter.id} />
      {meter.latest && (
        <TabStrip
          options={PERIODS.map((period) => ({
            value: period.monthCount,
            label: t(period.labelKey),
          }))}
          value={monthCount}
          onChange={setMonthCount}
        />
      )}
      <MeterCard meter={meter} serviceValue={serviceValue} monthCount={monthCount} size="large" />
      <Section title={t('meters.readings')} />
    </>
  );
  const addButton = canAddReading && (
    <Button
      variant="primary"
      icon="add"
      label={t('meters.addReading')}
      onPress={() => navigation.navigate('ReadingForm', { meterId: meter.id })}
    />
  );
  return (
    <Screen
      title={t('collections.meters')}
      body="fill"
      actions={isManager && <MeterMenu meter={meter} />}
      footer={addButton}
    >
      <PagedList
        query={query}
        gap="sm"
        header={header}
        renderItem={(reading) => (
          <ReadingRow
            reading={reading}
            unit={meter.unit}
            authorName={getUserName(reading.userId)}
            onPress={() => setSelectedReading(reading)}
          />
        )}
        emptyState={
          <ListGroup>
            <HintRow text={t('meters.noReadingHint')} />
          </ListGroup>
        }
      />
      {selectedReading && (
        <ReadingActions
          reading={selectedReading}
          unit={meter.unit}
          onClose={() => setSelectedReading(null)}
        />
      )}
    </Screen>
  );
}
