import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { SearchListScreen } from '@/components/search-list-screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import type { ListSelection } from '@/components/two-panes';
import { useViewer } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { useFormatter } from '@/hooks/use-formatter';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useNow } from '@/hooks/use-now';
import { useUserNames } from '@/hooks/use-user-names';
import { joinParts } from '@/lib/format';

import { listThreads, type ThreadSummary } from './queries';

export function ThreadList({ selectedId, onOpen }: ListSelection): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useViewer().user.id;
  const getUserName = useUserNames();
  const { formatDay, formatTime } = useFormatter();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['threads', searchText], (orm, page) =>
    listThreads(orm, userId, searchText, page),
  );

  function describeLastMessage({ lastMessage }: ThreadSummary): string {
    if (!lastMessage) return t('chat.noMessages');
    return t('chat.preview', {
      author: lastMessage.userId === userId ? t('chat.you') : getUserName(lastMessage.userId),
      text: lastMessage.text || t('collections.photos'),
    });
  }

  function renderThread(thread: ThreadSummary): ReactNode {
    const { intervention, lastMessage, unreadCount } = thread;
    const time =
      lastMessage &&
      (isSameDay(lastMessage.sentAt, now) ? formatTime : formatDay)(lastMessage.sentAt);
    return (
      <ListCard
        leading={
          thread.name ? (
            <IconTile icon="groups" tone="purple" />
          ) : (
            <IconTile icon={MODULE_ICONS.interventions} tone="blue" />
          )
        }
        title={thread.name || (intervention?.title ?? t('collections.interventions'))}
        trailing={null}
        isSelected={thread.id === selectedId}
        onPress={() => onOpen(thread.id)}
      >
        <Column gap="xs">
          <Text variant="secondary" color={unreadCount > 0 ? 'text' : undefined} numberOfLines={2}>
            {describeLastMessage(thread)}
          </Text>
          <Row wraps gap="xs" justify="space-between">
            <Text variant="caption" color="secondaryText">
              {joinParts(intervention?.number, time)}
            </Text>
            {unreadCount > 0 && (
              <Badge tone="blue" label={t('chat.unreadCount', { count: unreadCount })} />
            )}
          </Row>
        </Column>
      </ListCard>
    );
  }

  const newGroupButton = (
    <Button
      variant="primary"
      icon="group-add"
      label={t('chat.newGroup')}
      onPress={() => navigation.navigate('ChatGroupForm', {})}
    />
  );
  return (
    <SearchListScreen
      title={t('modules.chat')}
      searchLabel={t('chat.search')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      footer={newGroupButton}
      query={query}
      renderItem={renderThread}
      emptyState={
        <EmptyState
          icon={MODULE_ICONS.chat}
          tagIcon="groups"
          title={t('chat.empty')}
          hint={t('chat.emptyHint')}
        >
          {newGroupButton}
        </EmptyState>
      }
    />
  );
}
