import { and, desc, eq, ne, type SQL } from 'drizzle-orm';

import { useViewer } from '@/contexts/workspace';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import type { Orm } from '@/lib/database/database';
import { findRow, ignoreCase, type Page } from '@/lib/database/queries';
import { matchSearchText } from '@/lib/database/search';
import { type Intervention, interventions } from '@/lib/database/tables/interventions';
import {
  type Question,
  type Questionnaire,
  type QuestionnaireResponse,
  questionnaireResponses as responses,
  questionnaires,
} from '@/lib/database/tables/questionnaires';
import type { Viewer } from '@/lib/viewer';

export function searchQuestionnaires(
  orm: Orm,
  searchText: string,
  page: Page,
  status?: Questionnaire['status'],
): Promise<Questionnaire[]> {
  const hasStatus = status && eq(questionnaires.status, status);
  return orm
    .select()
    .from(questionnaires)
    .where(and(hasStatus, matchSearchText('questionnaires', searchText)))
    .orderBy(ignoreCase(questionnaires.title))
    .limit(page.limit)
    .offset(page.offset);
}

export interface ResponseSummary {
  response: QuestionnaireResponse;
  /** Null while the intervention has not been downloaded. */
  workTitle: string | null;
}

export interface ResponsePage {
  summaries: ResponseSummary[];
  totalCount: number;
}

async function loadResponsePage(
  orm: Orm,
  condition: SQL | undefined,
  limit: number,
): Promise<ResponsePage> {
  const summaries = await orm
    .select({ response: responses, workTitle: interventions.title })
    .from(responses)
    .leftJoin(interventions, eq(interventions.id, responses.interventionId))
    .where(condition)
    .orderBy(desc(responses.submittedAt))
    .limit(limit);
  return { summaries, totalCount: await orm.$count(responses, condition) };
}

export function loadResponsesToValidate(
  orm: Orm,
  viewer: Viewer,
  limit: number,
): Promise<ResponsePage> {
  const isAllowedAuthor = viewer.isManager ? undefined : ne(responses.userId, viewer.user.id);
  return loadResponsePage(orm, and(eq(responses.status, 'submitted'), isAllowedAuthor), limit);
}

export function loadQuestionnaireResponses(
  orm: Orm,
  questionnaireId: string,
  limit: number,
): Promise<ResponsePage> {
  const isResponseTo = eq(responses.questionnaireId, questionnaireId);
  return loadResponsePage(orm, and(isResponseTo, ne(responses.status, 'draft')), limit);
}

export function listInterventionResponses(
  orm: Orm,
  interventionId: string,
): Promise<QuestionnaireResponse[]> {
  return orm
    .select()
    .from(responses)
    .where(eq(responses.interventionId, interventionId))
    .orderBy(responses.submittedAt);
}

export interface ResponseDetails {
  response: QuestionnaireResponse;
  intervention: Intervention;
}

export function useResponseDetails(id: string): LocalQuery<ResponseDetails | null> {
  return useLocalQuery(['responseDetails', id], async (orm) => {
    const response = await findRow(orm, 'questionnaireResponses', id);
    const intervention = response && (await findRow(orm, 'interventions', response.interventionId));
    return response && intervention && { response, intervention };
  });
}

/** Lists the follow-ups of `interventionId` that are not cancelled, oldest first. */
export function listFollowUps(orm: Orm, interventionId: string): Promise<Intervention[]> {
  return orm
    .select()
    .from(interventions)
    .where(
      and(eq(interventions.followUpOfId, interventionId), ne(interventions.status, 'cancelled')),
    )
    .orderBy(interventions.createdAt);
}

export interface AnswerTarget {
  interventionId: string;
  questionnaireId: string;
}

export function buildAnswerDraftKey({ interventionId, questionnaireId }: AnswerTarget): string {
  return `questionnaireResponses/${interventionId}/${questionnaireId}`;
}

/** A user who answered on two devices has two responses. One that is still editable comes first. */
export async function findOwnResponse(
  orm: Orm,
  userId: string,
  { interventionId, questionnaireId }: AnswerTarget,
): Promise<QuestionnaireResponse | null> {
  const ownResponses = (await listInterventionResponses(orm, interventionId)).filter(
    (response) => response.userId === userId && response.questionnaireId === questionnaireId,
  );
  const findByStatus = (
    status: QuestionnaireResponse['status'],
  ): QuestionnaireResponse | undefined =>
    ownResponses.find((response) => response.status === status);
  return findByStatus('rejected') ?? findByStatus('draft') ?? ownResponses[0] ?? null;
}

export interface AnswerContext extends AnswerTarget {
  intervention: Intervention;
  title: string;
  questions: Question[];
  ownResponse: QuestionnaireResponse | null;
}

/** An existing response keeps its own questions. A new one takes the questionnaire's current ones. */
export async function loadAnswerContext(
  orm: Orm,
  userId: string,
  target: AnswerTarget,
): Promise<AnswerContext | null> {
  const intervention = await findRow(orm, 'interventions', target.interventionId);
  const ownResponse = await findOwnResponse(orm, userId, target);
  const questionnaire = await findRow(orm, 'questionnaires', target.questionnaireId);
  const source = ownResponse ?? (questionnaire?.status === 'published' ? questionnaire : null);
  if (!intervention || !source) return null;
  return { ...target, intervention, title: source.title, questions: source.questions, ownResponse };
}

export function useAnswerContext(target: AnswerTarget): LocalQuery<AnswerContext | null> {
  const { user } = useViewer();
  return useLocalQuery(['answerContext', user.id, target], (orm) =>
    loadAnswerContext(orm, user.id, target),
  );
}
