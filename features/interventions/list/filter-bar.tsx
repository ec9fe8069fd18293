import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/choice-group';
import { FilterChip } from '@/components/filter-chip';
import { useViewer } from '@/contexts/workspace';
import { PRIORITIES, STATUS_STYLES, STATUSES } from '@/data/statuses';

import { PERIODS, type WorkFilters } from './filters';

interface FilterBarProps {
  filters: WorkFilters;
  onChange: (changes: Partial<WorkFilters>) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();

  const isMine = filters.assigneeId !== null;
  return (
    <ChipBar>
      <Chip
        role="checkbox"
        aria-checked={isMine}
        label={t('interventions.filters.mine')}
        isActive={isMine}
        onPress={() => onChange({ assigneeId: isMine ? null : user.id })}
      />
      <FilterChip<WorkFilters['status']>
        label={t('interventions.status')}
        value={filters.status}
        onChange={(status) => onChange({ status })}
        options={[
          { value: null, label: t('interventions.filters.anyStatus'), icon: 'list', tone: 'plain' },
          {
            value: 'open',
            label: t('interventions.filters.open'),
            icon: 'pending-actions',
            tone: 'plain',
          },
          ...STATUSES.map((value) => ({
            value,
            label: t(`statuses.${value}`),
            ...STATUS_STYLES[value],
          })),
        ]}
      />
      <FilterChip
        label={t('interventions.priority')}
        value={filters.priority}
        onChange={(priority) => onChange({ priority })}
        options={[
          { value: null, label: t('interventions.filters.anyPriority') },
          ...PRIORITIES.map((value) => ({ value, label: t(`priorities.${value}`) })),
        ]}
      />
      <FilterChip
        label={t('interventions.filters.date')}
        value={filters.period}
        onChange={(period) => onChange({ period })}
        options={PERIODS.map((value) => ({ value, label: t(`interventions.periods.${value}`) }))}
      />
    </ChipBar>
  );
}
