import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { Column } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Section } from '@/components/section';
import { useUploadRetry } from '@/hooks/use-upload-retry';
import { describeErrorCode } from '@/lib/describe-error';

import { ConflictNoteCard } from './conflict-note';
import { type UnsentFile, useAttentionItems } from './queries';
import { RejectedCard } from './rejected-card';

function FailedUploadCard({ file }: { file: UnsentFile }): ReactNode {
  const { t } = useTranslation();
  const retry = useUploadRetry(file.fileKey);
  const refusalReason = file.errorCode ? describeErrorCode(file.errorCode, t) : undefined;
  return (
    <ListCard
      icon="cloud-off"
      title={file.label || t(`collections.${file.collection}`)}
      subtitle={t('sync.uploadFailed')}
      aside={<LinkButton label={t('common.retry')} onPress={() => void retry.run()} />}
    >
      <ErrorText message={retry.errorMessage ?? refusalReason} />
    </ListCard>
  );
}

export function AttentionList(): ReactNode {
  const { t } = useTranslation();
  const { rejectedGroups = [], notes = [], failedFiles = [] } = useAttentionItems().data ?? {};

  const itemCount = rejectedGroups.length + notes.length + failedFiles.length;
  if (itemCount === 0) return null;
  return (
    <Section title={t('sync.needsAttention')} note={String(itemCount)}>
      <Column gap="lg">
        {rejectedGroups.map((group) => (
          <RejectedCard key={group.entry.id} group={group} />
        ))}
        {notes.map((note) => (
          <ConflictNoteCard key={note.id} note={note} showsLabel />
        ))}
        {failedFiles.map((file) => (
          <FailedUploadCard key={file.fileKey} file={file} />
        ))}
      </Column>
    </Section>
  );
}
