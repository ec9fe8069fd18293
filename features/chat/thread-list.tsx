import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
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
    const trailing = lastMessage && (
      <Column gap="xs" align="flex-end">
        <Text variant="caption" color="secondaryText">
          {(isSameDay(lastMessage.sentAt, now) ? formatTime : formatDay)(lastMessage.sentAt)}
        </Text>
        {unreadCount > 0 && (
          <Badge tone="blue" label={t('chat.unreadCount', { count: unreadCount })} />
        )}
      </Column>
    );
    return (
      <ListCard
        icon={thread.name ? 'groups' : MODULE_ICONS.interventions}
        title={thread.name || (intervention?.title ?? t('collections.interventions'))}
        trailing={trailing}
        isSelected={thread.id === selectedId}
        onPress={() => onOpen(thread.id)}
      >
        {!!intervention?.number && <Text variant="code">{intervention.number}</Text>}
        <Text variant="secondary" color={unreadCount > 0 ? 'text' : undefined} numberOfLines={2}>
          {describeLastMessage(thread)}
        </Text>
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
