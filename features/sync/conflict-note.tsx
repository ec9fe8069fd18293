import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ErrorText } from '@/components/notice';
import { QuoteBox } from '@/components/quote-box';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecord } from '@/hooks/use-local-query';
import type { ConflictNote } from '@/lib/database/tables/device';
import { joinParts } from '@/lib/format';
import { findTextField, type Resolution, resolveConflictNote } from '@/lib/sync/conflict-notes';
import { pickFields } from '@/lib/sync/entries';
import { showToast } from '@/stores/toast';

import { FieldValueList, useDescribedFields } from './field-values';
import { useConflictNotes } from './queries';
import { getNoteKind } from './rules';

interface ConflictNoteCardProps {
  note: ConflictNote;
  /** Names the record, where the note is shown away from it. */
  showsLabel?: boolean;
}

export function ConflictNoteCard({ note, showsLabel }: ConflictNoteCardProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatTimestamp } = useFormatter();
  const { collection, docId } = note;
  const { data: row } = useRecord(collection, docId);
  const myFields = useDescribedFields({ collection, docId, values: note.mine });
  const resolve = useAction((resolution: Resolution) => {
    // A focused field shows what was typed in it, which would hide the resolved text.
    Keyboard.dismiss();
    return resolveConflictNote(workspace, note, resolution);
  });
  const copy = useAction(async () => {
    await setStringAsync(myFields.map((field) => field.text).join('\n'));
    showToast(t('sync.copied'));
  });

  if (row === undefined) return null;
  const kind = getNoteKind(note, row);
  const canApply = kind === 'value' || kind === 'deletion';
  const [firstField] = myFields;
  const title = firstField
    ? t('sync.twoVersions', { field: firstField.label })
    : t('sync.notDeleted');
  return (
    <Card tone="purple" testID="conflict-note">
      <CardBand tone="purple" icon="call-split" label={title} />
      <Column padding="md">
        {showsLabel && (
          <Text variant="cardTitle">{note.label || t(`collections.${collection}`)}</Text>
        )}
        <Text variant="secondary">{t(`sync.conflictHints.${kind}`)}</Text>
        {firstField && row && (
          <QuoteBox title={joinParts(t('sync.kept'), note.keptAt && formatTimestamp(note.keptAt))}>
            <FieldValueList
              collection={collection}
              docId={docId}
              values={pickFields(row, Object.keys(note.mine))}
              showsLabels={false}
            />
          </QuoteBox>
        )}
        {firstField && (
          <QuoteBox
            title={joinParts(t('sync.yours'), formatTimestamp(note.editedAt))}
            isHighlighted
          >
            <FieldValueList
              collection={collection}
              docId={docId}
              values={note.mine}
              showsLabels={false}
            />
          </QuoteBox>
        )}
        <ErrorText message={resolve.errorMessage ?? copy.errorMessage} />
        {canApply && findTextField(note) && (
          <Button
            variant="primary"
            label={t('sync.keepBoth')}
            onPress={() => void resolve.run('keepBoth')}
          />
        )}
        <Row gap="md" wraps>
          {canApply && (
            <Button
              grow={1}
              label={t(kind === 'deletion' ? 'sync.deleteAnyway' : 'sync.useMine')}
              onPress={() => void resolve.run('useMine')}
            />
          )}
          {!canApply && firstField && (
            <Button
              grow={1}
              icon="content-copy"
              label={t('sync.copy')}
              onPress={() => void copy.run()}
            />
          )}
          <Button
            grow={1}
            label={t('common.dismiss')}
            onPress={() => void resolve.run('dismiss')}
          />
        </Row>
      </Column>
    </Card>
  );
}

/** The conflict notes of one record. */
export function ConflictNotes({ docId }: { docId: string }): ReactNode {
  const { data: notes } = useConflictNotes(docId);
  return notes?.map((note) => <ConflictNoteCard key={note.id} note={note} />);
}
