import { useNavigation } from '@react-navigation/native';
import { eq } from 'drizzle-orm';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { HintRow, ListGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { QueryView } from '@/components/states';
import { useViewer } from '@/contexts/workspace';
import { canCreateCommercial, canViewCommercial } from '@/features/commercial';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { PartyType } from '@/lib/database/tables/parties';
import { TRADE_TABLES, type TradeCollection } from '@/lib/database/tables/trade';

import { TRADE_COLLECTIONS, TRADE_KINDS } from '../kinds';
import { TradeRow } from '../list/trade-row';
import { listTradeSummaries } from '../queries';

const FIRST_ROW_COUNT = 3;
const MORE_ROW_COUNT = 20;

interface PartyProps {
  partyType: PartyType;
  partyId: string;
}

function CollectionSection({
  collection,
  partyType,
  partyId,
}: PartyProps & { collection: TradeCollection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreate = canCreateCommercial(useViewer(), collection, partyType, partyId);
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const query = useLocalQuery(
    ['partyTrade', collection, partyId, rowCount],
    (orm) =>
      listTradeSummaries(orm, collection, eq(TRADE_TABLES[collection].partyId, partyId), {
        limit: rowCount + 1,
        offset: 0,
      }),
    { keepsPreviousData: true },
  );
  const createAction = {
    icon: 'add',
    label: t(`trade.${collection}.new`),
    onPress: () => navigation.navigate(TRADE_KINDS[collection].formRoute, { partyType, partyId }),
  } as const;

  return (
    <Section title={t(`trade.${collection}.plural`)} action={canCreate ? createAction : undefined}>
      <QueryView query={query}>
        {(summaries) => (
          <>
            <ListGroup>
              {summaries.length === 0 && <HintRow text={t(`trade.${collection}.empty`)} />}
              {summaries.slice(0, rowCount).map((summary) => (
                <TradeRow key={summary.id} summary={summary} isPartyHidden />
              ))}
            </ListGroup>
            {summaries.length > rowCount && (
              <LinkButton
                icon="expand-more"
                label={t('common.showOlder')}
                onPress={() => setRowCount(rowCount + MORE_ROW_COUNT)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

/** The quotes, orders and invoices of one customer or supplier. */
export function PartyTradeSection(props: PartyProps): ReactNode {
  const viewer = useViewer();
  return TRADE_COLLECTIONS.filter((collection) =>
    canViewCommercial(viewer, collection, props.partyType),
  ).map((collection) => <CollectionSection key={collection} collection={collection} {...props} />);
}
