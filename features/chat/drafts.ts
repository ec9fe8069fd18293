/** Messages that are typed but not sent. */
import { like } from 'drizzle-orm';

import type { Orm } from '@/lib/database/database';
import { deleteDraft, loadDraft, saveDraft } from '@/lib/database/drafts';
import { drafts } from '@/lib/database/tables/device';
import type { Viewer } from '@/lib/viewer';

import { findConversation, findWorkConversation } from './queries';
import { hasChatRight } from './rules';

const KEY_PREFIX = 'chat/';

interface MessageDraft {
  text: string;
  /** Identifies an intervention's conversation, which has no thread before its first message. */
  interventionId?: string;
}

/** Version 1.0.0 stored the text alone. */
function parseDraft(content: unknown): MessageDraft {
  return typeof content === 'string' ? { text: content } : (content as MessageDraft);
}

export async function loadDraftText(orm: Orm, threadId: string): Promise<string | null> {
  const content = await loadDraft(orm, KEY_PREFIX + threadId);
  return content === null ? null : parseDraft(content).text;
}

/** An empty `draft.text` deletes the draft. */
export function saveMessageDraft(orm: Orm, threadId: string, draft: MessageDraft): Promise<void> {
  const key = KEY_PREFIX + threadId;
  return draft.text ? saveDraft(orm, key, draft) : deleteDraft(orm, key);
}

/** Counts the drafts of conversations that `viewer` has lost. They return with the conversation. */
export async function countInaccessibleDrafts(orm: Orm, viewer: Viewer): Promise<number> {
  const rows = await orm
    .select()
    .from(drafts)
    .where(like(drafts.key, `${KEY_PREFIX}%`));
  let draftCount = 0;
  for (const { key, content } of rows) {
    const { interventionId } = parseDraft(content);
    const conversation = interventionId
      ? await findWorkConversation(orm, interventionId)
      : await findConversation(orm, key.slice(KEY_PREFIX.length));
    if (!conversation || !hasChatRight(viewer, conversation, 'use')) draftCount += 1;
  }
  return draftCount;
}
