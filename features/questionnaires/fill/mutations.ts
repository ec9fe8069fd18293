/** Answering a questionnaire. */
import { eq } from 'drizzle-orm';

import { addPhoto } from '@/features/photos';
import { findRow, requireRow } from '@/lib/database/queries';
import { photos } from '@/lib/database/tables/photos';
import type { Answer, QuestionnaireResponse } from '@/lib/database/tables/questionnaires';
import type { ImageService, PickedImage } from '@/lib/device/types';
import { RuleError } from '@/lib/errors';
import { abandonFile } from '@/lib/media/files';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { type AnswerContext, findOwnResponse } from '../queries';
import { findAnswerError, getAnswerValue, isEditable } from '../rules';

/** Resolves to null if the user has no response yet. */
async function findEditableResponse(
  writer: ChangeWriter,
  context: AnswerContext,
): Promise<QuestionnaireResponse | null> {
  const work = await requireRow(writer.orm, 'interventions', context.interventionId);
  if (work.status === 'validated') throw new RuleError('errors.work_locked');
  const response = await findOwnResponse(writer.orm, writer.userId, context);
  if (response && !isEditable(response)) throw new RuleError('errors.record_locked');
  return response;
}

function createResponse(
  writer: ChangeWriter,
  { questionnaireId, interventionId, title, questions }: AnswerContext,
  values: { status: 'draft' | 'submitted'; answers: Answer[] },
): Promise<string> {
  const submittedAt = values.status === 'submitted' ? writer.now : null;
  return writer.create(
    'questionnaireResponses',
    { questionnaireId, interventionId, title, questions, ...values },
    { localValues: { userId: writer.userId, submittedAt } },
  );
}

async function deleteUnusedPhotos(
  writer: ChangeWriter,
  response: QuestionnaireResponse,
  usedValues: readonly (string | undefined)[],
): Promise<void> {
  for (const photo of await writer.orm
    .select()
    .from(photos)
    .where(eq(photos.parentId, response.id))) {
    if (usedValues.includes(photo.id)) continue;
    await writer.delete('photos', photo, { label: response.title });
    await abandonFile(writer.orm, photo.fileKey);
  }
}

/**
 * Adds a photo to the user's response, which is created as a draft if there is none. Earlier
 * photos that neither the stored answers nor `formValues` name are deleted. Resolves to its id.
 */
export async function addAnswerPhoto(
  workspace: Workspace,
  images: Pick<ImageService, 'resize'>,
  context: AnswerContext,
  { image, formValues }: { image: PickedImage; formValues: (string | undefined)[] },
): Promise<string> {
  const id = await saveChanges(workspace, async (writer) => {
    const response = await findEditableResponse(writer, context);
    if (!response) return createResponse(writer, context, { status: 'draft', answers: [] });
    const storedValues = response.answers.map((answer) => answer.value);
    await deleteUnusedPhotos(writer, response, [...storedValues, ...formValues]);
    return response.id;
  });
  const parent = { type: 'questionnaireResponses', id, label: context.title } as const;
  return addPhoto(workspace, images, parent, image);
}

async function checkAnswers(
  writer: ChangeWriter,
  context: AnswerContext,
  answers: Answer[],
): Promise<void> {
  for (const question of context.questions) {
    const value = getAnswerValue(answers, question);
    const errorCode = findAnswerError(question, value);
    if (errorCode) throw new RuleError(`errors.${errorCode}`);
    if (question.type === 'photo' && value && !(await findRow(writer.orm, 'photos', value))) {
      throw new RuleError('questionnaires.photoMissing', { question: question.label });
    }
  }
}

/** Submits new or corrected answers. Resolves to the response's id. */
export function submitAnswers(
  workspace: Workspace,
  context: AnswerContext,
  answers: Answer[],
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    const response = await findEditableResponse(writer, context);
    await checkAnswers(writer, context, answers);
    if (!response) return createResponse(writer, context, { status: 'submitted', answers });

    // The server refuses to delete a photo once the response is submitted.
    const values = answers.map((answer) => answer.value);
    await deleteUnusedPhotos(writer, response, values);
    await writer.update(
      'questionnaireResponses',
      response,
      { status: 'submitted', answers },
      { localValues: { submittedAt: writer.now } },
    );
    return response.id;
  });
}
