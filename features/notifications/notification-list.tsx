import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/notice';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useWorkspace } from '@/contexts/workspace';
import type { RecordSelection } from '@/data/detail-routes';
import { useAction } from '@/hooks/use-action';
import { usePagedQuery } from '@/hooks/use-local-query';
import { useUserNames } from '@/hooks/use-user-names';

import { markNotificationsRead } from './mutations';
import { NotificationCard } from './notification-card';
import { listNotifications, useUnreadNotificationCount } from './queries';

export function NotificationList(selection: RecordSelection): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const getUserName = useUserNames();
  const unreadCount = useUnreadNotificationCount();
  const query = usePagedQuery(['notifications'], listNotifications);
  const markAllRead = useAction(() => markNotificationsRead(workspace));

  const footer = unreadCount > 0 && (
    <>
      <ErrorText message={markAllRead.errorMessage} />
      <Button
        variant="primary"
        icon="done-all"
        label={t('notifications.markAllRead')}
        isBusy={markAllRead.isPending}
        onPress={() => void markAllRead.run()}
      />
    </>
  );
  return (
    <Screen title={t('notifications.title')} body="fill" footer={footer}>
      <PagedList
        query={query}
        gap="sm"
        renderItem={(item) => (
          <NotificationCard
            {...item}
            {...selection}
            actorName={item.notification.actorId && getUserName(item.notification.actorId)}
          />
        )}
        emptyState={
          <EmptyState
            icon="notifications"
            tagIcon="check"
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
