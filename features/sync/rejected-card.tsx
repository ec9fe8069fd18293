import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Column, Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { QuoteBox } from '@/components/quote-box';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import type { OutboxEntry } from '@/lib/database/tables/device';
import { describeErrorCode } from '@/lib/describe-error';
import { joinParts } from '@/lib/format';
import { isCreate } from '@/lib/sync/entries';
import {
  discardRejectedGroup,
  listDiscardedEntries,
  type RejectedGroup,
  retryRejectedGroup,
} from '@/lib/sync/rejected';

import { EntryEditor, listEditableFields } from './entry-editor';
import { FieldValueList } from './field-values';

function isBlank(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

function EntryContent({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();

  // A create lists only what was filled in, whereas an edit may have cleared a field.
  const values = Object.fromEntries(
    Object.entries(entry.payload).filter(([, value]) => !isCreate(entry) || !isBlank(value)),
  );
  const title = joinParts(t(`collections.${entry.collection}`), formatTimestamp(entry.editedAt));
  return (
    <QuoteBox title={title}>
      {entry.op === 'delete' ? (
        <Text>{t('sync.deletion')}</Text>
      ) : (
        <FieldValueList collection={entry.collection} docId={entry.docId} values={values} />
      )}
    </QuoteBox>
  );
}

export function RejectedCard({ group }: { group: RejectedGroup }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<'edit' | 'discard' | null>(null);
  const retry = useAction(() => retryRejectedGroup(workspace, group));

  const { entry, followers } = group;
  const closeSheet = (): void => setSheet(null);
  return (
    <Card tone="yellow" testID="rejected-change">
      <CardBand tone="yellow" icon="report" label={t('sync.notAccepted')} />
      <Column padding="md">
        <Column gap="xs">
          <Text variant="cardTitle">{entry.label || t(`collections.${entry.collection}`)}</Text>
          <Text variant="secondary">{describeErrorCode(entry.errorCode, t)}</Text>
        </Column>
        {[entry, ...followers].map((shownEntry) => (
          <EntryContent key={shownEntry.id} entry={shownEntry} />
        ))}
        <ErrorText message={retry.errorMessage} />
        <Row wraps>
          <Button grow={1} label={t('common.retry')} onPress={() => void retry.run()} />
          {listEditableFields(entry).length > 0 && (
            <Button grow={1} label={t('common.edit')} onPress={() => setSheet('edit')} />
          )}
          <Button grow={1} label={t('sync.discard')} onPress={() => setSheet('discard')} />
        </Row>
      </Column>
      {sheet === 'edit' && <EntryEditor group={group} onClose={closeSheet} />}
      {sheet === 'discard' && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { count: listDiscardedEntries(group).length })}
          confirmLabel={t('sync.discardConfirm')}
          onConfirm={() => discardRejectedGroup(workspace, group)}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
