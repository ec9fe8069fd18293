import { and, asc, count, desc, eq, gt, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { useViewer } from '@/contexts/workspace';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { findRow, hasMember, matchPage, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import {
  type ChatMessage,
  chatMessages,
  chatReadMarks,
  chatThreads,
} from '@/lib/database/tables/chat';
import { type LocalFile, localFiles } from '@/lib/database/tables/device';
import { interventions } from '@/lib/database/tables/interventions';
import { type Photo, photos } from '@/lib/database/tables/photos';
import { isCreate } from '@/lib/sync/entries';
import { listRejectedGroups, type RejectedGroup } from '@/lib/sync/rejected';

import { type Conversation, deriveThreadId } from './rules';

export async function findWorkConversation(orm: Orm, id: string): Promise<Conversation | null> {
  const intervention = await findRow(orm, 'interventions', id);
  return intervention && { threadId: deriveThreadId(id), intervention };
}

export function useWorkConversation(interventionId: string): LocalQuery<Conversation | null> {
  return useLocalQuery(['workConversation', interventionId], (orm) =>
    findWorkConversation(orm, interventionId),
  );
}

export async function findConversation(orm: Orm, threadId: string): Promise<Conversation | null> {
  const thread = await findRow(orm, 'chatThreads', threadId);
  if (thread?.interventionId) return findWorkConversation(orm, thread.interventionId);
  return thread && { threadId, group: thread };
}

export function useConversation(threadId: string): LocalQuery<Conversation | null> {
  return useLocalQuery(['conversation', threadId], (orm) => findConversation(orm, threadId));
}

/** A group that the user has left stays on the device until the next sync. */
function matchOwnThreads(userId: string): SQL | undefined {
  return or(isNotNull(chatThreads.interventionId), hasMember(chatThreads.memberIds, userId));
}

/** Matches the unread messages of the `chatThreads` row of the enclosing query. */
function matchUnreadMessages(userId: string): SQL | undefined {
  const readPosition = sql`coalesce((
    select ${chatReadMarks.position} from ${chatReadMarks}
    where ${chatReadMarks.threadId} = ${chatThreads.id}), 0)`;
  return and(
    eq(chatMessages.threadId, chatThreads.id),
    gt(chatMessages.position, readPosition),
    ne(chatMessages.userId, userId),
  );
}

export async function countUnreadMessages(
  orm: Orm,
  userId: string,
  threadId?: string,
): Promise<number> {
  const isCounted = threadId ? eq(chatThreads.id, threadId) : matchOwnThreads(userId);
  const result = await orm
    .select({ count: count() })
    .from(chatThreads)
    // A cross join makes SQLite start from the threads, and so read only the unread messages.
    .crossJoin(chatMessages)
    .where(and(isCounted, matchUnreadMessages(userId)))
    .get();
  return result?.count ?? 0;
}

/** Without `threadId`, it counts over all the user's threads. */
export function useUnreadMessageCount(threadId?: string): number {
  const userId = useViewer().user.id;
  const query = useLocalQuery(['unreadMessageCount', threadId], (orm) =>
    countUnreadMessages(orm, userId, threadId),
  );
  return query.data ?? 0;
}

export interface ThreadSummary {
  id: string;
  name: string;
  intervention: { title: string; number: string | null } | null;
  lastMessage: ChatMessage | null;
  unreadCount: number;
}

/** Matches the name of a group, or the title or number of an intervention. */
function matchThreadSearch(searchText: string): SQL | undefined {
  const isWorkMatch = matchSearchText('interventions', searchText);
  if (!isWorkMatch) return undefined;
  const isOfThread = eq(interventions.id, chatThreads.interventionId);
  // The unary plus makes SQLite look up the thread's intervention, and not every match.
  return or(
    matchSearchText('chatThreads', searchText),
    sql`exists (select 1 from ${interventions} where ${isOfThread} and +${isWorkMatch})`,
  );
}

/** Lists the latest conversations first, after the groups that have no message yet. */
export function listThreads(
  orm: Orm,
  userId: string,
  searchText: string,
  page: Page,
): Promise<ThreadSummary[]> {
  const lastMessage = alias(chatMessages, 'lastMessage');
  const lastMessageId = sql`(
    select ${chatMessages.id} from ${chatMessages} where ${chatMessages.threadId} = ${chatThreads.id}
    order by ${chatMessages.position} desc limit 1)`;
  const lastPosition = sql`(select max(${chatMessages.position}) from ${chatMessages}
    where ${chatMessages.threadId} = ${chatThreads.id})`;
  const order = [sql`${lastPosition} desc nulls first`, asc(chatThreads.id)];
  const isListed = and(matchOwnThreads(userId), matchThreadSearch(searchText));
  return orm
    .select({
      id: chatThreads.id,
      name: chatThreads.name,
      intervention: { title: interventions.title, number: interventions.number },
      lastMessage,
      unreadCount: sql<number>`(
        select count(*) from ${chatMessages} where ${matchUnreadMessages(userId)})`,
    })
    .from(chatThreads)
    .leftJoin(interventions, eq(interventions.id, chatThreads.interventionId))
    .leftJoin(lastMessage, eq(lastMessage.id, lastMessageId))
    .where(matchPage(chatThreads, isListed, order, page))
    .orderBy(...order);
}

export interface MessageDetails {
  message: ChatMessage;
  /** Null without a photo, and until the photo's record has arrived. */
  photo: Photo | null;
  fileState: LocalFile['state'] | null;
}

/** Lists a thread's messages, newest first. */
export function listMessages(orm: Orm, threadId: string, page: Page): Promise<MessageDetails[]> {
  const newestFirst = desc(chatMessages.position);
  return orm
    .select({ message: chatMessages, photo: photos, fileState: localFiles.state })
    .from(chatMessages)
    .leftJoin(photos, eq(photos.id, chatMessages.photoId))
    .leftJoin(localFiles, eq(localFiles.fileKey, photos.fileKey))
    .where(matchPage(chatMessages, eq(chatMessages.threadId, threadId), [newestFirst], page))
    .orderBy(newestFirst);
}

/** A message that the server rejected, which therefore exists only in the outbox. */
export interface FailedMessage {
  id: string;
  text: string;
  /** What a retry sends again. It starts with the thread if that was rejected too. */
  group: RejectedGroup;
  /** The part of `group` that no other message needs. */
  discardedGroup: RejectedGroup;
}

export async function listFailedMessages(orm: Orm, threadId: string): Promise<FailedMessage[]> {
  return (await listRejectedGroups(orm)).flatMap((group) => {
    const messageEntries = [group.entry, ...group.followers].filter(
      (entry) => entry.collection === 'chatMessages' && entry.payload.threadId === threadId,
    );
    const includesWholeGroup = messageEntries.length === 1 && isCreate(group.entry);
    return messageEntries.map((entry) => {
      const photoEntries = group.followers.filter(({ docId }) => docId === entry.payload.photoId);
      return {
        id: entry.docId,
        text: String(entry.payload.text),
        group,
        discardedGroup: includesWholeGroup ? group : { entry, followers: photoEntries },
      };
    });
  });
}
