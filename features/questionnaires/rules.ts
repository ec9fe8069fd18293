/** The server has the same validation, and both read tests/cases/answers.json. */
import type { Intervention } from '@/lib/database/tables/interventions';
import type { Answer, Question, QuestionnaireResponse } from '@/lib/database/tables/questionnaires';
import { hasGrant, type Viewer } from '@/lib/viewer';

const YES_NO_OPTIONS = ['yes', 'no'] as const;
/** Half of a record's photo limit, so that every photo can be retaken during a correction. */
export const MAX_PHOTO_QUESTION_COUNT = 5;

const NUMBER_PATTERN = /^-?\d{1,11}(\.\d{1,4})?$/;

export function listOptions(question: Pick<Question, 'type' | 'options'>): readonly string[] {
  return question.type === 'yes_no' ? YES_NO_OPTIONS : question.options;
}

export function hasOptions({ type }: Pick<Question, 'type'>): boolean {
  return type === 'yes_no' || type === 'choice';
}

/** An answer outside the acceptable ones is valid: reporting it is the point of the check. */
export function findAnswerError(
  question: Question,
  value: string,
): 'answers_required' | 'invalid_payload' | null {
  if (!value.trim()) return question.required ? 'answers_required' : null;
  if (question.type === 'number' && !NUMBER_PATTERN.test(value)) return 'invalid_payload';
  if (hasOptions(question) && !listOptions(question).includes(value)) return 'invalid_payload';
  return null;
}

/** Returns '' for an unanswered question. */
export function getAnswerValue(answers: readonly Answer[], question: Question): string {
  return answers.find((answer) => answer.questionId === question.id)?.value ?? '';
}

export function isFailedAnswer(question: Question, value: string): boolean {
  if (value === '') return false;
  const { type, acceptableAnswers, min, max } = question;
  if (type === 'number') {
    return Number(value) < (min ?? -Infinity) || Number(value) > (max ?? Infinity);
  }
  return acceptableAnswers.length > 0 && !acceptableAnswers.includes(value);
}

export function countFailedAnswers({
  questions,
  answers,
}: Pick<QuestionnaireResponse, 'questions' | 'answers'>): number {
  return questions.filter((question) => isFailedAnswer(question, getAnswerValue(answers, question)))
    .length;
}

export function canManageQuestionnaires(viewer: Viewer): boolean {
  return viewer.isManager || hasGrant(viewer, 'questionnaires', 'use');
}

export function canReviewResponse(viewer: Viewer, response: QuestionnaireResponse): boolean {
  const isAllowedAuthor = viewer.isManager || response.userId !== viewer.user.id;
  return response.status === 'submitted' && canManageQuestionnaires(viewer) && isAllowedAuthor;
}

export function isEditable({ status }: QuestionnaireResponse): boolean {
  return status === 'draft' || status === 'rejected';
}

/** A former assignee may still finish or correct the response that they began. */
export function canAnswer(
  viewer: Viewer,
  intervention: Intervention,
  ownResponse: QuestionnaireResponse | null,
): boolean {
  if (intervention.status === 'validated') return false;
  if (ownResponse) return isEditable(ownResponse);
  const involvedIds = [...intervention.assigneeIds, intervention.createdById];
  return viewer.isManager || involvedIds.includes(viewer.user.id);
}
