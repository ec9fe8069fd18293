import { randomUUID } from 'node:crypto';

import { saveDraft } from '@/lib/database/drafts';
import { loadViewer } from '@/lib/viewer';
import type { Workspace } from '@/lib/workspace';
import { createTestDevice, insertIntervention, insertRow, USER_ID } from '@/tests/support/device';

import { countInaccessibleDrafts, loadDraftText, saveMessageDraft } from './drafts';
import { deriveThreadId } from './rules';

const COLLEAGUE_ID = randomUUID();

let workspace: Workspace;

beforeEach(async () => {
  ({ workspace } = await createTestDevice());
});

function typeMessage(threadId: string, interventionId?: string) {
  const draft = { text: 'On my way', interventionId };
  return workspace.database.write((orm) => saveMessageDraft(orm, threadId, draft));
}

function readInaccessibleCount() {
  return workspace.database.read(async (orm) =>
    countInaccessibleDrafts(orm, (await loadViewer(orm, workspace.account))!),
  );
}

test('a draft that version 1.0.0 stored still opens', async () => {
  await workspace.database.write((orm) => saveDraft(orm, 'chat/thread', 'On my way'));

  expect(await workspace.database.read((orm) => loadDraftText(orm, 'thread'))).toBe('On my way');
});

test('a draft in a group of the user is accessible', async () => {
  const group = await insertRow(workspace, 'chatThreads', {
    name: 'Night shift',
    memberIds: [USER_ID],
    createdById: COLLEAGUE_ID,
  });

  await typeMessage(group.id);

  expect(await readInaccessibleCount()).toBe(0);
});

test('a draft in a group that the device no longer holds is inaccessible', async () => {
  await typeMessage(randomUUID());

  expect(await readInaccessibleCount()).toBe(1);
});

test.each([
  { name: 'assigned work is accessible', assigneeId: USER_ID, expectedCount: 0 },
  { name: 'reassigned work is inaccessible', assigneeId: COLLEAGUE_ID, expectedCount: 1 },
])('the draft of a first message on $name', async ({ assigneeId, expectedCount }) => {
  const { id } = await insertIntervention(workspace, {
    assigneeIds: [assigneeId],
    createdById: COLLEAGUE_ID,
  });

  await typeMessage(deriveThreadId(id), id);

  expect(await readInaccessibleCount()).toBe(expectedCount);
});
