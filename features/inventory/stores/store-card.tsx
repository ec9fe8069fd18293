import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery } from '@/hooks/use-local-query';

import type { StoreSummary } from './queries';
import { countStoreItems } from './store-counts';

interface FigureProps {
  label: string;
  /** Undefined while it loads. */
  itemCount: number | undefined;
}

function Figure({ label, itemCount }: FigureProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Column gap="none" style={styles.figure}>
      <Text variant="heading" color={itemCount ? 'text' : 'secondaryText'}>
        {itemCount === undefined ? '–' : formatNumber(itemCount)}
      </Text>
      <Text variant="secondary">{label}</Text>
    </Column>
  );
}

interface StoreCardProps {
  store: StoreSummary;
  onOpenMenu: () => void;
}

/** A store, with how many items it holds and how many of them need attention. */
export function StoreCard({ store, onOpenMenu }: StoreCardProps): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useLocalQuery(['storeCounts', store.id], (orm) =>
    countStoreItems(orm, store.id),
  );

  const tone = counts?.lowCount ? 'orange' : 'blue';
  return (
    <Card tone={tone}>
      <ListRow
        leading={<IconTile icon="warehouse" tone={tone} />}
        title={store.name}
        titleVariant="cardTitle"
        subtitle={store.locationName ?? undefined}
        trailing={<Icon name="more-vert" />}
        onPress={onOpenMenu}
      />
      <Divider bold />
      <Row padding="md" gap="md" align="flex-start" wraps>
        <Figure label={t('inventory.items')} itemCount={counts?.stockedCount} />
        <Figure label={t('inventory.statuses.low')} itemCount={counts?.lowCount} />
        <Figure label={t('inventory.statuses.recount')} itemCount={counts?.recountCount} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '25%' },
});
