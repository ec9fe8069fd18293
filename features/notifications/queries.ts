import { desc, eq } from 'drizzle-orm';

import { useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import type { Page } from '@/lib/database/queries';
import { type Notification, notifications } from '@/lib/database/tables/notifications';
import { type AccessGrant, accessGrants } from '@/lib/database/tables/organisations';

export interface NotificationDetails {
  id: string;
  notification: Notification;
  /** The grant that an `access_granted` notification is about. */
  grant: AccessGrant | null;
}

export function listNotifications(orm: Orm, page: Page): Promise<NotificationDetails[]> {
  return orm
    .select({ id: notifications.id, notification: notifications, grant: accessGrants })
    .from(notifications)
    .leftJoin(accessGrants, eq(accessGrants.id, notifications.refId))
    .orderBy(desc(notifications.createdAt), notifications.id)
    .limit(page.limit)
    .offset(page.offset);
}

export function useUnreadNotificationCount(): number {
  const query = useLocalQuery(['unreadNotificationCount'], (orm) =>
    orm.$count(notifications, eq(notifications.read, false)),
  );
  return query.data ?? 0;
}
