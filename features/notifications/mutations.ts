import { and, eq } from 'drizzle-orm';

import { notifications } from '@/lib/database/tables/notifications';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

/** Without `id`, it marks them all. */
export function markNotificationsRead(workspace: Workspace, id?: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const unreadRows = await writer.orm
      .select()
      .from(notifications)
      .where(and(eq(notifications.read, false), id ? eq(notifications.id, id) : undefined));
    for (const row of unreadRows) await writer.update('notifications', row, { read: true });
  });
}
