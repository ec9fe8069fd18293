import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { TFunction } from 'i18next';

import type { ApiRecord, Schemas } from '@/lib/api/types';

import { defineListColumn, defineTextColumn, recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export type Question = ApiRecord<'questionnaires'>['questions'][number];
export type Answer = Schemas['Answer'];

export const questionnaires = sqliteTable('questionnaires', {
  ...recordColumns,
  title: text().notNull(),
  questions: defineListColumn<Question[]>(),
  status: text().$type<ApiRecord<'questionnaires'>['status']>().notNull().default('draft'),
});

export const questionnaireResponses = sqliteTable(
  'questionnaireResponses',
  {
    ...recordColumns,
    questionnaireId: text().notNull(),
    interventionId: text().notNull(),
    userId: text().notNull(),
    /** With `questions`, a copy of the questionnaire as the author saw it. */
    title: defineTextColumn(),
    questions: defineListColumn<Question[]>(),
    answers: defineListColumn<Answer[]>(),
    status: text()
      .$type<ApiRecord<'questionnaireResponses'>['status']>()
      .notNull()
      .default('submitted'),
    submittedAt: text(),
    reviewerNote: defineTextColumn(),
    reviewerId: text(),
    reviewedAt: text(),
  },
  (table) => [
    index('questionnaireResponses_interventionId').on(table.interventionId),
    index('questionnaireResponses_questionnaireId').on(table.questionnaireId, table.submittedAt),
    index('questionnaireResponses_status').on(table.status, table.submittedAt),
  ],
);

export type Questionnaire = typeof questionnaires.$inferSelect;
export type QuestionnaireResponse = typeof questionnaireResponses.$inferSelect;

export const questionnaireOptions: OptionsOf<'questionnaires', Questionnaire> = {
  labelField: 'title',
  searchFields: ['title'],
  fields: {
    title: { kind: 'line', labelKey: 'questionnaires.title' },
    questions: {
      kind: 'custom',
      describe: (question: Question) => question.label,
      labelKey: 'questionnaires.questions',
    },
    status: {
      kind: 'choice',
      keyPrefix: 'questionnaires.statuses',
      labelKey: 'questionnaires.status',
    },
  },
};

function describeAnswerLine(
  { questionId, value }: Answer,
  response: Partial<QuestionnaireResponse> | null,
  t: TFunction,
): string {
  const question = response?.questions?.find(({ id }) => id === questionId);
  if (!question) return value;
  const texts: Partial<Record<Question['type'], string>> = {
    yes_no: t(value === 'yes' ? 'common.yes' : 'common.no'),
    photo: t('collections.photos'),
  };
  return `${question.label} — ${texts[question.type] ?? value}`;
}

export const questionnaireResponseOptions: OptionsOf<
  'questionnaireResponses',
  QuestionnaireResponse
> = {
  labelField: 'title',
  fieldGroups: [['status', 'answers', 'reviewerNote']],
  fields: {
    questionnaireId: null,
    title: null,
    questions: null,
    interventionId: {
      kind: 'reference',
      collection: 'interventions',
      labelKey: 'collections.interventions',
    },
    status: {
      kind: 'choice',
      keyPrefix: 'questionnaires.statuses',
      labelKey: 'questionnaires.status',
    },
    answers: { kind: 'custom', describe: describeAnswerLine, labelKey: 'questionnaires.answers' },
    reviewerNote: { kind: 'paragraph', labelKey: 'questionnaires.note' },
  },
};
