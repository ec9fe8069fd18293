import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ExportButton } from '@/components/export-button';
import { IfModuleEnabled } from '@/components/if-module-enabled';
import { ListScreen } from '@/components/list-screen';
import { EmptyState } from '@/components/states';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { listPartyTypes } from '@/features/commercial';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import type { PartyType } from '@/lib/database/tables/parties';
import type { TradeCollection } from '@/lib/database/tables/trade';

import { FilterBar } from './filter-bar';
import { TradeCard } from './trade-card';
import { matchTradeFilters, NO_TRADE_FILTERS, type TradeFilters } from '../conditions';
import { TRADE_KINDS } from '../kinds';
import { listTradeSummaries } from '../queries';
import { exportTradeDocuments } from './spreadsheet';
import { ReorderNotice } from '../reorder/entry-points';

export interface TradeListParams {
  /** Starts on the records that await an answer, a payment or a delivery. */
  isAwaited?: boolean;
  /** Starts on the records of this party type. */
  partyType?: PartyType;
}

interface TradeListProps extends ListSelection, TradeListParams {
  collection: TradeCollection;
}

export function TradeList({
  collection,
  isAwaited,
  partyType,
  selectedId,
  onOpen,
}: TradeListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useOrganisationDay();
  const canCreate = listPartyTypes(useViewer(), collection, 'use').length > 0;
  const [filters, setFilters] = useState<TradeFilters>({
    ...NO_TRADE_FILTERS,
    partyType: partyType ?? null,
    deadline: isAwaited ? 'awaited' : null,
  });
  const query = usePagedQuery(['tradeList', collection, filters, today], (orm, page) =>
    listTradeSummaries(orm, collection, matchTradeFilters(collection, filters, today), page),
  );
  const isFiltered = Object.values(filters).some(Boolean);
  const { icon, formRoute } = TRADE_KINDS[collection];

  const createButton = canCreate && (
    <Button
      variant="primary"
      icon="add"
      label={t(`trade.${collection}.new`)}
      onPress={() => navigation.navigate(formRoute, {})}
    />
  );
  const title = t(`trade.${collection}.plural`);
  const exportButton = (
    <ExportButton
      title={title}
      load={(orm, context) =>
        exportTradeDocuments(
          orm,
          context,
          collection,
          matchTradeFilters(collection, filters, today),
        )
      }
    />
  );
  return (
    <ListScreen
      title={title}
      actions={exportButton}
      footer={createButton}
      filterBar={
        <FilterBar
          collection={collection}
          filters={filters}
          onChange={(changes) => setFilters((current) => ({ ...current, ...changes }))}
        />
      }
      notice={
        collection === 'orders' && (
          <IfModuleEnabled module="inventory">
            <ReorderNotice />
          </IfModuleEnabled>
        )
      }
      query={query}
      gap="lg"
      renderItem={(summary) => (
        <TradeCard
          summary={summary}
          isSelected={summary.id === selectedId}
          onPress={() => onOpen(summary.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon={icon}
          title={t(`trade.${collection}.empty`)}
          hint={t(canCreate ? `trade.${collection}.emptyHint` : 'trade.emptyViewerHint')}
        >
          {createButton}
        </EmptyState>
      }
      onClearFilters={isFiltered ? () => setFilters(NO_TRADE_FILTERS) : undefined}
    />
  );
}
