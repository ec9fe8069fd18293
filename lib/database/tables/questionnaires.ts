import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from '../columns';
import type { OptionsOf } from '../options';

export const questionnaires = sqliteTable('questionnaires', {
  ...recordColumns,
  title: text().notNull(),
  status: text().notNull(),
});

export type Questionnaire = typeof questionnaires.$inferSelect;

export const questionnaireOptions: OptionsOf<'questionnaires', Questionnaire> = {
  labelField: 'title',
  searchFields: ['title'],
  fields: { title: null, status: null },
};

export const questionnaireResponses = sqliteTable('questionnaireResponses', {
  ...recordColumns,
  questionnaireId: text().notNull(),
  interventionId: text().notNull(),
  status: text().notNull(),
});

export type QuestionnaireResponse = typeof questionnaireResponses.$inferSelect;

export const questionnaireResponseOptions: OptionsOf<
  'questionnaireResponses',
  QuestionnaireResponse
> = {
  fields: { questionnaireId: null, interventionId: null, status: null },
};
