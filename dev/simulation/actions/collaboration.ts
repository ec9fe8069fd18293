import {
  leaveGroup,
  markThreadRead,
  saveGroup,
  sendPhoto,
  sendText,
} from '@/features/chat/mutations';
import { type Conversation, deriveThreadId } from '@/features/chat/rules';
import { markNotificationsRead } from '@/features/notifications/mutations';
import { addAnswerPhoto, submitAnswers } from '@/features/questionnaires/fill/mutations';
import {
  deleteQuestionnaire,
  publishQuestionnaire,
  rejectResponse,
  saveQuestionnaire,
  validateResponses,
} from '@/features/questionnaires/mutations';
import { loadAnswerContext } from '@/features/questionnaires/queries';
import type { ChatThread } from '@/lib/database/tables/chat';
import type { Questionnaire, QuestionnaireResponse } from '@/lib/database/tables/questionnaires';

import { pickOwnWork } from './work';
import {
  type Actions,
  type Actor,
  requireValue,
  restrictToManagers,
  UNRESIZED_IMAGES,
} from '../actor';

function isGroup(thread: ChatThread): boolean {
  return thread.interventionId === null;
}

async function saveRandomGroup(actor: Actor, base: ChatThread | null): Promise<void> {
  const values = { name: actor.createText(), memberIds: await actor.pickIds('users') };
  await saveGroup(actor.workspace, actor.viewer, values, base);
}

export const chatThreads: Actions = {
  create: (actor) => saveRandomGroup(actor, null),
  edit: async (actor) => saveRandomGroup(actor, await actor.openForm('chatThreads', isGroup)),
  leave: async (actor) => leaveGroup(actor.workspace, await actor.openForm('chatThreads', isGroup)),
};

async function pickConversation(actor: Actor): Promise<Conversation> {
  if (actor.random.getBoolean()) {
    const group = await actor.pickRow('chatThreads', isGroup);
    return { threadId: group.id, group };
  }
  const intervention = await pickOwnWork(actor);
  return { threadId: deriveThreadId(intervention.id), intervention };
}

export const chatMessages: Actions = {
  sendText: async (actor) =>
    sendText(actor.workspace, await pickConversation(actor), actor.createText()),
  sendPhoto: async (actor) =>
    sendPhoto(
      actor.workspace,
      UNRESIZED_IMAGES,
      await pickConversation(actor),
      actor.createImage(),
    ),
};

export const chatReadMarks: Actions = {
  async markRead(actor) {
    const { threadId } = await actor.pickRow('chatMessages', (row) => row.userId !== actor.userId);
    await markThreadRead(actor.workspace, threadId);
  },
};

export const notifications: Actions = {
  async markRead(actor) {
    const id = await actor.pickId('notifications', ({ read }) => !read);
    await markNotificationsRead(actor.workspace, actor.random.getBoolean() ? id : undefined);
  },
};

function buildQuestionnaire(actor: Actor): Pick<Questionnaire, 'title' | 'questions'> {
  const questions = (['text', 'photo'] as const).map((type) => ({
    id: type,
    type,
    label: actor.createText(),
    required: type === 'text',
    options: [],
    acceptableAnswers: [],
    min: null,
    max: null,
    unit: '',
  }));
  return { title: actor.createText(), questions };
}

export const questionnaires = restrictToManagers('questionnaires', {
  create: (actor) => saveQuestionnaire(actor.workspace, buildQuestionnaire(actor), null),
  async edit(actor) {
    await saveQuestionnaire(
      actor.workspace,
      buildQuestionnaire(actor),
      await actor.openForm('questionnaires'),
    );
  },
  async publish(actor) {
    await publishQuestionnaire(
      actor.workspace,
      await actor.pickId('questionnaires', ({ status }) => status === 'draft'),
    );
  },
  delete: async (actor) =>
    deleteQuestionnaire(actor.workspace, await actor.openForm('questionnaires')),
});

function openSubmittedResponse(actor: Actor): Promise<QuestionnaireResponse> {
  return actor.openForm('questionnaireResponses', ({ status }) => status === 'submitted');
}

export const questionnaireResponses: Actions = {
  async submit(actor) {
    const { workspace, userId } = actor;
    const target = {
      interventionId: (await pickOwnWork(actor)).id,
      questionnaireId: await actor.pickId('questionnaires', ({ status }) => status === 'published'),
    };
    const context = requireValue(
      await workspace.database.read((orm) => loadAnswerContext(orm, userId, target)),
    );
    const answers = [{ questionId: 'text', value: actor.createText() }];
    if (actor.random.getBoolean()) {
      const photo = { image: actor.createImage(), formValues: [] };
      const value = await addAnswerPhoto(workspace, UNRESIZED_IMAGES, context, photo);
      answers.push({ questionId: 'photo', value });
      await actor.pause();
    }
    await submitAnswers(workspace, context, answers);
  },
  ...restrictToManagers('questionnaires', {
    validate: async (actor) =>
      validateResponses(actor.workspace, [await openSubmittedResponse(actor)]),
    reject: async (actor) =>
      rejectResponse(actor.workspace, await openSubmittedResponse(actor), actor.createText()),
  }),
};
