import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';

import type { ChatThread } from '@/lib/database/tables/chat';
import type { Intervention } from '@/lib/database/tables/interventions';
import { requiredText, withMessage } from '@/lib/validation';
import { hasGrant, type Viewer } from '@/lib/viewer';

const ID_NAMESPACE = '6d0f6c1e-3b0a-4f5e-9a57-0c8e2f41b7d3';

/** Unsent messages take positions from here up, above any that the server assigns. */
export const FIRST_UNSENT_POSITION = 2 ** 52;

/** An intervention's conversation has no thread record until its first message. */
export type Conversation =
  | { threadId: string; group: ChatThread; intervention?: undefined }
  | { threadId: string; intervention: Intervention; group?: undefined };

export function deriveThreadId(interventionId: string): string {
  return deriveUuid(interventionId, ID_NAMESPACE);
}

export function deriveReadMarkId(threadId: string, userId: string): string {
  return deriveUuid(`${threadId}/${userId}`, ID_NAMESPACE);
}

export function getConversationName({ group, intervention }: Conversation): string {
  return group ? group.name : intervention.title;
}

export function hasChatRight(
  viewer: Viewer,
  { group, intervention }: Conversation,
  right: 'view' | 'use',
): boolean {
  const userId = viewer.user.id;
  if (group) return group.memberIds.includes(userId);
  return (
    viewer.isManager ||
    intervention.assigneeIds.includes(userId) ||
    intervention.createdById === userId ||
    hasGrant(viewer, 'chat', right)
  );
}

export function canRemoveMembers(viewer: Viewer, group: ChatThread): boolean {
  return viewer.isManager || group.createdById === viewer.user.id;
}

export const groupSchema = z.object({
  name: requiredText,
  memberIds: z.array(z.string()).min(1, withMessage('chat.chooseMembers')),
});

export type GroupValues = z.output<typeof groupSchema>;
