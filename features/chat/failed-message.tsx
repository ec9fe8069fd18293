import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Row } from '@/components/layout';
import { MessageBubble } from '@/components/message-bubble';
import { ErrorText } from '@/components/notice';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { describeErrorCode } from '@/lib/describe-error';
import {
  discardRejectedGroup,
  listDiscardedEntries,
  retryRejectedGroup,
} from '@/lib/sync/rejected';

import type { FailedMessage } from './queries';

export function FailedMessageBubble({ message }: { message: FailedMessage }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { group, discardedGroup } = message;
  const retry = useAction(() => retryRejectedGroup(workspace, group));

  const reason = retry.errorMessage ?? describeErrorCode(group.entry.errorCode, t);
  return (
    <MessageBubble isOwn isFailed>
      <Text selectable>{message.text || t('collections.photos')}</Text>
      <ErrorText message={t('chat.rejected', { reason })} />
      <Row gap="xl" justify="flex-end" wraps>
        <LinkButton icon="delete" label={t('sync.discard')} onPress={() => setIsDiscarding(true)} />
        <LinkButton icon="refresh" label={t('common.retry')} onPress={() => void retry.run()} />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { count: listDiscardedEntries(discardedGroup).length })}
          confirmLabel={t('sync.discardConfirm')}
          onConfirm={() => discardRejectedGroup(workspace, discardedGroup)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </MessageBubble>
  );
}
