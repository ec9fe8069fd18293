/** Drafting, publishing and reviewing. */
import { findRow, requireRow } from '@/lib/database/queries';
import type { Questionnaire, QuestionnaireResponse } from '@/lib/database/tables/questionnaires';
import { RuleError } from '@/lib/errors';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

/** Creates a draft when `base` is null. Resolves to its id. */
export function saveQuestionnaire(
  workspace: Workspace,
  values: Pick<Questionnaire, 'title' | 'questions'>,
  base: Questionnaire | null,
): Promise<string> {
  return saveChanges(workspace, async (writer) => {
    if (!base) return writer.create('questionnaires', values);
    await writer.update('questionnaires', base, values);
    return base.id;
  });
}

export function publishQuestionnaire(workspace: Workspace, id: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const questionnaire = await requireRow(writer.orm, 'questionnaires', id);
    if (questionnaire.questions.length === 0) throw new RuleError('questionnaires.needsQuestion');
    await writer.update('questionnaires', questionnaire, { status: 'published' });
  });
}

export function deleteQuestionnaire(workspace: Workspace, base: Questionnaire): Promise<void> {
  return saveChanges(workspace, (writer) => writer.delete('questionnaires', base));
}

async function reviewResponse(
  writer: ChangeWriter,
  base: QuestionnaireResponse,
  review: { status: 'validated' | 'rejected'; reviewerNote: string },
): Promise<void> {
  const { status } = await requireRow(writer.orm, 'questionnaireResponses', base.id);
  if (status !== 'submitted') throw new RuleError('questionnaires.alreadyReviewed');
  const localValues = { reviewerId: writer.userId, reviewedAt: writer.now };
  await writer.update('questionnaireResponses', base, review, { localValues });
}

/** `responses` are the versions that the reviewer saw. The note of an earlier rejection is cleared. */
export function validateResponses(
  workspace: Workspace,
  responses: readonly QuestionnaireResponse[],
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    for (const response of responses) {
      await reviewResponse(writer, response, { status: 'validated', reviewerNote: '' });
    }
  });
}

export function rejectResponse(
  workspace: Workspace,
  base: QuestionnaireResponse,
  note: string,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    if (!note.trim()) throw new RuleError('questionnaires.noteRequired');
    const work = await findRow(writer.orm, 'interventions', base.interventionId);
    if (work?.status === 'validated') throw new RuleError('questionnaires.reopenFirst');
    await reviewResponse(writer, base, { status: 'rejected', reviewerNote: note.trim() });
  });
}
