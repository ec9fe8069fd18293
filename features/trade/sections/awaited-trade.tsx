import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import { COMMERCIAL_LIST_ROUTES } from '@/data/commercial';
import { canViewCommercial } from '@/features/commercial';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { TradeCollection } from '@/lib/database/tables/trade';

import { matchAwaited } from '../conditions';
import { TradeRow } from '../list/trade-row';
import { listTradeSummaries } from '../queries';

const COLLECTIONS: TradeCollection[] = ['invoices', 'quotes', 'orders'];
const ROW_COUNT = 3;

function AwaitedSection({ collection }: { collection: TradeCollection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLocalQuery(['awaitedTrade', collection], (orm) =>
    listTradeSummaries(orm, collection, matchAwaited(collection), { limit: ROW_COUNT, offset: 0 }),
  );

  const showAllAction = {
    label: t('common.showAll'),
    onPress: () => navigation.navigate(COMMERCIAL_LIST_ROUTES[collection], { isAwaited: true }),
  };
  return (
    <Section
      title={t(`trade.waiting.${collection}`)}
      action={query.data?.length === ROW_COUNT ? showAllAction : undefined}
    >
      <QueryView query={query}>
        {(summaries) => (
          <ListGroup>
            {summaries.length === 0 && <HintRow text={t('trade.waiting.none')} />}
            {summaries.map((summary) => (
              <TradeRow key={summary.id} summary={summary} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}

/** The latest records that await a payment, an answer or a delivery. */
export function AwaitedTrade(): ReactNode {
  const viewer = useViewer();
  return COLLECTIONS.filter((collection) => canViewCommercial(viewer, collection)).map(
    (collection) => <AwaitedSection key={collection} collection={collection} />,
  );
}
