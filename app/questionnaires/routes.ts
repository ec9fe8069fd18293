import type { AnswerTarget } from '@/features/questionnaires';

import { AnswersScreen } from './answers-screen';
import { QuestionnaireDetailScreen } from './detail-screen';
import { QuestionnaireFormScreen } from './form-screen';
import { QuestionnaireListScreen } from './list-screen';
import { ResponseScreen } from './response-screen';
import type { ScreenDefinitions } from '../navigation/types';

export interface QuestionnaireRoutes {
  Questionnaires: undefined;
  QuestionnaireDetail: { id: string };
  /** Without `id`, the form creates a draft. */
  QuestionnaireForm: { id?: string };
  QuestionnaireAnswers: AnswerTarget;
  QuestionnaireResponse: { id: string };
}

export const QUESTIONNAIRE_SCREENS: ScreenDefinitions<QuestionnaireRoutes> = {
  Questionnaires: {
    component: QuestionnaireListScreen,
    module: 'questionnaires',
    path: 'questionnaires',
  },
  QuestionnaireDetail: {
    component: QuestionnaireDetailScreen,
    module: 'questionnaires',
    path: 'questionnaires/:id',
  },
  QuestionnaireForm: {
    component: QuestionnaireFormScreen,
    module: 'questionnaires',
    role: 'manager',
    path: 'edit-questionnaire',
  },
  QuestionnaireAnswers: {
    component: AnswersScreen,
    module: 'questionnaires',
    path: 'work/:interventionId/questionnaires/:questionnaireId',
  },
  QuestionnaireResponse: {
    component: ResponseScreen,
    module: 'questionnaires',
    path: 'answers/:id',
  },
};
