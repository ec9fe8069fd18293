import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ExportButton } from '@/components/export-button';
import { IconTile } from '@/components/icon-tile';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState, QueryView } from '@/components/states';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/tokens';
import type { IconName } from '@/data/icons';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery, usePagedQuery, useRecord } from '@/hooks/use-local-query';
import { useUserNames } from '@/hooks/use-user-names';
import type { StockMove } from '@/lib/database/tables/inventory';
import { joinParts } from '@/lib/format';

import { listMoves, type MoveSummary } from './queries';
import { exportMoves } from '../spreadsheet/exports';
import { useQuantityFormat } from '../use-quantity-format';

const RECENT_MOVE_COUNT = 5;

export const MOVE_ICONS: Record<StockMove['kind'], IconName> = {
  issue: 'output',
  return: 'keyboard-return',
  receipt: 'move-to-inbox',
  transfer: 'swap-horiz',
  count: 'pin',
};

const MOVE_TONES: Record<StockMove['kind'], Tone> = {
  issue: 'orange',
  return: 'green',
  receipt: 'green',
  transfer: 'blue',
  count: 'grey',
};

function MoveRow({ summary, showsItem }: { summary: MoveSummary; showsItem: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatter();
  const { formatQuantity, formatChange } = useQuantityFormat();
  const getUserName = useUserNames();

  const { move, itemName, storeName, toStoreName, workTitle, workNumber } = summary;
  const { itemId, interventionId } = move;

  function describeQuantity(): string {
    const unit = summary.itemUnit ?? undefined;
    if (move.kind === 'count') return `= ${formatQuantity(move.qty, unit)}`;
    if (move.kind === 'transfer') return formatQuantity(-move.qty, unit);
    return formatChange(move.qty, unit);
  }

  function getPressHandler(): (() => void) | undefined {
    if (showsItem) return () => navigation.navigate('ItemDetail', { id: itemId });
    if (!interventionId || !workTitle) return undefined;
    return () => navigation.navigate('InterventionDetail', { id: interventionId });
  }

  const kindLabel = t(`inventory.kinds.${move.kind}`);
  const route = [storeName, toStoreName].filter(Boolean).join(' › ');
  return (
    <ListRow
      leading={<IconTile icon={MOVE_ICONS[move.kind]} tone={MOVE_TONES[move.kind]} />}
      title={(showsItem && itemName) || kindLabel}
      subtitle={joinParts(showsItem && kindLabel, route)}
      code={describeQuantity()}
      trailing={null}
      onPress={getPressHandler()}
    >
      <Text variant="secondary">
        {joinParts(
          workNumber ?? workTitle,
          getUserName(move.userId),
          formatTimestamp(move.at),
          move.creationNumber === null && t('inventory.unsent'),
        )}
      </Text>
    </ListRow>
  );
}

export function RecentMoves({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLocalQuery(['recentMoves', itemId], (orm) =>
    listMoves(orm, itemId, { limit: RECENT_MOVE_COUNT + 1, offset: 0 }),
  );

  const hasMore = (query.data?.length ?? 0) > RECENT_MOVE_COUNT;
  const showAllAction = {
    label: t('common.showAll'),
    onPress: () => navigation.navigate('StockMoves', { itemId }),
  };
  return (
    <Section title={t('inventory.history')} action={hasMore ? showAllAction : undefined}>
      <QueryView query={query}>
        {(moves) => (
          <ListGroup>
            {moves.length === 0 && <HintRow text={t('inventory.noMovesHint')} />}
            {moves.slice(0, RECENT_MOVE_COUNT).map((summary) => (
              <MoveRow key={summary.id} summary={summary} showsItem={false} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}

/** Without `itemId`, the history covers every item. */
export function MoveHistory({ itemId }: { itemId?: string }): ReactNode {
  const { t } = useTranslation();
  const { data: item } = useRecord('items', itemId);
  const query = usePagedQuery(['moveHistory', itemId], (orm, page) => listMoves(orm, itemId, page));

  const exportButton = (
    <ExportButton title={t('formats.labels.stockMoves')} load={(orm) => exportMoves(orm, itemId)} />
  );
  return (
    <Screen
      title={t('inventory.history')}
      actions={!!query.data?.length && exportButton}
      overline={item?.name}
      body="fill"
    >
      <PagedList
        query={query}
        gap="sm"
        renderItem={(summary) => (
          <Card>
            <MoveRow summary={summary} showsItem={!itemId} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t('inventory.noMoves')}
            hint={t('inventory.noMovesHint')}
          />
        }
      />
    </Screen>
  );
}
