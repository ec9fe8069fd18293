import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { ImportButton } from '@/components/import-button';
import { ListCard } from '@/components/list-row';
import { SearchListScreen } from '@/components/search-list-screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useFormatter } from '@/hooks/use-formatter';
import { usePagedQuery } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { type MeterSummary, searchMeters } from './queries';
import { exportMeters } from './spreadsheet/format';
import { useFormatValue } from './use-format-value';

interface MeterRowProps {
  meter: MeterSummary;
  isSelected: boolean;
  onPress: () => void;
}

function MeterRow({ meter, ...props }: MeterRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const formatValue = useFormatValue(meter.unit);

  const { latest } = meter;
  return (
    <ListCard
      icon={MODULE_ICONS.meters}
      title={meter.equipmentName}
      subtitle={joinParts(meter.name, meter.equipmentCode)}
      {...props}
    >
      {latest ? (
        <Text variant="secondary">
          <Text variant="code">{formatValue(latest.value)}</Text>
          {` · ${formatDay(latest.takenAt)}`}
        </Text>
      ) : (
        <Text variant="secondary">{t('meters.noReading')}</Text>
      )}
    </ListCard>
  );
}

export function MeterList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useViewer();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['meterList', searchText], (orm, page) =>
    searchMeters(orm, searchText, page),
  );

  const addButton = isManager && (
    <Button
      variant="primary"
      icon="add"
      label={t('meters.add')}
      onPress={() => navigation.navigate('MeterForm', {})}
    />
  );
  return (
    <SearchListScreen
      title={t('modules.meters')}
      actions={
        <ExportButton title={t('modules.meters')} load={(orm) => exportMeters(orm, searchText)} />
      }
      searchLabel={t('meters.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      footer={addButton}
      query={query}
      renderItem={(meter) => (
        <MeterRow
          meter={meter}
          isSelected={meter.id === selectedId}
          onPress={() => onOpen(meter.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={MODULE_ICONS.meters}
          tagIcon="show-chart"
          title={t('meters.empty')}
          hint={t(isManager ? 'meters.emptyHint' : 'meters.emptyHintForTechnician')}
        >
          {addButton}
          <ImportButton collection="meters" />
        </EmptyState>
      }
    />
  );
}
