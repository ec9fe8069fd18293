import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { HintRow, ListGroup, ValueRow } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useFormatter } from '@/hooks/use-formatter';
import { useLocalQuery, usePagedQuery } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { CountCard } from './count-card';
import type { FinishedCount } from './mutations';
import { countUnacceptedMoves, listCountRows, listDifferences, matchLineItems } from './queries';

function SendingProgress({ moveIds }: { moveIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { data } = useLocalQuery(['unacceptedMoves', moveIds], (orm) =>
    countUnacceptedMoves(orm, moveIds),
  );

  if (!data) return null;
  const { queuedCount, rejectedCount } = data;
  const total = moveIds.length;
  const done = total - queuedCount - rejectedCount;
  const label = t('inventory.count.sent', { done, total });
  return (
    <Column gap="sm" padding="md">
      <ProgressBar fraction={done / total} tone="green" label={label} />
      <Text variant="secondary">
        {joinParts(label, queuedCount > 0 && t('inventory.count.sendsLater'))}
      </Text>
      {rejectedCount > 0 && <ErrorText message={t('inventory.count.rejected')} />}
    </Column>
  );
}

interface CountReceiptProps {
  storeName: string;
  count: FinishedCount;
}

export function CountReceipt({ storeName, count }: CountReceiptProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useViewer();
  const { formatNumber, formatDayAndTime } = useFormatter();
  const closeScreen = useCloseScreen();
  const differences = listDifferences(count.lines);
  const query = usePagedQuery(['countReceipt', count.moveIds], (orm, page) =>
    listCountRows(orm, count, matchLineItems(differences), page),
  );

  const totals = [
    { view: 'counted', total: count.lines.length },
    { view: 'differences', total: differences.length },
    { view: 'uncounted', total: count.uncountedCount },
  ] as const;
  const header = (
    <>
      <Card tone="green">
        <CardBand tone="green" icon="check" label={t('inventory.saved.count')} />
        <Column gap="xs" padding="md">
          <Text variant="heading">{storeName}</Text>
          <Text variant="secondary">
            {joinParts(user.displayName, formatDayAndTime(count.finishedAt))}
          </Text>
        </Column>
        <Divider bold />
        {totals.map(({ view, total }) => (
          <ValueRow
            key={view}
            label={t(`inventory.count.views.${view}`)}
            value={formatNumber(total)}
            isCode
          />
        ))}
        <Divider bold />
        <SendingProgress moveIds={count.moveIds} />
      </Card>
      <Section title={t('inventory.count.views.differences')} />
    </>
  );
  return (
    <Screen
      title={t('inventory.count.steps.counting')}
      body="fill"
      footer={
        <Button variant="primary" icon="check" label={t('common.done')} onPress={closeScreen} />
      }
    >
      <PagedList
        query={query}
        gap="sm"
        header={header}
        renderItem={(row) => <CountCard row={row} />}
        emptyState={
          <ListGroup>
            <HintRow text={t('inventory.count.emptyHints.differences')} />
          </ListGroup>
        }
      />
    </Screen>
  );
}
