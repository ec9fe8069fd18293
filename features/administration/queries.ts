import { and, desc, eq, isNotNull } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { ignoreCase, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { outbox } from '@/lib/database/tables/device';
import { type User, users } from '@/lib/database/tables/organisations';

export function listUsers(orm: Orm, searchText: string, page: Page): Promise<User[]> {
  return orm
    .select()
    .from(users)
    .where(matchSearchText('users', searchText))
    .orderBy(desc(users.isActive), ignoreCase(users.displayName), users.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function countUsers(orm: Orm): Promise<{ joined: number; invited: number }> {
  const isActive = eq(users.isActive, true);
  const invited = await orm.$count(users, and(isActive, isNotNull(users.invitedAt)));
  return { joined: (await orm.$count(users, isActive)) - invited, invited };
}

export async function isInvitationUnsent(orm: Orm, userId: string): Promise<boolean> {
  const entries = await orm
    .select({ payload: outbox.payload })
    .from(outbox)
    .where(and(eq(outbox.docId, userId), eq(outbox.state, 'queued')));
  return entries.some(({ payload }) => 'invitedAt' in payload || 'email' in payload);
}
