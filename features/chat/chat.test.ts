import { randomUUID } from 'node:crypto';

import type { Row } from '@/lib/database/collections';
import { chatMessages } from '@/lib/database/tables/chat';
import { countPendingRecords } from '@/lib/sync/pending';
import { synchronizeRecords } from '@/lib/sync/synchronize';
import { loadViewer } from '@/lib/viewer';
import cases from '@/tests/cases/chat-ids.json';
import {
  createTestDevice,
  insertIntervention,
  insertRow,
  readOutbox,
  readRows,
  USER_ID,
} from '@/tests/support/device';

import { leaveGroup, markThreadRead, saveGroup, sendPhoto, sendText } from './mutations';
import { countUnreadMessages, listFailedMessages, listMessages, listThreads } from './queries';
import { deriveReadMarkId, deriveThreadId } from './rules';

const COLLEAGUE_ID = randomUUID();
const FIRST_PAGE = { limit: 40, offset: 0 };
const IMAGE = { uri: 'file:///missing.jpg', width: 4000, height: 3000 };

async function createChat() {
  const device = await createTestDevice();
  const { workspace } = device;
  const { read } = workspace.database;
  const addGroup = (name: string) =>
    insertRow(workspace, 'chatThreads', {
      name,
      memberIds: [USER_ID, COLLEAGUE_ID],
      createdById: COLLEAGUE_ID,
    });
  const group = await addGroup('Night shift');
  return {
    ...device,
    group,
    addGroup,
    conversation: { threadId: group.id, group },
    receive: (position: number, values: Partial<Row<'chatMessages'>> = {}) =>
      insertRow(workspace, 'chatMessages', {
        threadId: group.id,
        userId: COLLEAGUE_ID,
        text: `Message ${position}`,
        sentAt: new Date().toISOString(),
        position,
        ...values,
      }),
    listTexts: async (page = FIRST_PAGE) =>
      (await read((orm) => listMessages(orm, group.id, page))).map(({ message }) => message.text),
    listThreads: (searchText = '') =>
      read((orm) => listThreads(orm, USER_ID, searchText, FIRST_PAGE)),
    countUnread: () => read((orm) => countUnreadMessages(orm, USER_ID)),
  };
}

test('ids are derived as on the server', () => {
  expect(deriveThreadId(cases.interventionId)).toBe(cases.threadId);
  expect(deriveReadMarkId(cases.threadId, cases.userId)).toBe(cases.readMarkId);
});

test('only the first message about an intervention creates its thread', async () => {
  const { workspace } = await createTestDevice();
  const intervention = await insertIntervention(workspace);
  const conversation = { threadId: deriveThreadId(intervention.id), intervention };

  await sendText(workspace, conversation, 'Locked out');
  await sendText(workspace, conversation, 'Drained');

  const collections = (await readOutbox(workspace)).map((entry) => entry.collection);
  expect(collections).toEqual(['chatThreads', 'chatMessages', 'chatMessages']);
});

test('unsent messages stay the newest, in the order written, whatever the clocks say', async () => {
  const { workspace, conversation, receive, listTexts } = await createChat();
  await sendText(workspace, conversation, 'First');
  await sendText(workspace, conversation, 'Second');

  await receive(900, { text: 'Received', sentAt: '2099-01-01T00:00:00.000Z' });

  expect(await listTexts()).toEqual(['Second', 'First', 'Received']);
});

test('a thread of 10,000 messages loads a page at a time', async () => {
  const { workspace, receive, listTexts } = await createChat();
  const template = await receive(1);
  for (let start = 2; start <= 10_000; start += 1111) {
    const rows = Array.from({ length: 1111 }, (_, index) => start + index).map((position) => ({
      ...template,
      id: randomUUID(),
      text: String(position),
      position,
    }));
    await workspace.database.write((orm) => orm.insert(chatMessages).values(rows));
  }

  expect(await listTexts({ limit: 2, offset: 5000 })).toEqual(['5000', '4999']);
});

test('a photo that cannot be stored leaves no empty message', async () => {
  const { workspace, conversation } = await createChat();
  const images = { resize: async () => IMAGE.uri };

  await expect(sendPhoto(workspace, images, conversation, IMAGE)).rejects.toThrow();

  expect(await readRows(workspace, 'chatMessages')).toEqual([]);
});

test('a rejected message is listed as failed, with its text', async () => {
  const { workspace, server, conversation } = await createChat();
  server.sync.cannedOutcome = () => ({
    status: 'rejected',
    error: { code: 'forbidden', message: '' },
  });
  await sendText(workspace, conversation, 'Valve is shut');

  await synchronizeRecords(workspace);

  expect(
    await workspace.database.read((orm) => listFailedMessages(orm, conversation.threadId)),
  ).toMatchObject([{ text: 'Valve is shut' }]);
});

test("the user's own messages are never unread", async () => {
  const { receive, countUnread } = await createChat();

  await receive(1);
  await receive(2, { userId: USER_ID });

  expect(await countUnread()).toBe(1);
});

test('only the messages that arrive after reading are unread', async () => {
  const { workspace, conversation, receive, countUnread } = await createChat();
  await receive(1);
  await sendText(workspace, conversation, 'Unsent');

  await markThreadRead(workspace, conversation.threadId);
  await receive(2);

  expect(await countUnread()).toBe(1);
});

test('reading is not counted as unsent work', async () => {
  const { workspace, group, receive } = await createChat();
  await receive(1);

  await markThreadRead(workspace, group.id);

  expect(await workspace.database.read(countPendingRecords)).toBe(0);
});

test('threads are listed by their latest message, each with its unread count', async () => {
  const { addGroup, receive, listThreads } = await createChat();
  const dayShift = await addGroup('Day shift');
  await receive(1);
  await receive(2, { threadId: dayShift.id });
  await receive(3);

  expect(await listThreads()).toMatchObject([
    { name: 'Night shift', unreadCount: 2, lastMessage: { text: 'Message 3' } },
    { name: 'Day shift', unreadCount: 1, lastMessage: { text: 'Message 2' } },
  ]);
});

test("search finds a thread by its intervention's title", async () => {
  const { workspace, listThreads } = await createChat();
  const intervention = await insertIntervention(workspace, { title: 'Replace seal' });
  await sendText(workspace, { threadId: deriveThreadId(intervention.id), intervention }, 'Hello');

  expect(await listThreads('seal')).toMatchObject([{ intervention: { title: 'Replace seal' } }]);
});

test('a group that the user leaves is unlisted before the next sync', async () => {
  const { workspace, group, listThreads } = await createChat();

  await leaveGroup(workspace, group);

  expect(await listThreads()).toEqual([]);
});

test("a technician cannot remove a member from a colleague's group", async () => {
  const { workspace, group } = await createChat();
  const viewer = await workspace.database.read((orm) => loadViewer(orm, workspace.account));

  const saving = saveGroup(workspace, viewer!, { name: group.name, memberIds: [USER_ID] }, group);

  await expect(saving).rejects.toMatchObject({ messageKey: 'chat.cannotRemoveMembers' });
});
