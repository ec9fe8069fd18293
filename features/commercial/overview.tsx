import { useNavigation } from '@react-navigation/native';
import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListGroup, ListRow } from '@/components/list-row';
import { QueryView } from '@/components/states';
import type { Tone } from '@/constants/tokens';
import { useViewer } from '@/contexts/workspace';
import {
  COMMERCIAL_ICONS,
  COMMERCIAL_LIST_ROUTES,
  type CommercialCollection,
} from '@/data/commercial';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useOrganisationDay } from '@/hooks/use-organisation-day';
import type { Orm } from '@/lib/database/database';
import { contracts } from '@/lib/database/tables/contracts';
import { customers, suppliers } from '@/lib/database/tables/parties';
import { invoices, orders, quotes } from '@/lib/database/tables/trade';

import { matchContracts, NO_CONTRACT_FILTERS } from './contracts/queries';
import { canViewCommercial } from './rights';

const GROUPS: { tone: Tone; collections: CommercialCollection[] }[] = [
  { tone: 'blue', collections: ['quotes', 'orders', 'invoices', 'contracts'] },
  { tone: 'grey', collections: ['customers', 'suppliers'] },
];

/** Counts the parties, and the records of each other kind that wait for someone. */
async function loadCounts(orm: Orm, today: string): Promise<Record<CommercialCollection, number>> {
  const isEnding = matchContracts({ ...NO_CONTRACT_FILTERS, state: 'ending' }, today);
  return {
    quotes: await orm.$count(quotes, eq(quotes.status, 'sent')),
    orders: await orm.$count(orders, eq(orders.status, 'draft')),
    invoices: await orm.$count(invoices, eq(invoices.status, 'sent')),
    contracts: await orm.$count(contracts, isEnding),
    customers: await orm.$count(customers),
    suppliers: await orm.$count(suppliers),
  };
}

export function CommercialOverview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { today } = useOrganisationDay();
  const query = useLocalQuery(['commercialCounts', today], (orm) => loadCounts(orm, today));

  const groups = GROUPS.map(({ tone, collections }) => ({
    tone,
    collections: collections.filter((collection) => canViewCommercial(viewer, collection)),
  })).filter(({ collections }) => collections.length > 0);
  return (
    <QueryView query={query}>
      {(counts) =>
        groups.map(({ tone, collections }) => (
          <ListGroup key={tone}>
            {collections.map((collection) => (
              <ListRow
                key={collection}
                leading={<IconTile icon={COMMERCIAL_ICONS[collection]} tone={tone} />}
                title={t(`commercial.lists.${collection}`)}
                subtitle={
                  counts[collection] > 0
                    ? t(`commercial.counts.${collection}`, { count: counts[collection] })
                    : undefined
                }
                onPress={() => navigation.navigate(COMMERCIAL_LIST_ROUTES[collection])}
              />
            ))}
          </ListGroup>
        ))
      }
    </QueryView>
  );
}
