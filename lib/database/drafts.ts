/** Unsaved form input, which survives the app being killed. */
import { eq } from 'drizzle-orm';

import type { Orm } from './database';
import { drafts } from './tables/device';

export async function loadDraft<Content>(orm: Orm, key: string): Promise<Content | null> {
  const draft = await orm.select().from(drafts).where(eq(drafts.key, key)).get();
  return draft ? (draft.content as Content) : null;
}

export async function saveDraft(orm: Orm, key: string, content: unknown): Promise<void> {
  await orm
    .insert(drafts)
    .values({ key, content })
    .onConflictDoUpdate({ target: drafts.key, set: { content } });
}

export async function deleteDraft(orm: Orm, key: string): Promise<void> {
  await orm.delete(drafts).where(eq(drafts.key, key));
}
