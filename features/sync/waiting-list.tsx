import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { EmptyState, QueryView } from '@/components/states';
import { useFormatter } from '@/hooks/use-formatter';
import { joinParts } from '@/lib/format';

import { useSyncCounts, useWaitingRecords } from './queries';

export function WaitingList(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const query = useWaitingRecords();
  const { pendingCount, attentionCount } = useSyncCounts().data ?? {};

  if (query.data?.length === 0) {
    if (attentionCount !== 0) return null;
    return (
      <EmptyState
        icon="cloud-done"
        tagIcon="check"
        title={t('sync.nothingWaiting')}
        hint={t('sync.nothingWaitingHint')}
      />
    );
  }
  return (
    <Section title={t('sync.waiting')} note={pendingCount ? String(pendingCount) : undefined}>
      <QueryView query={query}>
        {(records) => (
          <ListGroup>
            {records.map(({ docId, collection, label, editedAt }) => (
              <ListRow
                key={docId}
                icon="cloud-upload"
                title={label || t(`collections.${collection}`)}
                subtitle={joinParts(
                  label && t(`collections.${collection}`),
                  editedAt && formatTimestamp(editedAt),
                )}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
