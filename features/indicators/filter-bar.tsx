import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Chip, ChipBar, ChoiceGroup } from '@/components/choice-group';
import { FilterChip } from '@/components/filter-chip';
import { Column, Row } from '@/components/layout';
import { PickerSheet } from '@/components/picker-sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useRecord } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { getRecordLabel } from '@/lib/database/queries';
import { searchRecords } from '@/lib/database/search';

import { DEFAULT_PERIOD, listRecentMonths, ROLLING_PERIODS } from './periods';
import type { IndicatorFilters } from './scope';

export interface FilterBarProps {
  filters: IndicatorFilters;
  onChange: (filters: IndicatorFilters) => void;
}

function LocationChip({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { data: location } = useRecord('locations', filters.locationId);
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(locationId?: string): void {
    onChange({ ...filters, locationId });
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={location?.name ?? t('collections.locations')}
        isActive={filters.locationId !== undefined}
        trailingIcon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('collections.locations')}
          searchLabel={t('common.search')}
          icon="place"
          emptyTitle={t('states.nothingToChoose')}
          queryKey={['recordPicker', 'locations']}
          search={(orm, searchText, page) => searchRecords(orm, 'locations', searchText, page)}
          describeItem={(row) => ({ title: getRecordLabel('locations', row) })}
          selectedIds={[filters.locationId ?? null]}
          onPick={(row) => handlePick(row.id)}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('indicators.allLocations')} onPress={() => handlePick()} />}
        />
      )}
    </>
  );
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const { today } = useOrganisationDay();
  const isWide = useIsWideLayout();

  const months = listRecentMonths(today);
  const monthOptions = months.map((value) => ({
    value,
    label: formatPattern(`${value}-01`, 'LLLL yyyy'),
  }));
  const periodChoice = (
    <ChoiceGroup<string>
      label={t('indicators.period')}
      isLabelHidden
      options={ROLLING_PERIODS.map((value) => ({
        value,
        label: t(`indicators.periods.${value}`),
      }))}
      value={filters.period}
      onChange={(period) => onChange({ ...filters, period })}
    />
  );
  const chips = (
    <>
      <FilterChip
        label={t('indicators.month')}
        options={[{ value: null, label: t('indicators.rollingPeriod') }, ...monthOptions]}
        value={months.includes(filters.period) ? filters.period : null}
        onChange={(month) => onChange({ ...filters, period: month ?? DEFAULT_PERIOD })}
      />
      <LocationChip filters={filters} onChange={onChange} />
    </>
  );
  if (isWide) {
    return (
      <Row wraps justify="space-between">
        {periodChoice}
        <Row wraps>{chips}</Row>
      </Row>
    );
  }
  return (
    <Column gap="sm">
      {periodChoice}
      <ChipBar>{chips}</ChipBar>
    </Column>
  );
}
