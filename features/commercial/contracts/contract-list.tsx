import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ChipBar } from '@/components/choice-group';
import { ExportButton } from '@/components/export-button';
import { FilterChip } from '@/components/filter-chip';
import { ListScreen } from '@/components/list-screen';
import { ListHeader } from '@/components/paged-list';
import { EmptyState } from '@/components/states';
import { SearchField } from '@/components/text-field';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { COMMERCIAL_ICONS } from '@/data/commercial';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import { PARTY_COLLECTIONS } from '@/lib/database/tables/parties';

import { ContractCard } from './contract-card';
import {
  type ContractFilters,
  listContracts,
  matchContracts,
  NO_CONTRACT_FILTERS,
} from './queries';
import { CONTRACT_STATES } from './rules';
import { exportContracts } from './spreadsheet';
import { listPartyTypes } from '../rights';

interface FilterBarProps {
  filters: ContractFilters;
  onChange: (filters: ContractFilters) => void;
}

function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const partyTypes = listPartyTypes(useViewer(), 'contracts', 'view');

  const allOption = { value: null, label: t('search.all') };
  return (
    <ListHeader>
      <SearchField
        label={t('contracts.search')}
        value={filters.searchText}
        onChangeText={(searchText) => onChange({ ...filters, searchText })}
      />
      <ChipBar>
        <FilterChip
          label={t('commercial.status')}
          options={[
            allOption,
            ...CONTRACT_STATES.map((value) => ({ value, label: t(`contracts.states.${value}`) })),
          ]}
          value={filters.state}
          onChange={(state) => onChange({ ...filters, state })}
        />
        {partyTypes.length > 1 && (
          <FilterChip
            label={t('contracts.with')}
            options={[
              allOption,
              ...partyTypes.map((value) => ({
                value,
                label: t(`commercial.lists.${PARTY_COLLECTIONS[value]}`),
              })),
            ]}
            value={filters.partyType}
            onChange={(partyType) => onChange({ ...filters, partyType })}
          />
        )}
      </ChipBar>
    </ListHeader>
  );
}

export function ContractList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { today } = useOrganisationDay();
  const [filters, setFilters] = useState(NO_CONTRACT_FILTERS);
  const condition = matchContracts(filters, today);
  const query = usePagedQuery(['contractList', filters, today], (orm, page) =>
    listContracts(orm, condition, today, page),
  );

  const canCreate = listPartyTypes(viewer, 'contracts', 'use').length > 0;
  const newButton = canCreate && (
    <Button
      variant="primary"
      icon="add"
      label={t('contracts.new')}
      onPress={() => navigation.navigate('ContractForm', {})}
    />
  );
  const title = t('commercial.lists.contracts');
  const exportButton = (
    <ExportButton title={title} load={(orm) => exportContracts(orm, condition, today)} />
  );
  return (
    <ListScreen
      title={title}
      actions={exportButton}
      footer={newButton}
      filterBar={<FilterBar filters={filters} onChange={setFilters} />}
      query={query}
      renderItem={(contract) => (
        <ContractCard
          contract={contract}
          isSelected={contract.id === selectedId}
          onPress={() => onOpen(contract.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={COMMERCIAL_ICONS.contracts}
          tagIcon="add"
          title={t('contracts.empty')}
          hint={t(canCreate ? 'contracts.emptyHint' : 'commercial.readerHint')}
        >
          {newButton}
        </EmptyState>
      }
      onClearFilters={condition && (() => setFilters(NO_CONTRACT_FILTERS))}
    />
  );
}
