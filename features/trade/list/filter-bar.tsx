import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/choice-group';
import { FilterChip } from '@/components/filter-chip';
import { ListHeader } from '@/components/paged-list';
import { SearchField } from '@/components/text-field';
import { useViewer } from '@/contexts/workspace';
import { listPartyTypes } from '@/features/commercial';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';
import type { TradeCollection } from '@/lib/database/tables/trade';

import type { TradeFilters } from '../conditions';
import { getStatusName, TRADE_STATUS_STYLES } from '../describe-status';
import { listStatuses } from '../rules';

const DEADLINES = ['awaited', 'overdue'] as const;

interface FilterBarProps {
  collection: TradeCollection;
  filters: TradeFilters;
  onChange: (changes: Partial<TradeFilters>) => void;
}

export function FilterBar({ collection, filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const partyTypes = listPartyTypes(useViewer(), collection, 'view');
  return (
    <ListHeader>
      <SearchField
        label={t('trade.search')}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ChipBar>
        <FilterChip
          label={t('commercial.status')}
          value={filters.status}
          onChange={(status) => onChange({ status })}
          options={[
            { value: null, label: t('interventions.filters.anyStatus'), icon: 'list' },
            ...listStatuses(collection).map((value) => ({
              value,
              label: getStatusName(collection, value, t),
              icon: TRADE_STATUS_STYLES[value].icon,
            })),
          ]}
        />
        {DEADLINES.map((deadline) => {
          const isActive = filters.deadline === deadline;
          return (
            <Chip
              key={deadline}
              role="checkbox"
              aria-checked={isActive}
              label={t(`trade.${collection}.${deadline}`)}
              isActive={isActive}
              onPress={() => onChange({ deadline: isActive ? null : deadline })}
            />
          );
        })}
        {partyTypes.length > 1 && (
          <FilterChip
            label={t('commercial.party')}
            value={filters.partyType}
            onChange={(partyType) => onChange({ partyType })}
            options={[
              { value: null, label: t('trade.bothPartyTypes') },
              ...partyTypes.map((value) => ({
                value,
                label: t(`collections.${PARTY_COLLECTIONS[value]}`),
              })),
            ]}
          />
        )}
      </ChipBar>
    </ListHeader>
  );
}
