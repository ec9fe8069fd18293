import { isSameDay } from 'date-fns';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/layout';
import { MessageDivider } from '@/components/message-bubble';
import { EmptyState, QueryView } from '@/components/states';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { PhotoViewer } from '@/features/photos';
import { useFormatter } from '@/hooks/use-formatter';
import { loadNextPage, useLocalQuery, usePagedQuery } from '@/hooks/use-local-query';
import { useUserNames } from '@/hooks/use-user-names';

import { FailedMessageBubble } from './failed-message';
import { Message } from './message';
import { listFailedMessages, listMessages, type MessageDetails } from './queries';
import type { Conversation } from './rules';
import { useReadMark } from './use-read-mark';

/** A new message scrolls into view only if the user is this close to the newest one. */
const SCROLL_BEHAVIOUR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export type MessageListRef = FlatList<MessageDetails>;

interface MessageListProps {
  conversation: Conversation;
  ref: Ref<MessageListRef>;
}

export function MessageList({ conversation, ref }: MessageListProps): ReactNode {
  const { threadId } = conversation;
  const { t } = useTranslation();
  const userId = useViewer().user.id;
  const { formatDay } = useFormatter();
  const getUserName = useUserNames();
  const readPosition = useReadMark(threadId);
  const [openedMessageId, setOpenedMessageId] = useState<string | null>(null);
  const query = usePagedQuery(['messages', threadId], (orm, page) =>
    listMessages(orm, threadId, page),
  );
  const { data: failedMessages = [] } = useLocalQuery(['failedMessages', threadId], (orm) =>
    listFailedMessages(orm, threadId),
  );

  const messages = query.data ?? [];
  const opened = messages.find(({ message }) => message.id === openedMessageId);
  const firstUnread = messages.findLast(
    ({ message }) => message.userId !== userId && message.position > readPosition,
  );

  function renderMessage({
    item,
    index,
  }: {
    item: MessageDetails;
    index: number;
  }): React.JSX.Element {
    const { message } = item;
    const previous = messages[index + 1]?.message;
    const isOwn = message.userId === userId;
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const showsAuthor = !isOwn && (startsDay || previous.userId !== message.userId);
    return (
      <Column gap="xs" style={styles.row}>
        {startsDay && <MessageDivider label={formatDay(message.sentAt)} />}
        {item === firstUnread && <MessageDivider label={t('chat.newMessages')} color="link" />}
        <Message
          details={item}
          isOwn={isOwn}
          authorName={showsAuthor ? getUserName(message.userId) : undefined}
          onOpenPhoto={() => setOpenedMessageId(message.id)}
        />
      </Column>
    );
  }

  if (!query.isSuccess || messages.length + failedMessages.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={styles.placeholder}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={MODULE_ICONS.chat}
              title={t('chat.noMessages')}
              hint={t(conversation.group ? 'chat.groupHint' : 'chat.workHint')}
            />
          )}
        </QueryView>
      </ScrollView>
    );
  }
  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={messages}
        keyExtractor={({ message }) => message.id}
        renderItem={renderMessage}
        ListHeaderComponent={
          <Column gap="sm" style={styles.row}>
            {failedMessages.map((message) => (
              <FailedMessageBubble key={message.id} message={message} />
            ))}
          </Column>
        }
        initialNumToRender={15}
        windowSize={7}
        onEndReached={() => loadNextPage(query)}
        maintainVisibleContentPosition={SCROLL_BEHAVIOUR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {opened?.photo && (
        <PhotoViewer
          photo={{ ...opened.photo, fileState: opened.fileState }}
          title={t('collections.photos')}
          canEdit={false}
          onClose={() => setOpenedMessageId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: SPACING.lg },
  row: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
