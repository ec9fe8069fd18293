import { and, eq, max, ne, type SQL } from 'drizzle-orm';

import { MAX_PHOTO_EDGE } from '@/features/photos';
import type { Orm } from '@/lib/database/database';
import { findRow, requireRow } from '@/lib/database/queries';
import { chatMessages, type ChatThread } from '@/lib/database/tables/chat';
import type { ImageService, PickedImage } from '@/lib/device/types';
import { RuleError } from '@/lib/errors';
import { saveRecordWithFile } from '@/lib/media/files';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Viewer } from '@/lib/viewer';
import type { Workspace } from '@/lib/workspace';

import {
  canRemoveMembers,
  type Conversation,
  deriveReadMarkId,
  FIRST_UNSENT_POSITION,
  getConversationName,
  type GroupValues,
} from './rules';

async function findLastPosition(orm: Orm, threadId: string, condition?: SQL): Promise<number> {
  const result = await orm
    .select({ position: max(chatMessages.position) })
    .from(chatMessages)
    .where(and(eq(chatMessages.threadId, threadId), condition))
    .get();
  return result?.position ?? 0;
}

async function createMessage(
  writer: ChangeWriter,
  conversation: Conversation,
  content: { text: string; photoId?: string },
): Promise<string> {
  const { threadId, intervention } = conversation;
  const label = getConversationName(conversation);
  if (intervention && !(await findRow(writer.orm, 'chatThreads', threadId))) {
    await writer.create(
      'chatThreads',
      { interventionId: intervention.id },
      { id: threadId, label, localValues: { createdById: writer.userId } },
    );
  }
  const lastPosition = await findLastPosition(writer.orm, threadId);
  const position = Math.max(lastPosition + 1, FIRST_UNSENT_POSITION);
  return writer.create(
    'chatMessages',
    { threadId, ...content },
    { label, localValues: { userId: writer.userId, sentAt: writer.now, position } },
  );
}

export function sendText(
  workspace: Workspace,
  conversation: Conversation,
  text: string,
): Promise<string> {
  return saveChanges(workspace, (writer) =>
    createMessage(writer, conversation, { text: text.trim() }),
  );
}

/** Saves the message and its photo together, so that a full disk leaves no empty message. */
export async function sendPhoto(
  workspace: Workspace,
  images: Pick<ImageService, 'resize'>,
  conversation: Conversation,
  image: PickedImage,
): Promise<void> {
  const uri = await images.resize(image, MAX_PHOTO_EDGE);
  const source = { uri, extension: 'jpg', collection: 'photos' } as const;
  await saveRecordWithFile(workspace, source, async (writer, { fileKey }) => {
    const photoId = workspace.services.crypto.createUuid();
    const parentId = await createMessage(writer, conversation, { text: '', photoId });
    return writer.create(
      'photos',
      { parentType: 'chatMessages', parentId, fileKey },
      {
        id: photoId,
        label: getConversationName(conversation),
        localValues: { userId: writer.userId, takenAt: writer.now },
      },
    );
  });
}

/** Resolves to the position that had been read before, or to null if nothing was unread. */
export function markThreadRead(workspace: Workspace, threadId: string): Promise<number | null> {
  return saveChanges(workspace, async (writer) => {
    const { orm, userId } = writer;
    const id = deriveReadMarkId(threadId, userId);
    const position = await findLastPosition(orm, threadId, ne(chatMessages.userId, userId));
    const mark = await findRow(orm, 'chatReadMarks', id);
    const readPosition = mark?.position ?? 0;
    if (position <= readPosition) return null;

    // The server ignores a create whose id another device used first, so an update follows it.
    if (!mark) await writer.create('chatReadMarks', { threadId }, { id, localValues: { userId } });
    await writer.update('chatReadMarks', await requireRow(orm, 'chatReadMarks', id), { position });
    return readPosition;
  });
}

/** Creates a group when `base` is null. The user is always a member. Resolves to its id. */
export function saveGroup(
  workspace: Workspace,
  viewer: Viewer,
  values: GroupValues,
  base: ChatThread | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const { userId } = writer;
    const group = { name: values.name, memberIds: [...new Set([...values.memberIds, userId])] };
    if (!base) return writer.create('chatThreads', group, { localValues: { createdById: userId } });

    const removesMembers = base.memberIds.some((id) => !group.memberIds.includes(id));
    if (removesMembers && !canRemoveMembers(viewer, base)) {
      throw new RuleError('chat.cannotRemoveMembers');
    }
    await writer.update('chatThreads', base, group);
    return base.id;
  });
}

export function leaveGroup(workspace: Workspace, group: ChatThread): Promise<void> {
  return saveChanges(workspace, (writer) =>
    writer.update('chatThreads', group, {
      memberIds: group.memberIds.filter((id) => id !== writer.userId),
    }),
  );
}
